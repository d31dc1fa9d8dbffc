import { feltMs2, type Inertia } from './inertia.ts';
import { gpsBrakingMs2, ramp, type Pace } from './pace.ts';

export interface Braking {
  /** Positive when slowing down. */
  brakingMs2: number;
  /** From 0 to 1: how much it looks as if braking has just begun. */
  brakingHint: number;
  /** The accelerometer is trusted, so braking shows as soon as it begins. */
  brakingFelt: boolean;
}

const NOW_MS = 500;
const JUST_BEFORE_MS = 1_800;
/** What a changing slope can add to a reading before GPS has corrected it. */
const SLOPE_ERROR_MS2 = 0.3;
const HINT_FELT_MS2 = [0.15, 0.35] as const;
const HINT_SAG_MS = [0.12, 0.45] as const;

export function brakingAt(pace: Pace, inertia: Inertia, at: number): Braking {
  const now = feltMs2(inertia, at - NOW_MS, at);
  if (now === null) {
    const brakingHint = ramp(pace.sagMs, HINT_SAG_MS);
    return { brakingMs2: gpsBrakingMs2(pace), brakingHint, brakingFelt: false };
  }
  // A sudden change cannot be the slope, so it counts in full.
  const before = feltMs2(inertia, at - JUST_BEFORE_MS, at - NOW_MS) ?? now;
  const felt = Math.max(-now - SLOPE_ERROR_MS2, Math.min(before, SLOPE_ERROR_MS2) - now);
  return {
    // GPS is late, so it is heard only while the brake still seems to be on.
    brakingMs2: now < 0 ? Math.max(felt, gpsBrakingMs2(pace)) : felt,
    brakingHint: ramp(felt, HINT_FELT_MS2),
    brakingFelt: true,
  };
}
