import { Accelerometer } from 'expo-sensors';

/** In the device's own axes, in m/s², gravity included. */
export interface Reading {
  x: number;
  y: number;
  z: number;
}

const G_MPS2 = 9.80665;

/** Gives readings, about one a period, until the returned function is called. */
export function readAccelerometer(hear: (reading: Reading) => void, periodMs: number): () => void {
  Accelerometer.setUpdateInterval(periodMs);
  const subscription = Accelerometer.addListener(({ x, y, z }) =>
    hear({ x: x * G_MPS2, y: y * G_MPS2, z: z * G_MPS2 }),
  );
  return () => subscription.remove();
}
