import { z } from 'zod';
import { alertsAnswerSchema, originSchema, signalsAnswerSchema } from './answer.ts';
import {
  alertKindSchema,
  calendarSchema,
  crossingSchema,
  instantSchema,
  zoneSchema,
} from './city.ts';
import { unitsSchema, vehicleSchema } from './driver.ts';
import { at, sensingSchemas } from './sensing.ts';

export const driveEventSchema = z.discriminatedUnion('type', [
  z.object({
    type: z.literal('city'),
    ...calendarSchema.shape,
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
    /** Whether advice is to be spoken at this moment. */
    spokenAdvice: z.boolean().optional(),
  }),
  z.object({ type: z.literal('signals'), at, sentAt: at.optional(), answer: signalsAnswerSchema }),
  z.object({ type: z.literal('alerts'), at, answer: alertsAnswerSchema }),
  ...sensingSchemas,
  z.object({ type: z.literal('network'), at, online: z.boolean() }),
  /** The device's own date and time, which serve until an answer gives the server's. */
  z.object({ type: z.literal('clock'), at, time: instantSchema }),
  z.object({ type: z.literal('tick'), at }),
]);

export type DriveEvent = z.infer<typeof driveEventSchema>;
export type EventOf<Type extends DriveEvent['type']> = Extract<DriveEvent, { type: Type }>;
