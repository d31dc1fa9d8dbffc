import { snapshot } from '@tla/city/snapshot';
import type { Alert, LatLon, TravelTime } from '@tla/core';
import type { SignalPlan } from '../plans.ts';
import scenario from './scenario.json' with { type: 'json' };

/** What the demo invents on top of the city's snapshot. The `snapshot` command writes both. */
export interface Scenario {
  /** By approach id, for covered crossings. */
  plans: Record<string, SignalPlan>;
  incidents: Omit<Alert, 'startsAt' | 'endsAt'>[];
  journeys: Omit<TravelTime, 'trend' | 'updatedAt'>[];
  demoRoute: LatLon[];
}

export const vigo = { ...snapshot, ...(scenario as unknown as Scenario) };
