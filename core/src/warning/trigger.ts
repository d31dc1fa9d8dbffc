import { HANDLING, kmhToMps, stoppingDistanceM, type Vehicle } from '../model/driver.ts';
import type { Estimate } from '../tracking/estimate.ts';

const SAFETY_MARGIN_M = 5;
/** Slower than this, a driver is queueing or creeping up to the line. */
const SLOWEST_WARNED_MPS = kmhToMps(15);
/** A hard stop, as a multiple of the firm one that the trigger counts on. */
const HARD_STOP = 1.5;
/**
 * The least that shows a foot on the brake. A changing slope can pass for some on the accelerometer.
 * GPS sees only the first of it, a second or more late.
 */
const ONSET_MPS2 = { sensor: 0.3, gps: 0.1 };
/** Drivers press harder near the line, so this share of the braking that a stop needs is enough. */
const ENOUGH_SHARE = 0.6;
/** A vehicle slows about this much with no foot on the brake, so it is never enough. */
const COASTING_MPS2 = 0.5;

/** The braking that shows a stop at the line, with the benefit of the estimate's doubt. */
function enoughMps2({ speedMps, positionSdM, brakingSdMps2 }: Estimate, distanceM: number) {
  const neededMps2 = speedMps ** 2 / (2 * (distanceM + positionSdM));
  return Math.max(COASTING_MPS2, ENOUGH_SHARE * neededMps2 - brakingSdMps2);
}

/**
 * Whether a vehicle is inside its stopping distance and margin, and not stopping. At that trigger
 * any braking counts. By the last point for a hard stop, it has to have built up to enough.
 * `stepSeconds` is the wait for the next check: a trigger crossed before then fires now.
 */
export function needsWarning(
  estimate: Estimate,
  distanceM: number,
  vehicle: Vehicle,
  stepSeconds: number,
) {
  const { speedMps, brakingMps2, sensorInUse } = estimate;
  if (speedMps < SLOWEST_WARNED_MPS || distanceM <= 0) return false;
  const firmMps2 = HANDLING[vehicle].brakingMps2;
  const triggerM = stoppingDistanceM(speedMps, firmMps2) + SAFETY_MARGIN_M;
  const nextCheckM = Math.max(0, distanceM - speedMps * stepSeconds);
  const insideM = triggerM - nextCheckM;
  if (insideM < 0) return false;

  const lastChanceM = stoppingDistanceM(speedMps, firmMps2 * HARD_STOP);
  const urgency = Math.min(1, insideM / (triggerM - lastChanceM));
  const onsetMps2 = sensorInUse ? ONSET_MPS2.sensor : ONSET_MPS2.gps;
  return brakingMps2 < onsetMps2 + urgency * (enoughMps2(estimate, nextCheckM) - onsetMps2);
}
