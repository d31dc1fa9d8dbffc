import { gapM, planeAt, type Place, type Point } from '@tla/core';

/** On one road alone both ends fit as well, and the stop lines must win. */
const BENEFIT_OF_DOUBT_M = 20;
/** The search takes the square of their number. */
const ENOUGH_PATHS = 64;

const mean = (values: number[]) => values.reduce((sum, value) => sum + value) / values.length;

/** Where paths meet, by the medoid of their ends, so that one drawn backwards does not move it. */
export function junctionOf(paths: Place[][]) {
  const plane = planeAt(paths[0]![0]!);
  const lines = paths.slice(0, ENOUGH_PATHS).map((path) => ({
    start: plane.toPoint(path[0]!),
    end: plane.toPoint(path.at(-1)!),
  }));
  const endsNear = (hub: Point) =>
    lines.map(({ start, end }) => (gapM(hub, start) < gapM(hub, end) ? start : end));
  const spreadM = (hub: Point) => mean(endsNear(hub).map((end) => gapM(hub, end)));
  const { hub } = lines
    .flatMap(({ start, end }) => [
      { hub: end, costM: spreadM(end) },
      { hub: start, costM: spreadM(start) + BENEFIT_OF_DOUBT_M },
    ])
    .reduce((best, candidate) => (candidate.costM < best.costM ? candidate : best));
  const ends = endsNear(hub);
  return plane.toPlace({ x: mean(ends.map(({ x }) => x)), y: mean(ends.map(({ y }) => y)) });
}
