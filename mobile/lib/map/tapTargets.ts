import { distanceM, type Place } from '@tla/core';
import { router } from 'expo-router';

export interface Detail {
  sheet: 'crossing' | 'alert' | 'car-park';
  id: string;
}

export interface TapTarget extends Detail {
  /** The ground under the middle of its marker. */
  place: Place;
}

/**
 * Markers overlap, and the one on top takes the tap, so this opens the one nearest to the finger.
 * A keyboard or a screen reader touches no place, and opens the marker that it pressed.
 */
export function openNearest(targets: TapTarget[], pressed: Detail, touched: Place | null) {
  const [nearest = pressed] = touched
    ? [...targets].sort((a, b) => distanceM(touched, a.place) - distanceM(touched, b.place))
    : [];
  router.navigate({ pathname: `/${nearest.sheet}/[id]`, params: { id: nearest.id } });
}
