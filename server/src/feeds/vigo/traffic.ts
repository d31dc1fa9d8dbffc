import { TRUE_BEARINGS } from '@tla/city';
import { bearingDeg, isCurrent, lineOf, placeOf, turnDeg, type Line } from '@tla/core';
import { z } from 'zod';
import { positionSchema, readFeatures } from '../../input/geoJson.ts';
import {
  faultIfMost,
  figure,
  firstOfEach,
  newestTime,
  readRows,
  type Reading,
} from '../../input/reading.ts';
import { nameSchema, orNone, rowTimeSchema, withMeasures } from './councilRows.ts';

/** One directed stretch of road. `seconds` and `jam` are null when it has no data. */
export interface Stretch {
  name: string;
  line: Line;
  seconds: number | null;
  jam: 'med' | 'high' | null;
  updatedAt: number | null;
}

const MAX_STRETCHES = 2000;

const rowSchema = z
  .object({
    properties: z.looseObject({ nombre_tramo: nameSchema }),
    geometry: z.object({ coordinates: z.array(positionSchema).min(2) }),
  })
  .transform(({ properties, geometry }) => ({ ...properties, ...geometry }));

const word = z.string().trim().toLowerCase();

const flowSchema = (now: number) =>
  z.object({
    segundos: orNone(figure().transform((seconds) => (seconds > 0 ? seconds : null))),
    estado: orNone(word.regex(/^[\p{L} ]*$/u, 'not a state')),
    style: word.catch(''),
    actualizacion: rowTimeSchema(now),
  });

type Flow = z.infer<ReturnType<typeof flowSchema>>;

function drivenLine({ nombre_tramo, coordinates }: z.infer<typeof rowSchema>) {
  const trueBearing = TRUE_BEARINGS.get(nombre_tramo);
  const drawn = bearingDeg(placeOf(coordinates[0]!), placeOf(coordinates.at(-1)!));
  const reversed = trueBearing !== undefined && Math.abs(turnDeg(drawn, trueBearing)) > 90;
  return lineOf(reversed ? coordinates.toReversed() : coordinates);
}

function jamOf({ estado, style }: Flow): Stretch['jam'] {
  if (estado === 'muy denso') return 'high';
  return estado === 'denso' || style === '#congestion' ? 'med' : null;
}

const saysNoData = ({ estado, style }: Flow) =>
  !estado || estado === 'sin datos' || style === '#sindatos';

const hasStoppedReporting = ({ actualizacion }: Flow, newest: number | null) =>
  newest !== null && (actualizacion === null || !isCurrent(actualizacion, newest));

/** Reads the council's traffic state, with all its fields or only name, state and seconds. */
export function readTraffic(text: string, now: number): Reading<Stretch[]> {
  const features = readFeatures(text);
  if (features.length === 0) throw new Error('it lists no stretch');
  if (features.length > MAX_STRETCHES) throw new Error(`it lists over ${MAX_STRETCHES} stretches`);
  const { rows, skipped } = withMeasures(
    readRows(features, rowSchema),
    flowSchema(now),
    (row) => row.nombre_tramo,
  );
  const updatedAt = newestTime(rows.map(({ measures }) => measures?.actualizacion ?? null));

  const stretches = rows.map(({ row, measures: flow }): Stretch => {
    const known = flow && !saysNoData(flow) && !hasStoppedReporting(flow, updatedAt);
    return {
      name: row.nombre_tramo,
      line: drivenLine(row),
      seconds: known ? flow.segundos : null,
      jam: known ? jamOf(flow) : null,
      updatedAt: flow?.actualizacion ?? null,
    };
  });
  const hasData = ({ seconds, jam }: Stretch) => seconds !== null || jam !== null;
  const dataFirst = stretches.sort((a, b) => Number(hasData(b)) - Number(hasData(a)));
  return {
    content: firstOfEach(dataFirst, ({ name }) => name),
    updatedAt,
    skipped,
    fault:
      faultIfMost(skipped, features.length) ??
      (stretches.some(hasData) ? undefined : 'no stretch has data'),
  };
}
