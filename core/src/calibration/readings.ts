import { addScaled, scaled, ZERO, type Vector } from './vector.ts';

/** The mean of the accelerometer's samples over the `seconds` up to `at`. */
export interface Reading {
  at: number;
  seconds: number;
  mps2: Vector;
}

/** Samples averaged down to about 10 Hz, so that every phone costs and weighs the same. */
export interface Readings {
  /** Oldest first. */
  recent: readonly Reading[];
  /** The samples since the last reading. */
  sum: Vector;
  count: number;
}

export const NO_READINGS: Readings = { recent: [], sum: ZERO, count: 0 };

export const GRAVITY_MPS2 = 9.81;
export const LONGEST_GAP_MS = 1_000;
const SHORTEST_READING_MS = 85;
/** Enough to reach back to a late fix's lagging speed, and to the one before it. */
const KEPT_READINGS = 60;

export function addSample(readings: Readings, at: number, mps2: Vector): Readings {
  const { recent } = readings;
  const sum = addScaled(readings.sum, mps2, 1);
  const count = readings.count + 1;
  const spanMs = at - (recent.at(-1)?.at ?? -Infinity);
  if (spanMs <= 0) return readings;
  if (spanMs < SHORTEST_READING_MS) return { recent, sum, count };

  const reading =
    spanMs > LONGEST_GAP_MS
      ? { at, seconds: SHORTEST_READING_MS / 1000, mps2 }
      : { at, seconds: spanMs / 1000, mps2: scaled(sum, 1 / count) };
  return { recent: [...recent.slice(1 - KEPT_READINGS), reading], sum: ZERO, count: 0 };
}

/** Null unless readings cover most of the span. */
export function meanReading({ recent }: Readings, from: number, to: number): Vector | null {
  let sum = ZERO;
  let coveredMs = 0;
  for (const { at, seconds, mps2 } of recent) {
    if (at <= from) continue;
    const overlapMs = Math.min(at, to) - Math.max(at - seconds * 1000, from);
    if (overlapMs <= 0) break;
    sum = addScaled(sum, mps2, overlapMs);
    coveredMs += overlapMs;
  }
  return coveredMs > 0.7 * (to - from) ? scaled(sum, 1 / coveredMs) : null;
}
