import { useResource } from './resource';

export { queryClient } from './client';
export type { Freshness } from './freshness';
export { missingData, type MissingData } from './missingData';
export { isDemo, missingFrom, watchResource, type Resource } from './resource';

export const useCrossings = (watching?: boolean) => useResource('crossings', watching);
export const useAlerts = (watching?: boolean) => useResource('alerts', watching);
export const useZones = (watching?: boolean) => useResource('zones', watching);
export const useTravelTimes = (watching?: boolean) => useResource('travelTimes', watching);
export const useCarParks = (watching?: boolean) => useResource('carParks', watching);
