import type { Reading } from './readings.ts';
import { across, dot, magnitude, minus, toward, unit, type Vector } from './vector.ts';

/** How the phone has been sitting, from its readings alone, so that a move shows before GPS can. */
export interface Posture {
  since: number;
  /** The mean reading over many seconds, which is gravity. */
  settled: Vector;
  /** The mean reading over the last half second. */
  present: Vector;
  last: Vector;
  /** The Allan variance of the level readings, in (m/s²)², to which sudden braking adds little. */
  vibration: number;
}

const AVERAGING_SECONDS = { settled: 30, present: 0.5, vibration: 1 };
/** A tilt of about 17°, a hand lifting the phone, or the rattle of a loose one. */
const LIMITS = { levelMps2: 2.8, verticalMps2: 2.5, vibrationMps2: 2.2 };

export const startPosture = ({ at, mps2 }: Reading): Posture => ({
  since: at,
  settled: mps2,
  present: mps2,
  last: mps2,
  vibration: 0,
});

export function updatePosture(posture: Posture, { at, seconds, mps2 }: Reading): Posture {
  const heldSeconds = (at - posture.since) / 1000;
  const share = (overSeconds: number) => seconds / (Math.min(overSeconds, heldSeconds) + seconds);
  const jolt = across(minus(mps2, posture.last), unit(posture.settled));
  const vibrationShare = seconds / (AVERAGING_SECONDS.vibration + seconds);
  return {
    since: posture.since,
    settled: toward(posture.settled, mps2, share(AVERAGING_SECONDS.settled)),
    present: toward(posture.present, mps2, share(AVERAGING_SECONDS.present)),
    last: mps2,
    vibration: posture.vibration + (dot(jolt, jolt) / 2 - posture.vibration) * vibrationShare,
  };
}

/**
 * Driving adds a level force to gravity, so the reading grows. Tilting the phone turns the reading
 * and leaves its size alone.
 */
export function isSteady({ settled, present, vibration }: Posture) {
  const gravityMps2 = magnitude(settled);
  const levelMps2 = magnitude(across(present, unit(settled)));
  const grownMps2 = magnitude(present) - gravityMps2;
  const drivenMps2 = Math.hypot(gravityMps2, levelMps2) - gravityMps2;
  const tilted = levelMps2 > LIMITS.levelMps2 && grownMps2 < 0;
  const lifted = Math.abs(grownMps2 - drivenMps2) > LIMITS.verticalMps2;
  return !tilted && !lifted && vibration < LIMITS.vibrationMps2 ** 2;
}
