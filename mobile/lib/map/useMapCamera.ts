import { distanceM } from '@tla/core';
import { useEffect, useState } from 'react';
import { useDrive } from '@/lib/drive/driveStore';
import { fromAbove, inCity, ZOOM, type Camera, type Size } from './camera';
import { returnToVehicle, useMapFocus } from './focus';
import { followVehicle } from './followVehicle';
import { viewAhead, type MapView } from './view';

export interface MapControl {
  jumpTo(camera: Camera): void;
  glideTo(camera: Camera): void;
}

/** Markers are chosen afresh when the view has moved this far. */
const RECULL_AFTER_M = 60;

interface Options {
  map: MapControl | null;
  home: Camera;
  size: Size;
  guiding: boolean;
}

/** Moves the map's camera. Gives the view ahead while it follows the vehicle, and otherwise null. */
export function useMapCamera({ map, home, size: { width, height }, guiding }: Options) {
  const focus = useMapFocus();
  const placed = useDrive((drive) => drive.guidance.position !== null);
  const mustFollow = useDrive((drive) => drive.guidance.locked || drive.demoRunning);
  const following = guiding && placed && focus.kind === 'vehicle';
  const [ahead, setAhead] = useState<MapView | null>(null);

  useEffect(() => {
    if (mustFollow) returnToVehicle();
  }, [mustFollow]);

  useEffect(() => {
    if (!map || !following) return;
    let culled: MapView | null = null;
    return followVehicle((camera) => {
      map.jumpTo(camera);
      const view = viewAhead(camera, { width, height });
      if (culled && distanceM(culled.centre, view.centre) < RECULL_AFTER_M) return;
      culled = view;
      setAhead(view);
    });
  }, [map, following, width, height]);

  useEffect(() => {
    if (!map || following || focus.kind === 'dragged') return;
    if (focus.kind === 'place') return map.glideTo(fromAbove(focus.place, ZOOM.place));
    const { position } = useDrive.getState().guidance;
    map.glideTo(position && inCity(position) ? fromAbove(position, ZOOM.place) : home);
  }, [map, following, focus, home]);

  return following ? ahead : null;
}
