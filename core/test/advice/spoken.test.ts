import { liveAnswer } from '@tla/sim/stand-in';
import { expect, test } from 'vitest';
import { beforeLine, Road } from '../road.ts';
import { obey } from './obeying.ts';

const redFor = (seconds) => [
  ['red', seconds],
  ['green', 30],
];
const listening = (script, metres = 280, kmh = 50, more = {}) =>
  new Road()
    .send({ type: 'settings', spokenAdvice: true })
    .play(script, { marginSeconds: 2, ...more })
    .place(metres, kmh);

const heard = (road: Road) =>
  road.effects
    .filter(({ kind }) => kind === 'speakAdvice')
    .map(({ remark }) => remark.speed ?? remark.why ?? remark.kind);

/** Hears "At most 25", and slows to it once the words are over. */
const slowedForRed = () => listening(redFor(30)).run(3).run(4.6, { mps2: -1.5 }).run(2);

test('nothing is spoken unless the driver is listening', () => {
  expect(heard(new Road().play(redFor(30)).place(280, 50).run(10))).toEqual([]);
});

test('a figure allows for being heard and slowed to, and is said once', () => {
  const road = slowedForRed().run(22.4);
  expect(road.ticks[0].advice).toEqual({ kind: 'atMost', speed: 30 });
  expect(road.metres).toBeGreaterThan(0);
  expect(heard(road.run(10))).toEqual([25]);
  expect(road.guidance.silence).toBe('noCrossing');
});

test('a figure allows for a driver who is still gathering speed while it is said', () => {
  const road = listening(redFor(34), 273, 40).run(0.5);
  expect(road.ticks[0].advice).toEqual({ kind: 'atMost', speed: 25 });
  expect(heard(road)).toEqual([20]);
});

test.each([
  ['a green that is passed', [['green', 40]], 40, {}],
  ['a green that needs more speed', [['green', 30]], 30, {}],
  ['a red that is over on arrival', redFor(20), 25, {}],
  ['a next green that needs more speed', redFor(20), 20, { greenSeconds: 15 }],
])('%s is passed over in silence', (_, script, kmh, more) => {
  const road = listening(script, 280, kmh, more).run(3);
  expect(road.guidance.band).not.toBeNull();
  expect(heard(road)).toEqual([]);
});

test('delayed data is never spoken from', () => {
  const road = new Road().send({ type: 'settings', spokenAdvice: true }).signal('red', 30);
  expect(road.wait(4000).fix(200, 50).tick().advice?.kind).toBe('atMost');
  expect(heard(road)).toEqual([]);
});

test.each([
  ['delayed', (road) => (road.feed = null)],
  ['offline', (road) => road.send({ type: 'network', online: false })],
  ['unsure', (road) => road.play(redFor(20), { confidence: 0.3 })],
  ['prepareToStop', (road) => road.play(redFor(60))],
  [20, (road) => road.play(redFor(29))],
])('a figure that no longer holds is taken back, once: %s', (correction, fault) => {
  const road = slowedForRed();
  fault(road);
  expect(heard(road.run(4))).toEqual([25, correction]);
});

test('so is one that a lost fix cannot check', () => {
  expect(heard(slowedForRed().run(6, { fix: null }))).toEqual([25, 'weakPosition']);
});

test('and one for a light that the driver has turned away from', () => {
  const road = slowedForRed();
  const { metres, at } = road;
  const fix = () => ({ ...beforeLine(metres, ((road.at - at) / 1000) * 7), headingDeg: 90 });
  expect(heard(road.run(10, { fix }))).toEqual([25, 'changed']);
});

test('a driver who leaves it too late to slow to any figure is told to prepare to stop', () => {
  expect(heard(listening(redFor(30)).run(16))).toEqual([25, 'prepareToStop']);
});

test('two remarks for a light are the most, but that never holds a correction back', () => {
  const road = slowedForRed().play(redFor(29)).run(2);
  expect(heard(road.play(redFor(33)).run(5))).toEqual([25, 20, 'changed']);
});

test('a stop that is no longer needed is taken back, with no word to go', () => {
  const road = listening(redFor(80)).run(3);
  expect(heard(road.play([['green', 30]]).run(3))).toEqual(['prepareToStop', 'changed']);
});

test('nothing is said as the light that a driver stopped for turns green', () => {
  const road = listening(redFor(30), 100).run(2).run(32, { mps2: -1.5 });
  expect(road.guidance.phase).toBe('green');
  expect(heard(road)).toEqual(['prepareToStop']);
});

test('N6: advice waits for a warning, and an alert waits for advice', () => {
  const warned = listening(redFor(30), 50).send({ type: 'settings', vehicle: 'bus' }).run(1);
  expect(warned.effects.map(({ kind }) => kind)).toEqual(['redWarning']);

  const road = listening(redFor(80));
  const startsAt = new Date(road.now).toISOString();
  const alert = { id: 'a', kind: 'accident', severity: 'high', street: '', description: '' };
  const items = [{ ...alert, ...beforeLine(-500), startsAt, endsAt: null }];
  road.send({ type: 'alerts', answer: liveAnswer(items, road.now) }).run(5);
  const said = road.ticks.flatMap(({ at, effects }) => effects.map(({ kind }) => [at, kind]));
  expect(said).toEqual([
    [0, 'speakAdvice'],
    [4000, 'speakAlert'],
  ]);
});

test.each(['countdown', 'window'])(
  'with a %s, no spoken figure is above the present speed',
  (feed) => {
    const figures = Array.from({ length: 20 }, (_, seed) =>
      obey(seed, feed, { spokenAdvice: true }),
    )
      .flatMap(({ ticks }) => ticks)
      .flatMap(({ effects, position, band }) =>
        effects.flatMap(({ remark }) => (remark?.speed ? [{ ...remark, position, band }] : [])),
      );
    expect(figures.length).toBeGreaterThan(3);
    for (const { speed, position, band } of figures) {
      expect(speed).toBeLessThanOrEqual(Math.min(position.speedKmh, band.to));
      expect(speed).toBeGreaterThanOrEqual(band.from);
    }
  },
);
