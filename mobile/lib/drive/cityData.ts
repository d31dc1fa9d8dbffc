import type { Query } from '@tanstack/react-query';
import type { Alert, Crossing, Zone } from '@tla/core';
import { CALENDAR } from '@tla/city';
import { shallow } from 'zustand/shallow';
import { now } from '@/lib/device/clock';
import { isDemo, queryClient, watchResource, type Resource } from '@/lib/queries';
import { hasFailed } from '@/lib/queries/freshness';
import { resourceQuery } from '@/lib/queries/resources';
import { feedStanding } from './drives';

const GUIDING_RESOURCES = ['crossings', 'zones', 'alerts'] as const;

let crossings: Resource<Crossing> | undefined;
let zones: Resource<Zone> | undefined;

const cityKey = () => [crossings?.items, zones?.items, zones?.origin];
let fedCity = cityKey();

function feedCity() {
  if (!crossings || !zones || shallow(cityKey(), fedCity)) return;
  fedCity = cityKey();
  feedStanding({
    type: 'city',
    ...CALENDAR,
    crossings: crossings.items,
    zones: zones.items,
    zonesOrigin: zones.origin,
  });
}

/** Polls the city's slow feeds into the core, until the returned function is called. */
export function watchCity() {
  feedStanding({ type: 'clock', at: now(), time: new Date().toISOString() });
  const stops = [
    watchResource('crossings', (resource) => {
      crossings = resource;
      feedCity();
    }),
    watchResource('zones', (resource) => {
      zones = resource;
      feedCity();
    }),
    watchResource('alerts', feedAlerts),
  ];
  return () => stops.forEach((stop) => stop());
}

let fedAlerts: unknown;

/** Once for each answer: fed again later, its server time would set the core's clock back. */
function feedAlerts({ answer }: Resource<Alert>) {
  if (!answer || answer === fedAlerts) return;
  fedAlerts = answer;
  feedStanding({ type: 'alerts', at: now(), answer });
}

/** Off screen the queries' own timers do not run, so the drive loop calls this. */
export function refreshCity() {
  for (const name of GUIDING_RESOURCES) {
    void queryClient.prefetchQuery(resourceQuery(name));
  }
}

const failedQueries = {
  type: 'active',
  predicate: ({ state }: Query) => hasFailed(state),
} as const;

/** For when the network comes or goes, so that no list stays "Live" until its next poll. */
export const recheckCity = () => void queryClient.invalidateQueries();

export const retryCity = () =>
  void queryClient.refetchQueries(failedQueries, { cancelRefetch: false });

/** The crossings that a demo drive can use: those of a demo backend that is answering. */
export const demoCrossings = () =>
  crossings?.answer && isDemo(crossings) && !crossings.unreachable ? crossings.items : null;

export const backendIsLive = () => crossings?.answer?.origin === 'live';
