import type { FastifyInstance } from 'fastify';
import { Counter, Gauge, Registry } from 'prom-client';
import type { Backend } from '../../backend.ts';
import { healthByFeed } from '../healthByFeed.ts';

/** The feeds keep their own totals, so each scrape copies them into metrics made for it. */
function measure(backend: Backend) {
  const registry = new Registry();
  const options = (name: string, help: string, labelNames: string[]) => ({
    name: `tla_${name}`,
    help,
    labelNames,
    registers: [registry],
  });
  const gauge = (name: string, help: string, ...labels: string[]) =>
    new Gauge(options(name, help, labels));
  const counter = (name: string, help: string, ...labels: string[]) =>
    new Counter(options(`${name}_total`, help, labels));

  const up = gauge('feed_up', '1 while a feed that is on is current.', 'feed');
  const age = gauge('feed_age_seconds', "Time since the source's own time.", 'feed');
  const skipped = counter('feed_rejected', 'Rows or messages skipped.', 'feed');
  for (const [feed, { state, updatedAt, rejected }] of Object.entries(healthByFeed(backend))) {
    if (state === 'off') continue;
    up.set({ feed }, state === 'ok' ? 1 : 0);
    skipped.inc({ feed }, rejected);
    if (updatedAt) age.set({ feed }, (Date.now() - Date.parse(updatedAt)) / 1000);
  }
  gauge('saves_failing', '1 while the latest save to DATA_DIR has failed.').set(
    backend.signals.saveError?.() ? 1 : 0,
  );
  gauge('resident_memory_bytes', 'Memory in use.').set(process.memoryUsage.rss());

  const report = backend.signals.report?.();
  if (!report) return registry;
  counter('signal_messages', 'Signal messages received.').inc(report.messages);
  const reasons = counter('signal_messages_rejected', 'Signal messages not used.', 'reason');
  for (const [reason, count] of Object.entries(report.rejected)) reasons.inc({ reason }, count);
  gauge('crossings', 'Crossings from a MAP or the crossings file.').set(report.crossings);
  gauge('crossings_silent', 'Crossings silent for 10 s.').set(report.silentCrossings.length);
  const faults = gauge('crossing_faults', 'Crossings that have each kind of fault.', 'kind');
  for (const { kind } of report.faults) faults.inc({ kind });

  const { readings, shown, right } = report.countdowns;
  counter('countdown_readings', 'Red and green readings whose phase has ended.').inc(readings);
  counter('countdowns_shown', 'Readings with a countdown sure enough to show.').inc(shown);
  counter('countdowns_right', 'Shown countdowns that were right within 2 s.').inc(right);
  gauge('countdowns_shown_ratio', 'Shown, of all readings.').set(shown / Math.max(readings, 1));
  gauge('countdowns_right_ratio', 'Right, of those shown.').set(right / Math.max(shown, 1));
  return registry;
}

export function metricsRoute(app: FastifyInstance, backend: Backend, usage: Registry) {
  // With CORS, any page that an operator opens could read it from inside their network.
  app.get('/metrics', { config: { cors: false } }, (_request, reply) => {
    reply.header('cache-control', 'no-store').type(usage.contentType);
    return Registry.merge([measure(backend), usage]).metrics();
  });
}
