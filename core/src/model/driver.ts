import { z } from 'zod';

export const unitsSchema = z.enum(['kmh', 'mph']);
export const vehicleSchema = z.enum(['car', 'van', 'bus']);

export type Units = z.infer<typeof unitsSchema>;
export type Vehicle = z.infer<typeof vehicleSchema>;

export const REACTION_SECONDS = 1;

interface Handling {
  /** The hardest stop that the red-light warning counts on. */
  brakingMs2: number;
  /** The stop that advice leaves room for. A bus has standing passengers. */
  gentleBrakingMs2: number;
  accelerationMs2: number;
}

export const HANDLING: Record<Vehicle, Handling> = {
  car: { brakingMs2: 4, gentleBrakingMs2: 1.5, accelerationMs2: 1 },
  van: { brakingMs2: 3, gentleBrakingMs2: 1.25, accelerationMs2: 0.8 },
  bus: { brakingMs2: 2.5, gentleBrakingMs2: 1, accelerationMs2: 0.6 },
};

export const stoppingDistanceM = (speedMs: number, brakingMs2: number) =>
  speedMs * REACTION_SECONDS + speedMs ** 2 / (2 * brakingMs2);

const KMH_PER_MPH = 1.609344;

export const kmhToMs = (kmh: number) => kmh / 3.6;
export const msToKmh = (ms: number) => ms * 3.6;
export const kmhToUnits = (kmh: number, units: Units) =>
  units === 'mph' ? kmh / KMH_PER_MPH : kmh;
export const unitsToKmh = (speed: number, units: Units) =>
  units === 'mph' ? speed * KMH_PER_MPH : speed;

/** Above 5 km/h a vehicle counts as moving. */
export const MOVING_MS = kmhToMs(5);
