import { kmhToMps, kmhToUnits, mpsToKmh, unitsToKmh, type Units } from '../model/driver.ts';
import type { SpeedBand } from './decision.ts';

/** Figures are multiples of this, in the driver's units. */
export const STEP = 5;
export const SLOWEST_ADVICE_MPS = kmhToMps(15);
/** Keeps floating-point dust from moving an exact figure by a whole step. */
export const DUST = 1e-9;

const steps = (speedMps: number, units: Units) => kmhToUnits(mpsToKmh(speedMps), units) / STEP;

export const figureBelow = (speedMps: number, units: Units) =>
  Math.floor(steps(speedMps, units) + DUST) * STEP;

export const figureAbove = (speedMps: number, units: Units) =>
  Math.ceil(steps(speedMps, units) - DUST) * STEP;

export const figureToMps = (figure: number, units: Units) => kmhToMps(unitsToKmh(figure, units));

/** The figures that lie between two speeds, or null when none may be advised. */
export function bandBetween(
  slowestMps: number,
  fastestMps: number,
  units: Units,
): SpeedBand | null {
  const from = figureAbove(Math.max(slowestMps, SLOWEST_ADVICE_MPS), units);
  const to = figureBelow(fastestMps, units);
  return from <= to ? { from, to } : null;
}
