import { movePlace, type Alert, type Place } from '@tla/core';
import { PIN_SIZES } from '@/constants/markers';
import { metresPerPoint, type Camera, type Size } from './camera';
import type { Layer } from './layers';
import type { TapTarget } from './tapTargets';
import type { MapData } from './useMapData';
import { placesInView, spacedOut } from './view';

/** Further out than this, a number could belong to any of several streets. */
const NUMBERS_FROM_ZOOM = 14.5;
/** Driving, no more than these are polled besides the next light. */
const MOST_LAMPS = { driving: 4, browsing: 40 };
const GAP_POINTS = { lamp: 38, carPark: 48 };

interface Scene {
  data: MapData;
  layers: Record<Layer, boolean>;
  /** Picked from a list, so it shows whatever the layers and settings hide. */
  pickedAlert: Alert | undefined;
  camera: Camera;
  size: Size;
  driving: boolean;
}

/** The markers to draw, nearest first, and those that are near and clear enough for a number. */
export function chooseMarkers({ data, layers, pickedAlert, camera, size, driving }: Scene) {
  const inView = <Item extends Place>(on: boolean, items: Item[]) =>
    on ? placesInView(camera, size, items) : [];
  const crossings = inView(layers.crossings || driving, data.crossings);
  const carParks = inView(layers.carParks, data.carParks);
  const alerts = inView(layers.alerts, data.alerts);
  if (pickedAlert && !alerts.some(({ id }) => id === pickedAlert.id)) alerts.push(pickedAlert);

  const pointM = metresPerPoint(camera);
  const alertHeads = alerts.map((alert) => ({
    id: alert.id,
    ...movePlace(alert, camera.headingDeg, PIN_SIZES.flag.headHeight * pointM),
  }));

  const numbered = (places: Place[], taken: Place[], gapPoints: number, most: number) =>
    camera.zoom < NUMBERS_FROM_ZOOM ? [] : spacedOut(places, taken, gapPoints * pointM, most);
  const lamps = driving
    ? numbered(crossings, [], GAP_POINTS.lamp, MOST_LAMPS.driving)
    : numbered(crossings, [...alertHeads, ...carParks], GAP_POINTS.lamp, MOST_LAMPS.browsing);

  const targets = (sheet: TapTarget['sheet'], places: (Place & { id: string })[]) =>
    places.map((place) => ({ sheet, id: place.id, place }));

  return {
    crossings,
    alerts,
    carParks,
    numbered: new Set([...lamps, ...numbered(carParks, [], GAP_POINTS.carPark, Infinity)]),
    tapTargets: [
      ...targets('crossing', crossings),
      ...targets('alert', alertHeads),
      ...targets('car-park', carParks),
    ],
  };
}
