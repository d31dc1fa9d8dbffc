import { gapM, movementSchema, planeAt, type Place, type Point } from '@tla/core';
import { crc32 } from 'node:zlib';
import { firstOfEach } from '../../../input/reading.ts';
import { outwardBearing } from '../laneShapes.ts';
import { approachAlong, layoutOf, type GroupApproach } from '../layout.ts';
import type { ApproachFeature } from './features.ts';

/** On one road alone both ends fit as well, and the stop lines must win. */
const BENEFIT_OF_DOUBT_M = 20;

const mean = (values: number[]) => values.reduce((sum, value) => sum + value) / values.length;

/** Where the lines meet, by the medoid of their ends, so that one drawn backwards does not move it. */
function centreOf(paths: Place[][]) {
  const plane = planeAt(paths[0]![0]!);
  const lines = paths.map((path) => ({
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

/** Makes one approach of each line that is drawn for a crossing. */
export function drawnLayout(
  crossingId: string,
  name: string | undefined,
  features: ApproachFeature[],
) {
  const groups = features.map(({ geometry: path, properties }): GroupApproach => {
    const { group, maxspeed, vehicles, revocable } = properties;
    const plane = planeAt(path.at(-1)!);
    const shape = path.map(plane.toPoint).reverse();
    const movements = movementSchema.options.filter((movement) =>
      properties.movements.includes(movement),
    );
    const course = { shape, outwardDeg: outwardBearing(shape)!, limitKmh: maxspeed, movements };
    // Made of what is drawn, so a phone that holds an older file never takes another's colour.
    const id = `${crossingId}-a${crc32(JSON.stringify([group, path, movements, vehicles]))}`;
    return {
      ...group,
      approach: { id, crossingId, ...approachAlong(course, plane) },
      reservedFor: vehicles.length > 0 ? vehicles : undefined,
      revocableLanes: revocable.length > 0 ? revocable : undefined,
    };
  });
  const centre = centreOf(features.map(({ geometry }) => geometry));
  return layoutOf(
    crossingId,
    name,
    centre,
    firstOfEach(groups, ({ approach }) => approach.id),
  );
}
