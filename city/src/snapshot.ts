import type { CarPark, Credit, Crossing, LatLon, Place, Zone } from '@tla/core';
import saved from './snapshot.json' with { type: 'json' };

/** Real roads, schools and car parks. Crossings, limits and hours are inferred. */
export interface Snapshot {
  centre: Place;
  /** `updatedAt` is the newest time in the data that was used, where it gives one. */
  credits: (Credit & { updatedAt: string | null })[];
  streets: { name: string; path: LatLon[] }[];
  crossings: Crossing[];
  zones: Zone[];
  /** With no free-space figures, which would be out of date. */
  carParks: CarPark[];
}

/** Written by the `snapshot` command. A test holds it to the schemas, so start-up need not. */
export const snapshot = saved as unknown as Snapshot;
