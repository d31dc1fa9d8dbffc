import { toRadians, type Crossing, type Place } from '@tla/core';
import { BOUNDS, isInside } from '@tla/city';
import { snapshot } from '@tla/city/snapshot';
import type { EdgeInsets } from 'react-native-safe-area-context';

export interface Size {
  width: number;
  height: number;
}

export interface Camera {
  centre: Place;
  /** On Google's scale, where the world is 256 points wide at 0. */
  zoom: number;
  headingDeg: number;
  pitchDeg: number;
}

export const ZOOM = { least: 11, city: 15.2, place: 16.5, driving: 17.6, most: 19 } as const;
export const DRIVING_PITCH_DEG = 45;

const EQUATOR_M = 40_075_017;

export const metresPerPoint = ({ centre, zoom }: Camera) =>
  (EQUATOR_M * Math.cos(toRadians(centre.lat))) / (256 * 2 ** zoom);

export const fromAbove = ({ lat, lon }: Place, zoom: number): Camera => ({
  centre: { lat, lon },
  zoom,
  headingDeg: 0,
  pitchDeg: 0,
});

export const inCity = (place: Place) => isInside(place, BOUNDS);

/** The city, unless all the crossings lie elsewhere, as those of a recording may. */
export function homeCamera(crossings: readonly Crossing[]) {
  const [first] = crossings;
  return first && !crossings.some(inCity)
    ? fromAbove(first, ZOOM.driving)
    : fromAbove(snapshot.centre, ZOOM.city);
}

/** A map centres on what its padding leaves, so padding the top puts the vehicle low on screen. */
export function paddingToFollow(size: Size, covered: EdgeInsets): EdgeInsets {
  const clear = size.height - covered.bottom;
  const belowVehicle = Math.max(56, clear * 0.2);
  return { ...covered, top: Math.max(0, clear - 2 * belowVehicle) };
}

/** The height of clear map that ZOOM.driving suits. */
const PHONE_MAP_HEIGHT = 560;

/** Shows about the same length of road on every screen. */
export function zoomToFollow(size: Size, covered: EdgeInsets) {
  const share = (size.height - covered.bottom) / PHONE_MAP_HEIGHT;
  return ZOOM.driving + Math.log2(Math.min(1.6, Math.max(0.6, share)));
}
