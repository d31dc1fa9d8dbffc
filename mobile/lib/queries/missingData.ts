import type { AlertSource, Answer } from '@tla/core';
import { queryClient } from './client';
import { judge } from './freshness';
import { RESOURCE_NAMES, RESOURCES, type ResourceName } from './resources';

/** What the "Live data unavailable" banner can name. */
export type MissingData = 'connection' | 'signals' | ResourceName | AlertSource;

/** Of a list with several sources, only those that are down, unless the backend itself is. */
export function missingParts(list: {
  name: ResourceName;
  unreachable: boolean;
  answer?: Answer<unknown>;
}) {
  const down = list.answer?.sources?.filter(
    ({ state }) => state === 'waiting' || state === 'stale',
  );
  return down?.length && !list.unreachable
    ? down.map(({ name }): MissingData => name)
    : [list.name];
}

/** What is missing at this moment, of the signals and of the lists that are being polled. */
export function missingData(online: boolean, signalsMissing: boolean): MissingData[] {
  const polled = RESOURCE_NAMES.flatMap((name) => {
    const query = queryClient.getQueryCache().find<Answer<unknown>>({ queryKey: [name] });
    if (!query?.isActive()) return [];
    return { name, answer: query.state.data, ...judge(query.state, RESOURCES[name].periodMs) };
  });
  const backendGone = polled.length > 0 && polled.every(({ unreachable }) => unreachable);
  if (!online || (backendGone && signalsMissing)) return ['connection'];

  const lists = polled.filter(({ failing }) => failing).flatMap(missingParts);
  return signalsMissing ? ['signals', ...lists] : lists;
}
