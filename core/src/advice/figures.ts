import { kmhToMs, kmhToUnits, msToKmh, unitsToKmh, type Units } from '../model/driver.ts';
import type { SpeedBand } from './decision.ts';

/** Figures are multiples of this, in the driver's units. */
export const STEP = 5;
export const SLOWEST_ADVICE_MS = kmhToMs(15);
/** Keeps floating-point dust from moving an exact figure by a whole step. */
export const DUST = 1e-9;

const steps = (speedMs: number, units: Units) => kmhToUnits(msToKmh(speedMs), units) / STEP;

export const figureBelow = (speedMs: number, units: Units) =>
  Math.floor(steps(speedMs, units) + DUST) * STEP;

export const figureAbove = (speedMs: number, units: Units) =>
  Math.ceil(steps(speedMs, units) - DUST) * STEP;

export const figureToMs = (figure: number, units: Units) => kmhToMs(unitsToKmh(figure, units));

/** The figures that lie between two speeds, or null when none may be advised. */
export function bandBetween(slowestMs: number, fastestMs: number, units: Units): SpeedBand | null {
  const from = figureAbove(Math.max(slowestMs, SLOWEST_ADVICE_MS), units);
  const to = figureBelow(fastestMs, units);
  return from <= to ? { from, to } : null;
}
