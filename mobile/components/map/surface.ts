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
  zones: Zone[];
  /** Roads that the bundled streets lack. Google has its own. */
  roads: Place[][];
  onReady: (map: MapControl) => void;
  onDrag: () => void;
  onRest: (camera: Camera) => void;
  children: ReactNode;
}

export interface MapPinProps {
  place: Place;
  image: PinImage;
  /** A whole number, written on the image. */
  figure?: number | null;
  /** Higher ones lie on top. */
  level: number;
  headingDeg?: number;
  label?: string;
  onPress?: () => void;
}

export interface MapLinesProps {
  lines: Place[][];
  color: string;
}

export const LINE_WIDTH = 8;
