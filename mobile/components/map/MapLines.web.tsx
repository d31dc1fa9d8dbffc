import { useContext, useEffect } from 'react';
import { fillSource, lineFeatures, LoadedMap } from './mapLibre';
import type { MapLinesProps } from './surface';

/** The map has one source for these, so it holds one MapLines at a time. */
export function MapLines({ lines, color }: MapLinesProps) {
  const { map } = useContext(LoadedMap)!;
  useEffect(() => {
    fillSource(map, 'lines', lineFeatures(lines, color));
    return () => fillSource(map, 'lines', lineFeatures([]));
  }, [map, lines, color]);
  return null;
}
