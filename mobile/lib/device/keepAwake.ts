import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';

const TAG = 'drive';

/** A browser may refuse the lock, as on low battery. The screen then sleeps as usual. */
export function keepScreenAwake() {
  const held = activateKeepAwakeAsync(TAG);
  held.catch(() => {});
  return () => void held.then(() => deactivateKeepAwake(TAG)).catch(() => {});
}
