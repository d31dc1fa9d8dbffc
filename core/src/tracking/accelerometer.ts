import { forwardAxis, learnMount, type Mount } from './mount.ts';
import { addScaled, dot, minus, scaled, toward, ZERO, type Vector } from './vector.ts';

interface Sample {
  at: number;
  reading: Vector;
}

/** The accelerometer, checked against GPS at every fix and used only while the two agree. */
export interface Accelerometer {
  samples: readonly Sample[];
  /** The samples already lie along the vehicle's axis, so no mount has to be learned. */
  aligned: boolean;
  mount: Mount | null;
  axis: Vector | null;
  /** The reading at a steady speed: gravity, the slope and the sensor's own offset. */
  rest: Vector;
  /** How far a changing slope moves that reading along the axis, from one check to the next. */
  restTrendMps2: number;
  checks: number;
  /** Running mean of the squared disagreement with GPS. */
  misfit: number;
}

/** What GPS saw between two fixes. */
export interface SpeedChange {
  from: number;
  to: number;
  mps2: number;
  turning: boolean;
}

export const NO_ACCELEROMETER: Accelerometer = {
  samples: [],
  aligned: false,
  mount: null,
  axis: null,
  rest: ZERO,
  restTrendMps2: 0,
  checks: 0,
  misfit: 0,
};

const ALONG_X: Vector = [1, 0, 0];
const KEPT_MS = 4_000;
const MAX_SAMPLES = 400;
const MAX_SAMPLE_GAP_MS = 400;
const REST_AVERAGING = 0.33;
const TREND = { afterChecks: 3, kept: 0.92, gain: 0.07 };
const MISFIT_AVERAGING = 0.25;
const MAX_MISFIT = 1;

export function addSample(
  accelerometer: Accelerometer,
  sample: Sample,
  aligned: boolean,
): Accelerometer {
  if (!(dot(sample.reading, sample.reading) < 100 ** 2)) return accelerometer;
  const base = accelerometer.aligned === aligned ? accelerometer : { ...NO_ACCELEROMETER, aligned };
  const recent = base.samples.filter(({ at }) => at > sample.at - KEPT_MS && at < sample.at);
  return { ...base, samples: [...recent.slice(-MAX_SAMPLES), sample] };
}

/** Null unless samples cover the whole span. */
function meanReading(samples: readonly Sample[], from: number, to: number): Vector | null {
  let sum = ZERO;
  let count = 0;
  let last = from;
  for (const { at, reading } of samples) {
    if (at <= from || at > to) continue;
    if (at - last > MAX_SAMPLE_GAP_MS) return null;
    sum = addScaled(sum, reading, 1);
    count += 1;
    last = at;
  }
  return count > 0 && to - last <= MAX_SAMPLE_GAP_MS ? scaled(sum, 1 / count) : null;
}

export function checkAgainstGps(accelerometer: Accelerometer, change: SpeedChange): Accelerometer {
  const reading = meanReading(accelerometer.samples, change.from, change.to);
  if (!reading) return accelerometer.checks === 0 ? accelerometer : { ...accelerometer, checks: 0 };

  // A turn pushes sideways just when drivers brake, which would skew the axis.
  const learns = !accelerometer.aligned && !change.turning;
  const mount = learns
    ? learnMount(accelerometer.mount, reading, change.mps2)
    : accelerometer.mount;
  const axis = accelerometer.aligned ? ALONG_X : forwardAxis(mount);
  if (!axis) return { ...accelerometer, mount, axis, checks: 0 };

  const rest = addScaled(reading, axis, -change.mps2);
  const checks = accelerometer.checks + 1;
  const error = checks === 1 ? 0 : dot(minus(rest, accelerometer.rest), axis);
  const restTrendMps2 =
    checks > TREND.afterChecks ? accelerometer.restTrendMps2 * TREND.kept + error * TREND.gain : 0;
  const averaged = toward(accelerometer.rest, rest, Math.max(REST_AVERAGING, 1 / checks));
  return {
    ...accelerometer,
    mount,
    axis,
    checks,
    rest: addScaled(averaged, axis, restTrendMps2),
    restTrendMps2,
    misfit:
      accelerometer.misfit + (Math.min(error ** 2, 9) - accelerometer.misfit) * MISFIT_AVERAGING,
  };
}

/** Mean forward acceleration over a span, or null when the sensor is absent or unsure. */
export function feltMps2(accelerometer: Accelerometer, from: number, to: number): number | null {
  if (!accelerometer.axis || accelerometer.checks === 0 || accelerometer.misfit > MAX_MISFIT)
    return null;
  const reading = meanReading(accelerometer.samples, from, to);
  return reading && dot(minus(reading, accelerometer.rest), accelerometer.axis);
}
