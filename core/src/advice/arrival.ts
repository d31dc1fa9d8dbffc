import {
  HANDLING,
  kmhToMps,
  REACTION_SECONDS,
  stoppingDistanceM,
  type Vehicle,
} from '../model/driver.ts';
import type { Situation } from './decision.ts';
import { DUST, SLOWEST_ADVICE_MPS } from './figures.ts';

type Approaching = Pick<Situation, 'light' | 'speedMps' | 'vehicle'>;

export const arrivesBefore = (seconds: number, { light, speedMps }: Approaching) =>
  light.distanceM / speedMps < seconds - DUST;

/** Speed above the limit does not count towards making it. */
export const arrivesAfter = (seconds: number, { light, speedMps }: Approaching) =>
  light.distanceM / Math.min(speedMps, kmhToMps(light.limitKmh)) > seconds + DUST;

/** The steady speed that covers a distance in a time. */
export const evenSpeedMps = (distanceM: number, seconds: number) =>
  seconds > 0 ? distanceM / seconds : Infinity;

/** A change of c m/s, made at a m/s² and held until s seconds are up, is worth c·s − c²/2a metres. */
function speedChangeMps(metres: number, seconds: number, mps2: number) {
  const greatestMps = mps2 * Math.max(0, seconds);
  const discriminant = greatestMps ** 2 - 2 * mps2 * metres;
  return discriminant < 0 ? Infinity : greatestMps - Math.sqrt(discriminant);
}

/**
 * The lowest speed that reaches the line within `seconds`; Infinity when none does.
 * A vehicle that is slower than that first has to react and gather speed.
 */
export function speedToArriveByMps(seconds: number, { light, speedMps, vehicle }: Approaching) {
  const shortfallM = light.distanceM - speedMps * seconds;
  if (shortfallM <= DUST) return evenSpeedMps(light.distanceM, seconds);
  const { accelerationMps2 } = HANDLING[vehicle];
  return speedMps + speedChangeMps(shortfallM, seconds - REACTION_SECONDS, accelerationMps2);
}

/**
 * The highest speed that reaches the line no sooner than in `seconds`; negative when none does.
 * A vehicle that is faster than that first has to react and slow gently.
 */
export function speedToWaitMps(
  seconds: number,
  { light, speedMps, vehicle }: Approaching,
  reactionSeconds = REACTION_SECONDS,
) {
  const excessM = speedMps * seconds - light.distanceM;
  if (excessM <= DUST) return evenSpeedMps(light.distanceM, seconds);
  const { gentleBrakingMps2 } = HANDLING[vehicle];
  return speedMps - speedChangeMps(excessM, seconds - reactionSeconds, gentleBrakingMps2);
}

/** The most time that a stretch can use up, for a driver who enters it at a speed and then slows. */
export function longestSeconds(stretchM: number, entryMps: number, vehicle: Vehicle) {
  const excessMps = Math.max(0, entryMps - SLOWEST_ADVICE_MPS);
  const overrunM = stoppingDistanceM(excessMps, HANDLING[vehicle].gentleBrakingMps2);
  return Math.max(stretchM / entryMps, (stretchM - overrunM) / SLOWEST_ADVICE_MPS);
}
