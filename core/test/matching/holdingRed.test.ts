import { describe, expect, test } from 'vitest';
import { beforeLine } from '../road.ts';
import { coloursShown, lane, roadWith } from './lanes.ts';

const redThenGreen = (...more) =>
  roadWith(lane('c1-a', 'red'), lane('c2-a', 'green', { beforeM: -150 }), ...more);

describe('M8: a red holds', () => {
  const JUMPS = [
    [25, 0],
    [35, 0],
    [70, 0],
    [20, 24],
    [0, 60],
  ];
  const jumpAt = (at, aheadM, eastM) => (now) =>
    now.at === at ? beforeLine(now.metres - aheadM, eastM) : {};

  test.each(JUMPS)('standing, through one fix %i m ahead and %i m aside', (aheadM, eastM) => {
    const road = redThenGreen().place(52, 36);
    road.run(30, { mps2: -1, fix: jumpAt(15_000, aheadM, eastM) });
    expect(coloursShown(road)).toEqual(['red']);
    expect(road.guidance.trip.lightsMet).toBe(0);
  });

  test.each(JUMPS)('moving, through one fix %i m ahead and %i m aside', (aheadM, eastM) => {
    const road = redThenGreen().place(55, 25);
    expect(coloursShown(road.run(8, { fix: jumpAt(5_000, aheadM, eastM) }))).toEqual(['red']);
  });

  test.each([
    [-2, 4],
    [5, 4],
    [15, 4],
    [15, 1],
  ])('for a car that comes to rest %i m past it, braking at %i m/s²', (pastM, braking) => {
    const road = redThenGreen().place(36 + 12 ** 2 / (2 * braking) - pastM, 12 * 3.6);
    expect(coloursShown(road.run(3).run(30, { mps2: -braking }))).toEqual(['red']);
  });

  test('standing, though the fixes move 35 m ahead and stay there', () => {
    const road = redThenGreen().place(52, 36).run(12, { mps2: -1 });
    expect(coloursShown(road.run(20, { fix: beforeLine(-33) }))).toEqual(['red']);
  });

  test('for a car that is first placed standing just past it', () => {
    expect(coloursShown(redThenGreen().place(-8, 0).run(3))).toEqual(['red']);
  });

  test('while the position is only carried forward', () => {
    const road = redThenGreen().place(33, 50).run(2.1).run(5, { fix: null });
    expect(coloursShown(road)).toEqual(['red', null]);
  });

  test('up to the farthest of its staggered lines', () => {
    const road = redThenGreen(lane('c1-b', 'red', { beforeM: 18, eastM: 3 })).place(42, 36);
    expect(coloursShown(road.run(20, { mps2: -1 }))).toEqual(['red']);
  });

  test.each([15, 30, 50])('until a car that runs it at %i km/h is well through', (kmh) => {
    const road = redThenGreen()
      .place(60, kmh)
      .run(105 / (kmh / 3.6));
    expect(road.guidance).toMatchObject({ approach: { id: 'c2-a' }, trip: { lightsMet: 1 } });
  });
});

test('a green is let go soon after its line, so that the next light shows', () => {
  const road = roadWith(lane('c1-a', 'green'), lane('c2-a', 'red', { beforeM: -150 }));
  expect(road.place(30, 18).run(8).guidance.approach.id).toBe('c2-a');
});
