import { distanceM, movePlace, type Place } from '@tla/core';
import { metresPerPoint, type Camera, type Size } from './camera';

/** Room for a short drag, so that markers do not appear at the edge. */
const SLACK = 1.3;
/** A tilted map shows far more of the road ahead than of the road behind. */
const AHEAD_M = 250;

const leadM = (camera: Camera) => (camera.pitchDeg > 0 ? AHEAD_M : 0);

/** The middle of the ground on screen. */
export const aheadOf = (camera: Camera) =>
  movePlace(camera.centre, camera.headingDeg, leadM(camera));

/** Those in view, nearest to its middle first. */
export function placesInView<Item extends Place>(camera: Camera, size: Size, items: Item[]) {
  const middle = aheadOf(camera);
  const diagonalM = metresPerPoint(camera) * Math.hypot(size.width, size.height);
  const radiusM = (SLACK * diagonalM) / 2 + leadM(camera);
  return items
    .map((item) => ({ item, metres: distanceM(middle, item) }))
    .filter(({ metres }) => metres <= radiusM)
    .sort((a, b) => a.metres - b.metres)
    .map(({ item }) => item);
}

/** Up to `most` places, in order, that keep `gapM` from each other and from those `taken`. */
export function spacedOut(places: Place[], taken: Place[], gapM: number, most: number) {
  const chosen: Place[] = [];
  for (const place of places) {
    if (chosen.length === most) break;
    const clear = (other: Place) => distanceM(place, other) >= gapM;
    if (chosen.every(clear) && taken.every(clear)) chosen.push(place);
  }
  return chosen;
}
