import { HANDLING, kmhToMs, stoppingDistanceM, type Vehicle } from '../model/driver.ts';
import type { AgedSignal } from '../signals/ageing.ts';
import { ramp } from '../tracking/pace.ts';
import type { Pose } from '../tracking/pose.ts';

const SAFETY_MARGIN_M = 5;
/** Under the first speed an ordinary stop begins inside that margin; by the second, well before it. */
const MARGIN_SPEEDS_MS = [kmhToMs(24), kmhToMs(35)] as const;
/** Slower than this, a driver is queueing or creeping up to the line. */
const SLOWEST_WARNED_MS = kmhToMs(15);
/** A driver who holds 15 km/h up to a stop reads up to this on GPS. */
const SLOWEST_FOREWARNED_MS = kmhToMs(18);
/** Slower than this, a driver may be taking a turn that is open. */
const FASTEST_TURN_MS = kmhToMs(25);
/** Less than this is coasting, or noise. */
const CLEAR_BRAKING_MS2 = 0.37;
/** Measured braking lags, and drivers press harder near the line, so a part is enough at first. */
const ENOUGH_SHARE = 0.3;
/** Once a stop needs this much, the braking that is seen has to be the whole of it. */
const FIRM_MS2 = 2.5;
/** A shortfall within these may be only error in what is measured. */
const DOUBT = { metres: 9, ms2: 0.3 };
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

function isStopping({ speedMs, brakingMs2 }: Pose, distanceM: number) {
  const neededMs2 = speedMs ** 2 / (2 * (distanceM + SAFETY_MARGIN_M));
  if (brakingMs2 < Math.max(CLEAR_BRAKING_MS2, neededMs2 * ENOUGH_SHARE)) return false;
  const stopsInM = speedMs ** 2 / (2 * (brakingMs2 + DOUBT.ms2));
  return neededMs2 < FIRM_MS2 || stopsInM < distanceM + DOUBT.metres;
}

/** A driver who was told to stop may start inside the margin, if the first touch of the brake shows. */
const marginM = ({ speedMs, brakingFelt }: Pose, forewarned: boolean) =>
  SAFETY_MARGIN_M * (forewarned && brakingFelt ? ramp(speedMs, MARGIN_SPEEDS_MS) : 1);

/** A hint of braking puts the warning off, at most to the last point for an emergency stop. */
function triggerM(pose: Pose, vehicle: Vehicle, forewarned: boolean) {
  const { speedMs, brakingHint } = pose;
  const { brakingMs2 } = HANDLING[vehicle];
  const usualM = stoppingDistanceM(speedMs, brakingMs2) + marginM(pose, forewarned);
  const lastChanceM = stoppingDistanceM(speedMs, brakingMs2 * EMERGENCY);
  return usualM + (lastChanceM - usualM) * brakingHint;
}

/** `stepSeconds` is the wait for the next check: a trigger crossed before then fires now. */
export function risksRed(line: LineAhead, pose: Pose, vehicle: Vehicle, stepSeconds: number) {
  const { distanceM, forewarned, own, turns } = line;
  const { speedMs } = pose;
  const slowestMs = forewarned ? SLOWEST_FOREWARNED_MS : SLOWEST_WARNED_MS;
  if (speedMs < slowestMs || distanceM <= 0) return false;
  if (distanceM - speedMs * stepSeconds > triggerM(pose, vehicle, forewarned)) return false;
  if (isStopping(pose, distanceM)) return false;

  const seconds = distanceM / speedMs;
  const isRed = (signal: AgedSignal) => redOnArrival(signal, seconds);
  const isOpen = (signal: AgedSignal) => signal.gap === null && !isRed(signal);
  if (!own.some(isRed)) return false;
  return speedMs >= FASTEST_TURN_MS || ![...own, ...turns].some(isOpen);
}
