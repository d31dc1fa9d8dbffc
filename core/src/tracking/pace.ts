/** Speed and its rate of change, at the moment that a fix was taken. */
export interface Pace {
  speedMs: number;
  ms2: number;
  /** What GPS itself said. */
  measuredMs: number;
  /** The average of the last few seconds. */
  cruiseMs: number;
  /** How far this fix fell below that average: the earliest sign of braking that GPS gives. */
  sagMs: number;
  /** The usual surprise in this phone's speeds. */
  noiseMs: number;
}

/** A surprise up to the first figure may be GPS noise; from the second, it is the driver. */
const SURPRISE_MS = [1.2, 2] as const;
/** Speeding up must be clearer, since noise taken for it brings a warning early. */
const CLEAR_MS2 = { slowing: [0.2, 0.55], speedingUp: [0.4, 0.9] } as const;
const CRUISE_AVERAGING = 0.3;
const MOST_LAG_MS = 0.6;
const NOISE = { atFirstMs: 0.15, mostMs: 0.6, averaging: 0.1 };
const LEVEL_MS = 0.05;
const MAX_GAP_SECONDS = 3.5;
/** Outside these, the speed jumped and no vehicle did that. */
const HARDEST_BRAKING_MS2 = -9;
const HARDEST_ACCELERATION_MS2 = 4;

/** 0 up to `low`, 1 from `high`, and in proportion between. */
export const ramp = (value: number, [low, high]: readonly [number, number]) =>
  Math.min(1, Math.max(0, (value - low) / (high - low)));

/** A level fix after braking that stood well clear of the noise: it was only a dab. */
const brakeIsOff = (pace: Pace, measuredMs: number, seconds: number) =>
  -pace.ms2 > 4 * pace.noiseMs && Math.abs(pace.measuredMs - measuredMs) < LEVEL_MS * seconds;

/** An alpha-beta filter that smooths noise and still follows real braking at once. */
export function updatePace(
  pace: Pace | null,
  measuredMs: number,
  seconds: number,
  feltMs2: number | null = null,
): Pace {
  const noiseMs = pace?.noiseMs ?? NOISE.atFirstMs;
  const steady = {
    speedMs: measuredMs,
    ms2: 0,
    measuredMs,
    cruiseMs: measuredMs,
    sagMs: 0,
    noiseMs,
  };
  if (!pace || seconds > MAX_GAP_SECONDS || measuredMs === 0) return steady;
  // Fixes that come close together say little about the rate.
  const span = Math.max(seconds, 0.8);
  const rate = (measuredMs - pace.speedMs) / span;
  if (rate < HARDEST_BRAKING_MS2 || rate > HARDEST_ACCELERATION_MS2) return steady;
  if (brakeIsOff(pace, measuredMs, seconds)) return steady;

  const ms2 = feltMs2 === null ? pace.ms2 : clearMs2(feltMs2);
  const expectedMs = Math.max(0, pace.speedMs + ms2 * seconds);
  const surprise = measuredMs - expectedMs;
  const real = ramp(Math.abs(surprise), SURPRISE_MS);
  const gain = feltMs2 === null ? 0.62 : 0.4;
  const sagMs = pace.cruiseMs - measuredMs;
  const speedMs = expectedMs + surprise * (gain + (1 - gain) * real);
  const averageMs = pace.cruiseMs - sagMs * Math.min(1, CRUISE_AVERAGING * seconds);
  return {
    speedMs,
    ms2: ms2 + (surprise / span) * (0.4 + 0.45 * real),
    measuredMs,
    // An average left behind by a speed-up would hide the braking that follows.
    cruiseMs: Math.max(averageMs, speedMs - MOST_LAG_MS),
    sagMs,
    noiseMs: noiseMs + (Math.min(Math.abs(surprise), NOISE.mostMs) - noiseMs) * NOISE.averaging,
  };
}

/** The part of the rate that stands clear of noise, and so may be carried forward. */
export const clearMs2 = (ms2: number) =>
  ms2 * ramp(Math.abs(ms2), ms2 < 0 ? CLEAR_MS2.slowing : CLEAR_MS2.speedingUp);

/** Long even braking holds the speed below its average, which one noisy fix does not undo. */
export const gpsBrakingMs2 = ({ ms2, sagMs }: Pace) => Math.max(-ms2, sagMs * CRUISE_AVERAGING);
