import { Asset } from 'expo-asset';
import type { Marker as LibreMarker } from 'maplibre-gl';
import { useContext, useLayoutEffect, useRef } from 'react';
import { DIGIT } from '@/constants/markers';
import { colors, fonts } from '@/constants/theme';
import { LoadedMap } from './mapLibre';
import type { MapPinProps } from './surface';

/** A button that MapLibre keeps in place. */
export function MapPin({ place, image, figure, level, headingDeg, label, onPress }: MapPinProps) {
  const { map, Marker } = useContext(LoadedMap)!;
  const marker = useRef<LibreMarker>(null);

  useLayoutEffect(() => {
    const element = document.createElement('button');
    Object.assign(element.style, {
      border: 0,
      boxSizing: 'border-box',
      background: 'center / contain no-repeat',
      color: colors.screen,
      font: `${DIGIT.fontSize}px ${fonts.bold}`,
      fontVariantNumeric: 'tabular-nums',
      cursor: 'pointer',
    });
    const added = new Marker({ element, subpixelPositioning: true }).setLngLat([0, 0]).addTo(map);
    marker.current = added;
    return () => void added.remove();
  }, [map, Marker]);

  const { lat, lon } = place;
  useLayoutEffect(() => {
    marker.current
      ?.setLngLat([lon, lat])
      .setRotationAlignment(headingDeg === undefined ? 'viewport' : 'map')
      .setRotation(headingDeg ?? 0);
  }, [lat, lon, headingDeg]);

  useLayoutEffect(() => {
    const element = marker.current!.getElement();
    Object.assign(element, {
      textContent: figure ?? '',
      ariaLabel: label ?? null,
      ariaHidden: String(!label),
      disabled: !onPress,
      onclick: onPress ?? null,
    });
    Object.assign(element.style, {
      width: `${image.width}px`,
      height: `${image.height}px`,
      padding: `0 0 0 ${2 * (image.figureX ?? 0)}px`,
      backgroundImage: `url("${Asset.fromModule(image.source).uri}")`,
      zIndex: level,
      pointerEvents: onPress ? 'auto' : 'none',
    });
  }, [image, figure, level, label, onPress]);

  return null;
}
