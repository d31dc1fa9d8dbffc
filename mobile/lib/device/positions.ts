import type { LocationObject } from 'expo-location';
import type { Fix, PositionSource } from '@/lib/drive/positionSource';
import { onBackgroundLocation, renewBackgroundTask } from './backgroundTask';
import { now } from './clock';
import { fixReader } from './fixes';
import { watch } from './watch';

/** Longer than the gap between a parked vehicle's fixes. */
const SILENT_FOR_MS = 8_000;

/** The phone's own position, from its watch while on screen and from its task while not. */
export function devicePositions(emit: (fix: Fix) => void): PositionSource {
  const readFix = fixReader();
  let heardAt = now();
  const hear = (location: LocationObject) => {
    const fix = readFix(location);
    if (!fix) return;
    heardAt = fix.at;
    emit(fix);
  };
  let unwatch = watch(hear);
  const leaveTask = onBackgroundLocation(hear);

  return {
    // The watchdog: iOS ends a watch for good after an error, and Android's can fall silent.
    pulse(at) {
      if (at - heardAt < SILENT_FOR_MS) return;
      heardAt = at;
      unwatch();
      unwatch = watch(hear);
      renewBackgroundTask();
    },
    stop() {
      unwatch();
      leaveTask();
    },
  };
}
