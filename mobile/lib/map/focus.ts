import type { Alert, Place } from '@tla/core';
import { router } from 'expo-router';
import { create } from 'zustand';

/** Somewhere to drive to, such as a car park or a key point. */
interface Destination extends Place {
  name: string;
}

type Focus = { kind: 'vehicle' } | { kind: 'place'; place: Place } | { kind: 'dragged' };

/** Where the camera was last asked to look. Each request is a new object, so that it can repeat. */
export const useMapFocus = create<Focus>(() => ({ kind: 'vehicle' }));

/** What was last picked from a list. It stays marked while the map is dragged. */
export const usePicked = create<{ alertId?: string; destination?: Destination }>(() => ({}));

export const useAnyPicked = () =>
  usePicked(({ alertId, destination }) => Boolean(alertId ?? destination));

export const dropPicked = () => usePicked.setState({}, true);

export function returnToVehicle() {
  dropPicked();
  useMapFocus.setState({ kind: 'vehicle' }, true);
}

export const leaveToDriver = () => useMapFocus.setState({ kind: 'dragged' }, true);

/** Opens the Drive Map, centred on an alert or a destination. */
export function showOnMap(place: Alert | Destination) {
  usePicked.setState('name' in place ? { destination: place } : { alertId: place.id }, true);
  useMapFocus.setState({ kind: 'place', place }, true);
  // From a sheet, navigating alone would open a second map on top of it.
  if (router.canDismiss()) router.dismissAll();
  router.navigate('/');
}
