import { queryOptions, replaceEqualDeep } from '@tanstack/react-query';
import {
  alertsAnswerSchema,
  carParksAnswerSchema,
  crossingsAnswerSchema,
  isDemoOrigin,
  travelTimesAnswerSchema,
  zonesAnswerSchema,
  type Alert,
  type Answer,
  type CarPark,
  type Crossing,
  type TravelTime,
  type Zone,
} from '@tla/core';
import { snapshot } from '@tla/city/snapshot';
import type { z } from 'zod';
import { create } from 'zustand';
import { fetchAnswer } from '@/lib/api/client';
import { putRecord, readRecord } from '@/lib/storage/records';
import { locatePlaces } from '@/lib/stores/savedPlaces';
import { queryClient } from './client';
import { isWaiting, withKeptItems } from './freshness';

export interface ItemOf {
  crossings: Crossing;
  alerts: Alert;
  zones: Zone;
  travelTimes: TravelTime;
  carParks: CarPark;
}

export type ResourceName = keyof ItemOf;

interface Definition<Item> {
  path: string;
  schema: z.ZodType<Answer<Item>>;
  periodMs: number;
  /** What ships with the app. A resource that has it is also kept on disk for offline use. */
  bundled?: Item[];
  onItems?(items: Item[]): void;
}

export const RESOURCES: { [Name in ResourceName]: Definition<ItemOf[Name]> } = {
  crossings: {
    path: '/crossings',
    schema: crossingsAnswerSchema,
    periodMs: 60_000,
    bundled: snapshot.crossings,
  },
  alerts: { path: '/alerts', schema: alertsAnswerSchema, periodMs: 30_000 },
  zones: { path: '/zones', schema: zonesAnswerSchema, periodMs: 60_000, bundled: snapshot.zones },
  travelTimes: {
    path: '/travel-times',
    schema: travelTimesAnswerSchema,
    periodMs: 60_000,
    onItems: (items) => locatePlaces('travelPoint', items),
  },
  carParks: {
    path: '/car-parks',
    schema: carParksAnswerSchema,
    periodMs: 60_000,
    bundled: snapshot.carParks,
    onItems: (items) => locatePlaces('carPark', items),
  },
};

export const RESOURCE_NAMES = Object.keys(RESOURCES) as ResourceName[];

const RETRY_MS = 15_000;

/** True once anything has come from a real backend. Bundled data is then never shown. */
export const useRealBackend = create(() => false);

async function refresh<Name extends ResourceName>(name: Name): Promise<Answer<ItemOf[Name]>> {
  const { path, schema, bundled, onItems } = RESOURCES[name];
  const fetched = await fetchAnswer(path, schema);
  const last = queryClient.getQueryData<typeof fetched>([name]);
  const answer = withKeptItems(fetched, last);
  onItems?.(answer.items);
  const real = !isDemoOrigin(answer.origin);
  if (real) useRealBackend.setState(true);

  const changed =
    last?.origin !== answer.origin || replaceEqualDeep(last.items, answer.items) !== last.items;
  if (bundled && real && changed && !isWaiting(answer)) putRecord('copy', name, answer);
  return answer;
}

export const resourceQuery = <Name extends ResourceName>(name: Name) =>
  queryOptions({
    queryKey: [name],
    queryFn: () => refresh(name),
    staleTime: RESOURCES[name].periodMs,
    refetchInterval: ({ state }) =>
      state.error || state.data?.stale ? RETRY_MS : RESOURCES[name].periodMs,
  });

async function loadKeptCopy<Name extends ResourceName>(name: Name) {
  const { schema, bundled } = RESOURCES[name];
  const kept = bundled && (await readRecord('copy', name, schema));
  if (!kept || queryClient.getQueryData([name])) return;
  useRealBackend.setState(true);
  queryClient.setQueryData([name], kept, { updatedAt: 0 });
}

export const loadKeptCopies = () => Promise.all(RESOURCE_NAMES.map(loadKeptCopy));

export function forgetResources() {
  useRealBackend.setState(false);
  void queryClient.resetQueries();
}
