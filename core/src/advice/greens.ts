import { HANDLING, kmhToMps, REACTION_SECONDS, type Vehicle } from '../model/driver.ts';
import type { SignalTiming } from '../signals/timing.ts';
import type { LightAhead } from './decision.ts';
import { DUST } from './figures.ts';

/** The last second of a green is not counted on. */
const CLOSING_SECONDS = 1;

/** The part of a green that can be counted on, in seconds from now. */
export interface Green {
  opensIn: number;
  closesIn: number;
}

export function currentGreen({ phase, secondsLeft }: SignalTiming, spareSeconds = 0): Green | null {
  if (phase !== 'green' || secondsLeft === null) return null;
  return { opensIn: 0, closesIn: secondsLeft - CLOSING_SECONDS - spareSeconds };
}

export function nextGreen({
  secondsToGreen,
  greenSeconds,
  marginSeconds,
}: SignalTiming): Green | null {
  if (secondsToGreen === null) return null;
  return {
    opensIn: secondsToGreen + marginSeconds,
    closesIn: secondsToGreen + (greenSeconds ?? Infinity) - CLOSING_SECONDS,
  };
}

export const arrivesEarly = (green: Green, light: LightAhead, speedMps: number) =>
  light.distanceM / speedMps < green.opensIn - DUST;

/** Speed above the limit does not count towards making it. */
export const arrivesLate = (green: Green, light: LightAhead, speedMps: number) =>
  light.distanceM / Math.min(speedMps, kmhToMps(light.limitKmh)) > green.closesIn + DUST;

/** The highest legal speed that does not reach the line before it opens. */
export const fastestMps = ({ opensIn }: Green, light: LightAhead) =>
  Math.min(kmhToMps(light.limitKmh), opensIn > 0 ? light.distanceM / opensIn : Infinity);

/**
 * The lowest speed that reaches the line before it closes; Infinity when none does.
 * A vehicle that is slower than that first has to react and gather speed.
 */
export function slowestMps(green: Green, light: LightAhead, speedMps: number, vehicle: Vehicle) {
  if (green.closesIn <= 0) return Infinity;
  const shortfallM = light.distanceM - speedMps * green.closesIn;
  if (shortfallM <= DUST) return light.distanceM / green.closesIn;

  // Gaining g m/s in the s seconds left makes up g·s − g²/2a metres.
  const { accelerationMps2 } = HANDLING[vehicle];
  const greatestGainMps = accelerationMps2 * Math.max(0, green.closesIn - REACTION_SECONDS);
  const spare = greatestGainMps ** 2 - 2 * accelerationMps2 * shortfallM;
  return spare < 0 ? Infinity : speedMps + greatestGainMps - Math.sqrt(spare);
}
