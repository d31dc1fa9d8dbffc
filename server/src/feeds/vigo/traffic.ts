import { TRUE_BEARINGS } from '@tla/city';
import { bearingDeg, turnDeg } from '@tla/core';
import { z } from 'zod';
import { positionSchema, readFeatures } from '../../input/geoJson.ts';
import { lineOf, placeOf, type Line } from '../lines.ts';
import { figure, firstOfEach, newestTime, readRows, type Reading } from '../../input/reading.ts';
import { nameSchema, readLocalTime } from './councilRows.ts';

/** One directed stretch of road. `seconds` and `jam` are null when it has no data. */
export interface Stretch {
  name: string;
  line: Line;
  seconds: number | null;
  jam: 'med' | 'high' | null;
  updatedAt: number | null;
}

const MAX_STRETCHES = 2000;
/** A row this far behind the newest has stopped reporting. */
const ROW_OUTDATED_MS = 15 * 60_000;

const word = z.string().trim().toLowerCase().catch('');

const rowSchema = z.object({
  properties: z.object({
    nombre_tramo: nameSchema,
    segundos: figure(z.number().positive()).nullable().catch(null),
    estado: word,
    style: word,
    actualizacion: z.string().nullish(),
  }),
  geometry: z.object({ coordinates: z.array(positionSchema).min(2) }),
});

type Row = z.infer<typeof rowSchema>;

function drivenLine({ properties, geometry: { coordinates } }: Row) {
  const trueBearing = TRUE_BEARINGS.get(properties.nombre_tramo);
  const drawn = bearingDeg(placeOf(coordinates[0]!), placeOf(coordinates.at(-1)!));
  const reversed = trueBearing !== undefined && Math.abs(turnDeg(drawn, trueBearing)) > 90;
  return lineOf(reversed ? coordinates.toReversed() : coordinates);
}

function jamOf({ estado, style }: Row['properties']): Stretch['jam'] {
  if (estado === 'muy denso') return 'high';
  return estado === 'denso' || style === '#congestion' ? 'med' : null;
}

const saysNoData = ({ estado, style }: Row['properties']) =>
  estado === '' || estado === 'sin datos' || style === '#sindatos';

/** Reads the council's traffic state, with all its fields or only name, state and seconds. */
export function readTraffic(text: string, now: number): Reading<Stretch[]> {
  const features = readFeatures(text);
  if (features.length === 0) throw new Error('it lists no stretch');
  if (features.length > MAX_STRETCHES) throw new Error(`it lists over ${MAX_STRETCHES} stretches`);
  const { rows, skipped } = readRows(features, rowSchema);
  const dated = rows.some(({ properties }) => properties.actualizacion);
  const times = rows.map(({ properties }) => readLocalTime(properties.actualizacion ?? '', now));
  const updatedAt = newestTime(times, now);

  const stretches = rows.map((row, index): Stretch => {
    const time = times[index] ?? null;
    const outdated = dated && (time === null || updatedAt! - time > ROW_OUTDATED_MS);
    const known = !outdated && !saysNoData(row.properties);
    return {
      name: row.properties.nombre_tramo,
      line: drivenLine(row),
      seconds: known ? row.properties.segundos : null,
      jam: known ? jamOf(row.properties) : null,
      updatedAt: time,
    };
  });
  const hasData = ({ seconds, jam }: Stretch) => seconds !== null || jam !== null;
  const dataFirst = stretches.sort((a, b) => Number(hasData(b)) - Number(hasData(a)));
  return {
    content: firstOfEach(dataFirst, ({ name }) => name),
    updatedAt,
    skipped,
    outage: stretches.some(hasData) ? undefined : 'no stretch has data',
  };
}
