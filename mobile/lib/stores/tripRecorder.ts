import type { TripProgress } from '@tla/core';
import { v7 as timeOrderedUuid } from 'uuid';
import { shallow } from 'zustand/shallow';
import { useSettings } from './settings';
import { saveTrip, useTrips, type Trip } from './trips';

const SAVE_EVERY_MS = 5_000;

interface Recording {
  /** Turns the drive's monotonic clock into a date. */
  epochOffsetMs: number;
  latest: TripProgress;
  /** The part of the drive that was deleted, or driven with logging off. */
  leftOut: TripProgress | null;
  saved: { trip: Trip; at: number } | null;
}

let recording: Recording | null = null;

function tripSoFar({ epochOffsetMs, latest, leftOut, saved }: Recording): Trip {
  const startedAt = Math.round(epochOffsetMs + (leftOut ? latest.endedAt : latest.startedAt));
  return {
    id: saved?.trip.id ?? timeOrderedUuid({ msecs: startedAt }),
    startedAt: saved?.trip.startedAt ?? new Date(startedAt).toISOString(),
    endedAt: new Date(Math.round(epochOffsetMs + latest.endedAt)).toISOString(),
    distanceKm: latest.distanceKm - (leftOut?.distanceKm ?? 0),
    lightsMet: latest.lightsMet - (leftOut?.lightsMet ?? 0),
    greenPasses: latest.greenPasses - (leftOut?.greenPasses ?? 0),
    redRiskWarnings: latest.redRiskWarnings - (leftOut?.redRiskWarnings ?? 0),
    simulated: latest.simulated,
  };
}

const tally = (progress: TripProgress) =>
  progress.lightsMet + progress.greenPasses + progress.redRiskWarnings;

function advance(current: Recording, progress: TripProgress, closed: boolean) {
  const previous = current.latest;
  current.latest = progress;
  const deleted = current.saved && current.saved.trip.id !== useTrips.getState().openId;
  if (!useSettings.getState().logTrips) Object.assign(current, { leftOut: progress, saved: null });
  else if (deleted) Object.assign(current, { leftOut: previous, saved: null });
  if (current.leftOut && progress.endedAt <= current.leftOut.endedAt) return;

  const { saved } = current;
  const now = performance.now();
  const urgent = closed || tally(progress) !== tally(previous);
  if (saved && !urgent && now - saved.at < SAVE_EVERY_MS) return;
  const trip = tripSoFar(current);
  if (shallow(trip, saved?.trip)) return;
  current.saved = { trip, at: now };
  saveTrip(trip);
}

/** Call it on every tick of a trip. It writes when a count changes, and else every few seconds. */
export function recordTrip(progress: TripProgress, closed: boolean) {
  if (recording?.latest.startedAt !== progress.startedAt) {
    // A trip is first seen in motion, so its last moment in motion is now.
    const epochOffsetMs = Date.now() - progress.endedAt;
    recording = { epochOffsetMs, latest: progress, leftOut: null, saved: null };
  }
  advance(recording, progress, closed);
  if (!closed) return;
  recording = null;
  useTrips.setState({ openId: null });
}
