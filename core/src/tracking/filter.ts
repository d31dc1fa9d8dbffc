import { MOVING_MPS } from '../model/driver.ts';
import {
  correct,
  diagonal,
  propagate,
  varianceAt,
  varianceOf,
  type Gaussian,
  type Observation,
} from './kalman.ts';
import { NOISE } from './noise.ts';

/**
 * An extended Kalman filter of motion along the road. GPS speed describes the vehicle as it was a
 * moment ago, so the filter runs that far behind: its state is that of `lagSeconds` before `at`.
 * Positions do not lag, and the way that they run ahead as the speed changes is what shows the lag.
 */
export interface Filter extends Gaussian {
  at: number;
}

const [ALONG, SPEED, ACCELERATION, BIAS, LAG] = [0, 1, 2, 3, 4] as const;

type State = [
  alongM: number,
  speedMps: number,
  accelerationMps2: number,
  /** What the accelerometer reads at a steady speed: the slope, and its own offset. */
  biasMps2: number,
  lagSeconds: number,
];

export interface Measured {
  value: number;
  sd: number;
}

/** What one fix tells the filter. A part is null where it is missing or was rejected. */
export interface FixMeasurement {
  takenAt: number;
  alongM: Measured | null;
  speedMps: Measured | null;
}

export interface Motion {
  alongM: Measured;
  speedMps: number;
  accelerationMps2: Measured;
}

const LAG_SECONDS = { usual: 0.2, longest: 2 };
const AT_REST = { mps: 0.3, mps2: 0.3 };
/** Braking goes on to a stop. Speeding up soon ends, or was noise. */
const SPEEDING_UP_SECONDS = 0.5;

const stateOf = ({ mean }: Gaussian) => mean as Readonly<State>;

export const lagMs = (filter: Filter) => stateOf(filter)[LAG] * 1000;

/** What GPS should give as the speed at the filter's `at`. */
export const laggedSpeedMps = (filter: Filter) => stateOf(filter)[SPEED];

/** Only the lag, which belongs to the phone, is kept from an `earlier` filter. */
export function startFilter(fix: FixMeasurement, earlier?: Filter): Filter {
  const { prior } = NOISE;
  const speedMps = fix.speedMps ?? { value: 0, sd: prior.speedMps };
  const lag = earlier ? stateOf(earlier)[LAG] : LAG_SECONDS.usual;
  const mean = [(fix.alongM?.value ?? 0) - speedMps.value * lag, speedMps.value, 0, 0, lag];
  const covariance = diagonal([
    prior.alongM ** 2,
    speedMps.sd ** 2,
    prior.accelerationMps2 ** 2,
    prior.biasMps2 ** 2,
    earlier ? varianceAt(earlier, LAG) : prior.lagSeconds ** 2,
  ]);
  return applyFix({ at: fix.takenAt, mean, covariance }, { ...fix, speedMps: null });
}

export const withBias = (filter: Filter, biasMps2: number): Filter => ({
  ...filter,
  mean: filter.mean.map((value, index) => (index === BIAS ? biasMps2 : value)),
});

function advance(state: Readonly<State>, seconds: number): State {
  const next = state.slice() as State;
  next[SPEED] += state[ACCELERATION] * seconds;
  next[ALONG] += ((state[SPEED] + next[SPEED]) / 2) * seconds;
  return next;
}

/** With nothing to measure it, braking ends at a standstill. */
function extrapolate(state: Readonly<State>, seconds: number): State {
  const stopsIn = state[ACCELERATION] < 0 ? state[SPEED] / -state[ACCELERATION] : Infinity;
  if (seconds < stopsIn) return advance(state, seconds);
  return [advance(state, Math.max(0, stopsIn))[ALONG], 0, 0, state[BIAS], state[LAG]];
}

/** The constant-acceleration model, driven by white jerk. */
function spread(filter: Filter, t: number, speedMps: number, biasVariance: number) {
  const { walk } = NOISE;
  const jerk = walk.accelerationMps2 ** 2;
  const alongVariance = walk.alongM ** 2 + (walk.alongShare * speedMps) ** 2;
  return propagate(
    filter,
    [
      [ALONG, SPEED, t],
      [ALONG, ACCELERATION, t ** 2 / 2],
      [SPEED, ACCELERATION, t],
    ],
    [
      [ALONG, ALONG, (jerk * t ** 5) / 20 + alongVariance * t],
      [ALONG, SPEED, (jerk * t ** 4) / 8],
      [ALONG, ACCELERATION, (jerk * t ** 3) / 6],
      [SPEED, SPEED, (jerk * t ** 3) / 3 + walk.speedMps ** 2 * t],
      [SPEED, ACCELERATION, (jerk * t ** 2) / 2],
      [ACCELERATION, ACCELERATION, jerk * t],
      [BIAS, BIAS, biasVariance * t],
      [LAG, LAG, walk.lagSeconds ** 2 * t],
    ],
  );
}

