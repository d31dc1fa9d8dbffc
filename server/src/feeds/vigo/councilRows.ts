import { tzOffset } from '@date-fns/tz';
import { z } from 'zod';
import { TIME_ZONE } from '@tla/city';

const MINUTE_MS = 60_000;
const DAY_MS = 24 * 60 * MINUTE_MS;
/** How far the council's clock may run ahead of ours. */
const CLOCK_SLACK_MS = 5 * MINUTE_MS;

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
  return readings.findLast((epochMs) => epochMs <= now + CLOCK_SLACK_MS) ?? readings[0] ?? null;
}
