import { z } from 'zod';
import {
  alertSchema,
  carParkSchema,
  crossingSchema,
  instantSchema,
  travelTimeSchema,
  zoneSchema,
} from './city.ts';
import { signalStateSchema } from './signal.ts';

export const originSchema = z.enum(['live', 'simulated', 'replay', 'none']);
export type Origin = z.infer<typeof originSchema>;

/** Such data may guide only the demo's simulated vehicle. */
export const isDemoOrigin = (origin: Origin) => origin === 'simulated' || origin === 'replay';

/** The shape that every list from the backend shares. */
export interface Answer<Item> {
  serverTime: string;
  origin: Origin;
  /** The source's own time; null before its first good copy. */
  updatedAt: string | null;
  stale: boolean;
  items: Item[];
}

const answerOf = <Item extends z.ZodType>(item: Item) =>
  z.object({
    serverTime: instantSchema,
    origin: originSchema,
    updatedAt: instantSchema.nullable(),
    stale: z.boolean(),
    items: z.array(item),
  });

export const signalsAnswerSchema = answerOf(signalStateSchema);
export const crossingsAnswerSchema = answerOf(crossingSchema);
export const alertsAnswerSchema = answerOf(alertSchema);
export const zonesAnswerSchema = answerOf(zoneSchema);
export const travelTimesAnswerSchema = answerOf(travelTimeSchema);
export const carParksAnswerSchema = answerOf(carParkSchema);
