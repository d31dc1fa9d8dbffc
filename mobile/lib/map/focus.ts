import type { Place } from '@tla/core';
import { router } from 'expo-router';
import { create } from 'zustand';

/** The place that the map was last asked to show. Each request is a new object, so it can repeat. */
export const useMapFocus = create<{ place: Place | null }>(() => ({ place: null }));

/** Opens the Drive Map, centred on a place. */
export function showOnMap({ lat, lon }: Place) {
  useMapFocus.setState({ place: { lat, lon } });
  router.navigate('/');
}
