/** A state's estimate and its uncertainty. The covariance matrix is stored row after row. */
export interface Gaussian {
  mean: readonly number[];
  covariance: readonly number[];
}

/** A matrix by its entries that are not zero. */
export type Entries = readonly (readonly [row: number, column: number, value: number])[];

// Plain loops that skip zeros, since this runs for every reading on a phone engine with no JIT.

export const diagonal = (values: readonly number[]) =>
  values.flatMap((value, i) => values.map((_, j) => (i === j ? value : 0)));

export const varianceAt = ({ mean, covariance }: Gaussian, state: number) =>
  covariance[state * mean.length + state]!;

/**
 * F P Fᵀ + Q. F is the identity plus `couplings`, which lie above its diagonal and come row by row,
 * so each can be applied in place. `noise` is the upper half of Q.
 */
export function propagate({ mean, covariance }: Gaussian, couplings: Entries, noise: Entries) {
  const size = mean.length;
  const next = covariance.slice();
  for (let n = 0; n < couplings.length; n++) {
    const { 0: to, 1: from, 2: weight } = couplings[n]!;
    for (let k = 0; k < size; k++) next[to * size + k]! += weight * next[from * size + k]!;
    for (let k = 0; k < size; k++) next[k * size + to]! += weight * next[k * size + from]!;
  }
  for (let n = 0; n < noise.length; n++) {
    const { 0: row, 1: column, 2: value } = noise[n]!;
    next[column * size + row] = next[row * size + column]! += value;
  }
  return next;
}

/** P Hᵀ */
function crossCovariance({ mean, covariance }: Gaussian, weights: readonly number[]) {
  const size = mean.length;
  const cross = new Array<number>(size).fill(0);
  for (let i = 0; i < size; i++) {
    const weight = weights[i]!;
    if (weight === 0) continue;
    for (let j = 0; j < size; j++) cross[j]! += weight * covariance[i * size + j]!;
  }
  return cross;
}

function dot(a: readonly number[], b: readonly number[]) {
  let sum = 0;
  for (let i = 0; i < a.length; i++) sum += a[i]! * b[i]!;
  return sum;
}

/** H P Hᵀ: the variance of a weighted sum of the states. */
export const varianceOf = (state: Gaussian, weights: readonly number[]) =>
  dot(weights, crossCovariance(state, weights));

/** One measurement, set against what the state predicts. */
export interface Observation {
  /** Measured less predicted. */
  innovation: number;
  /** How the prediction changes with each state. */
  jacobian: readonly number[];
  variance: number;
}

/** The innovation in standard deviations. */
export const surprise = (state: Gaussian, { innovation, jacobian, variance }: Observation) =>
  Math.abs(innovation) / Math.sqrt(varianceOf(state, jacobian) + variance);

export function correct(
  state: Gaussian,
  { innovation, jacobian, variance }: Observation,
): Gaussian {
  const cross = crossCovariance(state, jacobian);
  const total = dot(jacobian, cross) + variance;
  const mean = state.mean.slice();
  const covariance = state.covariance.slice();
  const size = mean.length;
  for (let i = 0; i < size; i++) {
    const gain = cross[i]! / total;
    mean[i]! += gain * innovation;
    for (let j = 0; j < size; j++) covariance[i * size + j]! -= gain * cross[j]!;
  }
  return { mean, covariance };
}
