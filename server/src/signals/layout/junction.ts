import { gapM, planeAt, type Place, type Point } from '@tla/core';

const AS_GOOD_WITHIN_M = 10;
/** The search takes the square of their number. */
const ENOUGH_PATHS = 64;

const mean = (values: number[]) => values.reduce((sum, value) => sum + value) / values.length;

/**
 * Where paths meet, by the medoid of their ends, so that one drawn backwards does not move it.
 * On one road alone both ends fit as well, and the one nearer to `hint` is taken.
 */
export function junctionOf(paths: Place[][], hint: Place) {
  if (paths.length === 0) return hint;
  const plane = planeAt(hint);
  const lines = paths.slice(0, ENOUGH_PATHS).map((path) => ({
    start: plane.toPoint(path[0]!),
    end: plane.toPoint(path.at(-1)!),
  }));
  const endsNear = (hub: Point) =>
    lines.map(({ start, end }) => (gapM(hub, start) < gapM(hub, end) ? start : end));
  const spreadM = (hub: Point) => mean(endsNear(hub).map((end) => gapM(hub, end)));
  const candidates = lines.flatMap(({ start, end }) => [start, end]);
  const leastM = Math.min(...candidates.map(spreadM));
  const hub = candidates
    .filter((candidate) => spreadM(candidate) <= leastM + AS_GOOD_WITHIN_M)
    .reduce((best, other) =>
      Math.hypot(other.x, other.y) < Math.hypot(best.x, best.y) ? other : best,
    );
  const ends = endsNear(hub);
  return plane.toPlace({ x: mean(ends.map(({ x }) => x)), y: mean(ends.map(({ y }) => y)) });
}
