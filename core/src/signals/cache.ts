import type { EventOf } from '../model/events.ts';
import { isDemoOrigin } from '../model/answer.ts';
import { UNKNOWN_AFTER_MS, type SignalState } from '../model/signal.ts';
import { updateCountdown, type Countdown } from './countdown.ts';

/** The last word on one approach. Times are on the events' clock, so the phone's date is no matter. */
export interface SignalEntry {
  state: SignalState;
  demo: boolean;
  sentAt: number | undefined;
  serverTime: number;
  observedAt: number;
  /** Null when the timing is unsure. */
  countdown: Countdown | null;
  phaseSince: number;
  heldSince: number;
}

export type SignalCache = ReadonlyMap<string, SignalEntry>;

const FORGOTTEN_AFTER_MS = 60_000;
/** An observation dated later than this after the answer itself cannot be aged. */
const MAX_AHEAD_MS = 2_000;

function isOlder(entry: SignalEntry, sentAt: number | undefined, serverTime: number) {
  if (sentAt === undefined || entry.sentAt === undefined) return serverTime < entry.serverTime;
  return sentAt < entry.sentAt;
}

export function addAnswer(
  cache: SignalCache,
  { at, sentAt, answer }: EventOf<'signals'>,
): SignalCache {
  const askedAt = Math.min(sentAt ?? at, at);
  const serverTime = Date.parse(answer.serverTime);
  const next = new Map<string, SignalEntry>();
  cache.forEach((entry, approachId) => {
    if (at - entry.observedAt < FORGOTTEN_AFTER_MS) next.set(approachId, entry);
  });

  for (const state of answer.items) {
    const earlier = cache.get(state.approachId);
    if (earlier && isOlder(earlier, sentAt, serverTime)) continue;
    const ageMs = serverTime - Date.parse(state.observedAt);
    const observedAt = askedAt - (ageMs >= -MAX_AHEAD_MS ? Math.max(0, ageMs) : UNKNOWN_AFTER_MS);
    const recent =
      earlier && observedAt - earlier.observedAt < UNKNOWN_AFTER_MS ? earlier : undefined;
    const samePhase = recent?.state.phase === state.phase ? recent : undefined;
    next.set(state.approachId, {
      state,
      demo: isDemoOrigin(answer.origin),
      sentAt,
      serverTime,
      observedAt,
      countdown: updateCountdown(samePhase?.countdown ?? null, state, observedAt),
      phaseSince: samePhase?.phaseSince ?? observedAt,
      heldSince: recent && recent.state.phase !== 'green' ? recent.heldSince : observedAt,
    });
  }
  return next;
}
