import type { Backend } from './backend.ts';
import type { Log } from './log.ts';
import type { BackendSettings } from './settings.ts';
import { liveCityFeeds } from './feeds/city.ts';
import { liveSignals } from './liveSignals.ts';

/** Starts the feeds that the settings name, and nothing simulated. */
export async function liveBackend(settings: BackendSettings, log: Log): Promise<Backend> {
  const city = await liveCityFeeds(
    {
      carParksUrl: settings.CAR_PARKS_URL,
      trafficUrl: settings.TRAFFIC_URL,
      incidentsUrl: settings.INCIDENTS_URL,
      zonesFile: settings.ZONES_FILE,
    },
    log,
  );
  try {
    return { city, signals: await liveSignals(settings, log) };
  } catch (error) {
    await city.close();
    throw error;
  }
}
