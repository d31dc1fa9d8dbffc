import { z } from 'zod';
import { alertsAnswerSchema, originSchema, signalsAnswerSchema } from './answer.ts';
import { alertKindSchema, crossingSchema, zoneSchema } from './city.ts';
import { unitsSchema, vehicleSchema } from './driver.ts';
import { at, sensingSchemas } from './sensing.ts';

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
  ...sensingSchemas,
  z.object({ type: z.literal('network'), at, online: z.boolean() }),
  z.object({ type: z.literal('tick'), at }),
]);

export type DriveEvent = z.infer<typeof driveEventSchema>;
export type EventOf<Type extends DriveEvent['type']> = Extract<DriveEvent, { type: Type }>;
