import { standInSignal } from '@tla/sim/stand-in';
import { describe, expect, test } from 'vitest';
import { distanceM, movePlace, roadTo } from '../../src/index.ts';
import { beforeLine, Road, standInCrossing } from '../road.ts';

const pair = ({ lat, lon }) => [lat, lon];
const withApproach = (crossing, more) => ({
  ...crossing,
  approaches: [{ ...crossing.approaches[0], ...more }],
});
const point = (metres, eastM = 0) => ({
  id: 'u1',
  name: '',
  ...beforeLine(metres, eastM),
  centralized: false,
  approaches: [],
});
const matched = (road) => road.tick().approach?.id ?? null;

test.each([
  [299, 0, 'c1-a1'],
  [301, 0, null],
  [100, 29, 'c1-a1'],
  [100, 331, 'c1-a1'],
  [100, 31, null],
  [100, 180, null],
  [-10, 0, null],
])('%i m before the line, heading %i°, matches %s', (metres, headingDeg, expected) => {
  expect(matched(new Road().fix(metres, 40, { headingDeg }))).toBe(expected);
});

test('M1: a parallel street 60 m aside is not matched, a lane 20 m aside is', () => {
  expect(matched(new Road().fix(200, 40, beforeLine(200, 60)))).toBeNull();
  expect(matched(new Road().fix(200, 40, beforeLine(200, 20)))).toBe('c1-a1');
});

test('M1: a short path is extended straight back, whatever kink it starts with', () => {
  const path = [beforeLine(32, 1), beforeLine(30), beforeLine(0)].map(pair);
  const road = new Road({ crossings: [withApproach(standInCrossing(), { path })] });
  expect(road.fix(280, 40).tick().distanceM).toBeCloseTo(280, -1);
});

test('M1: of two roads within the corridor, the one driven on wins over the nearer light', () => {
  const road = new Road({
    crossings: [standInCrossing('side', beforeLine(100, 20)), standInCrossing()],
  });
  road.place(250, 40).run(20);
  expect(new Set(road.ticks.map((tick) => tick.approach?.id))).toEqual(new Set(['c1-a1']));
});

test('close-set lights on one road come in turn', () => {
  const road = new Road({
    crossings: [standInCrossing('c2', beforeLine(-40, -3)), standInCrossing()],
  });
  road.place(200, 40).run(25, { fix: (now) => beforeLine(now.metres, -4) });
  const order = road.ticks
    .map((tick) => tick.approach?.id)
    .filter((id, index, all) => id !== all[index - 1]);
  expect(order).toEqual(['c1-a1', 'c2-a1', undefined]);
});

describe('M2: an uncovered light before a covered one', () => {
  test.each([
    ['with its approach', standInCrossing('u1', beforeLine(140), false)],
    ['known as a point', point(140, 10)],
  ])('%s brings silence until it is passed', (_, uncovered) => {
    const road = new Road({ crossings: [uncovered, standInCrossing()] }).play([['green', 60]]);
    expect(road.place(220, 40).run(7).guidance).toMatchObject({
      silence: 'uncovered',
      approach: null,
      crossing: { id: 'u1' },
      wantedCrossingIds: ['c1'],
    });
    expect(road.run(1).guidance).toMatchObject({ silence: null, phase: 'green' });
  });

  test.each([
    standInCrossing('u1', beforeLine(15), false),
    withApproach(standInCrossing('u1', beforeLine(20), false), { movements: ['left'] }),
    point(15),
  ])('never suppresses the warning', (uncovered) => {
    const road = new Road({ crossings: [uncovered, standInCrossing()] }).play([['red', 60]]);
    expect(road.place(100, 50).run(9).warnedAtM).toEqual([expect.closeTo(43.5, 0)]);
  });

  test.each([point(140, 60), point(-50)])('a point aside or beyond changes nothing', (other) => {
    expect(matched(new Road({ crossings: [other, standInCrossing()] }).fix(220, 40))).toBe('c1-a1');
  });

  test('a point alone is an uncovered light', () => {
    expect(new Road({ crossings: [point(0)] }).fix(220, 40).tick().silence).toBe('uncovered');
  });
});

