import { z } from 'zod';
import { alertsAnswerSchema, originSchema, signalsAnswerSchema } from '../model/answer.ts';
import { alertKindSchema, crossingSchema, zoneSchema } from '../model/city.ts';
import { unitsSchema, vehicleSchema } from '../model/driver.ts';

/** Milliseconds on a monotonic clock. */
const at = z.number().min(-1e15).max(1e15);
/** Phones report an unknown value as null or as a negative number. */
const reading = z.number().nullish();

function isTimeZone(timeZone: string) {
  try {
    new Intl.DateTimeFormat('en', { timeZone });
    return true;
  } catch {
    return false;
  }
}

export const driveEventSchema = z.discriminatedUnion('type', [
  z.object({
    type: z.literal('city'),
    timeZone: z.string().refine(isTimeZone, 'not a time zone, such as Europe/Madrid'),
    crossings: z.array(crossingSchema),
    zones: z.array(zoneSchema).default([]),
    /** Demo zones apply only to a simulated vehicle. Live when absent. */
    zonesOrigin: originSchema.optional(),
  }),
  z.object({
    type: z.literal('settings'),
    at,
    vehicle: vehicleSchema.optional(),
    units: unitsSchema.optional(),
    alertKinds: z.array(alertKindSchema).optional(),
  }),
  z.object({ type: z.literal('signals'), at, sentAt: at.optional(), answer: signalsAnswerSchema }),
  z.object({ type: z.literal('alerts'), at, answer: alertsAnswerSchema }),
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
  z.object({ type: z.literal('network'), at, online: z.boolean() }),
  z.object({ type: z.literal('tick'), at }),
]);

export type DriveEvent = z.infer<typeof driveEventSchema>;
export type EventOf<Type extends DriveEvent['type']> = Extract<DriveEvent, { type: Type }>;
