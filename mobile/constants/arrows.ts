import { kmhToUnits, type Guidance } from '@tla/core';

/** Lines of x, y pairs in a square of 48. */
// prettier-ignore
export const ARROW_LINES = {
  through: [[24, 40, 24, 9], [11, 21, 24, 8, 37, 21]],
  faster: [[11, 23, 24, 11, 37, 23], [11, 37, 24, 25, 37, 37]],
  slower: [[11, 11, 24, 23, 37, 11], [11, 25, 24, 37, 37, 25]],
  caution: [[24, 9, 24, 27], [24, 38, 24, 39]],
  halt: [[9, 9, 39, 9], [24, 41, 24, 20], [14, 29, 24, 19, 34, 29]],
};

export type ArrowShape = keyof typeof ARROW_LINES;

/** No two colours share a shape. Amber's points the way that the speed should go, if any. */
export function arrowShape({
  arrow,
  advice,
  band,
  bothEnds,
  position,
  units,
}: Guidance): ArrowShape {
  if (arrow !== 'amber') return arrow === 'green' ? 'through' : 'halt';
  if (!advice) return 'caution';
  const speed = kmhToUnits(position?.speedKmh ?? 0, units);
  const tooSlow = bothEnds && band ? speed < (band.from + band.to) / 2 : advice.kind === 'atLeast';
  return tooSlow ? 'faster' : 'slower';
}
