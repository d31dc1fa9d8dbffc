import type { Origin } from '@tla/core';
import { isDeepStrictEqual } from 'node:util';
import type { Feed, FeedHealth } from './backend.ts';

/** Keeps one array for as long as the items stay the same, so that routes can cache it. */
export function feedOf<Item>(items: () => Item[], health: () => FeedHealth): Feed<Item> {
  let given: Item[] | undefined;
  let kept: Item[] = [];
  return {
    health,
    read() {
      const latest = items();
      if (latest !== given && !isDeepStrictEqual(latest, kept)) kept = latest;
      given = latest;
      const { origin, state, updatedAt } = health();
      return { origin, updatedAt, stale: state === 'waiting' || state === 'stale', items: kept };
    },
  };
}

export const soundHealth = (origin: Origin, updatedAt: string | null): FeedHealth => ({
  origin,
  state: origin === 'none' ? 'off' : 'ok',
  updatedAt,
  rejected: 0,
  lastError: null,
});

export const fixedFeed = <Item>(items: Item[], health: FeedHealth) =>
  feedOf(
    () => items,
    () => health,
  );

export const offFeed = <Item>() => fixedFeed<Item>([], soundHealth('none', null));

/** One list from several feeds. It is stale when any is, and as old as the oldest. */
export function mergeFeeds<Item>(feeds: Record<string, Feed<Item> | undefined>): Feed<Item> {
  const parts = Object.entries(feeds).flatMap(([name, feed]) => (feed ? { name, feed } : []));
  if (parts.length === 0) return offFeed();

  function health(): FeedHealth {
    const all = parts.map(({ name, feed }) => ({ name, ...feed.health() }));
    const [oldest = null] = all.flatMap(({ updatedAt }) => updatedAt ?? []).sort();
    const errors = all.flatMap(({ name, lastError }) => (lastError ? `${name}: ${lastError}` : []));
    const sound = all.every(({ state }) => state === 'ok');
    return {
      origin: 'live',
      state: oldest === null ? 'waiting' : sound ? 'ok' : 'stale',
      updatedAt: oldest,
      rejected: all.reduce((sum, { rejected }) => sum + rejected, 0),
      lastError: errors.join('; ') || null,
    };
  }
  return feedOf(() => parts.flatMap(({ feed }) => feed.read().items), health);
}
