import { zoneSchema, type LatLon, type Zone } from '@tla/core';
import { z } from 'zod';
import type { Log } from '../log.ts';
import { fixedFeed, soundHealth } from '../feedHealth.ts';
import { readFeatureFile } from '../input/featureFile.ts';
import { positionSchema, propertiesSchema, speedLimitSchema } from '../input/geoJson.ts';
import { readRows, toInstant } from '../input/reading.ts';

const DEFAULT_LIMIT_KMH = 30;

/** GeoJSON closes a ring by repeating its first corner. */
const open = (ring: LatLon[]) =>
  String(ring[0]) === String(ring.at(-1)) ? ring.slice(0, -1) : ring;

const ringSchema = z.array(positionSchema).transform(open);

/** By the sign of the shoelace sum. */
const isClockwise = (ring: LatLon[]) =>
  ring.reduce((sum, [lat, lon], index) => {
    const [lastLat, lastLon] = ring.at(index - 1)!;
    return sum + (lon - lastLon) * (lat + lastLat);
  }, 0) > 0;

/** A zone has one outline, so each hole joins it by a cut of no width: a keyhole polygon. */
const outlineSchema = z
  .tuple([ringSchema], ringSchema)
  .refine(([outer]) => outer.length >= 3, 'a zone needs at least three corners')
  .transform(([outer, ...holes]) => [
    ...outer,
    ...holes
      // A map leaves a hole clear only if it runs against the outline.
      .map((hole) => (isClockwise(hole) === isClockwise(outer) ? hole.toReversed() : hole))
      .flatMap((hole) => [outer[0]!, ...hole, ...hole.slice(0, 1)]),
  ]);

const text = z.string().trim();
const idSchema = z.union([text, z.number()]);

const featureSchema = z.object({
  id: idSchema.nullish().transform((id) => (id === '' ? null : id)),
  properties: propertiesSchema({
    id: idSchema.optional(),
    kind: text.toLowerCase().pipe(zoneSchema.shape.kind).optional(),
    limitkmh: speedLimitSchema.optional(),
    maxspeed: speedLimitSchema.optional(),
    activehours: text.optional(),
    opening_hours: text.optional(),
  }),
  geometry: z.discriminatedUnion('type', [
    z.object({ type: z.literal('Polygon'), coordinates: outlineSchema.transform((one) => [one]) }),
    z.object({ type: z.literal('MultiPolygon'), coordinates: z.array(outlineSchema).min(1) }),
  ]),
});

function readZones(features: unknown[]) {
  const { rows, skipped } = readRows(features, featureSchema, 'feature');
  const taken = new Set<string>();
  const uniqueId = (wanted: string) => {
    let id = wanted;
    for (let copy = 2; taken.has(id); copy += 1) id = `${wanted}-${copy}`;
    taken.add(id);
    return id;
  };
  const zones = rows.flatMap(({ id, properties, geometry }, index) =>
    geometry.coordinates.map((polygon): Zone => ({
      id: uniqueId(String(properties.id ?? id ?? `zone-${index + 1}`)),
      kind: properties.kind ?? 'limit30',
      polygon,
      limitKmh: properties.limitkmh ?? properties.maxspeed ?? DEFAULT_LIMIT_KMH,
      activeHours: properties.activehours ?? properties.opening_hours ?? null,
    })),
  );
  return { zones, skipped };
}

/** Reads the file once. One that cannot be read at all is a mistake in the settings, and throws. */
export const zonesFromFile = (file: string, log: Log) =>
  readFeatureFile('ZONES_FILE', file, (features, modifiedAt) => {
    const { zones, skipped } = readZones(features);
    for (const cause of skipped) log.warn({ feed: 'zones', cause }, 'skipped a zone');
    return fixedFeed(zones, {
      ...soundHealth('live', toInstant(modifiedAt)),
      rejected: skipped.length,
      lastError: skipped[0] ?? null,
    });
  });
