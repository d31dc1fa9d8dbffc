import { standInSignal } from '@tla/sim/stand-in';
import { describe, expect, test } from 'vitest';
import { beforeLine, Road, standInCrossing } from './road.ts';

const red = (city = {}) => new Road(city).play([['red', 60]]);
const stopM = (kmh, mps2) => (kmh / 3.6) ** 2 / (2 * mps2);

test.each([
  [50, 1.5],
  [50, 1],
  [40, 1.2],
  [60, 1.8],
])('W1: braking evenly from %i km/h at %f m/s² brings no warning', (kmh, mps2) => {
  const road = red()
    .place(stopM(kmh, mps2) + (4 * kmh) / 3.6, kmh)
    .run(4)
    .run(20, { mps2: -mps2 });
  expect(Math.abs(road.metres)).toBeLessThan(1);
  expect(road.guidance.warnings).toBe(0);
});

test('W2: a dab on the brake does not buy silence', () => {
  const road = red()
    .place(70 + 3 * 13.89, 50)
    .run(3)
    .run(1, { mps2: -2.2 })
    .run(8);
  expect(road.warnedAtM).toHaveLength(1);
  expect(road.warnedAtM[0]).toBeGreaterThan(30);
});

test('coasting is not stopping: it is warned while an emergency stop still works', () => {
  const road = red().place(120, 55).run(12, { mps2: -0.5 });
  expect(road.warnedAtM).toHaveLength(1);
  expect(road.warnedAtM[0]).toBeGreaterThan(23.5);
});

test.each([1, 1.2, 1.3])(
  'braking at %f m/s² from 60 m, too little to stop, is warned of',
  (mps2) => {
    const road = red()
      .place(60 + 3 * 13.89, 50)
      .run(3)
      .run(8, { mps2: -mps2 });
    expect(road.warnedAtM).toHaveLength(1);
    // From there, an emergency stop still works.
    const speedSquared = 13.89 ** 2 - 2 * mps2 * (60 - road.warnedAtM[0]);
    expect(speedSquared / (2 * road.warnedAtM[0])).toBeLessThan(6);
  },
);

test('W3: creeping up to the line brings no warning', () => {
  expect(red().place(10, 6).run(6).guidance.warnings).toBe(0);
});

test('W3: the floor is 15 km/h, whatever the card has said', () => {
  expect(red().place(60, 14.5).run(15).guidance.warnings).toBe(0);
  expect(red().place(60, 15.5).run(15).guidance.warnings).toBe(1);
});

test('W4: a green that will be red on arrival warns once, during amber', () => {
  const road = new Road().signal('green', 1).place(70, 50).run(7);
  expect(road.guidance.warnings).toBe(1);
  expect(road.ticks.find((tick) => tick.warnings > 0).phase).toBe('amber');
});

test('W4: a longer amber lets the same car through', () => {
  expect(
    new Road().signal('green', 1, { amberSeconds: 5 }).place(70, 50).run(7).guidance.warnings,
  ).toBe(0);
});

test('A9: a car that cannot stop and clears before red is left alone', () => {
  expect(new Road().signal('green', 1).fix(10, 50).tick()).toMatchObject({
    arrow: 'amber',
    advice: null,
    silence: null,
    warnings: 0,
  });
});

test('a red that ends before arrival brings no warning', () => {
  const road = new Road()
    .play([
      ['red', 5],
      ['green', 20],
    ])
    .place(85, 50);
  expect(road.run(8).guidance.warnings).toBe(0);
});

test.each([
  { confidence: 0.3, secondsToChange: 1 },
  { confidence: 0, secondsToChange: 0 },
])('W6: an unsure red is taken to stay red (%o)', (timing) => {
  const road = new Road()
    .play([['red', 60]], timing)
    .place(100, 50)
    .run(7);
  expect(road.guidance).toMatchObject({
    phase: 'red',
    countdownS: null,
    arrow: null,
    advice: null,
    silence: 'unsure',
    warnings: 1,
  });
});

test('an amber with no timing is taken to last 3 s from when it was first seen', () => {
  const untimed = { confidence: 0, secondsToChange: 0 };
  expect(
    new Road()
      .play([['amber', 9]], untimed)
      .place(35, 50)
      .run(4).guidance.warnings,
  ).toBe(0);
  expect(
    new Road()
      .play([['amber', 9]], untimed)
      .place(55, 50)
      .run(4).guidance.warnings,
  ).toBe(1);
});

test.each([
  ['car', 43],
  ['van', 51],
  ['bus', 57],
])('W7: a %s at 50 km/h is warned at %i m', (vehicle, metres) => {
  const road = red().send({ type: 'settings', vehicle }).place(120, 50).run(10);
  expect(road.warnedAtM).toHaveLength(1);
  expect(road.warnedAtM[0]).toBeGreaterThanOrEqual(metres);
  expect(road.warnedAtM[0]).toBeLessThan(metres + 2.5);
});

test.each([100, 104, 108, 112])('W8: one step a second, from %i m, still warns by 43 m', (from) => {
  const road = red().place(from, 50).run(10, { tickMs: 1000 });
  expect(road.warnedAtM).toHaveLength(1);
  expect(road.warnedAtM[0]).toBeGreaterThanOrEqual(43);
});

