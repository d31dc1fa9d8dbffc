import { movementSchema, planeAt } from '@tla/core';
import { crc32 } from 'node:zlib';
import { firstOfEach } from '../../../input/reading.ts';
import { junctionOf } from '../junction.ts';
import { outwardBearing } from '../laneShapes.ts';
import { approachAlong, layoutOf, type GroupApproach } from '../layout.ts';
import type { ApproachFeature } from './features.ts';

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
  const paths = features.map(({ geometry }) => geometry);
  const centre = junctionOf(paths, paths[0]!.at(-1)!);
  return layoutOf(
    crossingId,
    name,
    centre,
    firstOfEach(groups, ({ approach }) => approach.id),
  );
}
