import { Polyline } from 'react-native-maps';
import { latLng } from './google';
import { LINE_WIDTH, type MapLinesProps } from './surface';

export function MapLines({ lines, color }: MapLinesProps) {
  return lines.map((line, index) => (
    <Polyline
      key={index}
      coordinates={line.map(latLng)}
      strokeColor={color}
      strokeWidth={LINE_WIDTH}
      zIndex={1}
    />
  ));
}
