import {
  QueryObserver,
  useQuery,
  type QueryObserverResult,
  type QueryState,
} from '@tanstack/react-query';
import { isDemoOrigin, type Answer, type Origin } from '@tla/core';
import { shallow, useShallow } from 'zustand/shallow';
import { queryClient } from './client';
import {
  isWaiting,
  resourceQuery,
  RESOURCES,
  useRealBackend,
  type ItemOf,
  type ResourceName,
} from './resources';

/** Only `fresh` vouches for an empty list. `failed` means that there is no good copy at all. */
export type Freshness = 'loading' | 'fresh' | 'stale' | 'failed' | 'off';

export interface Resource<Item> {
  /** The same array until its content changes. */
  items: Item[];
  origin: Origin;
  updatedAt: string | null;
  freshness: Freshness;
  /** The last request failed, or the device is offline. */
  unreachable: boolean;
  /** The backend's last answer, if there has been one. */
  answer: Answer<Item> | undefined;
}

type Result<Item> = QueryObserverResult<Answer<Item>>;

const NO_ITEMS: never[] = [];
/** A copy that has missed this many polls, as when the app was not looked at, is stale. */
const MISSED_POLLS = 2;

/** With no data, a query clears its error while it tries again. */
export const hasFailed = (query: Pick<QueryState, 'data' | 'status' | 'errorUpdateCount'>) =>
  query.data ? query.status === 'error' : query.errorUpdateCount > 0;

function freshnessOf(result: Result<unknown>, unreachable: boolean, periodMs: number): Freshness {
  const { data, dataUpdatedAt } = result;
  if (!data) return unreachable ? 'failed' : 'loading';
  if (data.origin === 'none') return 'off';
  if (isWaiting(data)) return 'failed';
  const overdue = Date.now() - dataUpdatedAt > MISSED_POLLS * periodMs;
  return data.stale || unreachable || overdue ? 'stale' : 'fresh';
}

function resourceFrom<Name extends ResourceName>(
  name: Name,
  result: Result<ItemOf[Name]>,
  realBackend: boolean,
): Resource<ItemOf[Name]> {
  const { bundled, periodMs } = RESOURCES[name];
  const unreachable = hasFailed(result) || result.isPaused;
  const answer = result.data;
  const fallback = realBackend ? undefined : bundled;
  return {
    items: answer?.items ?? fallback ?? NO_ITEMS,
    origin: answer?.origin ?? (fallback ? 'simulated' : 'none'),
    updatedAt: answer?.updatedAt ?? null,
    freshness: freshnessOf(result, unreachable, periodMs),
    unreachable,
    answer,
  };
}

export const isDemo = ({ origin }: Resource<unknown>) => isDemoOrigin(origin);

/** Polls while mounted, unless `watching` is false. */
export function useResource<Name extends ResourceName>(name: Name, watching = true) {
  const result = useQuery({ ...resourceQuery(name), subscribed: watching }, queryClient);
  const stable = useShallow((realBackend: boolean) => resourceFrom(name, result, realBackend));
  return stable(useRealBackend());
}

/** Polls outside React. Calls `listener` at once and on each change, until it is stopped. */
export function watchResource<Name extends ResourceName>(
  name: Name,
  listener: (resource: Resource<ItemOf[Name]>) => void,
) {
  const observer = new QueryObserver(queryClient, resourceQuery(name));
  let last: Resource<ItemOf[Name]> | undefined;
  const report = () => {
    const resource = resourceFrom(name, observer.getCurrentResult(), useRealBackend.getState());
    if (shallow(resource, last)) return;
    last = resource;
    listener(resource);
  };
  const stops = [observer.subscribe(report), useRealBackend.subscribe(report)];
  report();
  return () => stops.forEach((stop) => stop());
}
