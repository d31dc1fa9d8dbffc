import type { LatLon } from '@tla/core';
import { z } from 'zod';
import { parseJson } from './reading.ts';

const IN_DEGREES = 'expected WGS 84 degrees';

export const latitudeSchema = z.number().min(-90, IN_DEGREES).max(90, IN_DEGREES);
export const longitudeSchema = z.number().min(-180, IN_DEGREES).max(180, IN_DEGREES);

/** GeoJSON puts longitude first, and may add a height. */
export const positionSchema = z
  .tuple([longitudeSchema, latitudeSchema], z.unknown())
  .transform(([lon, lat]): LatLon => [lat, lon]);

const collectionSchema = z.object({ features: z.array(z.unknown()) });

export const readFeatures = (text: string) =>
  parseJson(text, collectionSchema, 'a GeoJSON FeatureCollection').features;
