import { expect, test } from 'vitest';
import { Road, standInCrossing } from './road.ts';

test('check 1: green with 12 s left, 80 m out at 40 km/h, is a green arrow', () => {
  const road = new Road()
    .play([['green', 12]])
    .place(80, 40)
    .run(7);
  expect(road.ticks[0]).toMatchObject({
    phase: 'green',
    countdownS: 12,
    advice: { kind: 'atLeast', speed: 30 },
  });
  expect(new Set(road.ticks.map((tick) => tick.arrow))).toEqual(new Set(['green']));
  expect(road.guidance.warnings).toBe(0);
});

test('check 2: green with 4 s left, 100 m out, says to prepare to stop', () => {
  expect(new Road().signal('green', 4).fix(100, 40).tick()).toMatchObject({
    arrow: 'amber',
    advice: { kind: 'prepareToStop' },
  });
});

test('check 3: red with 20 s left, 200 m out, advises at most 35', () => {
  expect(new Road().signal('red', 20).fix(200, 50).tick()).toMatchObject({
    arrow: 'red',
    advice: { kind: 'atMost', speed: 35 },
  });
});

test('check 4 and W5: red, 20 m out at 50 km/h, warns on the first fix and only once', () => {
  const road = new Road()
    .play([['red', 30]])
    .place(20, 50)
    .run(5);
  expect(road.ticks[0]).toMatchObject({
    session: 'locating',
    warnings: 1,
    notice: { kind: 'warning' },
  });
  expect(road.effects).toEqual([{ kind: 'redWarning', crossingId: 'c1' }]);
});

test('check 5: an uncovered crossing shows no countdown, whatever the feed says', () => {
  const road = new Road({ crossings: [standInCrossing('c1', undefined, false)] });
  expect(road.signal('green', 12).fix(80, 40).tick()).toMatchObject({
    silence: 'uncovered',
    approach: null,
    phase: null,
    countdownS: null,
    wantedCrossingIds: [],
  });
});

test('check 6 and S6: when answers stop, the countdown greys at 3 s and is unknown at 10 s', () => {
  const road = new Road().signal('green', 40).place(290, 30).run(2.9);
  expect(road.guidance).toMatchObject({ countdownStale: false, liveDataUnavailable: false });
  expect(road.run(0.4).guidance).toMatchObject({
    countdownS: 37,
    countdownStale: true,
    liveDataUnavailable: true,
    arrow: 'green',
  });
  expect(road.run(6.8).guidance).toMatchObject({
    phase: 'unknown',
    countdownS: null,
    arrow: null,
    advice: null,
    silence: 'stale',
  });
});

test('check 12 and S6: offline silences advice and the warning at once', () => {
  const road = new Road().signal('red', 30).fix(30, 50).send({ type: 'network', online: false });
  expect(road.tick()).toMatchObject({
    phase: 'unknown',
    countdownS: null,
    advice: null,
    silence: 'offline',
    warnings: 0,
    liveDataUnavailable: true,
  });
  expect(road.send({ type: 'network', online: true }).tick().phase).toBe('red');
});
