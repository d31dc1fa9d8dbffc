import { reloadAppAsync } from 'expo';
import { activityLifecycle } from '@/modules/android-device';
import { usePresence } from './presence';

export function watchClosing() {
  activityLifecycle.addListener('onDestroy', () => usePresence.setState({ closed: true }));
  // expo-speech shuts its engine down with the activity, and only a reload makes a new one.
  usePresence.subscribe(({ closed, onScreen }, before) => {
    if (closed && onScreen && !before.onScreen) reloadAppAsync().catch(console.warn);
  });
}
