import type { Place } from '../geo/plane.ts';
import type { EventOf } from '../model/events.ts';

export interface Fix extends Place {
  takenAt: number;
  receivedAt: number;
  accuracyM: number;
  simulated: boolean;
  speedMps: number | null;
  headingDeg: number | null;
}

export const FASTEST_MPS = 100;
const WORST_ACCURACY_M = 30;
const USUAL_ACCURACY_M = 5;
/** Keeps the variance of a hopeless fix finite. */
const NO_ACCURACY_M = 10_000;

const known = (value: number | null | undefined, most: number) =>
  value != null && value >= 0 && value <= most ? value : null;

/** Null for one with no usable place or time. */
export function readFix(event: EventOf<'fix'>): Fix | null {
  const { at, lat, lon } = event;
  const takenAt = Math.min(event.takenAt ?? at, at);
  if (!Number.isFinite(lat + lon + takenAt)) return null;
  return {
    lat,
    lon,
    takenAt,
    receivedAt: at,
    accuracyM: Math.min(known(event.accuracyM, Infinity) ?? USUAL_ACCURACY_M, NO_ACCURACY_M),
    simulated: event.simulated ?? false,
    speedMps: known(event.speedMs, FASTEST_MPS),
    headingDeg: known(event.headingDeg, 360),
  };
}

/** Exact enough to tell one street from the next. */
export const isAccurate = ({ accuracyM }: Fix) => accuracyM <= WORST_ACCURACY_M;

const MEASURED = ['lat', 'lon', 'speedMps', 'headingDeg', 'accuracyM'] as const;

/** A phone can hand over an old fix, or the same one twice. */
export const isNews = (fix: Fix, last: Fix) =>
  fix.takenAt === last.takenAt
    ? MEASURED.some((field) => fix[field] !== last[field])
    : fix.takenAt > last.takenAt;
