import { QueryObserver, useQuery } from '@tanstack/react-query';
import { isDemoOrigin, type Answer, type Origin } from '@tla/core';
import { shallow, useShallow } from 'zustand/shallow';
import { queryClient } from './client';
import { judge, type Judgement, type Polling } from './freshness';
import { missingParts } from './missingData';
import {
  resourceQuery,
  RESOURCES,
  useRealBackend,
  type ItemOf,
  type ResourceName,
} from './resources';

export interface Resource<Item> extends Judgement {
  name: ResourceName;
  /** The same array until its content changes. */
  items: Item[];
  origin: Origin;
  updatedAt: string | null;
  /** The backend's last answer, if there has been one. */
  answer: Answer<Item> | undefined;
}

const NO_ITEMS: never[] = [];

function resourceFrom<Name extends ResourceName>(
  name: Name,
  result: Polling<ItemOf[Name]>,
  realBackend: boolean,
): Resource<ItemOf[Name]> {
  const { bundled, periodMs } = RESOURCES[name];
  const answer = result.data;
  const fallback = realBackend ? undefined : bundled;
  return {
    name,
    items: answer?.items ?? fallback ?? NO_ITEMS,
    origin: answer?.origin ?? (fallback ? 'simulated' : 'none'),
    updatedAt: answer?.updatedAt ?? null,
    ...judge(result, periodMs),
    answer,
  };
}

export const isDemo = ({ origin }: Resource<unknown>) => isDemoOrigin(origin);

/** For the banner of a page that shows these. */
export const missingFrom = (resources: Resource<unknown>[]) =>
  resources.filter(({ failing }) => failing).flatMap(missingParts);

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
