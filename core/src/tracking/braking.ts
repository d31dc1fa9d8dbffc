import { feltMps2, type Accelerometer } from './accelerometer.ts';
import { gpsBrakingMps2, ramp, type SpeedFilter } from './speedFilter.ts';

export interface Braking {
  /** Positive when slowing down. */
  brakingMps2: number;
  /** From 0 to 1: how much it looks as if braking has just begun. */
  brakingHint: number;
  /** The accelerometer is trusted, so braking shows as soon as it begins. */
  brakingFelt: boolean;
}

const NOW_MS = 500;
const JUST_BEFORE_MS = 1_800;
/** What a changing slope can add to a reading before GPS has corrected it. */
const SLOPE_ERROR_MPS2 = 0.3;
const HINT_FELT_MPS2 = [0.15, 0.35] as const;
const HINT_SAG_MPS = [0.12, 0.45] as const;

export function brakingAt(speed: SpeedFilter, accelerometer: Accelerometer, at: number): Braking {
  const now = feltMps2(accelerometer, at - NOW_MS, at);
  if (now === null) {
    const brakingHint = ramp(speed.sagMps, HINT_SAG_MPS);
    return { brakingMps2: gpsBrakingMps2(speed), brakingHint, brakingFelt: false };
  }
  // A sudden change cannot be the slope, so it counts in full.
  const before = feltMps2(accelerometer, at - JUST_BEFORE_MS, at - NOW_MS) ?? now;
  const felt = Math.max(-now - SLOPE_ERROR_MPS2, Math.min(before, SLOPE_ERROR_MPS2) - now);
  return {
    // GPS is late, so it is heard only while the brake still seems to be on.
    brakingMps2: now < 0 ? Math.max(felt, gpsBrakingMps2(speed)) : felt,
    brakingHint: ramp(felt, HINT_FELT_MPS2),
    brakingFelt: true,
  };
}
