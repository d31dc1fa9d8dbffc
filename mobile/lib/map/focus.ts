import type { Place } from '@tla/core';
import { router } from 'expo-router';
import { create } from 'zustand';

type Focus = { kind: 'vehicle' } | { kind: 'place'; place: Place } | { kind: 'dragged' };

/** What the map was last asked to show. Each request is a new object, so that it can repeat. */
export const useMapFocus = create<Focus>(() => ({ kind: 'vehicle' }));

export const returnToVehicle = () => useMapFocus.setState({ kind: 'vehicle' }, true);

export const leaveToDriver = () => useMapFocus.setState({ kind: 'dragged' }, true);

/** Opens the Drive Map, centred on a place. */
export function showOnMap({ lat, lon }: Place) {
  useMapFocus.setState({ kind: 'place', place: { lat, lon } }, true);
  router.navigate('/');
}
