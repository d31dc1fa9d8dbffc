import { z } from 'zod';

export const MAX_USAGE_EVENTS = 500;

/** Carries no time or position, so a batch cannot be read as a route. */
export const usageEventSchema = z.object({
  kind: z.enum(['appOpened', 'greenPass', 'stopped', 'redWarning']),
  crossingId: z.string().min(1).max(64).optional(),
});

export const usageBatchSchema = z.object({
  deviceId: z.string().min(1).max(64),
  events: z.array(usageEventSchema).max(MAX_USAGE_EVENTS),
});

export type UsageEvent = z.infer<typeof usageEventSchema>;
export type UsageBatch = z.infer<typeof usageBatchSchema>;
