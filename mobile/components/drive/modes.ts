import { kmhToMps, MOVING_MPS } from '@tla/core';
import { useSegments } from 'expo-router';
import { useState } from 'react';
import { useDrive, type DriveSnapshot } from '@/lib/drive/driveStore';
import { useAnyPicked } from '@/lib/map/focus';

/** The distraction lock: tabs, chips, lists and forms are put away, and only mute takes a tap. */
export const useLocked = () => useDrive((drive) => drive.guidance.locked);

/** There is a light ahead, or a drive that has at most stopped for a while. */
const hasCard = ({ guidance: { locked, session, parked, crossing }, demoRunning }: DriveSnapshot) =>
  locked ||
  demoRunning ||
  crossing !== null ||
  session === 'driving' ||
  (session === 'paused' && !parked);

const needsCard = ({ guidance: { locked, standing, position }, demoRunning }: DriveSnapshot) =>
  locked || demoRunning || (!standing && kmhToMps(position?.speedKmh ?? 0) > MOVING_MPS);

/**
 * At a standstill the card can be put away, and makes room for a place picked from a list.
 * It comes back when the vehicle moves off.
 */
export function useCard() {
  const [away, setAway] = useState(false);
  const picked = useAnyPicked();
  const needed = useDrive(needsCard);
  if (away && needed) setAway(false);
  const shown = useDrive(hasCard) && (needed || !(away || picked));
  const standing = useDrive((drive) => drive.guidance.standing);
  return { shown, putAway: shown && standing && !needed ? () => setAway(true) : undefined };
}

/** Another tab hides the map. A sheet does not. */
export function useOnList() {
  const [group, tab]: string[] = useSegments();
  return group === '(tabs)' && tab !== undefined && tab !== '(drive)';
}
