import { kmhToUnits, type Arrow, type Guidance } from '@tla/core';

/** Lines of x, y pairs in a square of 48: straight through, chevrons to adjust, up against a line. */
// prettier-ignore
const SHAPES = {
  green: [[24, 40, 24, 9], [11, 21, 24, 8, 37, 21]],
  faster: [[11, 23, 24, 11, 37, 23], [11, 37, 24, 25, 37, 37]],
  amber: [[11, 11, 24, 23, 37, 11], [11, 25, 24, 37, 37, 25]],
  red: [[9, 9, 39, 9], [24, 41, 24, 20], [14, 29, 24, 19, 34, 29]],
};

/** Whether the advice is to gather speed, as against losing it. */
export function asksForMore({ advice, band, bothEnds, position, units }: Guidance) {
  if (!bothEnds || !band || !position) return advice?.kind === 'atLeast';
  return kmhToUnits(position.speedKmh, units) < (band.from + band.to) / 2;
}

/** Each colour has its own shape, and amber's points the way that the speed should go. */
export const arrowLines = (arrow: Arrow, faster: boolean) =>
  SHAPES[arrow === 'amber' && faster ? 'faster' : arrow];
