import { expect, test } from 'vitest';
import { Road } from '../road.ts';

const atLeast = (speed: number) => ({ kind: 'atLeast', speed });
const atMost = (speed: number) => ({ kind: 'atMost', speed });
const PREPARE = { kind: 'prepareToStop' };

test.each([
  ['A1', 'red', 45, {}, 219, 50, 'red', atMost(15)],
  ['A2', 'green', 21, {}, 95, 40, 'green', atLeast(20)],
  ['A3', 'green', 11, {}, 100, 25, 'amber', atLeast(45)],
  ['A4', 'green', 7, {}, 100, 60, 'amber', PREPARE],
  ['A5', 'red', 30, {}, 3, 0, 'red', null],
  ['A6', 'amber', 2, {}, 100, 50, 'red', PREPARE],
  ['A7', 'red', 5, {}, 250, 40, 'green', atMost(50)],
  ['A8', 'red', 45, {}, 180, 50, 'red', { kind: 'stop' }],
  ['A9', 'green', 1, {}, 10, 50, 'amber', null],
  ['A11', 'green', 4, { secondsToGreen: 47 }, 290, 50, 'amber', atMost(20)],
  ['A12', 'red', 20, { marginSeconds: 2 }, 200, 50, 'red', atMost(30)],
  ['A13', 'red', 1, { greenSeconds: 20 }, 250, 15, 'red', PREPARE],
])(
  '%s holds from a feed answer and a fix',
  (_, phase, seconds, more, metres, kmh, arrow, advice) => {
    const road = new Road().signal(phase, seconds, more).fix(metres, kmh);
    expect(road.tick()).toMatchObject({ arrow, advice, silence: null });
    expect(road.wait(100).tick()).toMatchObject({ arrow, advice, silence: null });
  },
);

test('the figure stays on show as a driver settles at 15 km/h, and goes in a real crawl', () => {
  const road = new Road()
    .play([
      ['red', 55],
      ['green', 30],
    ])
    .place(290, 42);
  road.run(5.1, { mps2: -1.5 }).run(5);
  expect(road.ticks.filter(({ advice }) => advice?.kind !== 'atMost')).toEqual([]);
  expect(road.run(2, { mps2: -1 }).run(2).guidance.advice).toBeNull();
});
