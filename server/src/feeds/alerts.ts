import { alertSourceSchema, type Alert, type AlertSource, type Credit } from '@tla/core';
import type { Feed, FeedHealth } from '../backend.ts';
import { feedOf, offFeed } from '../feedHealth.ts';

type AlertFeed = Feed<Alert> & { credit?(): Credit | undefined };

/** One list from the alert sources. It is stale when any that is on is, and as old as the oldest. */
export function mergeAlerts(feeds: Record<AlertSource, AlertFeed>): Feed<Alert> {
  const names = alertSourceSchema.options;
  const on = names.filter((name) => feeds[name].health().state !== 'off');
  if (on.length === 0) return offFeed();

  function health(): FeedHealth {
    const all = on.map((name) => ({ name, ...feeds[name].health() }));
    const allAre = (wanted: FeedHealth['state']) => all.every(({ state }) => state === wanted);
    const times = all.map(({ updatedAt }) => updatedAt);
    const errors = all.flatMap(({ name, lastError }) => (lastError ? `${name}: ${lastError}` : []));
    return {
      origin: 'live',
      state: (['ok', 'waiting'] as const).find(allAre) ?? 'stale',
      updatedAt: times.includes(null) ? null : times.sort()[0]!,
      rejected: all.reduce((sum, { rejected }) => sum + rejected, 0),
      lastError: errors.join('; ') || null,
    };
  }

  const sources = () =>
    names.map((name) => {
      const { state, updatedAt } = feeds[name].health();
      return { name, state, updatedAt, credit: feeds[name].credit?.() };
    });
  const merged = feedOf(() => on.flatMap((name) => feeds[name].read().items), health);
  return { health, read: () => ({ ...merged.read(), sources: sources() }) };
}
