import type { LatLon, Place } from '@tla/core';
import { snapshot } from '@tla/city/snapshot';
import type { FeatureCollection, Geometry } from 'geojson';
import type {
  ExpressionSpecification,
  GeoJSONSource,
  LineLayerSpecification,
  Map,
  Marker,
  StyleSpecification,
} from 'maplibre-gl';
import { createContext } from 'react';
import { fonts, mapColors } from '@/constants/theme';
import type { Camera } from '@/lib/map/camera';
import { LINE_WIDTH } from './surface';

/** The library loads after the first screen, so its classes are handed down with the map. */
export const LoadedMap = createContext<{ map: Map; Marker: typeof Marker } | null>(null);

/** MapLibre's tiles are twice the size of Google's. */
export const ZOOM_OFFSET = 1;

const lngLat = ({ lat, lon }: Place): [number, number] => [lon, lat];
const flipped = (points: LatLon[]) => points.map(([lat, lon]) => [lon, lat]);

export const libreCamera = (camera: Camera) => ({
  center: lngLat(camera.centre),
  zoom: camera.zoom - ZOOM_OFFSET,
  bearing: camera.headingDeg,
  pitch: camera.pitchDeg,
});

const collection = (shapes: [Geometry, Record<string, string>?][]): FeatureCollection => ({
  type: 'FeatureCollection',
  features: shapes.map(([geometry, properties = {}]) => ({
    type: 'Feature',
    geometry,
    properties,
  })),
});

export const lineFeatures = (lines: Place[][], color = '') =>
  collection(
    lines.map((line) => [{ type: 'LineString', coordinates: line.map(lngLat) }, { color }]),
  );

export const areaFeatures = (areas: LatLon[][]) =>
  collection(
    areas.map((ring) => [
      { type: 'Polygon', coordinates: [flipped([...ring, ...ring.slice(0, 1)])] },
    ]),
  );

export const fillSource = (map: Map, id: 'zones' | 'roads' | 'lines', data: FeatureCollection) =>
  void map.getSource<GeoJSONSource>(id)?.setData(data);

const roadWidth = (extra: number): ExpressionSpecification => [
  'interpolate',
  ['exponential', 1.6],
  ['zoom'],
  ...[10, 1 + extra / 2, 14, 5 + extra, 18, 48 + extra],
];

const line = (id: string, source: string, paint: LineLayerSpecification['paint']) =>
  ({
    id,
    source,
    type: 'line',
    layout: { 'line-cap': 'round', 'line-join': 'round' },
    paint,
  }) as const;

/** Our own street lines. With no `glyphs` or `sprite`, MapLibre asks no host for anything. */
export function libreStyle(): StyleSpecification {
  const source = (data = collection([])) => ({ type: 'geojson', data, maxzoom: 15 }) as const;
  const streets = collection(
    snapshot.streets.map(({ name, path }) => [
      { type: 'LineString', coordinates: flipped(path) },
      { name },
    ]),
  );
  const road = { 'line-color': mapColors.mainRoad, 'line-width': roadWidth(0) };
  return {
    version: 8,
    sources: { streets: source(streets), roads: source(), zones: source(), lines: source() },
    layers: [
      { id: 'zones', source: 'zones', type: 'fill', paint: { 'fill-color': mapColors.zoneFill } },
      line('zone-edges', 'zones', { 'line-color': mapColors.zoneEdge, 'line-width': 1 }),
      line('streets', 'streets', road),
      line('roads', 'roads', road),
      {
        id: 'street-names',
        source: 'streets',
        type: 'symbol',
        layout: {
          'symbol-placement': 'line',
          'symbol-spacing': 400,
          'text-field': ['get', 'name'],
          'text-font': [fonts.regular],
          'text-size': 12,
          'text-offset': [0, 1.7],
          'text-pitch-alignment': 'viewport',
        },
        paint: {
          'text-color': mapColors.label,
          'text-halo-color': mapColors.land,
          'text-halo-width': 1.5,
        },
      },
      line('line-casings', 'lines', {
        'line-color': mapColors.casing,
        'line-width': LINE_WIDTH + 4,
      }),
      line('lines', 'lines', { 'line-color': ['get', 'color'], 'line-width': LINE_WIDTH }),
    ],
  };
}
