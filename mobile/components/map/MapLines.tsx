import type { Place } from '@tla/core';
import { Polyline } from 'react-native-maps';
import { latLng } from './google';
import { KEEPS_ITS_PLACE, useOverlay } from './overlayPool';
import { LINE_WIDTH, type MapLinesProps } from './surface';

function MapLine({ line, color }: { line: Place[]; color: string }) {
  useOverlay('line', (shown) => (
    <Polyline
      style={KEEPS_ITS_PLACE}
      coordinates={line.map(latLng)}
      strokeColor={shown ? color : 'transparent'}
      strokeWidth={LINE_WIDTH}
      zIndex={1}
    />
  ));
  return null;
}

export function MapLines({ lines, color }: MapLinesProps) {
  return lines.map((line, index) => <MapLine key={index} line={line} color={color} />);
}
