import { z } from 'zod';

export const unitsSchema = z.enum(['kmh', 'mph']);
export const vehicleSchema = z.enum(['car', 'taxi', 'van', 'bus']);

export type Units = z.infer<typeof unitsSchema>;
export type Vehicle = z.infer<typeof vehicleSchema>;

export const REACTION_SECONDS = 1;

interface Handling {
  /** The hardest stop that the red-light warning counts on. */
  brakingMps2: number;
  /** The slowing that advice counts on. A bus has standing passengers. */
  gentleBrakingMps2: number;
  accelerationMps2: number;
  /** Its driver can brake harder than gently without harm, so advice need leave no room for error. */
  nimble: boolean;
}

const CAR: Handling = { brakingMps2: 4, gentleBrakingMps2: 1.5, accelerationMps2: 1, nimble: true };

export const HANDLING: Record<Vehicle, Handling> = {
  car: CAR,
  taxi: CAR,
  van: { brakingMps2: 3, gentleBrakingMps2: 1.25, accelerationMps2: 0.8, nimble: false },
  bus: { brakingMps2: 2.5, gentleBrakingMps2: 1, accelerationMps2: 0.6, nimble: false },
};

export const stoppingDistanceM = (speedMps: number, brakingMps2: number) =>
  speedMps * REACTION_SECONDS + speedMps ** 2 / (2 * brakingMps2);

const KMH_PER_MPH = 1.609344;

export const kmhToMps = (kmh: number) => kmh / 3.6;
export const mpsToKmh = (ms: number) => ms * 3.6;
export const kmhToUnits = (kmh: number, units: Units) =>
  units === 'mph' ? kmh / KMH_PER_MPH : kmh;
export const unitsToKmh = (speed: number, units: Units) =>
  units === 'mph' ? speed * KMH_PER_MPH : speed;

/** Above 5 km/h a vehicle counts as moving. */
export const MOVING_MPS = kmhToMps(5);
