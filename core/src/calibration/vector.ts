export type Vector = readonly [x: number, y: number, z: number];

export const ZERO: Vector = [0, 0, 0];

export const dot = (a: Vector, b: Vector) => a[0] * b[0] + a[1] * b[1] + a[2] * b[2];

export const magnitude = (a: Vector) => Math.sqrt(dot(a, a));

/** a + b × factor */
export const addScaled = (a: Vector, b: Vector, factor: number): Vector => [
  a[0] + b[0] * factor,
  a[1] + b[1] * factor,
  a[2] + b[2] * factor,
];

export const scaled = (a: Vector, factor: number) => addScaled(ZERO, a, factor);

export const minus = (a: Vector, b: Vector) => addScaled(a, b, -1);

/** Moves `share` of the way from a to b. */
export const toward = (a: Vector, b: Vector, share: number) => addScaled(a, minus(b, a), share);

export const unit = (a: Vector) => scaled(a, 1 / magnitude(a));

/** The part of `a` at right angles to the unit vector `axis`. */
export const across = (a: Vector, axis: Vector) => addScaled(a, axis, -dot(a, axis));
