import { describe, expect, test } from 'vitest';
import { beforeLine } from '../road.ts';
import { coloursShown, lane, roadWith } from './lanes.ts';

const along = (eastM, accuracyM = 5) => ({
  fix: (now) => ({ ...beforeLine(now.metres, eastM), accuracyM }),
});
const beside = ({ turns }) => turns.map(({ approachId, phase }) => `${approachId} ${phase}`);

describe('M10: two roads that both fit the position', () => {
  test.each([
    ['c1-side', { eastM: 10 }, 8, 5],
    ['c2-side', { eastM: 10, beforeM: 60 }, 8, 3],
    ['c2-side', { eastM: 12, beforeM: 3, path: undefined }, 9, 5],
    ['c2-side', { eastM: 12, beforeM: 60, path: undefined }, 9, 5],
    ['c2-side', { eastM: 24, beforeM: -40 }, 22, 15],
  ])('the red leads, and %s %o is beside it', (id, where, eastM, accuracyM) => {
    const road = roadWith(lane('c1-main', 'red'), lane(id, 'green', where));
    for (const tick of road.place(200, 50).run(9, along(eastM, accuracyM)).ticks) {
      expect(tick).toMatchObject({ approach: { id: 'c1-main' }, arrow: 'red', band: null });
      expect(beside(tick)).toEqual([`${id} green`]);
    }
  });

  test.each([
    [2, 1],
    [8, 0],
  ])('%i m from the red road, the warning goes by the nearer one', (eastM, warnings) => {
    const road = roadWith(lane('c1-main', 'red'), lane('c1-side', 'green', { eastM: 10 }));
    expect(road.place(100, 50).run(7, along(eastM)).guidance.warnings).toBe(warnings);
  });

  test('no green shows as the lines are crossed', () => {
    const road = roadWith(lane('c1-main', 'red'), lane('c1-side', 'green', { eastM: 10 }));
    const { ticks } = road.place(100, 50).run(10, along(8));
    expect(ticks.filter(({ phase }) => phase === 'green')).toEqual([]);
  });

  test.each([
    ['lies outside the corridor', lane('c2-side', 'red', { eastM: 28 }), 15],
    [
      'fits far better, though its line comes later',
      lane('c2-side', 'red', { eastM: -8.5, beforeM: -60 }),
      5,
    ],
  ])('no green shows when the red road %s', (_, side, accuracyM) => {
    const road = roadWith(lane('c1-main', 'green'), side).place(200, 50);
    const eastM = accuracyM > 5 ? 0 : -8.5;
    expect(coloursShown(road.run(9, along(eastM, accuracyM)))).toEqual(['red']);
  });

  test('no green shows while fixes wander over the other road’s red line', () => {
    const side = lane('c1-side', 'red', { eastM: 10, beforeM: 30 });
    const road = roadWith(lane('c1-main', 'green'), side).place(91, 36).run(1, along(4));
    road.run(11, { mps2: -1, ...along(4) }).place(31, 0);
    road.run(20, { fix: (now) => beforeLine(now.at % 4000 < 2000 ? 31 : 25, 4) });
    expect(coloursShown(road)).toEqual(['red']);
  });

  test('opened at a standstill, a heading of 0 does not pick the opposite lane’s green', () => {
    const southbound = lane('c1-south', 'red', { bearingDeg: 180, path: undefined });
    const road = roadWith(southbound, lane('c2-north', 'green', { eastM: 3.5, beforeM: -180 }));
    expect(coloursShown(road.place(-3, 0).run(5))).toEqual(['red']);
  });

  test('a road that the accuracy rules out takes no green away', () => {
    const road = roadWith(lane('c1-main', 'green'), lane('c2-side', 'red', { eastM: 16 }));
    expect(coloursShown(road.place(200, 50).run(9, along(2)))).toEqual(['green']);
  });
});

describe('M11', () => {
  test.each([
    [{ eastM: 10.5, beforeM: 25 }, 7],
    [{ eastM: 14 }, 10.5],
    [{ eastM: 3, beforeM: 70 }, 0],
  ])('a green turn bay %o never leads over a red straight on', (where, eastM) => {
    const bay = lane('c1-right', 'green', { ...where, movements: ['right'] });
    const road = roadWith(lane('c1-main', 'red'), bay).place(380, 50).run(27, along(eastM, 4));
    expect(coloursShown(road)).not.toContain('green');
    expect(road.warnedAtM[0]).toBeGreaterThanOrEqual(43);
  });

  test.each([0, 3])(
    'staggered lines are measured to the nearer, from the lane at %i m',
    (eastM) => {
      const road = roadWith(
        lane('c1-far', 'red'),
        lane('c1-near', 'red', { beforeM: 18, eastM: 3 }),
      );
      road.place(118, 50).run(8, along(eastM));
      expect(road.ticks[0].distanceM).toBeCloseTo(100, 0);
      expect(road.warnedAtM).toHaveLength(1);
      expect(road.warnedAtM[0] - 18).toBeGreaterThan(40);
    },
  );

  test.each([15, -15])(
    'a turn lane with its line at %i m does not move the distance',
    (beforeM) => {
      const left = lane('c1-left', 'red', { beforeM, eastM: -4, movements: ['left'] });
      const road = roadWith(left, lane('c1-a', 'green')).place(100, 40).run(0.1, along(-4));
      expect(road.guidance).toMatchObject({ phase: 'green', distanceM: expect.closeTo(100, 0) });
    },
  );

  test.each([{}, { path: undefined }])('every turn bay is listed, with a road %o', (mapped) => {
    const road = roadWith(
      lane('c1-a', 'green', mapped),
      lane('c1-left', 'green', { beforeM: 100, eastM: -4, movements: ['left'] }),
      lane('c1-right', 'red', { beforeM: 55, eastM: 4, movements: ['right'] }),
    );
    road.place(160, 36).run(15);
    expect(beside(road.ticks[0])).toEqual(['c1-left green', 'c1-right red']);
    expect(coloursShown(road)).toEqual(['green']);
    expect(road.guidance.warnings).toBe(0);
  });
});

describe('V1: a bus lane with its own signal', () => {
  function drive(vehicle, general, reserved, vehicles = ['bus']) {
    const road = roadWith(lane('c1-a', general), lane('c1-bus', reserved, { eastM: 10, vehicles }));
    return road.send({ type: 'settings', vehicle }).place(120, 40).run(9);
  }

  test.each(['car', 'van', 'taxi'])('a %s never sees it', (vehicle) => {
    expect(drive(vehicle, 'green', 'red').guidance).toMatchObject({ phase: 'green', turns: [] });
    expect(drive(vehicle, 'red', 'green').guidance).toMatchObject({ turns: [], warnings: 1 });
  });

  test.each(['bus', 'taxi'])('a %s that may use it sees both, the red first', (vehicle) => {
    const shown = (general, reserved) => {
      const { guidance } = drive(vehicle, general, reserved, ['bus', 'taxi']);
      return [`${guidance.approach.id} ${guidance.phase}`, ...beside(guidance)];
    };
    expect(shown('green', 'red')).toEqual(['c1-bus red', 'c1-a green']);
    expect(shown('red', 'green')).toEqual(['c1-a red', 'c1-bus green']);
  });
});
