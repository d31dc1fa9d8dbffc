import { movePlace, type Place } from '../geo/plane.ts';
import { MOVING_MPS } from '../model/driver.ts';
import { aidedMotionAt, type Aided } from './aiding.ts';
import { motionAt } from './filter.ts';
import { isAccurate, type Fix } from './fix.ts';
import { NOISE } from './noise.ts';
import { isAtRest, type Track } from './track.ts';

/** The vehicle at this moment, carried forward from when the last fix was taken. */
export interface Estimate extends Place {
  speedMps: number;
  /** Positive when slowing down. */
  brakingMps2: number;
  brakingSdMps2: number;
  /** Braking is read from the accelerometer, so it shows as soon as it begins. */
  sensorInUse: boolean;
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
  /** Recent accepted fixes, newest first. */
  trail: readonly Fix[];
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
/** With no sensor to tell, a vehicle is taken to have left this long into a green. */
const LOST_ON_GREEN_MS = 4_000;
/** Dead reckoning that has gone this far from a standstill is no longer noise. */
const MOVED_OFF_M = 4;
/** Dead reckoning knows no turns, so through a long tunnel it would leave the road far behind. */
const FARTHEST_CARRY_M = 150;

/** `aided` is null unless the accelerometer is in use. `greenAt` is when the green ahead first showed. */
export function carryForward(
  track: Track,
  aided: Aided | null,
  greenAt: number | null,
  at: number,
): Estimate {
  const { fix, accepted, heading, measuredMps } = track;
  // Noise must not roll a standing vehicle over the line.
  const longestCarryMs = isAtRest(track) ? 0 : LOST_MOVING_MS + ALLOWED_LAG_MS;
  const { alongM, speedMps, accelerationMps2 } = aided
    ? aidedMotionAt(aided, at)
    : motionAt(track.filter, Math.min(at, fix.takenAt + longestCarryMs));
  const carriedM = Math.min(alongM.value - accepted.alongM, FARTHEST_CARRY_M);
  const place = heading.deg === null ? accepted : movePlace(accepted, heading.deg, carriedM);

  const silentMs = at - Math.min(fix.receivedAt, fix.takenAt + ALLOWED_LAG_MS);
  const movedOff = aided
    ? carriedM > MOVED_OFF_M
    : Math.min(silentMs, at - (greenAt ?? at)) >= LOST_ON_GREEN_MS;
  const moving = track.speedMps > MOVING_MPS || movedOff;
  const lost = measuredMps === null || silentMs >= (moving ? LOST_MOVING_MS : LOST_STANDING_MS);

  return {
    lat: place.lat,
    lon: place.lon,
    speedMps,
    brakingMps2: -accelerationMps2.value,
    brakingSdMps2: accelerationMps2.sd,
    sensorInUse: aided !== null,
    headingDeg: heading.deg,
    headingSure: heading.sure,
    simulated: fix.simulated,
    measuredMps: measuredMps ?? 0,
    accuracyM: fix.accuracyM,
    positionSdM: Math.hypot(alongM.sd, fix.accuracyM * NOISE.fix.driftShare),
    lastFix: accepted,
    trail: track.trail,
    odometerM: track.odometerM,
    lost,
    weak: lost || !isAccurate(fix),
  };
}
