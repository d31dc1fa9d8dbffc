import type { Backend, FeedHealth } from '../backend.ts';

export const healthByFeed = ({ signals, city }: Backend) =>
  ({
    signals: signals.health(),
    crossings: signals.crossings.health(),
    alerts: city.alerts.health(),
    zones: city.zones.health(),
    travelTimes: city.travelTimes.health(),
    carParks: city.carParks.health(),
  }) satisfies Record<string, FeedHealth>;