test.each([null, (mps2) => ({ type: 'motion', forwardMs2: mps2 })])(
  'W9: slowing at 0.8 m/s² to cross at 25 km/h is warned by 10 m (sensor: %o)',
  (motion) => {
    const road = red()
      .place(stopM(50, 0.8) - stopM(25, 0.8) + 4 * 13.89, 50)
      .run(4, { motion })
      .run(9, { mps2: -0.8, motion });
    expect(road.warnedAtM).toHaveLength(1);
    expect(road.warnedAtM[0]).toBeGreaterThanOrEqual(10);
  },
);

test.each([0, 3, 6, 9, 12])('W9: so it is at one step a second, from %i m farther', (moreM) => {
  const road = red()
    .place(stopM(50, 0.8) - stopM(25, 0.8) + 4 * 13.89 + moreM, 50)
    .run(4 + moreM / 13.89, { tickMs: 1000 })
    .run(9, { mps2: -0.8, tickMs: 1000 });
  expect(road.warnedAtM[0]).toBeGreaterThanOrEqual(10);
});

test('a late fix is carried forward from when it was taken', () => {
  const late = (road) => ({
    takenAt: road.at - 900,
    ...beforeLine(road.metres + 0.9 * road.speedMps),
  });
  const road = red().place(120, 50).run(10, { fix: late });
  expect(road.warnedAtM[0]).toBeGreaterThanOrEqual(43);
});

test('the next pass of the same light warns again', () => {
  const road = red().place(60, 50).run(8).place(100, 50).run(8);
  expect(road.guidance.warnings).toBe(2);
});

test('a spell of weak position does not repeat the warning', () => {
  const road = red()
    .place(30, 30)
    .run(2)
    .run(1, { fix: { accuracyM: 80 } })
    .run(3);
  expect(road.guidance.warnings).toBe(1);
});

test('a red 25 m behind a green is warned of in time', () => {
  const road = new Road({ crossings: [standInCrossing(), standInCrossing('c2', beforeLine(-25))] });
  road.feed = (now) => [
    standInSignal('green', 30, now),
    standInSignal('red', 30, now, { approachId: 'c2-a1' }),
  ];
  road.place(100, 50).run(12);
  expect(road.warnedAtM).toHaveLength(1);
  expect(road.warnedAtM[0] + 25).toBeGreaterThanOrEqual(43);
});

describe('with the accelerometer', () => {
  const aligned = (offset) => (mps2) => ({ type: 'motion', forwardMs2: mps2 + offset });
  // Tilted back and turned towards the driver, on a road that slopes by `slope`.
  const mounted = (slope) => (mps2) => {
    const [forward, up] = [mps2 + 9.81 * slope, 9.81];
    const [tiltedForward, y] = [0.8 * forward - 0.6 * up, 0.6 * forward + 0.8 * up];
    return { type: 'acceleration', x: 0.5 * tiltedForward, y, z: -0.866 * tiltedForward };
  };

  function brakeLate(motion) {
    const road = red().place(5000, 20).run(3, { motion });
    for (const mps2 of [1.5, -1.5, 1.5, -1.5, 1.5])
      road.run(4, { mps2, motion }).run(3, { motion });
    // The brake goes on just after a fix, so GPS has not seen it when the trigger is crossed.
    road.place(stopM(42, 1.8) + 3.1 * 11.67, 42).run(3.1, { motion });
    return road.run(10, { mps2: -1.8, motion }).guidance.warnings;
  }

  test('GPS alone misses braking that began since the last fix', () =>
    expect(brakeLate(null)).toBe(1));
  test('W1: a forward reading sees it', () => expect(brakeLate(aligned(0))).toBe(0));
  test('W1: so does a phone at any angle, uphill', () => expect(brakeLate(mounted(0.1))).toBe(0));

  test.each([20, 25, 30, 50])(
    'W3: told to stop, a driver at %i km/h keeps the whole margin',
    (kmh) => {
      const road = red()
        .place((10 * kmh) / 3.6, kmh)
        .run(10, { motion: aligned(0) });
      expect(road.ticks[20].advice.kind).toBe('stop');
      const spareM = road.warnedAtM[0] - kmh / 3.6 - stopM(kmh, 4);
      expect(spareM).toBeGreaterThanOrEqual(5);
      expect(spareM).toBeLessThan(6.5);
    },
  );

  test('a road that tips downhill is not taken for braking', () => {
    const road = red().place(250, 50);
    road.run(18, { motion: () => aligned(-0.15 * (road.at / 1000))(0) });
    expect(road.warnedAtM[0]).toBeGreaterThanOrEqual(41);
  });

  test('a steep descent is not taken for braking', () => {
    const road = red()
      .place(150, 50)
      .run(12, { motion: aligned(-1.5) });
    expect(road.warnedAtM[0]).toBeGreaterThanOrEqual(42);
  });

  test('a sensor that disagrees with GPS is ignored', () => {
    const road = red().place(150, 50);
    road.run(12, {
      motion: () => ({ type: 'motion', forwardMs2: Math.floor(road.at / 1000) % 2 ? -3 : 1 }),
    });
    expect(road.warnedAtM[0]).toBeGreaterThanOrEqual(42);
    expect(road.warnedAtM[0]).toBeLessThan(46);
  });
});
