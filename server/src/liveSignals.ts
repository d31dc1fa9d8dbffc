import type { SignalSource } from './backend.ts';
import type { Log } from './log.ts';
import type { BackendSettings } from './settings.ts';
import { PipelineSource } from './signals/source.ts';
import type { Rejection, RejectionReason } from './signals/decode/rejection.ts';
import { keepInDataDir } from './storage/dataDir.ts';
import { subscribe } from './signals/transport/broker.ts';
import { watchClockSteps } from './clockSteps.ts';
import { followCrossingsFile } from './signals/layout/drawing/crossingsFile.ts';
import { readUncoveredLights } from './signals/layout/uncoveredLightsFile.ts';

const LOG_EVERY_MS = 60_000;

/** A bad controller sends ten messages a second, so each reason is logged once a minute. */
function faultLogger(log: Log) {
  const loggedAt = new Map<RejectionReason, number>();
  return ({ reason, detail }: Rejection) => {
    if (performance.now() - (loggedAt.get(reason) ?? -Infinity) < LOG_EVERY_MS) return;
    loggedAt.set(reason, performance.now());
    log.warn({ reason, detail }, 'Rejected a signal message; /status has the totals.');
  };
}

/** The city's signals from its broker. With no `MQTT_URL` the feed is off. */
export async function liveSignals(settings: BackendSettings, log: Log): Promise<SignalSource> {
  const { MQTT_URL, DATA_DIR, CROSSINGS_FILE, UNCOVERED_LIGHTS_FILE } = settings;
  const uncovered = UNCOVERED_LIGHTS_FILE
    ? await readUncoveredLights(UNCOVERED_LIGHTS_FILE, log)
    : [];
  const source = new PipelineSource(MQTT_URL ? 'live' : 'none', uncovered, faultLogger(log));
  const stopFollowing = CROSSINGS_FILE
    ? await followCrossingsFile(CROSSINGS_FILE, source, log)
    : null;
  if (!MQTT_URL) {
    log.warn('MQTT_URL is not set, so the signal feed is off.');
    return Object.assign(source, { close: async () => stopFollowing?.() });
  }
  if (!DATA_DIR) log.warn('DATA_DIR is not set, so a restart forgets crossings and learning.');
  const store = DATA_DIR ? await keepInDataDir(DATA_DIR, source, log) : null;

  // Otherwise an old colour would look new when the clock reached its time again.
  const checkClock = watchClockSteps(() => {
    log.warn("The server's clock was set back, so every light is unknown until its next message.");
    source.pipeline.forgetLights();
  });

  function onMessage(payload: Buffer, retained: boolean) {
    checkClock();
    const { mapChanged } = source.take(payload, { receivedAt: Date.now(), retained });
    if (mapChanged) void store?.saveCrossings();
  }
  const link = subscribe({ ...settings, MQTT_URL }, onMessage, log);

  return {
    crossings: source.crossings,
    signals(crossingIds, now) {
      checkClock();
      return source.signals(crossingIds, now);
    },
    report: () => source.report(),
    health() {
      checkClock();
      const health = source.health();
      const lastError = link.fault();
      if (!lastError) return health;
      return { ...health, state: health.state === 'ok' ? 'stale' : health.state, lastError };
    },
    saveError: store?.fault,
    async close() {
      stopFollowing?.();
      await link.close();
      await store?.close();
    },
  };
}
