import { describe, expect, test } from 'vitest';
import { stoppingDistanceM } from '../src/model/driver.ts';
import { lagMs } from '../src/tracking/filter.ts';
import { estimateAt } from '../src/tracking/tracking.ts';
import { beforeLine, Road } from './road.ts';

const red = () => new Road().play([['red', 90]]);
const estimateOf = (road) => estimateAt(road.state.tracking, road.at);
const forward = (mps2) => ({ type: 'motion', forwardMs2: mps2 });

describe('GPS speed that lags', () => {
  /** Speeds up and slows down for two minutes, sending the speed of `lagSeconds` ago. */
  function driveWithLag(lagSeconds) {
    const road = new Road().place(5000, 20);
    const speeds = [];
    const fix = () => ({ speedMs: speeds.at(-lagSeconds * 10) ?? 20 / 3.6 });
    for (let step = 0; step < 1140; step++) {
      road.run(0.1, { mps2: [1.5, 0, -1.5, 0][Math.floor(step / 50) % 4], fix });
      speeds.push(road.speedMps);
    }
    return road;
  }

  test.each([0.3, 1.5])('by %f s is learned and made up', (lagSeconds) => {
    const road = driveWithLag(lagSeconds);
    expect(lagMs(road.state.tracking.track.filter) / 1000).toBeCloseTo(lagSeconds, 0);
    expect(Math.abs(estimateOf(road).speedMps - road.speedMps)).toBeLessThan(0.7);
  });
});

test('one position that does not fit is rejected', () => {
  const road = red().place(200, 50).run(4);
  road.run(1, { fix: beforeLine(road.metres - 30) });
  expect(road.guidance.distanceM).toBeCloseTo(road.metres + 1.4, -0.5);
});

test('positions that keep to a new place are believed', () => {
  const road = red().place(250, 50).run(4);
  road.place(road.metres - 40, 50).run(3);
  expect(road.guidance.distanceM).toBeCloseTo(road.metres + 1.4, -0.5);
});

test('the position grows less sure while it is only carried forward', () => {
  const road = red().place(200, 50).run(4.1);
  const { positionSdM } = estimateOf(road);
  expect(estimateOf(road.run(2.5, { fix: null })).positionSdM).toBeGreaterThan(positionSdM * 1.2);
});

test.each([3, 4, 5, 6, 7, 8])(
  'W1: a speed repeated %i s into braking does not end it',
  (second) => {
    const road = red()
      .place(13.89 ** 2 / 3 + 4 * 13.89, 50)
      .run(4);
    const fix = ({ at, speedMps }) =>
      at === 3000 + second * 1000 ? { speedMs: last } : sent(speedMps);
    let last;
    const sent = (speedMs) => ({ speedMs: (last = speedMs) });
    expect(road.run(12, { mps2: -1.5, fix }).guidance.warnings).toBe(0);
  },
);

