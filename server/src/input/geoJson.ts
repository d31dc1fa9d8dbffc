import { unitsToKmh, type LatLon } from '@tla/core';
import { z } from 'zod';
import { figure, parseJson } from './reading.ts';

const IN_DEGREES = 'expected WGS 84 degrees';

export const latitudeSchema = z.number().min(-90, IN_DEGREES).max(90, IN_DEGREES);
export const longitudeSchema = z.number().min(-180, IN_DEGREES).max(180, IN_DEGREES);

/** GeoJSON puts longitude first, and may add a height. */
export const positionSchema = z
  .tuple([figure(longitudeSchema), figure(latitudeSchema)], z.unknown())
  .transform(([lon, lat]): LatLon => [lat, lon]);

const collectionSchema = z.object({ features: z.array(z.unknown()) });

export const readFeatures = (text: string) =>
  parseJson(text, collectionSchema, 'a GeoJSON FeatureCollection').features;

const isBlank = (value: unknown) => value === null || (typeof value === 'string' && !value.trim());

/**
 * A feature's properties as map tools save them: names in any case, and null or no text for one
 * that was left blank. `shape` names them in lower case.
 */
export const propertiesSchema = <Shape extends z.ZodRawShape>(shape: Shape) =>
  z.preprocess(
    (properties) =>
      Object.fromEntries(
        Object.entries(properties ?? {})
          .filter(([, value]) => !isBlank(value))
          .map(([name, value]) => [name.trim().toLowerCase(), value]),
      ),
    z.object(shape),
  );

const WRITTEN_LIMIT =
  /^(?:[a-z]{2}:)?(?:zon[ae][ :]?)?(?<speed>\d+(?:[.,]\d+)?)\s*(?:km\/?h|kph|(?<miles>mph))?$/i;
const LIMIT_RULE = 'expected a limit from 5 to 130 km/h';

function toKmh(value: unknown) {
  const written = typeof value === 'string' && WRITTEN_LIMIT.exec(value.trim())?.groups;
  if (!written) return value;
  const speed = Number(written.speed!.replace(',', '.'));
  return unitsToKmh(speed, written.miles ? 'mph' : 'kmh');
}

/** Km/h from a limit as people and OpenStreetMap write it: 30, "20 km/h", "20 mph", "ES:zone30". */
export const speedLimitSchema = z.preprocess(
  toKmh,
  z.number(LIMIT_RULE).min(5, LIMIT_RULE).max(130, LIMIT_RULE),
);
