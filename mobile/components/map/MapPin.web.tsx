import { Asset } from 'expo-asset';
import type { Map, Marker as LibreMarker } from 'maplibre-gl';
import { useContext, useLayoutEffect, useRef } from 'react';
import { DIGIT } from '@/constants/markers';
import { colors, fonts } from '@/constants/theme';
import { LoadedMap } from './mapLibre';
import { PIN_TIERS, type MapPinProps } from './surface';

function placeClicked(map: Map, { detail, clientX, clientY }: MouseEvent) {
  const byPointer = detail > 0;
  if (!byPointer) return null;
  const { left, top } = map.getContainer().getBoundingClientRect();
  const { lat, lng } = map.unproject([clientX - left, clientY - top]);
  return { lat, lon: lng };
}

/** A button that MapLibre keeps in place. */
export function MapPin({ place, image, figure, tier, headingDeg, label, onPress }: MapPinProps) {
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
    const rise = image.headHeight ? image.height / 2 : 0;
    const element = marker.current!.setOffset([0, -rise]).getElement();
    Object.assign(element, {
      textContent: figure ?? '',
      ariaLabel: label ?? null,
      ariaHidden: String(!label),
      disabled: !onPress,
      onclick: onPress ? (click: MouseEvent) => onPress(placeClicked(map, click)) : null,
    });
    Object.assign(element.style, {
      width: `${image.width}px`,
      height: `${image.height}px`,
      padding: `0 0 0 ${2 * (image.figureX ?? 0)}px`,
      backgroundImage: `url("${Asset.fromModule(image.source).uri}")`,
      zIndex: PIN_TIERS[tier].level,
      pointerEvents: onPress ? 'auto' : 'none',
    });
  }, [map, image, figure, tier, label, onPress]);

  return null;
}
