import type { Reading } from './readings.ts';
import { across, dot, magnitude, minus, toward, unit, type Vector } from './vector.ts';

/** How the phone has been sitting, from its readings alone, so that a move shows before GPS can. */
export interface Posture {
  since: number;
  /** The mean reading over many seconds, which is gravity. */
  settled: Vector;
  /** The mean reading over the last half second. */
  present: Vector;
  /** Mean square of the level vibration, in (m/s²)². */
  vibration: number;
}

const AVERAGING_SECONDS = { settled: 30, present: 0.5, vibration: 1 };
/** A tilt of about 30°, or the rattle of a loose phone. Only the worst bumps come near either. */
const LIMITS = { verticalMps2: 1.5, vibrationMps2: 2.2 };

export const startPosture = ({ at, mps2 }: Reading): Posture => ({
  since: at,
  settled: mps2,
  present: mps2,
  vibration: 0,
});

export function updatePosture(posture: Posture, { at, seconds, mps2 }: Reading): Posture {
  const heldSeconds = (at - posture.since) / 1000;
  const share = (overSeconds: number) => seconds / (Math.min(overSeconds, heldSeconds) + seconds);
  const jolt = across(minus(mps2, posture.present), unit(posture.settled));
  const vibrationShare = seconds / (AVERAGING_SECONDS.vibration + seconds);
  return {
    since: posture.since,
    settled: toward(posture.settled, mps2, share(AVERAGING_SECONDS.settled)),
    present: toward(posture.present, mps2, share(AVERAGING_SECONDS.present)),
    vibration: posture.vibration + (dot(jolt, jolt) - posture.vibration) * vibrationShare,
  };
}

/** Driving adds level forces and leaves the vertical one alone. Tilting the phone takes from it. */
export function isSteady({ settled, present, vibration }: Posture) {
  const verticalMps2 = dot(present, unit(settled)) - magnitude(settled);
  return Math.abs(verticalMps2) < LIMITS.verticalMps2 && vibration < LIMITS.vibrationMps2 ** 2;
}
