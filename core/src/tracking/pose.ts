import { movePlace, type Place } from '../geo/plane.ts';
import { MOVING_MS } from '../model/driver.ts';
import { brakingAt, type Braking } from './braking.ts';
import { feltMs2, type Inertia } from './inertia.ts';
import { clearMs2, updatePace } from './pace.ts';
import { WORST_ACCURACY_M, type Track } from './track.ts';

/** The vehicle at this moment, carried forward from when the last fix was taken. */
export interface Pose extends Place, Braking {
  speedMs: number;
  headingDeg: number | null;
  headingSure: boolean;
  simulated: boolean;
  /** Fixes have stopped coming, or give no speed. */
  lost: boolean;
  /** Lost, or too inexact to tell one street from the next. */
  weak: boolean;
}

const LOST_MOVING_MS = 3_000;
/** Phones may send no fix while they stand still. */
const LOST_STANDING_MS = 120_000;
/** A fix is usually under a second old on arrival. A cached one can be far older. */
const ALLOWED_LAG_MS = 1_500;
const STANDING = updatePace(null, 0, 0);

export function poseAt(track: Track, inertia: Inertia, at: number): Pose {
  const pace = track.pace ?? STANDING;
  const silentMs = at - Math.min(track.receivedAt, track.takenAt + ALLOWED_LAG_MS);
  const lost =
    track.pace === null ||
    silentMs >= (pace.speedMs > MOVING_MS ? LOST_MOVING_MS : LOST_STANDING_MS);

  const carriedMs = Math.max(0, Math.min(at - track.takenAt, LOST_MOVING_MS + ALLOWED_LAG_MS));
  const ms2 = clearMs2(feltMs2(inertia, track.takenAt, at) ?? pace.ms2);
  // Noise must not roll a standing vehicle over the line.
  const carried = pace.speedMs > MOVING_MS / 2 ? carriedMs / 1000 : 0;
  const seconds = ms2 < 0 ? Math.min(carried, pace.speedMs / -ms2) : carried;
  const speedMs = Math.max(0, pace.speedMs + ms2 * seconds);
  const metres = ((pace.speedMs + speedMs) / 2) * seconds;
  const place = track.headingDeg === null ? track : movePlace(track, track.headingDeg, metres);

  return {
    lat: place.lat,
    lon: place.lon,
    speedMs,
    ...brakingAt(pace, inertia, at),
    headingDeg: track.headingDeg,
    headingSure: track.headingSure,
    simulated: track.simulated,
    lost,
    weak: lost || track.accuracyM > WORST_ACCURACY_M,
  };
}
