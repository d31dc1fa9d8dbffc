import { z } from 'zod';

/** Milliseconds on a monotonic clock. */
export const at = z.number().min(-1e15).max(1e15);
/** Phones report an unknown value as null or as a negative number. */
const reading = z.number().nullish();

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
] as const;