test.each([0, null, -1, 250])(
  'M3 and N1: standing at the line with heading %s, the approach holds',
  (headingDeg) => {
    const east = withApproach(standInCrossing(), { bearingDeg: 90 });
    const at = (metres, aside = 0) => beforeLine(aside, -metres);
    const road = new Road({ crossings: [east] }).play([['red', 200]]);
    const driving = (now) => ({ ...at(now.metres), headingDeg: 90 });
    road.place(52, 36).run(10, { mps2: -1, fix: driving });
    const wander = (now) => ({
      ...at(2 + 4 * Math.sin(now.at / 3000), 4 * Math.cos(now.at / 1700)),
      headingDeg,
    });
    road.run(90, { fix: wander });
    expect(road.ticks.every((tick) => tick.approach?.id === 'c1-a1')).toBe(true);
    expect(road.guidance).toMatchObject({
      session: 'paused',
      arrow: 'red',
      advice: null,
      wantedCrossingIds: ['c1'],
      trip: { lightsMet: 0 },
    });

    road.play([['green', 30]]).run(6, { mps2: 1.5, fix: driving });
    expect(road.guidance).toMatchObject({ approach: null, trip: { lightsMet: 1, greenPasses: 0 } });
    expect(road.effects).toEqual([{ kind: 'stopped', crossingId: 'c1' }]);
  },
);

test.each([
  ['a wild heading at 20 m', 8, { headingDeg: 90 }],
  ['a fix 27 m aside at 8 m', 10, { ...beforeLine(8, 27), accuracyM: 28 }],
  ['a fix 27 m aside, standing', 16, { ...beforeLine(2, 27), accuracyM: 28 }],
  ['a blip of speed, standing', 16, { speedMs: 1.5, headingDeg: 120 }],
])('M3: %s is not a pass', (_, second, glitch) => {
  const road = new Road().play([['red', 200]]).place(87, 47);
  road.run(25, { mps2: -1, fix: (now) => (now.at === second * 1000 ? glitch : {}) });
  expect(road.guidance).toMatchObject({ approach: { id: 'c1-a1' }, trip: { lightsMet: 0 } });
});

test('M3 and M7: standing with no speed or heading, wander is not taken for motion', () => {
  const road = new Road()
    .play([['red', 200]])
    .place(52, 36)
    .run(10, { mps2: -1 });
  const wander = ({ at }) => ({
    ...beforeLine(2 + 4 * Math.sin(at), 4 * Math.cos(at * 1.7)),
    speedMs: null,
    headingDeg: null,
  });
  expect(road.run(90, { fix: wander }).ticks.every((tick) => tick.approach)).toBe(true);
  const bare = { speedMs: null, headingDeg: null };
  expect(road.run(10, { mps2: 1.2, fix: bare }).guidance.trip.lightsMet).toBe(1);
});

test('M7: vague fixes of a slow vehicle give no speed until they can, never a false zero', () => {
  const road = new Road()
    .play([
      ['green', 6],
      ['red', 60],
    ])
    .place(200, 17);
  road.run(10, { fix: { speedMs: null, accuracyM: 15 } });
  expect(road.ticks.some((tick) => tick.arrow === 'green')).toBe(false);
  expect(road.guidance.position.speedKmh).toBeCloseTo(17, 0);
});

test('before the vehicle has moved, only its own lane is believed', () => {
  expect(matched(new Road().fix(3, 0))).toBe('c1-a1');
  expect(matched(new Road().fix(3, 0, beforeLine(3, -12)))).toBeNull();
});

test('M4: a bend is followed, and distance is measured along it', () => {
  const bend = beforeLine(100);
  const path = [movePlace(bend, 240, 200), bend, beforeLine(0)].map(pair);
  const road = new Road({ crossings: [withApproach(standInCrossing(), { path })] });
  const guidance = road.fix(0, 40, { ...movePlace(bend, 240, 150), headingDeg: 60 }).tick();
  expect(guidance.distanceM).toBeCloseTo(250, 0);
  // Straight on from the last stretch is some other street.
  expect(
    matched(new Road({ crossings: [withApproach(standInCrossing(), { path })] }).fix(250, 40)),
  ).toBeNull();
});

