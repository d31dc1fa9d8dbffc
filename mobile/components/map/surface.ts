import type { Place, Zone } from '@tla/core';
import type { ReactNode } from 'react';
import type { EdgeInsets } from 'react-native-safe-area-context';
import type { Camera } from '@/lib/map/camera';
import type { MapControl } from '@/lib/map/useMapCamera';
import type { PinImage } from './pinImages';

/** What each platform's map must draw: MapSurface, and MapPin and MapLines inside it. */

export interface MapSurfaceProps {
  initialCamera: Camera;
  padding: EdgeInsets;
  touchable: boolean;
  /** False while another tab lies over it. */
  inSight: boolean;
  zones: Zone[];
  /** Roads that the bundled streets lack. Google has its own. */
  roads: Place[][];
  onReady: (map: MapControl) => void;
  onDrag: () => void;
  onRest: (camera: Camera) => void;
  /** Lies over the map, once there is one. */
  cover: ReactNode;
  children: ReactNode;
}

/**
 * A higher level lies on top. A crossing's dot is small, so it lies over car parks and alerts.
 * A destination's stem would hide a digit of the car park that it marks.
 */
export const PIN_TIERS = {
  destination: { level: 0, mostDigits: 0 },
  carPark: { level: 1, mostDigits: 4 },
  alert: { level: 2, mostDigits: 0 },
  dot: { level: 3, mostDigits: 0 },
  lamp: { level: 4, mostDigits: 3 },
  vehicle: { level: 5, mostDigits: 0 },
};

type PinTier = keyof typeof PIN_TIERS;

export const fitsPin = (figure: number | null, tier: PinTier): figure is number =>
  figure !== null && figure < 10 ** PIN_TIERS[tier].mostDigits;

export interface MapPinProps {
  place: Place;
  image: PinImage;
  /** A whole number, written on the image. */
  figure?: number | null;
  tier: PinTier;
  headingDeg?: number;
  label?: string;
  /** `touched` is null for a press from a keyboard or a screen reader. */
  onPress?: (touched: Place | null) => void;
}

export interface MapLinesProps {
  lines: Place[][];
  color: string;
}

export const LINE_WIDTH = 8;
