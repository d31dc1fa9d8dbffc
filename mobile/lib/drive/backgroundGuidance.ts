import type { Guidance } from '@tla/core';
import { noticeGuidanceOff, setBackgroundPace, type EndReason } from '@/lib/device/backgroundTask';
import { dismissNotice } from '@/lib/device/notices';
import { inSight, usePresence } from '@/lib/device/presence';
import { useSettings } from '@/lib/stores';
import { useDrive } from './driveStore';

const LONGEST_PARKED_MS = 2 * 60 * 60 * 1000;

/** It stays off until the app is next opened. */
let ended = false;
let restingSince = Infinity;

function end(reason?: EndReason) {
  ended = true;
  setBackgroundPace('off');
  if (reason) noticeGuidanceOff(reason);
}

export const stopBackgroundGuidance = () => end();

export function allowBackgroundGuidance() {
  ended = false;
  dismissNotice('guidanceOff');
}

/** Starts, slows and ends the background task, by the real vehicle's guidance. */
export function steerBackground({ at, parked }: Guidance) {
  const { location, backgroundAllowed, backgroundRunning } = useDrive.getState();
  const wanted = useSettings.getState().backgroundGuidance;
  const possible = location === 'granted' && backgroundAllowed;
  const resting = parked && !inSight();
  restingSince = resting ? Math.min(restingSince, at) : Infinity;

  if (ended || !wanted) setBackgroundPace('off');
  else if (inSight()) setBackgroundPace(possible ? 'full' : 'off');
  // Android does not start its service from the background.
  else if (!backgroundRunning) return;
  // The service has stopped, and without it Android gives a few fixes an hour.
  else if (usePresence.getState().closed) end('closed');
  else if (!possible) end('location');
  else if (at - restingSince >= LONGEST_PARKED_MS) end('parked');
  else setBackgroundPace(resting ? 'resting' : 'full');
}
