import { HANDLING, kmhToMs, REACTION_SECONDS, type Vehicle } from '../model/driver.ts';
import type { Outlook } from '../signals/outlook.ts';
import type { LightAhead } from './decision.ts';
import { DUST } from './figures.ts';

/** The last second of a green is not counted on. */
const CLOSING_SECONDS = 1;

/** The part of a green that can be counted on, in seconds from now. */
export interface Green {
  opensIn: number;
  closesIn: number;
}

export function currentGreen({ phase, secondsLeft }: Outlook, spareSeconds = 0): Green | null {
  if (phase !== 'green' || secondsLeft === null) return null;
  return { opensIn: 0, closesIn: secondsLeft - CLOSING_SECONDS - spareSeconds };
}

export function nextGreen({ secondsToGreen, greenSeconds, marginSeconds }: Outlook): Green | null {
  if (secondsToGreen === null) return null;
  return {
    opensIn: secondsToGreen + marginSeconds,
    closesIn: secondsToGreen + (greenSeconds ?? Infinity) - CLOSING_SECONDS,
  };
}

export const arrivesEarly = (green: Green, light: LightAhead, speedMs: number) =>
  light.distanceM / speedMs < green.opensIn - DUST;

/** Speed above the limit does not count towards making it. */
export const arrivesLate = (green: Green, light: LightAhead, speedMs: number) =>
  light.distanceM / Math.min(speedMs, kmhToMs(light.limitKmh)) > green.closesIn + DUST;

/** The highest legal speed that does not reach the line before it opens. */
export const fastestMs = ({ opensIn }: Green, light: LightAhead) =>
  Math.min(kmhToMs(light.limitKmh), opensIn > 0 ? light.distanceM / opensIn : Infinity);

/**
 * The lowest speed that reaches the line before it closes; Infinity when none does.
 * A vehicle that is slower than that first has to react and gather speed.
 */
export function slowestMs(green: Green, light: LightAhead, speedMs: number, vehicle: Vehicle) {
  if (green.closesIn <= 0) return Infinity;
  const shortfallM = light.distanceM - speedMs * green.closesIn;
  if (shortfallM <= DUST) return light.distanceM / green.closesIn;

  // Gaining g m/s in the s seconds left makes up g·s − g²/2a metres.
  const { accelerationMs2 } = HANDLING[vehicle];
  const greatestGainMs = accelerationMs2 * Math.max(0, green.closesIn - REACTION_SECONDS);
  const spare = greatestGainMs ** 2 - 2 * accelerationMs2 * shortfallM;
  return spare < 0 ? Infinity : speedMs + greatestGainMs - Math.sqrt(spare);
}
