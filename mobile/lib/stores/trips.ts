import { instantSchema } from '@tla/core';
import { z } from 'zod';
import { create } from 'zustand';
import { deleteRecord, deleteRecords, putRecord, readLast, readPage } from '@/lib/storage/records';

const count = z.int().nonnegative();

const tripSchema = z.object({
  /** A version 7 uuid, so ids sort by starting time. */
  id: z.uuid(),
  startedAt: instantSchema,
  endedAt: instantSchema,
  distanceKm: z.number().nonnegative(),
  lightsMet: count,
  greenPasses: count,
  redRiskWarnings: count,
  simulated: z.boolean(),
});

export type Trip = z.infer<typeof tripSchema>;

interface TripLog {
  /** Newest first: this run's trips, then the pages read so far. */
  trips: Trip[];
  /** Where the next page starts: undefined before the first, null after the last. */
  cursor: string | null | undefined;
  /** The trip under way. */
  openId: string | null;
}

/** Start-up reads only the last trip. The list asks for a page at a time. */
export const useTrips = create<TripLog>(() => ({ trips: [], cursor: undefined, openId: null }));

/** The app may have been restarted in the middle of it. */
export async function loadLastTrip() {
  const last = await readLast('trip', tripSchema);
  const untouched = useTrips.getState() === useTrips.getInitialState();
  if (last && untouched) useTrips.setState({ trips: [last] });
}

export async function loadMoreTrips() {
  const { cursor } = useTrips.getState();
  if (cursor === null) return;
  const page = await readPage('trip', tripSchema, cursor);
  const { trips, cursor: cursorNow } = useTrips.getState();
  if (cursorNow !== cursor) return;
  const known = new Set(trips.map((trip) => trip.id));
  const older = page.values.filter((trip) => !known.has(trip.id));
  useTrips.setState({ trips: [...trips, ...older], cursor: page.next });
  // A page of unreadable records adds no row, so the list would never ask for the next.
  if (older.length === 0) await loadMoreTrips();
}

export function saveTrip(trip: Trip) {
  useTrips.setState(({ trips }) => ({
    trips: trips[0]?.id === trip.id ? [trip, ...trips.slice(1)] : [trip, ...trips],
    openId: trip.id,
  }));
  putRecord('trip', trip.id, trip);
}

export function deleteTrip(id: string) {
  useTrips.setState(({ trips, openId }) => ({
    trips: trips.filter((trip) => trip.id !== id),
    openId: openId === id ? null : openId,
  }));
  deleteRecord('trip', id);
}

export function clearTrips() {
  useTrips.setState({ trips: [], cursor: null, openId: null });
  deleteRecords('trip');
}
