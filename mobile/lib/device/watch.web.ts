import type * as Phone from './watch';

// expo-location drops every position unless the browser happens to number its watches as Expo does.
export const watch: typeof Phone.watch = (hear) => {
  const id = navigator.geolocation.watchPosition(hear, null, { enableHighAccuracy: true });
  return () => navigator.geolocation.clearWatch(id);
};
