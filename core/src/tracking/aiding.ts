import type { Trusted } from '../calibration/calibration.ts';
import { GRAVITY_MPS2, type Reading } from '../calibration/readings.ts';
import { dot, type Vector } from '../calibration/vector.ts';
import {
  applyFix,
  applyReading,
  lagMs,
  motionAt,
  withBias,
  type Filter,
  type FixMeasurement,
  type Motion,
} from './filter.ts';
import { NOISE } from './noise.ts';

/**
 * The filter with the accelerometer's readings in it. It branches from the track's, which takes
 * only fixes, so dropping it leaves no trace of a phone that was picked up.
 */
export interface Aided {
  /** As of the last fix. Fixes come late, so the next is applied here and the readings run again. */
  atFix: Filter;
  /** As of the last reading. */
  latest: Filter;
  /** The bias is measured from this, so it stays as it was while the mount is refined. */
  gravity: Vector;
  /** The mean acceleration over about the last second. */
  sustainedMps2: number;
}

const SUSTAINED_SECONDS = 0.8;

function applyReadings(
  start: Filter,
  readings: readonly Reading[],
  gravity: Vector,
  { mount: { forward }, posture }: Trusted,
) {
  const { leastMps2, vibrationShare } = NOISE.reading;
  const sd = Math.hypot(leastMps2, vibrationShare * Math.sqrt(posture.vibration));
  const restMps2 = GRAVITY_MPS2 * dot(gravity, forward);
  return readings.reduce(
    (filter, { at, mps2 }) =>
      applyReading(filter, at, { value: dot(mps2, forward) - restMps2, sd }),
    start,
  );
}

/** Those that a filter has yet to take in, up to a time on its own clock. */
function readingsFor(filter: Filter, { readings }: Trusted, until = Infinity) {
  const [from, to] = [filter.at - lagMs(filter), until - lagMs(filter)];
  return readings.recent.filter(({ at }) => at > from && at <= to);
}

export function startAiding(unaided: Filter, sensor: Trusted): Aided {
  const { gravity } = sensor.mount;
  const atFix = withBias(unaided, sensor.agreement.offsetMps2);
  const latest = applyReadings(atFix, readingsFor(atFix, sensor), gravity, sensor);
  return { atFix, latest, gravity, sustainedMps2: 0 };
}

export function aidWithFix(aided: Aided, fix: FixMeasurement, sensor: Trusted): Aided {
  const { atFix: before, gravity } = aided;
  const earlier = readingsFor(before, sensor, fix.takenAt);
  const atFix = applyFix(applyReadings(before, earlier, gravity, sensor), fix);
  return {
    ...aided,
    atFix,
    latest: applyReadings(atFix, readingsFor(atFix, sensor), gravity, sensor),
  };
}

export function aidWithReading(aided: Aided, reading: Reading, sensor: Trusted): Aided {
  const { atFix, gravity, sustainedMps2 } = aided;
  const latest = applyReadings(aided.latest, [reading], gravity, sensor);
  const changeMps2 = motionAt(latest, reading.at).accelerationMps2.value - sustainedMps2;
  const share = reading.seconds / (SUSTAINED_SECONDS + reading.seconds);
  return { atFix, latest, gravity, sustainedMps2: sustainedMps2 + changeMps2 * share };
}

/** Braking shows at once, and a bump in the road does not end it. */
export function aidedMotionAt({ latest, sustainedMps2 }: Aided, at: number): Motion {
  const { alongM, speedMps, accelerationMps2 } = motionAt(latest, at);
  const value = Math.min(accelerationMps2.value, sustainedMps2);
  return { alongM, speedMps, accelerationMps2: { value, sd: accelerationMps2.sd } };
}
