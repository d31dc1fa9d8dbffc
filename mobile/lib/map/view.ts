import { distanceM, movePlace, type Place } from '@tla/core';
import { metresPerPoint, type Camera, type Size } from './camera';

/** A circle that holds all the ground on screen. */
export interface MapView {
  centre: Place;
  radiusM: number;
  zoom: number;
  /** Set while the map follows the vehicle. */
  headingDeg: number | null;
}

/** Room for a short drag, so that markers do not appear at the edge. */
const SLACK = 1.3;
const AHEAD_M = 250;

export const viewOf = (camera: Pick<Camera, 'centre' | 'zoom'>, size: Size): MapView => ({
  centre: camera.centre,
  radiusM: (SLACK * metresPerPoint(camera) * Math.hypot(size.width, size.height)) / 2,
  zoom: camera.zoom,
  headingDeg: null,
});

/** A tilted map shows far more of the road ahead than of the road behind. */
export function viewAhead(camera: Camera, size: Size): MapView {
  const view = viewOf(camera, size);
  return {
    ...view,
    centre: movePlace(camera.centre, camera.headingDeg, AHEAD_M),
    radiusM: view.radiusM + AHEAD_M,
    headingDeg: camera.headingDeg,
  };
}

/** Those in view, nearest to its centre first. */
export const placesIn = <Item extends Place>(view: MapView, items: readonly Item[]) =>
  items
    .map((item) => ({ item, metres: distanceM(view.centre, item) }))
    .filter(({ metres }) => metres <= view.radiusM)
    .sort((a, b) => a.metres - b.metres)
    .map(({ item }) => item);