test('a signalled turn bay does not hide the light straight on', () => {
  const bay = withApproach(standInCrossing('bay', beforeLine(100, -3)), { movements: ['left'] });
  const drive = (path) => {
    const road = new Road({ crossings: [bay, withApproach(standInCrossing(), { path })] });
    road.feed = (now) => [
      standInSignal('green', 30, now),
      standInSignal('red', 30, now, { approachId: 'bay-a1' }),
    ];
    return road.place(200, 50).run(6).guidance;
  };
  expect(drive([beforeLine(300), beforeLine(0)].map(pair))).toMatchObject({
    phase: 'green',
    turns: [{ movements: ['left'], phase: 'red' }],
    warnings: 0,
  });
  // With no map of the road going on, it may well end there.
  expect(drive(undefined)).toMatchObject({ phase: 'red', warnings: 1 });
});

test('before a fork into one crossing, green shows only if both branches are green', () => {
  const branch = (id, eastM) => ({
    ...standInCrossing('c1', beforeLine(0, eastM)).approaches[0],
    id,
    path: [beforeLine(300), beforeLine(80), beforeLine(0, eastM)].map(pair),
  });
  const road = new Road({
    crossings: [{ ...standInCrossing(), approaches: [branch('c1-a1', 0), branch('east', 16)] }],
  });
  road.feed = (now) => [
    standInSignal('green', 30, now),
    standInSignal('red', 30, now, { approachId: 'east' }),
  ];
  expect(road.place(200, 36).run(5).guidance.phase).toBe('red');
  expect(road.run(14).guidance.phase).toBe('green');
});

test('turning off before the line counts no pass', () => {
  const road = new Road()
    .play([['green', 60]])
    .place(200, 36)
    .run(8);
  road.run(3, { fix: (now) => ({ ...beforeLine(120, 120 - now.metres), headingDeg: 90 }) });
  expect(road.guidance).toMatchObject({ silence: 'noCrossing', trip: { lightsMet: 0 } });
});

describe('M5: turn lanes', () => {
  function lanes(first, second, movements = [['straight'], ['left']]) {
    const crossing = standInCrossing();
    const [own] = crossing.approaches;
    const left = {
      ...standInCrossing('c1', beforeLine(2, -3.5)).approaches[0],
      id: 'left',
      movements: movements[1],
    };
    const road = new Road({
      crossings: [{ ...crossing, approaches: [left, { ...own, movements: movements[0] }] }],
    });
    road.feed = (now) => [
      standInSignal(first, 30, now),
      standInSignal(second, 30, now, { approachId: 'left' }),
    ];
    return road;
  }

  test('the card leads with straight and shows both', () => {
    const road = lanes('green', 'red')
      .place(100, 50)
      .run(7, { fix: (now) => beforeLine(now.metres, -4) });
    expect(road.guidance).toMatchObject({
      approach: { id: 'c1-a1' },
      phase: 'green',
      warnings: 0,
      turns: [{ movements: ['left'], phase: 'red', countdownS: 30 }],
    });
  });

  test.each([
    ['green', 50, 1],
    ['green', 22, 0],
    ['red', 22, 1],
  ])('straight red, left %s, at %i km/h: %i warnings', (left, kmh, warnings) => {
    expect(lanes('red', left).place(60, kmh).run(12).guidance.warnings).toBe(warnings);
  });

  test('a dark second head for the same movement is passed over', () => {
    const road = lanes('green', 'unknown', [['straight'], ['straight']]);
    const { feed } = road;
    road.feed = (now) => feed(now).map((item) => ({ ...item, dark: item.phase === 'unknown' }));
    expect(road.place(100, 40).run(1).guidance).toMatchObject({ phase: 'green', turns: [] });
  });

  test('a second head that is merely unknown takes the green away, but not the warning', () => {
    const beside = (phase) => lanes(phase, 'unknown', [['straight'], ['straight']]).place(100, 40);
    expect(beside('green').run(1).guidance).toMatchObject({
      phase: 'unknown',
      arrow: null,
      silence: 'noData',
    });
    expect(beside('red').run(8).guidance).toMatchObject({ phase: 'red', warnings: 1 });
  });

  test('where the road ends, the arrow is green only if it is for every turn', () => {
    const arrow = (right, left) => {
      const road = lanes('red', 'red', [['right'], ['left']]).place(150, 50);
      road.feed = (now) => [
        standInSignal(right[0], right[1], now),
        standInSignal(left[0], left[1], now, { approachId: 'left' }),
      ];
      return road.run(0.1).guidance.arrow;
    };
    expect(arrow(['red', 60], ['red', 5])).toBe('red');
    expect(arrow(['red', 5], ['red', 60])).toBe('red');
    expect(arrow(['green', 4], ['red', 9])).toBe('red');
    expect(arrow(['red', 4], ['red', 5])).toBe('green');
  });

  test('where the road ends, green leads only if every turn is green', () => {
    expect(
      lanes('green', 'red', [['right'], ['left']])
        .place(100, 40)
        .run(1).guidance.phase,
    ).toBe('red');
  });
});

