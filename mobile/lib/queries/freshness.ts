import type { QueryState } from '@tanstack/react-query';
import type { Answer } from '@tla/core';

/**
 * `fresh`, shown as "Live": every source behind the list is on, readable and recent. Only it
 * vouches for an empty list. `partial`: a source is off, and the others are fresh. `stale`: the
 * last good copy. `failed`: there is no copy at all.
 */
export type Freshness = 'loading' | 'fresh' | 'partial' | 'stale' | 'failed' | 'off';

export type Polling<Item = unknown> = Pick<
  QueryState<Answer<Item>>,
  'data' | 'dataUpdatedAt' | 'status' | 'errorUpdateCount'
>;

/** A copy that has missed this many polls, as when the app was not looked at, is stale. */
const MISSED_POLLS = 2;

/** With no data, a query clears its error while it tries again. */
export const hasFailed = (query: Pick<QueryState, 'data' | 'status' | 'errorUpdateCount'>) =>
  query.data ? query.status === 'error' : query.errorUpdateCount > 0;

/** The backend is up, but no source has given it anything yet. */
export const isWaiting = ({ origin, updatedAt, items, sources }: Answer<unknown>) =>
  origin !== 'none' &&
  updatedAt === null &&
  items.length === 0 &&
  !sources?.some(({ state }) => state === 'ok' || state === 'stale');

export interface Judgement {
  freshness: Freshness;
  /** The backend or a source behind the list is down, which raises the banner. */
  failing: boolean;
  /** The last request failed. */
  unreachable: boolean;
}

/** The one judgement behind every pill and banner. */
export function judge(polling: Polling, periodMs: number): Judgement {
  const { data, dataUpdatedAt } = polling;
  const unreachable = hasFailed(polling);
  // An overdue copy says nothing of how its source is doing now.
  const overdue = Date.now() - dataUpdatedAt > MISSED_POLLS * periodMs;
  const failing = data?.origin !== 'none' && (unreachable || (!!data?.stale && !overdue));

  function freshness(): Freshness {
    if (!data) return unreachable ? 'failed' : 'loading';
    if (data.origin === 'none') return 'off';
    if (isWaiting(data)) return 'failed';
    if (failing || overdue) return 'stale';
    return data.sources?.some(({ state }) => state === 'off') ? 'partial' : 'fresh';
  }
  return { freshness: freshness(), failing, unreachable };
}

/** A restarted backend has nothing from a source that is down, so what the app had from it stays. */
export function withKeptItems<Item extends { id: string; source?: string }>(
  answer: Answer<Item>,
  last: Answer<Item> | undefined,
): Answer<Item> {
  const waiting = answer.sources?.filter(({ state }) => state === 'waiting');
  const incomplete = answer.stale && (waiting ? waiting.length > 0 : answer.updatedAt === null);
  if (!incomplete || last?.origin !== answer.origin) return answer;

  const given = new Set(answer.items.map(({ id }) => id));
  const kept = last.items.filter(
    ({ id, source }) => !given.has(id) && (waiting?.some(({ name }) => name === source) ?? true),
  );
  return { ...answer, updatedAt: last.updatedAt, items: [...answer.items, ...kept] };
}
