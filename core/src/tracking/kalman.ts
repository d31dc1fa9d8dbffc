type Row = readonly number[];
export type Matrix = readonly Row[];

/** A state's estimate and its uncertainty. */
export interface Gaussian {
  mean: Row;
  covariance: Matrix;
}

// Plain loops, since this runs for every reading on a phone engine with no JIT.

function dot(a: Row, b: Row) {
  let sum = 0;
  for (let i = 0; i < a.length; i++) sum += a[i]! * b[i]!;
  return sum;
}

/** `start` plus the rows of a matrix, each times its weight. */
function addRows(start: Row, weights: Row, rows: Matrix) {
  const sum = start.slice();
  for (let i = 0; i < weights.length; i++) {
    const weight = weights[i]!;
    if (weight === 0) continue;
    const row = rows[i]!;
    for (let j = 0; j < sum.length; j++) sum[j]! += weight * row[j]!;
  }
  return sum;
}

export const diagonal = (values: Row): Matrix =>
  values.map((value, i) => values.map((_, j) => (i === j ? value : 0)));

/** F P Fᵀ + Q */
export function propagate(covariance: Matrix, transition: Matrix, noise: Matrix): Matrix {
  const zeros = covariance.map(() => 0);
  const half = transition.map((row) => addRows(zeros, row, covariance));
  const transposed = half.map((_, j) => half.map((row) => row[j]!));
  return transition.map((row, i) => addRows(noise[i]!, row, transposed));
}

/** H P Hᵀ: the variance of a weighted sum of the states. */
export const varianceOf = ({ covariance }: Gaussian, weights: Row) =>
  dot(
    weights,
    covariance.map((row) => dot(row, weights)),
  );

/** One measurement, set against what the state predicts. */
export interface Observation {
  /** Measured less predicted. */
  innovation: number;
  /** How the prediction changes with each state. */
  jacobian: Row;
  variance: number;
}

/** The innovation in standard deviations. */
export const surprise = (state: Gaussian, { innovation, jacobian, variance }: Observation) =>
  Math.abs(innovation) / Math.sqrt(varianceOf(state, jacobian) + variance);

export function correct({ mean, covariance }: Gaussian, observation: Observation): Gaussian {
  const { innovation, jacobian, variance } = observation;
  const cross = covariance.map((row) => dot(row, jacobian));
  const total = dot(jacobian, cross) + variance;
  return {
    mean: addRows(mean, [innovation / total], [cross]),
    covariance: covariance.map((row, i) => addRows(row, [-cross[i]! / total], [cross])),
  };
}
