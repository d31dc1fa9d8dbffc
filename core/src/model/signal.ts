import { z } from 'zod';
import { instantSchema } from './city.ts';

/** A countdown is shown from this confidence up. */
export const SURE_CONFIDENCE = 0.7;
/** Older than this, a countdown greys out. */
export const LATE_AFTER_MS = 3_000;
/** From this age the phase is unknown. */
export const UNKNOWN_AFTER_MS = 10_000;
export const DEFAULT_AMBER_SECONDS = 3;

/** The bound keeps arithmetic in milliseconds finite. */
const seconds = z.number().min(0).max(1e9);

export const phaseSchema = z.enum(['green', 'amber', 'red', 'unknown']);

const confidence = z.number().min(0).max(1);

/** The phase ends within these. With no latest, only its earliest end is known. */
const endWindowSchema = z.object({
  earliestSeconds: seconds,
  latestSeconds: seconds.optional(),
  confidence,
});

/** Seconds count from `observedAt`. */
export const signalStateSchema = z.object({
  approachId: z.string().min(1),
  phase: phaseSchema,
  secondsToChange: seconds,
  nextPhase: phaseSchema,
  observedAt: instantSchema,
  confidence,
  window: endWindowSchema.optional(),
  secondsToGreen: seconds.optional(),
  greenSeconds: seconds.optional(),
  amberSeconds: seconds.optional(),
  marginSeconds: seconds.optional(),
  giveWay: z.boolean().optional(),
  dark: z.boolean().optional(),
  signalGroup: z.number().int().optional(),
});

export type Phase = z.infer<typeof phaseSchema>;
export type EndWindow = z.infer<typeof endWindowSchema>;
export type SignalState = z.infer<typeof signalStateSchema>;
