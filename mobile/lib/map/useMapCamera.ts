import { distanceM } from '@tla/core';
import { useEffect, useState } from 'react';
import { useDrive } from '@/lib/drive/driveStore';
import { fromAbove, inCity, ZOOM, type Camera } from './camera';
import { returnToVehicle, useMapFocus } from './focus';
import { followVehicle } from './followVehicle';
import { aheadOf } from './view';

export interface MapControl {
  jumpTo(camera: Camera): void;
  glideTo(camera: Camera): void;
}

/** Markers are chosen afresh when a followed vehicle has gone this far. */
const RECULL_AFTER_M = 60;

interface Options {
  home: Camera;
  guiding: boolean;
  drivingZoom: number;
}

/** Moves the map's camera, and says roughly where it is: `seen` changes seldom. */
export function useMapCamera({ home, guiding, drivingZoom }: Options) {
  const [map, onReady] = useState<MapControl | null>(null);
  const [seen, onRest] = useState(home);
  const focus = useMapFocus();
  const placed = useDrive((drive) => drive.guidance.position !== null);
  const locked = useDrive((drive) => drive.guidance.locked);
  const demoRunning = useDrive((drive) => drive.demoRunning);
  // It stays set when the position is lost, so that the map does not wander home and back.
  const [found, setFound] = useState(false);
  const inTheCity = useDrive(({ guidance: { position } }) => position !== null && inCity(position));
  if (inTheCity && !found) setFound(true);
  const atTheWheel = guiding && placed && focus.kind !== 'place';
  const following = atTheWheel && focus.kind === 'vehicle';

  useEffect(() => {
    if (locked || demoRunning) returnToVehicle();
  }, [locked, demoRunning]);

  useEffect(() => {
    if (!map || !following) return;
    let culled: Camera | null = null;
    return followVehicle(drivingZoom, (camera) => {
      map.jumpTo(camera);
      const moved = !culled || distanceM(aheadOf(culled), aheadOf(camera)) >= RECULL_AFTER_M;
      if (!moved) return;
      culled = camera;
      onRest(camera);
    });
  }, [map, following, drivingZoom]);

  useEffect(() => {
    if (!map || following || focus.kind === 'dragged') return;
    if (focus.kind === 'place') return map.glideTo(fromAbove(focus.place, ZOOM.place));
    const { position } = useDrive.getState().guidance;
    map.glideTo(found && position && inCity(position) ? fromAbove(position, ZOOM.place) : home);
  }, [map, following, focus, home, found]);

  return { seen, atTheWheel, following, onReady, onRest };
}
