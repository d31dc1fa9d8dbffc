import type { Alert, CarPark, Crossing, LatLon, Place, TravelTime, Zone } from '@tla/core';
import type { SignalPlan } from '../plans.ts';

export interface Bounds {
  south: number;
  west: number;
  north: number;
  east: number;
}

interface Credit {
  name: string;
  licence: string;
  /** The newest time in the data that was used, where it gives one. */
  updatedAt: string | null;
}

/** Real roads, schools and car parks. Crossings, plans, limits, hours and incidents are invented. */
export interface SimulatedCity {
  name: string;
  timeZone: string;
  centre: Place;
  bounds: Bounds;
  credits: Credit[];
  streets: { name: string; path: LatLon[] }[];
  crossings: Crossing[];
  /** By approach id, for covered crossings. */
  plans: Record<string, SignalPlan>;
  zones: Zone[];
  /** With no free-space figures, which would be out of date. */
  carParks: CarPark[];
  incidents: Omit<Alert, 'startsAt' | 'endsAt'>[];
  journeys: Omit<TravelTime, 'trend' | 'updatedAt'>[];
  demoRoute: LatLon[];
}
