import { HANDLING, kmhToMps, stoppingDistanceM, type Vehicle } from '../model/driver.ts';
import type { AgedSignal } from '../signals/ageing.ts';
import { ramp } from '../tracking/speedFilter.ts';
import type { Estimate } from '../tracking/estimate.ts';

const SAFETY_MARGIN_M = 5;
/** Under the first speed an ordinary stop begins inside that margin; by the second, well before it. */
const MARGIN_SPEEDS_MPS = [kmhToMps(24), kmhToMps(35)] as const;
/** Slower than this, a driver is queueing or creeping up to the line. */
const SLOWEST_WARNED_MPS = kmhToMps(15);
/** A driver who holds 15 km/h up to a stop reads up to this on GPS. */
const SLOWEST_FOREWARNED_MPS = kmhToMps(18);
/** Slower than this, a driver may be taking a turn that is open. */
const FASTEST_TURN_MPS = kmhToMps(25);
/** Less than this is coasting, or noise. */
const CLEAR_BRAKING_MPS2 = 0.37;
/** Measured braking lags, and drivers press harder near the line, so a part is enough at first. */
const ENOUGH_SHARE = 0.3;
/** Once a stop needs this much, the braking that is seen has to be the whole of it. */
const FIRM_MPS2 = 2.5;
/** A shortfall within these may be only error in what is measured. */
const DOUBT = { metres: 9, mps2: 0.3 };
/** An emergency stop, as a multiple of the braking that the warning counts on. */
const EMERGENCY = 1.5;

export interface LineAhead {
  distanceM: number;
  /** The card has been telling the driver to stop here. */
  forewarned: boolean;
  /** The signals that may be the driver's: straight on, or all where the road ends. */
  own: AgedSignal[];
  /** The signals of the other movements. */
  turns: AgedSignal[];
}

export function redOnArrival(signal: AgedSignal, seconds: number) {
  const { phase, secondsLeft, secondsToGreen, amberSeconds } = signal;
  if (phase === 'unknown' || signal.awaitingGreen) return false;
  if (secondsToGreen !== null && seconds >= secondsToGreen) return false;
  // An unsure red is taken to stay red, an unsure green to stay green.
  if (phase === 'red') return secondsLeft === null || seconds < (secondsToGreen ?? secondsLeft);
  if (phase === 'amber') return seconds > (secondsLeft ?? amberSeconds - signal.phaseSeconds);
  return secondsLeft !== null && seconds > secondsLeft + amberSeconds;
}

function isStopping({ speedMps, brakingMps2 }: Estimate, distanceM: number) {
  const neededMps2 = speedMps ** 2 / (2 * (distanceM + SAFETY_MARGIN_M));
  if (brakingMps2 < Math.max(CLEAR_BRAKING_MPS2, neededMps2 * ENOUGH_SHARE)) return false;
  const stopsInM = speedMps ** 2 / (2 * (brakingMps2 + DOUBT.mps2));
  return neededMps2 < FIRM_MPS2 || stopsInM < distanceM + DOUBT.metres;
}

/** A driver who was told to stop may start inside the margin, if the first touch of the brake shows. */
const marginM = ({ speedMps, brakingFelt }: Estimate, forewarned: boolean) =>
  SAFETY_MARGIN_M * (forewarned && brakingFelt ? ramp(speedMps, MARGIN_SPEEDS_MPS) : 1);

/** A hint of braking puts the warning off, at most to the last point for an emergency stop. */
function triggerM(estimate: Estimate, vehicle: Vehicle, forewarned: boolean) {
  const { speedMps, brakingHint } = estimate;
  const { brakingMps2 } = HANDLING[vehicle];
  const usualM = stoppingDistanceM(speedMps, brakingMps2) + marginM(estimate, forewarned);
  const lastChanceM = stoppingDistanceM(speedMps, brakingMps2 * EMERGENCY);
  return usualM + (lastChanceM - usualM) * brakingHint;
}

/** `stepSeconds` is the wait for the next check: a trigger crossed before then fires now. */
export function risksRed(
  line: LineAhead,
  estimate: Estimate,
  vehicle: Vehicle,
  stepSeconds: number,
) {
  const { distanceM, forewarned, own, turns } = line;
  const { speedMps } = estimate;
  const slowestMps = forewarned ? SLOWEST_FOREWARNED_MPS : SLOWEST_WARNED_MPS;
  if (speedMps < slowestMps || distanceM <= 0) return false;
  if (distanceM - speedMps * stepSeconds > triggerM(estimate, vehicle, forewarned)) return false;
  if (isStopping(estimate, distanceM)) return false;

  const seconds = distanceM / speedMps;
  const isRed = (signal: AgedSignal) => redOnArrival(signal, seconds);
  const isOpen = (signal: AgedSignal) => signal.gap === null && !isRed(signal);
  if (!own.some(isRed)) return false;
  return speedMps >= FASTEST_TURN_MPS || ![...own, ...turns].some(isOpen);
}