test('M6: no fix for 3 s while moving, or a vague one, is a weak position', () => {
  const road = new Road().signal('green', 30).fix(200, 40);
  expect(road.wait(2900).tick().silence).toBeNull();
  expect(road.wait(100).tick()).toMatchObject({
    silence: 'weakPosition',
    phase: null,
    advice: null,
  });
  expect(road.fix(160, 40, { accuracyM: 31 }).tick().silence).toBe('weakPosition');
  expect(road.wait(1000).fix(150, 40).tick().silence).toBeNull();
});

test('M6: a standing phone need send no fixes, but a cached fix is not believed', () => {
  expect(new Road().fix(3, 0).wait(30_000).signal('red', 9).tick().phase).toBe('red');
  expect(new Road().wait(60_000).signal('red', 9).fix(30, 50, { takenAt: 0 }).tick()).toMatchObject(
    { silence: 'weakPosition', warnings: 0 },
  );
});

test.each([-1, null, undefined, NaN])(
  'M7: speed and heading of %s are derived from the fixes',
  (unknown) => {
    const south = withApproach(standInCrossing(), { bearingDeg: 180 });
    const road = new Road({ crossings: [south] }).play([['red', 60]]).place(150, 50);
    const fix = (now) => ({ ...beforeLine(-now.metres), speedMs: unknown, headingDeg: unknown });
    expect(road.run(0.5, { fix }).guidance.silence).toBe('weakPosition');
    expect(road.run(2, { fix }).guidance.position).toMatchObject({
      speedKmh: expect.closeTo(50, 0),
      headingDeg: expect.closeTo(180, 0),
    });
    expect(road.run(8, { fix }).warnedAtM).toEqual([expect.closeTo(43.5, 0)]);
  },
);

test('signals are asked for before their light comes into reach', () => {
  const road = new Road({
    crossings: [standInCrossing(), standInCrossing('c2', beforeLine(-250))],
  });
  expect(road.fix(350, 50).tick()).toMatchObject({
    silence: 'noCrossing',
    wantedCrossingIds: ['c1'],
  });
  expect(road.wait(4000).fix(290, 50).tick().wantedCrossingIds).toEqual(['c1', 'c2']);
});

describe('the light after next', () => {
  const wanted = (...others) =>
    new Road({ crossings: [standInCrossing(), ...others] }).fix(290, 50).tick().wantedCrossingIds;
  const light = (metres, eastM = 0) => standInCrossing('c2', beforeLine(-metres, eastM));

  test('is found up to 500 m on, where the road runs straight to it', () => {
    expect(wanted(light(490))).toEqual(['c1', 'c2']);
    expect(wanted(light(510))).toEqual(['c1']);
    expect(wanted(light(400, 20))).toEqual(['c1']);
  });

  test('is not planned for past a light that has no data', () => {
    expect(wanted(light(400), point(-100))).toEqual(['c1']);
    expect(wanted(light(200), point(-280))).toEqual(['c1', 'c2']);
  });
});

test('the road drawn for an approach follows its path, then runs straight back', () => {
  const path = [beforeLine(40, -40), beforeLine(40), beforeLine(0)];
  const [approach] = withApproach(standInCrossing(), { path: path.map(pair) }).approaches;
  const gapsM = (lengthM, places) =>
    roadTo(approach, lengthM).map((place, index) => Math.round(distanceM(place, places[index])));
  expect(gapsM(120, [beforeLine(40, -80), ...path])).toEqual([0, 0, 0, 0]);
  expect(gapsM(10, [beforeLine(10), beforeLine(0)])).toEqual([0, 0]);
});
