import { placeOf, type Place } from '@tla/core';
import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { z } from 'zod';
import { positionSchema, readFeatures } from '@tla/server/input/geoJson';
import { readRows } from '@tla/server/input/reading';
import { readCarParks } from '@tla/server/feeds/vigo/carParks';
import { nameSchema } from '@tla/server/feeds/vigo/councilRows';
import { readTraffic } from '@tla/server/feeds/vigo/traffic';

export interface NamedPlace extends Place {
  name: string;
}

const namedPlaceSchema = z
  .object({
    properties: z.object({ name: nameSchema }),
    geometry: z.object({ coordinates: positionSchema }),
  })
  .transform(({ properties, geometry }) => ({ ...properties, ...placeOf(geometry.coordinates) }));

function readNamedPlaces(text: string) {
  const { rows, skipped } = readRows(readFeatures(text), namedPlaceSchema);
  return { content: rows, skipped };
}

/** Unlike a live feed, these files must be whole: a skipped row would leave a hole in the city. */
export async function readInputs(recordingsDir: string) {
  async function read<Result extends { skipped: string[] }>(
    name: string,
    reader: (text: string, now: number) => Result,
  ) {
    const file = path.join(recordingsDir, 'vigo', name);
    try {
      // No clock is read, so that the same files always give the same snapshot.
      const result = reader(new TextDecoder().decode(await readFile(file)), Infinity);
      if (result.skipped.length > 0) throw new Error(result.skipped[0]);
      return result;
    } catch (error) {
      throw new Error(`${file}: ${(error as Error).message}`);
    }
  }

  return {
    stretches: (await read('treal.geojson', readTraffic)).content,
    junctions: (await read('junction-cameras.geojson', readNamedPlaces)).content,
    schools: (await read('schools.geojson', readNamedPlaces)).content,
    carParks: await read('parkings-ocupacion.json', readCarParks),
  };
}
