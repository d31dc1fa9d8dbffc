import type { AlertSource, Answer } from '@tla/core';
import { queryClient } from './client';
import { hasFailed, judge } from './freshness';
import { RESOURCE_NAMES, RESOURCES, type ResourceName } from './resources';

/** What the "Live data unavailable" banner can name. */
export type MissingData = 'connection' | 'signals' | ResourceName | AlertSource;

/** Of a list with several sources, only those that are failing. */
export function missingParts(name: ResourceName, answer: Answer<unknown> | undefined) {
  const down = answer?.sources?.filter(({ state }) => state === 'waiting' || state === 'stale');
  return down?.length ? down.map((source): MissingData => source.name) : [name];
}

/** What is missing at this moment, of the signals and of the lists that are being polled. */
export function missingData(online: boolean, signalsMissing: boolean): MissingData[] {
  const polled = RESOURCE_NAMES.flatMap((name) => {
    const query = queryClient.getQueryCache().find<Answer<unknown>>({ queryKey: [name] });
    return query?.isActive() ? { name, state: query.state } : [];
  });
  const backendGone = polled.length > 0 && polled.every(({ state }) => hasFailed(state));
  if (!online || (backendGone && signalsMissing)) return ['connection'];

  const lists = polled
    .filter(({ name, state }) => judge(state, RESOURCES[name].periodMs).failing)
    .flatMap(({ name, state }) => missingParts(name, state.data));
  return signalsMissing ? ['signals', ...lists] : lists;
}
