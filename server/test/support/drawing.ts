import { planeAt, type Place } from '@tla/core';
import { CENTRE, type Metres } from './messages.ts';

/** A line of a crossings file. `points` are in driving order, in metres from `centre`. */
export function drawnLine(properties: object, points: readonly Metres[], centre: Place = CENTRE) {
  const places = points.map(([x, y]) => planeAt(centre).toPlace({ x, y }));
  const coordinates = places.map(({ lat, lon }) => [lon, lat]);
  return { type: 'Feature', properties, geometry: { type: 'LineString', coordinates } };
}

export const drawnNorthbound = (properties: object = {}) =>
  drawnLine({ crossing: 1, group: 1, ...properties }, [
    [2, -100],
    [2, -10],
  ]);

export const drawnEastbound = (properties: object = {}) =>
  drawnLine({ crossing: 1, group: 2, ...properties }, [
    [-100, -2],
    [-10, -2],
  ]);

export const crossingsFileText = (features: object[]) =>
  JSON.stringify({ type: 'FeatureCollection', features });
