import { z } from 'zod';
import {
  alertSchema,
  alertSourceSchema,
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

const STALE_AFTER_MS = 15 * 60_000;
const CLOCK_SLACK_MS = 5 * 60_000;

/** Further ahead than two honest clocks can differ. */
export const isInFuture = (epochMs: number, now: number) => epochMs > now + CLOCK_SLACK_MS;

/** Whether city data with this time of its own may pass for current. */
export const isCurrent = (epochMs: number, now: number) =>
  now - epochMs <= STALE_AFTER_MS && !isInFuture(epochMs, now);

const creditSchema = z.object({ name: z.string(), licence: z.string().optional() });
export type Credit = z.infer<typeof creditSchema>;

const sourceStatusSchema = z.object({
  name: alertSourceSchema,
  /** `waiting`: it is on, and has given the backend nothing yet. */
  state: z.enum(['off', 'waiting', 'ok', 'stale']),
  updatedAt: instantSchema.nullable(),
  credit: creditSchema.optional(),
});
export type SourceStatus = z.infer<typeof sourceStatusSchema>;

/** The shape that every list from the backend shares. */
export interface Answer<Item> {
  serverTime: string;
  origin: Origin;
  /** The source's own time; null before its first good copy. */
  updatedAt: string | null;
  stale: boolean;
  /** For a list that is made from several. */
  sources?: SourceStatus[];
  items: Item[];
}

const answerOf = <Item extends z.ZodType>(item: Item) =>
  z.object({
    serverTime: instantSchema,
    origin: originSchema,
    updatedAt: instantSchema.nullable(),
    stale: z.boolean(),
    sources: z.array(sourceStatusSchema).optional(),
    items: z.array(item),
  });

export const signalsAnswerSchema = answerOf(signalStateSchema);
export const crossingsAnswerSchema = answerOf(crossingSchema);
export const alertsAnswerSchema = answerOf(alertSchema);
export const zonesAnswerSchema = answerOf(zoneSchema);
export const travelTimesAnswerSchema = answerOf(travelTimeSchema);
export const carParksAnswerSchema = answerOf(carParkSchema);
