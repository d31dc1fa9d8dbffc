/** Speed and its rate of change, at the moment that a fix was taken. */
export interface Pace {
  speedMs: number;
  ms2: number;
}

/** A surprise up to the first figure is GPS noise; from the second, it is the driver. */
const NOISE_MS = 0.45;
const MANOEUVRE_MS = 1;
const MAX_GAP_SECONDS = 3.5;
/** Outside these, the speed jumped and no vehicle did that. */
const HARDEST_BRAKING_MS2 = -9;
const HARDEST_ACCELERATION_MS2 = 4;

const clamp01 = (value: number) => Math.min(1, Math.max(0, value));

/** An alpha-beta filter that smooths noise and still follows real braking at once. */
export function updatePace(pace: Pace | null, measuredMs: number, seconds: number): Pace {
  const fresh = { speedMs: measuredMs, ms2: 0 };
  if (!pace || seconds > MAX_GAP_SECONDS || measuredMs === 0) return fresh;
  // Fixes that come close together say little about the rate.
  const span = Math.max(seconds, 0.8);
  const rate = (measuredMs - pace.speedMs) / span;
  if (rate < HARDEST_BRAKING_MS2 || rate > HARDEST_ACCELERATION_MS2) return fresh;

  const expectedMs = Math.max(0, pace.speedMs + pace.ms2 * seconds);
  const surprise = measuredMs - expectedMs;
  const real = clamp01((Math.abs(surprise) - NOISE_MS) / (MANOEUVRE_MS - NOISE_MS));
  return {
    speedMs: expectedMs + surprise * (0.6 + 0.4 * real),
    ms2: pace.ms2 + (surprise / span) * (0.25 + 0.65 * real),
  };
}

/** The part of the rate that stands clear of noise, and so may be carried forward. */
export const clearMs2 = ({ ms2 }: Pace) => ms2 * clamp01((Math.abs(ms2) - 0.25) / 0.35);
