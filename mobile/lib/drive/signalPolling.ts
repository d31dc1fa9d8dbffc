import { LATE_AFTER_MS, signalsAnswerSchema, type EventOf, type Guidance } from '@tla/core';
import { fetchAnswer } from '@/lib/api/client';
import { now } from '@/lib/device/clock';

export type Watched = readonly string[] | 'all';

const AHEAD_EVERY_MS = 1_000;
const IN_VIEW_EVERY_MS = 2_000;
/** Only the feed can turn a red green, so the next light is asked for oftener round a change. */
const ROUND_A_CHANGE = { everyMs: 200, beforeGreenMs: 1_000, afterMs: 2_000 };
/** Leaves time for the answer to come before a marker would grey out. */
const RENEWED_BY_MS = LATE_AFTER_MS - 500;
const TIMEOUT_MS = 2_500;
/** Each of these costs about 0.7 MB an hour. */
const MOST_IN_VIEW_DRIVING = 2;
/** For more than this many, the server's one compressed answer for the city is cheaper. */
const MOST_IN_VIEW_BROWSING = 10;

export async function fetchSignals(ids: Watched): Promise<EventOf<'signals'>> {
  const query = ids === 'all' ? '' : `?crossingId=${ids.map(encodeURIComponent).join(',')}`;
  const sentAt = now();
  const answer = await fetchAnswer(`/signals${query}`, signalsAnswerSchema, TIMEOUT_MS);
  return { type: 'signals', at: now(), sentAt, answer };
}

/** The crossings to ask for besides those ahead. Watchers list the nearest first. */
function inView(watched: Watched[], ahead: string[], { session, locked }: Guidance): Watched {
  const listed = watched.flatMap((ids) => (ids === 'all' ? [] : ids));
  const others = [...new Set(listed)].filter((id) => !ahead.includes(id));
  if (session === 'driving' || locked) return others.slice(0, MOST_IN_VIEW_DRIVING);
  return watched.includes('all') || others.length > MOST_IN_VIEW_BROWSING ? 'all' : others;
}

function changeIsNear({ at, phase, changeDueAt }: Guidance) {
  const overdueMs = at - (changeDueAt ?? Infinity);
  const fromMs = phase === 'red' ? -ROUND_A_CHANGE.beforeGreenMs : 0;
  return overdueMs >= fromMs && overdueMs < ROUND_A_CHANGE.afterMs;
}

/** The age of an answer's oldest signal that is not yet late. */
function oldestFreshMs({ serverTime, items }: EventOf<'signals'>['answer']) {
  const agesMs = items.map(({ observedAt }) => Date.parse(serverTime) - Date.parse(observedAt));
  return Math.max(0, ...agesMs.filter((ageMs) => ageMs < LATE_AFTER_MS));
}

/** Requests one at a time. It keeps no timer, since fixes drive it while the phone is locked. */
function lane(periodMs: number, hear: (event: EventOf<'signals'>) => void) {
  let dueAt = -Infinity;
  let askedAt = -Infinity;
  let busy = false;
  let failingSince = Infinity;

  async function request(at: number, ids: Watched) {
    busy = true;
    askedAt = at;
    // Keeping to the beat stops a fix that comes a little early from skipping a turn.
    dueAt = at - dueAt > periodMs ? at + periodMs : Math.max(dueAt + periodMs, at + periodMs / 2);
    const event = await fetchSignals(ids).catch(() => null);
    busy = false;
    failingSince = event && !event.answer.stale ? Infinity : Math.min(failingSince, at);
    if (!event) return;
    const keepsMs = Math.max(AHEAD_EVERY_MS, RENEWED_BY_MS - oldestFreshMs(event.answer));
    dueAt = Math.min(dueAt, at + keepsMs);
    hear(event);
  }

  return {
    poll(at: number, wanted: () => Watched) {
      if (busy || at < dueAt) return;
      const ids = wanted();
      if (ids.length > 0) void request(at, ids);
      else failingSince = Infinity;
    },
    /** Brings the next request forward, unless the server is in trouble. */
    hurry() {
      if (failingSince === Infinity) dueAt = Math.min(dueAt, askedAt + ROUND_A_CHANGE.everyMs);
    },
    /** The last good answer came one period before the first failure. */
    failing: (at: number) => at - failingSince + periodMs >= LATE_AFTER_MS,
  };
}

/** Two lanes, so that a large answer for the map never holds up the next light. */
export function signalPolling(hear: (event: EventOf<'signals'>) => void) {
  const aheadLane = lane(AHEAD_EVERY_MS, hear);
  const inViewLane = lane(IN_VIEW_EVERY_MS, hear);
  let resting = false;
  return {
    poll(guidance: Guidance, watched: Watched[]) {
      resting = guidance.parked && watched.length === 0;
      const ahead = resting ? [] : guidance.wantedCrossingIds;
      if (changeIsNear(guidance)) aheadLane.hurry();
      aheadLane.poll(guidance.at, () => ahead);
      inViewLane.poll(guidance.at, () => inView(watched, ahead, guidance));
    },
    /** Signals that were not asked for are not missing. */
    missing: ({ at, liveDataUnavailable }: Guidance) =>
      !resting && (liveDataUnavailable || aheadLane.failing(at) || inViewLane.failing(at)),
  };
}
