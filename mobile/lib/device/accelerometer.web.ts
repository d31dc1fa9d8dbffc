import type * as Ios from './accelerometer';
import { askForSensor } from './permissions';

// In a browser, expo-sensors gives tilt angles.
export const readAccelerometer: typeof Ios.readAccelerometer = (hear) => {
  function onMotion({ accelerationIncludingGravity }: DeviceMotionEvent) {
    const { x = null, y = null, z = null } = accelerationIncludingGravity ?? {};
    // A device with no sensor sends one empty event.
    if (x !== null && y !== null && z !== null) hear({ x, y, z });
  }
  const listening = new AbortController();
  const { signal } = listening;
  addEventListener('devicemotion', onMotion, { signal });

  // Safari forgets its permission between visits, and puts the question only on a tap.
  void askForSensor();
  addEventListener('click', askForSensor, { signal, capture: true, once: true });
  return () => listening.abort();
};