export function predict(filter: Filter, at: number): Filter {
  const seconds = (at - filter.at) / 1000;
  if (seconds <= 0) return filter;
  const mean = extrapolate(stateOf(filter), seconds);
  return { at, mean, covariance: spread(filter, seconds, mean[SPEED], 0) };
}

export function observePosition(filter: Gaussian, { value, sd }: Measured): Observation {
  const lag = stateOf(filter)[LAG];
  const present = extrapolate(stateOf(filter), lag);
  return {
    innovation: value - present[ALONG],
    jacobian: [1, lag, lag ** 2 / 2, 0, present[SPEED]],
    variance: sd ** 2,
  };
}

export function observeSpeed(filter: Gaussian, { value, sd }: Measured): Observation {
  const state = stateOf(filter);
  return {
    innovation: value - state[SPEED],
    jacobian: [0, 1, 0, 0, 0],
    variance: sd ** 2 + (NOISE.fix.lagShare * state[LAG] * state[ACCELERATION]) ** 2,
  };
}

export function applyFix(filter: Filter, { takenAt, alongM, speedMps }: FixMeasurement): Filter {
  let next: Gaussian = predict(filter, takenAt);
  if (speedMps) next = correct(next, observeSpeed(next, speedMps));
  if (alongM) next = correct(next, observePosition(next, alongM));

  const [metres, mps, mps2, bias, lag] = stateOf(next);
  const possibleLag = Math.min(Math.max(lag, 0), LAG_SECONDS.longest);
  const mean = [metres + mps * (lag - possibleLag), Math.max(0, mps), mps2, bias, possibleLag];
  return { at: takenAt, mean, covariance: next.covariance };
}

/** Takes in the accelerometer's forward reading. One that the filter has passed is ignored. */
export function applyReading(filter: Filter, readAt: number, { value, sd }: Measured): Filter {
  const at = readAt + lagMs(filter);
  const seconds = (at - filter.at) / 1000;
  if (seconds <= 0) return filter;

  const mean = advance(stateOf(filter), seconds);
  const { biasMps2, slopeMps2 } = NOISE.walk;
  const biasVariance = biasMps2 ** 2 + slopeMps2 ** 2 * Math.abs(mean[SPEED]);
  const covariance = spread(filter, seconds, mean[SPEED], biasVariance);
  const innovation = value - mean[ACCELERATION] - mean[BIAS];
  let next = correct(
    { mean, covariance },
    { innovation, jacobian: [0, 0, 1, 1, 0], variance: sd ** 2 },
  );

  // A zero-velocity update, or a long wait with no fixes would add up to a speed.
  const state = stateOf(next);
  const idle = Math.abs(state[ACCELERATION]) < AT_REST.mps2;
  if (state[SPEED] < (idle ? AT_REST.mps : 0)) {
    next = correct(next, observeSpeed(next, { value: 0, sd: NOISE.reading.standstillMps }));
  }
  return { at, mean: next.mean, covariance: next.covariance };
}

/** The vehicle at a moment, with the lag made up. */
export function motionAt(filter: Filter, at: number): Motion {
  const t = Math.max(0, at + lagMs(filter) - filter.at) / 1000;
  const state = filter.mean.slice() as State;
  const carriedShare = state[SPEED] > MOVING_MPS ? Math.min(1, SPEEDING_UP_SECONDS / t) : 0;
  if (state[ACCELERATION] > 0) state[ACCELERATION] *= carriedShare;
  const present = extrapolate(state, t);
  const alongVariance = varianceOf(filter, [1, t, t ** 2 / 2, 0, present[SPEED]]);
  const accelerationVariance = varianceAt(filter, ACCELERATION);
  return {
    alongM: { value: present[ALONG], sd: Math.sqrt(alongVariance) },
    speedMps: Math.max(0, present[SPEED]),
    accelerationMps2: { value: present[ACCELERATION], sd: Math.sqrt(accelerationVariance) },
  };
}
