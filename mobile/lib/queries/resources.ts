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
import { queryClient } from './client';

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
  travelTimes: { path: '/travel-times', schema: travelTimesAnswerSchema, periodMs: 60_000 },
  carParks: {
    path: '/car-parks',
    schema: carParksAnswerSchema,
    periodMs: 60_000,
    bundled: snapshot.carParks,
  },
};

const RETRY_MS = 15_000;

/** True once anything has come from a real backend. Bundled data is then never shown. */
export const useRealBackend = create(() => false);

/** The backend is up, but its source has given it nothing yet. */
export const isWaiting = ({ origin, updatedAt, items }: Answer<unknown>) =>
  origin !== 'none' && updatedAt === null && items.length === 0;

async function refresh<Name extends ResourceName>(name: Name): Promise<Answer<ItemOf[Name]>> {
  const { path, schema, bundled } = RESOURCES[name];
  const answer = await fetchAnswer(path, schema);
  const last = queryClient.getQueryData<typeof answer>([name]);
  const real = !isDemoOrigin(answer.origin);
  if (real) useRealBackend.setState(true);

  if (isWaiting(answer)) {
    const sameSource = last?.origin === answer.origin;
    return sameSource ? { ...last, serverTime: answer.serverTime, stale: true } : answer;
  }
  const changed =
    last?.origin !== answer.origin || replaceEqualDeep(last.items, answer.items) !== last.items;
  if (bundled && real && changed) putRecord('copy', name, answer);
  return answer;
}

export const resourceQuery = <Name extends ResourceName>(name: Name) =>
  queryOptions({
    queryKey: [name],
    queryFn: () => refresh(name),
    staleTime: RESOURCES[name].periodMs,
    refetchInterval: ({ state }) =>
      state.error || (state.data && isWaiting(state.data)) ? RETRY_MS : RESOURCES[name].periodMs,
  });

async function loadKeptCopy<Name extends ResourceName>(name: Name) {
  const { schema, bundled } = RESOURCES[name];
  const kept = bundled && (await readRecord('copy', name, schema));
  if (!kept || queryClient.getQueryData([name])) return;
  useRealBackend.setState(true);
  queryClient.setQueryData([name], { ...kept, stale: true }, { updatedAt: 0 });
}

export const loadKeptCopies = () =>
  Promise.all((Object.keys(RESOURCES) as ResourceName[]).map(loadKeptCopy));

export function forgetResources() {
  useRealBackend.setState(false);
  void queryClient.resetQueries();
}
