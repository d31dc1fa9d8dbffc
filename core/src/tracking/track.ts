import type { EventOf } from '../drive/events.ts';
import { bearingDeg, distanceM, movePlace, turnDeg, type Place } from '../geo/plane.ts';
import { MOVING_MS } from '../model/driver.ts';
import { feltMs2, type Inertia, type SpeedChange } from './inertia.ts';
import { updatePace, type Pace } from './pace.ts';

interface Footprint extends Place {
  takenAt: number;
}

/** What the fixes so far say of the vehicle, as of the last one. */
export interface Track extends Footprint {
  receivedAt: number;
  accuracyM: number;
  simulated: boolean;
  pace: Pace | null;
  /** The last heading seen in motion. */
  headingDeg: number | null;
  /** False until the vehicle has moved: a standing phone's heading means little. */
  headingSure: boolean;
  trail: readonly Footprint[];
  odometerM: number;
}

export const WORST_ACCURACY_M = 30;
const USUAL_ACCURACY_M = 5;
const FASTEST_MS = 100;
const TRAIL_MS = 3_500;
const STANDING_MS = 0.6;
/** A standing vehicle's fixes wander this far, so each moves it only a little. */
const WANDER_M = 15;
const WANDER_SHARE = 0.2;
const TURNING_DEG = 6;

const known = (value: number | null | undefined, most: number) =>
  value != null && value >= 0 && value <= most ? value : null;

/** Speed and heading from earlier fixes, going back far enough to outweigh their error. */
function deriveCourse(trail: readonly Footprint[], now: Footprint, accuracyM: number) {
  const clearM = Math.max(accuracyM, 2);
  const from = trail.find((earlier) => distanceM(earlier, now) > 2 * clearM) ?? trail.at(-1);
  if (!from) return { speedMs: null, headingDeg: null };
  const metres = distanceM(from, now);
  const seconds = (now.takenAt - from.takenAt) / 1000;
  if (metres <= clearM) return { speedMs: seconds >= 2 ? 0 : null, headingDeg: null };
  return { speedMs: known(metres / seconds, FASTEST_MS), headingDeg: bearingDeg(from, now) };
}

function settle(previous: Place, place: Place): Place {
  const metres = distanceM(previous, place);
  if (metres > WANDER_M) return place;
  return movePlace(previous, bearingDeg(previous, place), metres * WANDER_SHARE);
}

export function addFix(track: Track | null, fix: EventOf<'fix'>, inertia: Inertia): Track | null {
  const takenAt = Math.min(fix.takenAt ?? fix.at, fix.at);
  if (!Number.isFinite(fix.lat + fix.lon + takenAt)) return track;
  if (track && takenAt < track.takenAt) return track;

  const footprint = { lat: fix.lat, lon: fix.lon, takenAt };
  const accuracyM = known(fix.accuracyM, Infinity) ?? USUAL_ACCURACY_M;
  const accurate = accuracyM <= WORST_ACCURACY_M;
  const trail = (track?.trail ?? []).filter(
    (earlier) => earlier.takenAt < takenAt && takenAt - earlier.takenAt <= TRAIL_MS,
  );
  const derived = deriveCourse(trail, footprint, accuracyM);
  const measuredMs = known(fix.speedMs, FASTEST_MS) ?? derived.speedMs;
  const heading = known(fix.headingDeg, 360) ?? derived.headingDeg;
  const seconds = track ? (takenAt - track.takenAt) / 1000 : 0;
  const felt = track && feltMs2(inertia, track.takenAt, takenAt);
  const pace =
    measuredMs === null ? null : updatePace(track?.pace ?? null, measuredMs, seconds, felt);

  const moving = measuredMs !== null && measuredMs > MOVING_MS;
  const stillStanding = Math.max(pace?.speedMs ?? 1, track?.pace?.speedMs ?? 1) < STANDING_MS;
  const place = track && stillStanding ? settle(track, footprint) : footprint;
  const takesHeading = heading !== null && (moving || !track?.headingSure);
  const from = track?.trail[0];
  const stepM = from && moving && accurate ? distanceM(from, place) : 0;
  // A jump that no vehicle could make is a glitch, not distance driven.
  const drivenM = from && stepM <= (FASTEST_MS * (takenAt - from.takenAt)) / 1000 ? stepM : 0;

  return {
    lat: place.lat,
    lon: place.lon,
    takenAt,
    receivedAt: fix.at,
    accuracyM,
    simulated: fix.simulated ?? false,
    pace,
    headingDeg: takesHeading ? heading : (track?.headingDeg ?? null),
    headingSure: (moving && heading !== null) || (track?.headingSure ?? false),
    trail: accurate ? [footprint, ...trail.slice(0, 40)] : (track?.trail ?? []),
    odometerM: (track?.odometerM ?? 0) + drivenM,
  };
}

export function speedChange(before: Track, after: Track): SpeedChange | null {
  const seconds = (after.takenAt - before.takenAt) / 1000;
  if (!before.pace || !after.pace || seconds <= 0) return null;
  return {
    from: before.takenAt,
    to: after.takenAt,
    ms2: (after.pace.measuredMs - before.pace.measuredMs) / seconds,
    turning: Math.abs(turnDeg(before.headingDeg ?? 0, after.headingDeg ?? 0)) > TURNING_DEG,
  };
}
