import { backgroundAccelerometer } from '@/modules/android-device';
import type * as Ios from './accelerometer';

// On Android, expo-sensors samples at 5 Hz and stops when the app leaves the screen.
export const readAccelerometer: typeof Ios.readAccelerometer = (hear, periodMs) => {
  const subscription = backgroundAccelerometer.addListener('onReading', hear);
  backgroundAccelerometer.start(periodMs);
  return () => {
    backgroundAccelerometer.stop();
    subscription.remove();
  };
};
