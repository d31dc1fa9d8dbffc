import * as Location from 'expo-location';

const OPTIONS = {
  accuracy: Location.Accuracy.BestForNavigation,
  timeInterval: 1_000,
  distanceInterval: 0,
  // Android would put this question again each time that the watchdog resubscribes.
  mayShowUserSettingsDialog: false,
};

/** Gives positions while the app is on screen, until the returned function is called. */
export function watch(hear: Location.LocationCallback): () => void {
  // A refusal means that location has just been lost, which the permission check reports.
  const subscribed = Location.watchPositionAsync(OPTIONS, hear).catch(() => null);
  return () => void subscribed.then((subscription) => subscription?.remove());
}