describe('M7', () => {
  test.each([0, -1, null])('a speed of %o from the first fix on is derived', (speedMs) => {
    const road = red()
      .place(150, 50)
      .run(10, { fix: { speedMs, headingDeg: null } });
    expect(road.guidance.locked).toBe(true);
    expect(road.warnedAtM).toHaveLength(1);
    expect(road.warnedAtM[0]).toBeGreaterThan(38);
  });

  test('a sudden 0 is no stop while the positions go on', () => {
    const road = red()
      .place(150, 50)
      .run(4)
      .run(6, { fix: { speedMs: 0 } });
    expect(road.ticks.slice(30).every((tick) => tick.locked)).toBe(true);
    expect(road.warnedAtM[0]).toBeGreaterThan(38);
  });

  const STARTS = {
    'from the first fix': (kmh) => red().place(120, kmh),
    'in mid drive': (kmh, fix) =>
      red()
        .place(170, kmh)
        .run(4, { fix: { accuracyM: fix.accuracyM } }),
    'after a stop': (kmh, fix) =>
      red()
        .place(190, 18)
        .run(10, { mps2: -1, fix: { accuracyM: fix.accuracyM } })
        .run(kmh / 3.6 / 1.5, { mps2: 1.5, fix }),
  };

  describe.each(Object.entries(STARTS))('with no speed %s', (_, start) => {
    const cases = [0, null].flatMap((speedMs) =>
      [17, 30, 50].flatMap((kmh) => [5, 10, 20].map((accuracyM) => ({ speedMs, kmh, accuracyM }))),
    );
    test.each(cases)('$speedMs at $kmh km/h within $accuracyM m is warned', ({ kmh, ...fix }) => {
      const road = start(kmh, fix);
      road.run(road.metres / road.speedMps, { fix });
      expect(road.guidance.locked).toBe(true);
      expect(road.warnedAtM).toHaveLength(1);
      expect(road.warnedAtM[0]).toBeGreaterThan(0.9 * stoppingDistanceM(kmh / 3.6, 4));
    });
  });

  const STRAYS = {
    wander: (second) => [Math.sin(second), Math.cos(second * 1.7)],
    'slow drift': (second) => [Math.sin(second / 8), 0],
    'jumps and returns': (second) => [second % 7 === 0 ? 4 : 0, 0],
    'a jump back that stays': (second) => [second > 20 ? -4 : 0, 0],
  };

  describe.each(Object.entries(STRAYS))('a true 0 with %s', (_, stray) => {
    test.each([5, 10, 20])('within %i m is standing', (accuracyM) => {
      const road = red().place(54, 36).run(12, { mps2: -1, fix: { accuracyM } });
      const stoodFrom = road.ticks.length;
      const fix = ({ at, metres }) => {
        const [aheadM, eastM] = stray(at / 1000).map((share) => share * accuracyM);
        return { ...beforeLine(metres - aheadM, eastM), accuracyM };
      };
      const ticks = road.run(60, { fix }).ticks.slice(stoodFrom);
      expect(ticks.every(({ phase, locked }) => phase === 'red' && !locked)).toBe(true);
      expect(road.guidance.warnings).toBe(0);
    });
  });
});

describe('M9: fixes stop while the vehicle stands', () => {
  const queue = (script, motion = null) =>
    new Road()
      .play(script)
      .place(20 + 8.33 * 4 + 8.33 ** 2 / 4, 30)
      .run(4, { motion })
      .run(8, { mps2: -2, motion });

  test('the light stays for as long as it is red', () => {
    const road = queue([['red', 90]], forward).run(60, { fix: null, motion: forward });
    expect(road.guidance).toMatchObject({ phase: 'red', silence: null });
  });

  test('the accelerometer tells when it has moved off', () => {
    const road = queue([['red', 90]], forward).run(5, { fix: null, motion: forward });
    road.run(3, { mps2: 1.5, fix: null, motion: forward });
    expect(road.guidance.silence).toBe('weakPosition');
  });

  test('with no sensor, it is taken to have left within 5 s of the green', () => {
    const road = queue([
      ['red', 20],
      ['green', 30],
    ]).run(13, { fix: null });
    expect(road.guidance.silence).toBe('weakPosition');
  });

  const green = () =>
    queue([
      ['green', 30],
      ['amber', 3],
      ['red', 20],
      ['green', 30],
    ]);

  test('at a light that was already green, it is taken to have left until a fix comes', () => {
    const road = green().run(4, { fix: null });
    const silentFrom = road.ticks.length;
    const ticks = road.run(50, { fix: null }).ticks.slice(silentFrom);
    expect(ticks.every(({ silence }) => silence === 'weakPosition')).toBe(true);
    expect(road.run(1).guidance.phase).toBe('green');
  });

  test('a green that it has passed does not count', () => {
    const road = new Road().play([['green', 90]]).place(60, 36);
    road.run(10).run(8, { mps2: -2 }).run(30, { fix: null });
    expect(estimateOf(road).lost).toBe(false);
  });
});
