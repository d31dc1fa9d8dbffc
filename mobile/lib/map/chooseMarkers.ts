import type { Place } from '@tla/core';
import { metresPerPoint, type Camera, type Size } from './camera';
import type { Layer } from './layers';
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
  camera: Camera;
  size: Size;
  driving: boolean;
}

/** Which markers to draw, and which of them are near and clear enough to carry a number. */
export function chooseMarkers({ data, layers, camera, size, driving }: Scene) {
  const inView = <Item extends Place>(on: boolean, items: Item[]) =>
    on ? placesInView(camera, size, items) : [];
  const crossings = inView(layers.crossings || driving, data.crossings);
  const alerts = inView(layers.alerts, data.alerts);
  const carParks = inView(layers.carParks, data.carParks);

  const numbered = (places: Place[], taken: Place[], gapPoints: number, most: number) =>
    camera.zoom < NUMBERS_FROM_ZOOM
      ? []
      : spacedOut(places, taken, gapPoints * metresPerPoint(camera), most);
  const lamps = driving
    ? numbered(crossings, [], GAP_POINTS.lamp, MOST_LAMPS.driving)
    : numbered(crossings, [...alerts, ...carParks], GAP_POINTS.lamp, MOST_LAMPS.browsing);

  return {
    shown: new Set<Place>([...crossings, ...alerts, ...carParks]),
    numbered: new Set([...lamps, ...numbered(carParks, [], GAP_POINTS.carPark, Infinity)]),
    /** Nearest first. */
    coveredIds: crossings.filter(({ centralized }) => centralized).map(({ id }) => id),
  };
}
