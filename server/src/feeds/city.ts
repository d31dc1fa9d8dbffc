import { BOUNDS } from '@tla/city';
import { text } from 'node:stream/consumers';
import type { CityFeeds } from '../backend.ts';
import type { Log } from '../log.ts';
import { mergeAlerts } from './alerts.ts';
import { readIncidents, type Incidents } from './datex/incidents.ts';
import { offFeed } from '../feedHealth.ts';
import { poll, type Source } from './polledFeed.ts';
import { readCarParks } from './vigo/carParks.ts';
import { followJams } from './vigo/jams.ts';
import { readTraffic } from './vigo/traffic.ts';
import { followTravelTimes } from './vigo/travelTimes.ts';
import { zonesFromFile } from './zonesFile.ts';

/** A feed with no setting is off. */
interface CitySettings {
  carParksUrl?: string;
  trafficUrl?: string;
  incidentsUrl?: string;
  zonesFile?: string;
}

/** Starts the feeds without waiting for them, so that a slow source cannot delay the signals. */
export async function liveCityFeeds(settings: CitySettings, log: Log): Promise<CityFeeds> {
  // Read first: if it throws, no timer is left running.
  const zones = settings.zonesFile ? await zonesFromFile(settings.zonesFile, log) : undefined;
  const start = <Content>(url: string | undefined, source: Omit<Source<Content>, 'url'>) =>
    url ? poll({ ...source, url }, log) : undefined;

  const carParks = start(settings.carParksUrl, {
    name: 'car parks',
    everyMs: 30_000,
    timeoutMs: 10_000,
    maxBytes: 1e6,
    read: async (body, now) => readCarParks(await text(body), now),
  });
  const traffic = start(settings.trafficUrl, {
    name: 'traffic',
    everyMs: 30_000,
    timeoutMs: 10_000,
    maxBytes: 5e6,
    read: async (body, now) => readTraffic(await text(body), now),
  });
  const incidents = start(settings.incidentsUrl, {
    name: 'incidents',
    everyMs: 60_000,
    timeoutMs: 30_000,
    maxBytes: 32e6,
    read: (body, now, last?: Incidents) => readIncidents(body, BOUNDS, now, last?.alerts),
  });

  return {
    zones: zones ?? offFeed(),
    carParks: carParks?.feed((items) => items) ?? offFeed(),
    travelTimes: traffic?.feed(followTravelTimes()) ?? offFeed(),
    alerts: mergeAlerts({
      incidents: {
        ...(incidents?.feed(({ alerts }) => alerts) ?? offFeed()),
        credit: () => incidents?.content()?.credit,
      },
      traffic: traffic?.feed(followJams()) ?? offFeed(),
    }),
    async close() {
      await Promise.all([carParks, traffic, incidents].map((poller) => poller?.close()));
    },
  };
}
