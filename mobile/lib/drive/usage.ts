import { MAX_USAGE_EVENTS, usageEventSchema, type UsageEvent } from '@tla/core';
import { postEvents } from '@/lib/api/client';
import { deviceId, useSettings } from '@/lib/stores';
import { backendIsLive } from './cityData';

let waiting: UsageEvent[] = [];
let owner: string | undefined;

/** Clearing the app's data makes a new id, which must not inherit the old one's events. */
function waitingEvents() {
  if (owner !== deviceId()) waiting = [];
  owner = deviceId();
  return waiting;
}

export function countUsage(event: UsageEvent) {
  // One event that the server refuses would block its whole batch.
  const { data } = usageEventSchema.safeParse(event);
  if (data && waitingEvents().length < MAX_USAGE_EVENTS) waiting.push(data);
}

/** In their own order, the crossings would spell out a route. */
const shuffled = (events: UsageEvent[]) =>
  events
    .map((event) => ({ event, place: Math.random() }))
    .sort((a, b) => a.place - b.place)
    .map(({ event }) => event);

/** Sends nothing to a demo backend, or before First launch has said what is sent. */
export async function sendUsage() {
  if (!backendIsLive() || !useSettings.getState().onboarded) return;
  const batch = { events: shuffled(waitingEvents().splice(0)), deviceId: deviceId() };
  if (batch.events.length === 0) return;
  try {
    await postEvents(batch);
  } catch {
    if (batch.deviceId === deviceId()) batch.events.forEach(countUsage);
  }
}
