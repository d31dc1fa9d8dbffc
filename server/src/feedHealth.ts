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
