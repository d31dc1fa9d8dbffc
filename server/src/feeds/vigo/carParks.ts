import type { CarPark } from '@tla/core';
import { z } from 'zod';
import { latitudeSchema, longitudeSchema } from '../../input/geoJson.ts';
import {
  figure,
  firstOfEach,
  newestTime,
  parseJson,
  readRows,
  toInstant,
  type Reading,
} from '../../input/reading.ts';
import { nameSchema, readLocalTime } from './councilRows.ts';

const rowSchema = z.object({
  // The row's `id` is not stable.
  id_parking: figure(z.number().int()),
  nombre: nameSchema,
  lat: figure(latitudeSchema),
  lon: figure(longitudeSchema),
  totalplazas: figure(z.number().int().positive()).nullable().catch(null),
  plazaslibres: figure(z.number().int()).nullable().catch(null),
  // Without this check, a figure of any age would pass for one that has no time.
  fechahora: z
    .string()
    .refine((text) => !text || readLocalTime(text, Infinity) !== null, 'not a time')
    .nullish(),
});

/** Reads the council's car park occupancy. */
export function readCarParks(text: string, now: number): Reading<CarPark[]> {
  const given = parseJson(text, z.array(z.unknown()).min(1), 'a list of car parks');
  const { rows, skipped } = readRows(given, rowSchema);
  const timed = rows
    .map((row) => ({ ...row, time: readLocalTime(row.fechahora ?? '', now) }))
    .sort((a, b) => a.id_parking - b.id_parking || (b.time ?? 0) - (a.time ?? 0));
  const carParks = timed.map((row) => ({
    id: String(row.id_parking),
    name: row.nombre,
    lat: row.lat,
    lon: row.lon,
    capacity: row.totalplazas,
    // A full car park counts on below zero.
    freeSpaces: row.plazaslibres === null ? null : Math.max(0, row.plazaslibres),
    updatedAt: row.time === null ? null : toInstant(row.time),
  }));
  const times = timed.map(({ time }) => time);
  return {
    content: firstOfEach(carParks, ({ id }) => id),
    updatedAt: newestTime(times, now),
    skipped,
  };
}
