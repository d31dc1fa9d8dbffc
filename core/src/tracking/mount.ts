import { addScaled, magnitude, minus, scaled, toward, ZERO, type Vector } from './vector.ts';

/**
 * Finds which way is forward for a phone mounted at any angle: the direction in which its
 * readings swing when GPS sees the speed change. Slow averages take out gravity and hills.
 */
export interface Mount {
  usualReading: Vector;
  usualMs2: number;
  /** Sum of reading swing × GPS swing. */
  agreement: Vector;
  /** Sum of GPS swing squared. */
  evidence: number;
}

const AVERAGING = 0.15;
const FORGETTING = 0.98;
/** Smaller changes of speed are mostly GPS noise. */
const CLEAR_SWING_MS2 = 0.8;
const ENOUGH_EVIDENCE = 8;
/** No driving does this for a whole second: the phone has been moved. */
const MOVED_SWING_MS2 = 6;

export function learnMount(mount: Mount | null, reading: Vector, gpsMs2: number): Mount {
  const swing = mount ? minus(reading, mount.usualReading) : ZERO;
  if (!mount || magnitude(swing) > MOVED_SWING_MS2) {
    return { usualReading: reading, usualMs2: gpsMs2, agreement: ZERO, evidence: 0 };
  }
  const gpsSwing = gpsMs2 - mount.usualMs2;
  const averaged = {
    ...mount,
    usualReading: toward(mount.usualReading, reading, AVERAGING),
    usualMs2: mount.usualMs2 + gpsSwing * AVERAGING,
  };
  if (Math.abs(gpsSwing) < CLEAR_SWING_MS2) return averaged;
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
