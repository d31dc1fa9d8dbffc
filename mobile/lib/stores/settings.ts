import { alertKindSchema, unitsSchema, vehicleSchema } from '@tla/core';
import { z } from 'zod';
import { create } from 'zustand';
import { putRecord, readRecord } from '@/lib/storage/records';

export const spokenAdviceSchema = z.enum(['off', 'offScreen', 'always']);

const settingsSchema = z.object({
  tone: z.boolean(),
  voice: z.boolean(),
  spokenAdvice: spokenAdviceSchema,
  alertKinds: z.array(alertKindSchema),
  units: unitsSchema,
  keepAwake: z.boolean(),
  logTrips: z.boolean(),
  vehicle: vehicleSchema,
  muted: z.boolean(),
  onboarded: z.boolean(),
  backgroundGuidance: z.boolean(),
});

export type Settings = z.infer<typeof settingsSchema>;

export const useSettings = create<Settings>(() => ({
  tone: true,
  voice: true,
  spokenAdvice: 'off',
  alertKinds: alertKindSchema.options,
  units: 'kmh',
  keepAwake: true,
  logTrips: true,
  vehicle: 'car',
  muted: false,
  onboarded: false,
  backgroundGuidance: false,
}));

/** Each setting is a record of its own, so that an unreadable one costs no other. */
export function changeSettings(patch: Partial<Settings>) {
  useSettings.setState(patch);
  for (const [name, value] of Object.entries(patch)) putRecord('setting', name, value);
}

export async function loadSettings() {
  await Promise.all(
    Object.entries<z.ZodType>(settingsSchema.shape).map(async ([name, schema]) => {
      const value = await readRecord('setting', name, schema);
      if (value !== undefined) useSettings.setState({ [name]: value });
    }),
  );
}
