import { tzOffset } from '@date-fns/tz';
import { TIME_ZONE } from '@tla/city';
import { isInFuture } from '@tla/core';
import { z } from 'zod';
import { describeIssue } from '../../input/reading.ts';

const MINUTE_MS = 60_000;
const DAY_MS = 24 * 60 * MINUTE_MS;

/** Stretches are found by name, so spacing and the form of an accent must not tell two apart. */
export const nameSchema = z
  .string()
  .overwrite((name) => name.replace(/\s+/g, ' '))
  .trim()
  .normalize()
  .min(1)
  .max(200);

const CLOCK = String.raw`[ T](?<hour>\d\d?)(?<rest>:\d\d:\d\d)$`;
const WRITTEN_TIMES = [
  new RegExp(String.raw`^(?<year>\d{4})-(?<month>\d\d)-(?<day>\d\d)${CLOCK}`),
  new RegExp(String.raw`^(?<day>\d\d)/(?<month>\d\d)/(?<year>\d{4})${CLOCK}`),
];
const wallClockSchema = z.iso.datetime();

/**
 * Reads the council's times, which are local with no offset, to epoch milliseconds.
 * In the hour that autumn repeats, a time is the later one only once that has come.
 */
export function readLocalTime(text: string, now: number): number | null {
  const parts = WRITTEN_TIMES.map((form) => form.exec(text.trim())?.groups).find(Boolean);
  if (!parts) return null;
  const { year, month, day, hour = '', rest } = parts;
  const written = `${year}-${month}-${day}T${hour.padStart(2, '0')}${rest}Z`;
  if (!wallClockSchema.safeParse(written).success) return null;

  const wallClock = Date.parse(written);
  const offsetAt = (epochMs: number) => tzOffset(TIME_ZONE, new Date(epochMs)) * MINUTE_MS;
  const readings = [wallClock - DAY_MS, wallClock + DAY_MS]
    .map((nearby) => wallClock - offsetAt(nearby))
    .filter((epochMs) => epochMs + offsetAt(epochMs) === wallClock);
  return readings.findLast((epochMs) => !isInFuture(epochMs, now)) ?? readings[0] ?? null;
}

/** The council leaves a value null or empty when it has none. */
export const orNone = <Schema extends z.ZodType>(schema: Schema) =>
  z.preprocess((value) => (value === '' ? null : value), schema.nullable());

/** A row's own time in epoch milliseconds, or null when it gives none. */
export const rowTimeSchema = (now: number) =>
  orNone(
    z
      .string()
      .transform((text) => readLocalTime(text, now))
      .pipe(z.number('not a time').refine((time) => !isInFuture(time, now), 'in the future')),
  ).default(null);

/** Reads what each row measures. A row where that is unreadable stays, with none, and is counted. */
export function withMeasures<Row, Measures>(
  { rows, skipped }: { rows: Row[]; skipped: string[] },
  schema: z.ZodType<Measures>,
  nameOf: (row: Row) => string,
) {
  const results = rows.map((row) => ({ row, result: schema.safeParse(row) }));
  const unreadable = results.flatMap(({ row, result: { error } }) =>
    error ? `${nameOf(row)}: ${describeIssue(error)}` : [],
  );
  return {
    rows: results.map(({ row, result }) => ({ row, measures: result.data })),
    skipped: [...skipped, ...unreadable],
  };
}
