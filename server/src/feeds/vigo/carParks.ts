import type { CarPark } from '@tla/core';
import { z } from 'zod';
import { latitudeSchema, longitudeSchema } from '../../input/geoJson.ts';
import {
  faultIfMost,
  figure,
  firstOfEach,
  newestTime,
  parseJson,
  readRows,
  toInstant,
  type Reading,
} from '../../input/reading.ts';
import { nameSchema, orNone, rowTimeSchema, withMeasures } from './councilRows.ts';

const rowSchema = z.looseObject({
  // The row's `id` is not stable.
  id_parking: figure(z.number().int()),
  nombre: nameSchema,
  lat: figure(latitudeSchema),
  lon: figure(longitudeSchema),
  totalplazas: figure(z.number().int().positive()).nullable().catch(null),
});

const occupancySchema = (now: number) =>
  z.object({
    // A full car park counts on below zero.
    plazaslibres: orNone(figure(z.number().int()).transform((free) => Math.max(0, free))),
    fechahora: rowTimeSchema(now),
  });

/** Reads the council's car park occupancy. */
export function readCarParks(text: string, now: number): Reading<CarPark[]> {
  const given = parseJson(text, z.array(z.unknown()).min(1), 'a list of car parks');
  const { rows, skipped } = withMeasures(
    readRows(given, rowSchema),
    occupancySchema(now),
    (row) => row.nombre,
  );
  const timed = rows
    .map(({ row, measures }) => ({
      row,
      free: measures?.plazaslibres ?? null,
      time: measures?.fechahora ?? null,
    }))
    .sort((a, b) => a.row.id_parking - b.row.id_parking || (b.time ?? 0) - (a.time ?? 0));
  const carParks = timed.map(({ row, free, time }) => ({
    id: String(row.id_parking),
    name: row.nombre,
    lat: row.lat,
    lon: row.lon,
    capacity: row.totalplazas,
    freeSpaces: free,
    updatedAt: time === null ? null : toInstant(time),
  }));
  return {
    content: firstOfEach(carParks, ({ id }) => id),
    updatedAt: newestTime(timed.map(({ time }) => time)),
    skipped,
    fault: faultIfMost(skipped, given.length),
  };
}
