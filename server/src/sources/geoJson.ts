import type { LatLon } from '@tla/core';
import { z } from 'zod';
import { parseJson } from './reading.ts';

export const latitudeSchema = z.number().min(-90).max(90);
export const longitudeSchema = z.number().min(-180).max(180);

/** GeoJSON puts longitude first, and may add a height. */
export const positionSchema = z
  .tuple([longitudeSchema, latitudeSchema], z.unknown())
  .transform(([lon, lat]): LatLon => [lat, lon]);

const collectionSchema = z.object({ features: z.array(z.unknown()) });

export const readFeatures = (text: string) =>
  parseJson(text, collectionSchema, 'a GeoJSON FeatureCollection').features;
