import type { Place } from '@tla/core';
import { createContext } from 'react';
import type { Camera as GoogleCamera, LatLng, MapStyleElement } from 'react-native-maps';
import { mapColors } from '@/constants/theme';
import type { Camera } from '@/lib/map/camera';

export const latLng = ({ lat, lon }: Place) => ({ latitude: lat, longitude: lon });

export const placeOf = ({ latitude, longitude }: LatLng) => ({ lat: latitude, lon: longitude });

/** Where the finger came down. A marker's own press tells only where the marker is. */
export const LastTouch = createContext<(() => Promise<Place | null>) | null>(null);

/** Always whole: Android takes a missing field as zero, or throws. */
export const googleCamera = (camera: Camera): GoogleCamera => ({
  center: latLng(camera.centre),
  zoom: camera.zoom,
  heading: camera.headingDeg,
  pitch: camera.pitchDeg,
});

const tint = (featureType: string, elementType: string, color: string) => ({
  featureType,
  elementType,
  stylers: [{ color }],
});
const hide = (featureType: string, elementType: string) => ({
  featureType,
  elementType,
  stylers: [{ visibility: 'off' }],
});

export const GOOGLE_STYLE: MapStyleElement[] = [
  tint('all', 'geometry', mapColors.land),
  tint('all', 'labels.text.fill', mapColors.label),
  tint('all', 'labels.text.stroke', mapColors.casing),
  tint('water', 'geometry', mapColors.water),
  tint('poi.park', 'geometry', mapColors.park),
  tint('road', 'geometry.fill', mapColors.street),
  tint('road.arterial', 'geometry.fill', mapColors.mainRoad),
  tint('road.highway', 'geometry.fill', mapColors.mainRoad),
  tint('road', 'geometry.stroke', mapColors.casing),
  hide('all', 'labels.icon'),
  hide('poi', 'labels'),
  hide('transit', 'all'),
];
