import * as Location from 'expo-location';
import type { Fix, PositionSource } from '@/lib/drive/positionSource';
import { onBackgroundLocation, renewBackgroundTask } from './backgroundTask';
import { now } from './clock';
import { fixReader } from './fixes';

/** Longer than the gap between a parked vehicle's fixes. */
const SILENT_FOR_MS = 8_000;

const WATCH_OPTIONS = {
  accuracy: Location.Accuracy.BestForNavigation,
  timeInterval: 1_000,
  distanceInterval: 0,
  // Android would put this question again each time that the watchdog resubscribes.
  mayShowUserSettingsDialog: false,
  // A browser is handed these options as they are, and knows only this one.
  enableHighAccuracy: true,
};

function watch(hear: Location.LocationCallback) {
  // A refusal means that location has just been lost, which the permission check reports.
  const subscribed = Location.watchPositionAsync(WATCH_OPTIONS, hear).catch(() => null);
  return () => void subscribed.then((subscription) => subscription?.remove());
}

/** The phone's own position, from its watch while on screen and from its task while not. */
export function devicePositions(emit: (fix: Fix) => void): PositionSource {
  const readFix = fixReader();
  let heardAt = now();
  const hear = (location: Location.LocationObject) => {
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
