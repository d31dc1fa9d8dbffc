import type { Place } from '@tla/core';
import { nameOfGroup } from '../../decode/message.ts';
import type { Layout } from '../layout.ts';
import type { Layouts } from '../layouts.ts';

const feature = (crossingId: string, properties: object, geometry: object | null) => ({
  type: 'Feature',
  properties: { crossing: crossingId.slice(1), ...properties },
  geometry,
});

const pointAt = ({ lat, lon }: Place) => ({ type: 'Point', coordinates: [lon, lat] });

/** Every property is written, so that QGIS gives each a column. */
const approachFeatures = ({ crossing, groups, switchedOff = false }: Layout) =>
  groups.map(({ approach, reservedFor, revocableLanes, ...group }) =>
    feature(
      crossing.id,
      {
        group: nameOfGroup(group),
        name: crossing.name || null,
        maxspeed: approach.speedLimitKmh,
        movements: approach.movements?.join(';') ?? null,
        vehicles: reservedFor?.join(';') ?? null,
        revocable: revocableLanes?.join(';') ?? null,
        off: switchedOff,
      },
      { type: 'LineString', coordinates: approach.path.map(([lat, lon]) => [lon, lat]) },
    ),
  );

/** The features of a crossings file that reads back as these layouts. */
export function toFeatures({ byId, drawing }: Layouts) {
  const offWithNoLine = [...drawing.switchedOff].filter(([id]) => !byId.get(id)?.groups.length);
  return [
    ...[...byId.values()].flatMap(approachFeatures),
    ...offWithNoLine.map(([id, { name, place }]) =>
      feature(id, { name, off: true }, place ? pointAt(place) : null),
    ),
  ];
}
