import type { EventOf } from '@tla/core';
import { Accelerometer } from 'expo-sensors';
import { now } from './clock';
import { onPhone } from './permissions';

const GRAVITY_MPS2 = 9.80665;
const SAMPLE_MS = 100;

/** Phones report in g. The browser's "accelerometer" reports tilt angles, so it is left off. */
export function watchAcceleration(emit: (sample: EventOf<'acceleration'>) => void) {
  if (!onPhone) return () => {};
  Accelerometer.setUpdateInterval(SAMPLE_MS);
  const subscription = Accelerometer.addListener(({ x, y, z }) =>
    emit({
      type: 'acceleration',
      at: now(),
      x: x * GRAVITY_MPS2,
      y: y * GRAVITY_MPS2,
      z: z * GRAVITY_MPS2,
    }),
  );
  return () => subscription.remove();
}
