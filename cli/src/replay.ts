import { withCityHolidays } from '@tla/city';
import { driveEventSchema, initialDrive, replayLine, step, type DriveState } from '@tla/core';
import { z } from 'zod';
import { readJsonLines, writeJsonLines } from './jsonLines.ts';

const lineSchema = driveEventSchema
  .and(z.object({ drive: z.string().optional() }))
  .transform((event) => (event.type === 'city' ? withCityHolidays(event) : event));

export async function replay(file?: string) {
  const drives = new Map<string | undefined, DriveState>();
  const withOwnCity = new Set<string | undefined>();
  let fresh = initialDrive;

  for await (const events of readJsonLines(file, lineSchema)) {
    const lines = [];
    for (const event of events) {
      const { drive } = event;
      if (event.type === 'city' && drive === undefined) {
        fresh = step(fresh, event);
        for (const [name, state] of drives) {
          if (!withOwnCity.has(name)) drives.set(name, step(state, event));
        }
        continue;
      }
      if (event.type === 'city') withOwnCity.add(drive);
      const state = step(drives.get(drive) ?? fresh, event);
      drives.set(drive, state);
      if (event.type === 'tick') lines.push({ drive, ...replayLine(state.guidance) });
    }
    await writeJsonLines(lines);
  }
}
