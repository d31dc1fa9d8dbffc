import { kmhToMps, MOVING_MPS } from '@tla/core';
import { useSegments } from 'expo-router';
import { useState } from 'react';
import { useDrive, type DriveSnapshot } from '@/lib/drive/driveStore';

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

/** The card can be put away at a standstill, and comes back when the vehicle moves off. */
export function useCard() {
  const [away, setAway] = useState(false);
  const needed = useDrive(needsCard);
  if (away && needed) setAway(false);
  const shown = useDrive(hasCard) && !away;
  const standing = useDrive((drive) => drive.guidance.standing);
  return { shown, putAway: shown && standing && !needed ? () => setAway(true) : undefined };
}

/** Another tab hides the map. A sheet does not. */
export function useOnList() {
  const [group, tab]: string[] = useSegments();
  return group === '(tabs)' && tab !== undefined && tab !== '(drive)';
}
