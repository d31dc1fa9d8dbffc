import { usePrefetchQuery } from '@tanstack/react-query';
import { useResource } from './resource';
import { resourceQuery } from './resources';

export { queryClient } from './client';
export type { Freshness } from './freshness';
export { missingData, type MissingData } from './missingData';
export { isDemo, missingFrom, watchResource, type Resource } from './resource';

export const useCrossings = (watching?: boolean) => useResource('crossings', watching);
export const useAlerts = (watching?: boolean) => useResource('alerts', watching);
export const useZones = (watching?: boolean) => useResource('zones', watching);
export const useTravelTimes = (watching?: boolean) => useResource('travelTimes', watching);
export const useCarParks = (watching?: boolean) => useResource('carParks', watching);

/** The map loads every other list. With this one too, Info opens with its rows. */
export const usePrefetchTravelTimes = () => usePrefetchQuery(resourceQuery('travelTimes'));
