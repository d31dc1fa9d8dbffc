/** Speed and its rate of change, at the moment that a fix was taken. */
export interface SpeedFilter {
  speedMps: number;
  mps2: number;
  /** What GPS itself said. */
  measuredMps: number;
  /** The average of the last few seconds. */
  cruiseMps: number;
  /** How far this fix fell below that average: the earliest sign of braking that GPS gives. */
  sagMps: number;
  /** The usual surprise in this phone's speeds. */
  noiseMps: number;
}

/** A surprise up to the first figure may be GPS noise; from the second, it is the driver. */
const SURPRISE_MPS = [1.2, 2] as const;
/** Speeding up must be clearer, since noise taken for it brings a warning early. */
const CLEAR_MPS2 = { slowing: [0.2, 0.55], speedingUp: [0.4, 0.9] } as const;
const CRUISE_AVERAGING = 0.3;
const MOST_LAG_MPS = 0.6;
const NOISE = { atFirstMps: 0.15, mostMps: 0.6, averaging: 0.1 };
const LEVEL_MPS = 0.05;
const MAX_GAP_SECONDS = 3.5;
/** Outside these, the speed jumped and no vehicle did that. */
const HARDEST_BRAKING_MPS2 = -9;
const HARDEST_ACCELERATION_MPS2 = 4;

/** 0 up to `low`, 1 from `high`, and in proportion between. */
export const ramp = (value: number, [low, high]: readonly [number, number]) =>
  Math.min(1, Math.max(0, (value - low) / (high - low)));

/** A level fix after braking that stood well clear of the noise: it was only a dab. */
const brakeIsOff = (speed: SpeedFilter, measuredMps: number, seconds: number) =>
  -speed.mps2 > 4 * speed.noiseMps &&
  Math.abs(speed.measuredMps - measuredMps) < LEVEL_MPS * seconds;

/** An alpha-beta filter that smooths noise and still follows real braking at once. */
export function updateSpeedFilter(
  speed: SpeedFilter | null,
  measuredMps: number,
  seconds: number,
  feltMps2: number | null = null,
): SpeedFilter {
  const noiseMps = speed?.noiseMps ?? NOISE.atFirstMps;
  const steady = {
    speedMps: measuredMps,
    mps2: 0,
    measuredMps,
    cruiseMps: measuredMps,
    sagMps: 0,
    noiseMps,
  };
  if (!speed || seconds > MAX_GAP_SECONDS || measuredMps === 0) return steady;
  // Fixes that come close together say little about the rate.
  const span = Math.max(seconds, 0.8);
  const rate = (measuredMps - speed.speedMps) / span;
  if (rate < HARDEST_BRAKING_MPS2 || rate > HARDEST_ACCELERATION_MPS2) return steady;
  if (brakeIsOff(speed, measuredMps, seconds)) return steady;

  const mps2 = feltMps2 === null ? speed.mps2 : clearMps2(feltMps2);
  const expectedMps = Math.max(0, speed.speedMps + mps2 * seconds);
  const surprise = measuredMps - expectedMps;
  const real = ramp(Math.abs(surprise), SURPRISE_MPS);
  const gain = feltMps2 === null ? 0.62 : 0.4;
  const sagMps = speed.cruiseMps - measuredMps;
  const speedMps = expectedMps + surprise * (gain + (1 - gain) * real);
  const averageMps = speed.cruiseMps - sagMps * Math.min(1, CRUISE_AVERAGING * seconds);
  return {
    speedMps,
    mps2: mps2 + (surprise / span) * (0.4 + 0.45 * real),
    measuredMps,
    // An average left behind by a speed-up would hide the braking that follows.
    cruiseMps: Math.max(averageMps, speedMps - MOST_LAG_MPS),
    sagMps,
    noiseMps: noiseMps + (Math.min(Math.abs(surprise), NOISE.mostMps) - noiseMps) * NOISE.averaging,
  };
}

/** The part of the rate that stands clear of noise, and so may be carried forward. */
export const clearMps2 = (mps2: number) =>
  mps2 * ramp(Math.abs(mps2), mps2 < 0 ? CLEAR_MPS2.slowing : CLEAR_MPS2.speedingUp);

/** Long even braking holds the speed below its average, which one noisy fix does not undo. */
export const gpsBrakingMps2 = ({ mps2, sagMps }: SpeedFilter) =>
  Math.max(-mps2, sagMps * CRUISE_AVERAGING);
