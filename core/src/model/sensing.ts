import { z } from 'zod';

/** Milliseconds on a monotonic clock. */
export const at = z.number().min(-1e15).max(1e15);
/** Phones report an unknown value as null or as a negative number. */
const reading = z.number().nullish();

const direction = z
  .tuple([z.number(), z.number(), z.number()])
  .readonly()
  .refine((vector) => Math.abs(Math.hypot(...vector) - 1) < 0.05, 'not a vector of length 1');

/** How the phone sits in the vehicle, as unit vectors in the accelerometer's own axes and signs. */
export const mountSchema = z.object({
  /** Where the reading points at rest on level ground. */
  gravity: direction,
  /** Where the reading grows as the vehicle speeds up. */
  forward: direction,
});

export type Mount = z.infer<typeof mountSchema>;

/** Whether braking is read from the accelerometer, and if not, why. */
export type SensorStatus = 'inUse' | 'noReadings' | 'calibrating' | 'moved';

/** What the phone measures of the vehicle's motion. */
export const sensingSchemas = [
  z.object({
    type: z.literal('fix'),
    at,
    takenAt: at.optional(),
    lat: z.number().min(-90).max(90),
    lon: z.number().min(-180).max(180),
    speedMs: reading,
    headingDeg: reading,
    accuracyM: reading,
    simulated: z.boolean().optional(),
  }),
  z.object({ type: z.literal('motion'), at, forwardMs2: z.number() }),
  /** A raw accelerometer sample in the device's axes, gravity included, in m/s². */
  z.object({ type: z.literal('acceleration'), at, x: z.number(), y: z.number(), z: z.number() }),
  /** The calibration of an earlier drive. It is checked against gravity before it is trusted. */
  z.object({ type: z.literal('mount'), at, ...mountSchema.shape }),
] as const;
