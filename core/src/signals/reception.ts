import { isDemoOrigin } from '../model/answer.ts';
import type { DriveEvent } from '../model/events.ts';
import { LATE_AFTER_MS } from '../model/signal.ts';
import { addAnswer, type SignalCache } from './cache.ts';

/** What has come from the backend, and whether more is coming. */
export interface Reception {
  cache: SignalCache;
  demo: boolean;
  online: boolean;
  /** Since when signals have been wanted and none has come. */
  unansweredSince: number | null;
}

export const NO_RECEPTION: Reception = {
  cache: new Map(),
  demo: false,
  online: true,
  unansweredSince: null,
};

export function feedReception(reception: Reception, event: DriveEvent): Reception {
  if (event.type === 'network') return { ...reception, online: event.online };
  if (event.type !== 'signals') return reception;
  return {
    ...reception,
    cache: addAnswer(reception.cache, event),
    demo: isDemoOrigin(event.answer.origin),
    unansweredSince: event.at,
  };
}

export function awaitSignals(reception: Reception, wanted: boolean, at: number): Reception {
  const unansweredSince = wanted ? (reception.unansweredSince ?? at) : null;
  return unansweredSince === reception.unansweredSince
    ? reception
    : { ...reception, unansweredSince };
}

export const isCutOff = ({ online, unansweredSince }: Reception, at: number) =>
  !online || at - (unansweredSince ?? at) >= LATE_AFTER_MS;
