import { movePlace, type Place } from '../geo/plane.ts';
import { MOVING_MPS } from '../model/driver.ts';
import { brakingAt, type Braking } from './braking.ts';
import { feltMps2, type Accelerometer } from './accelerometer.ts';
import { clearMps2, updateSpeedFilter } from './speedFilter.ts';
import { WORST_ACCURACY_M, type Track } from './track.ts';

/** The vehicle at this moment, carried forward from when the last fix was taken. */
export interface Estimate extends Place, Braking {
  speedMps: number;
  headingDeg: number | null;
  headingSure: boolean;
  simulated: boolean;
  /** As the last fix gave it. */
  measuredMps: number;
  /** As the last fix gave it. */
  accuracyM: number;
  /** The standard deviation of this position along the road. */
  positionSdM: number;
  /** The filtered position when the last accepted fix was taken. A rejected fix leaves it as it is. */
  lastFix: Place & { takenAt: number };
  odometerM: number;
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
const STANDING = updateSpeedFilter(null, 0, 0);

export function carryForward(track: Track, accelerometer: Accelerometer, at: number): Estimate {
  const speed = track.speed ?? STANDING;
  const silentMs = at - Math.min(track.receivedAt, track.takenAt + ALLOWED_LAG_MS);
  const lost =
    track.speed === null ||
    silentMs >= (speed.speedMps > MOVING_MPS ? LOST_MOVING_MS : LOST_STANDING_MS);

  const carriedMs = Math.max(0, Math.min(at - track.takenAt, LOST_MOVING_MS + ALLOWED_LAG_MS));
  const mps2 = clearMps2(feltMps2(accelerometer, track.takenAt, at) ?? speed.mps2);
  // Noise must not roll a standing vehicle over the line.
  const carried = speed.speedMps > MOVING_MPS / 2 ? carriedMs / 1000 : 0;
  const seconds = mps2 < 0 ? Math.min(carried, speed.speedMps / -mps2) : carried;
  const speedMps = Math.max(0, speed.speedMps + mps2 * seconds);
  const metres = ((speed.speedMps + speedMps) / 2) * seconds;
  const place = track.headingDeg === null ? track : movePlace(track, track.headingDeg, metres);

  return {
    lat: place.lat,
    lon: place.lon,
    speedMps,
    ...brakingAt(speed, accelerometer, at),
    headingDeg: track.headingDeg,
    headingSure: track.headingSure,
    simulated: track.simulated,
    measuredMps: speed.measuredMps,
    accuracyM: track.accuracyM,
    positionSdM: track.accuracyM / Math.SQRT2,
    lastFix: track,
    odometerM: track.odometerM,
    lost,
    weak: lost || track.accuracyM > WORST_ACCURACY_M,
  };
}
