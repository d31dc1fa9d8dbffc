import { TRIP_BREAK_MS, type TripProgress } from '@tla/core';
import { v7 as timeOrderedUuid } from 'uuid';
import { shallow } from 'zustand/shallow';
import { useSettings } from './settings';
import { saveTrip, useTrips, type Trip } from './trips';

const SAVE_EVERY_MS = 5_000;

interface Recording {
  /** Turns the drive's monotonic clock into a date. */
  epochOffsetMs: number;
  latest: TripProgress;
  /** The part of the trip that was driven before a restart. */
  earlier: Trip | null;
  /** The part of the drive that was deleted, or driven with logging off. */
  leftOut: TripProgress | null;
  saved: { trip: Trip; at: number } | null;
}

let recording: Recording | null = null;

type Total = 'distanceKm' | 'lightsMet' | 'greenPasses' | 'redRiskWarnings';

function tripSoFar({ epochOffsetMs, latest, earlier, leftOut, saved }: Recording): Trip {
  const startedAt = Math.round(epochOffsetMs + (leftOut ? latest.endedAt : latest.startedAt));
  const stored = saved?.trip ?? earlier;
  const total = (name: Total) => (earlier?.[name] ?? 0) + latest[name] - (leftOut?.[name] ?? 0);
  return {
    id: stored?.id ?? timeOrderedUuid({ msecs: startedAt }),
    startedAt: stored?.startedAt ?? new Date(startedAt).toISOString(),
    endedAt: new Date(Math.round(epochOffsetMs + latest.endedAt)).toISOString(),
    distanceKm: total('distanceKm'),
    lightsMet: total('lightsMet'),
    greenPasses: total('greenPasses'),
    redRiskWarnings: total('redRiskWarnings'),
    simulated: latest.simulated,
  };
}

/** A restart makes the core forget its trip, so the log tells whether this drive continues one. */
function tripToContinue({ simulated }: TripProgress) {
  const [last] = useTrips.getState().trips;
  if (!last || last.simulated || simulated) return null;
  const breakMs = Date.now() - Date.parse(last.endedAt);
  return breakMs >= 0 && breakMs < TRIP_BREAK_MS ? last : null;
}

const tally = (progress: TripProgress) =>
  progress.lightsMet + progress.greenPasses + progress.redRiskWarnings;

function advance(current: Recording, progress: TripProgress, closed: boolean) {
  const previous = current.latest;
  current.latest = progress;
  const deleted = current.saved && current.saved.trip.id !== useTrips.getState().openId;
  const leaveOut = (leftOut: TripProgress) =>
    Object.assign(current, { leftOut, earlier: null, saved: null });
  if (!useSettings.getState().logTrips) leaveOut(progress);
  else if (deleted) leaveOut(previous);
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
    const earlier = tripToContinue(progress);
    recording = { epochOffsetMs, latest: progress, earlier, leftOut: null, saved: null };
  }
  advance(recording, progress, closed);
  if (!closed) return;
  recording = null;
  useTrips.setState({ openId: null });
}
