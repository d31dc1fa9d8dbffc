import { instantSchema } from '@tla/core';
import { z } from 'zod';
import type { MessageTime } from './message.ts';

const MINUTE_MS = 60_000;
const HOUR_MS = 3_600_000;
const INVALID_MINUTE = 527_040;
/** Values from 60000 to here are a leap second; higher ones are reserved or unknown. */
const LAST_MILLISECOND = 60_999;
/** This mark means over an hour away, the next means unknown, and the rest are out of range. */
const FIRST_UNUSABLE_MARK = 36_000;

const SHORT_OFFSET = /([+-]\d\d)(\d\d)?$/;

/** A time with its zone, as epoch milliseconds. Databases write `2027-01-06 10:00:00+01`. */
export const epochSchema = z
  .string()
  .transform((text) =>
    text
      .replace(' ', 'T')
      .replace(SHORT_OFFSET, (_, hours, minutes = '00') => `${hours}:${minutes}`),
  )
  .pipe(instantSchema)
  .transform(Date.parse);

export const fullTime = (at: number): MessageTime => ({
  at,
  millisecond: at % MINUTE_MS,
  dated: true,
});

/** The moment nearest to `near` that lies `offset` into a period. */
const nearest = (offset: number, period: number, near: number) =>
  offset + Math.round((near - offset) / period) * period;

/** Round New Year, the minute may belong to the year before or after the arrival's. */
function startOfMinute(minuteOfYear: number, near: number) {
  const year = new Date(near).getUTCFullYear();
  return [year - 1, year, year + 1]
    .map((candidate) => Date.UTC(candidate, 0) + minuteOfYear * MINUTE_MS)
    .reduce((best, start) => (Math.abs(start - near) < Math.abs(best - near) ? start : best));
}

/** `minutes` are the message's minutes of the year, the most specific first. */
export function messageTime(
  minutes: readonly (number | undefined)[],
  stamp: number | undefined,
  receivedAt: number,
): MessageTime {
  const minute = minutes.find((value = -1) => value >= 0 && value < INVALID_MINUTE);
  const millisecond = stamp !== undefined && stamp >= 0 && stamp <= LAST_MILLISECOND ? stamp : null;
  if (minute === undefined) {
    const at = millisecond === null ? receivedAt : nearest(millisecond, MINUTE_MS, receivedAt);
    return { at, millisecond, dated: false };
  }
  const start = startOfMinute(minute, receivedAt);
  const intoMinute = millisecond ?? Math.min(Math.max(receivedAt - start, 0), MINUTE_MS);
  return { at: start + intoMinute, millisecond, dated: millisecond !== null };
}

/** A time mark counts tenths of a second in whichever UTC hour puts it nearest to the message. */
export const markTime = (mark: unknown, messageAt: number) =>
  typeof mark === 'number' && mark >= 0 && mark < FIRST_UNUSABLE_MARK
    ? nearest(mark * 100, HOUR_MS, messageAt)
    : null;
