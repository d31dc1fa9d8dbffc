import { addScaled, magnitude, minus, scaled, toward, ZERO, type Vector } from './vector.ts';

/**
 * Finds which way is forward for a phone mounted at any angle: the direction in which its
 * readings swing when GPS sees the speed change. Slow averages take out gravity and hills.
 */
export interface Mount {
  usualReading: Vector;
  usualMps2: number;
  /** Sum of reading swing × GPS swing. */
  agreement: Vector;
  /** Sum of GPS swing squared. */
  evidence: number;
}

const AVERAGING = 0.15;
const FORGETTING = 0.98;
/** Smaller changes of speed are mostly GPS noise. */
const CLEAR_SWING_MPS2 = 0.8;
const ENOUGH_EVIDENCE = 8;
/** No driving does this for a whole second: the phone has been moved. */
const MOVED_SWING_MPS2 = 6;

export function learnMount(mount: Mount | null, reading: Vector, gpsMps2: number): Mount {
  const swing = mount ? minus(reading, mount.usualReading) : ZERO;
  if (!mount || magnitude(swing) > MOVED_SWING_MPS2) {
    return { usualReading: reading, usualMps2: gpsMps2, agreement: ZERO, evidence: 0 };
  }
  const gpsSwing = gpsMps2 - mount.usualMps2;
  const averaged = {
    ...mount,
    usualReading: toward(mount.usualReading, reading, AVERAGING),
    usualMps2: mount.usualMps2 + gpsSwing * AVERAGING,
  };
  if (Math.abs(gpsSwing) < CLEAR_SWING_MPS2) return averaged;
  return {
    ...averaged,
    agreement: addScaled(scaled(mount.agreement, FORGETTING), swing, gpsSwing),
    evidence: mount.evidence * FORGETTING + gpsSwing ** 2,
  };
}

/** Null until the readings have followed GPS about one to one. */
export function forwardAxis(mount: Mount | null): Vector | null {
  if (!mount || mount.evidence < ENOUGH_EVIDENCE) return null;
  const size = magnitude(mount.agreement);
  const gain = size / mount.evidence;
  return gain > 0.55 && gain < 1.4 ? scaled(mount.agreement, 1 / size) : null;
}
