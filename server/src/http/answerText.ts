import type { Copy } from '../backend.ts';
import { toInstant } from '../input/reading.ts';

export const JSON_TYPE = 'application/json; charset=utf-8';

let stamped = { at: NaN, text: '' };

/** Many answers fall in one millisecond, and formatting a date is a good part of each. */
export function serverTime(now: number) {
  if (now !== stamped.at) stamped = { at: now, text: toInstant(now) };
  return stamped.text;
}

/** Everything in an answer after its `serverTime`. `itemsJson` is the items, already serialised. */
export const answerTail = (
  { origin, updatedAt, stale, sources }: Copy<unknown>,
  itemsJson: string,
) =>
  `"origin":"${origin}","updatedAt":${updatedAt ? `"${updatedAt}"` : null},"stale":${stale},${sources ? `"sources":${JSON.stringify(sources)},` : ''}"items":${itemsJson}}`;

export const answerText = (now: number, tail: string) =>
  `{"serverTime":"${serverTime(now)}",${tail}`;
