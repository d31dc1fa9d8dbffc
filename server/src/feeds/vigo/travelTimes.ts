import type { TravelTime } from '@tla/core';
import { toInstant } from '../../input/reading.ts';
import { KEY_POINTS } from '@tla/city';
import type { Stretch } from './traffic.ts';

const TREND_WINDOW_MS = 15 * 60_000;
/** A smaller change is the noise of one signal cycle. */
const TREND_SHARE = 0.1;

/** The key points whose whole chain has data. A chain is as old as its oldest stretch. */
export function sumChains(stretches: readonly Stretch[], updatedAt: number) {
  const byName = new Map(stretches.map((stretch) => [stretch.name, stretch]));
  return KEY_POINTS.flatMap(({ chain, ...keyPoint }) => {
    let seconds = 0;
    let oldest = updatedAt;
    for (const name of chain) {
      const stretch = byName.get(name);
      if (!stretch?.seconds) return [];
      seconds += stretch.seconds;
      oldest = Math.min(oldest, stretch.updatedAt ?? oldest);
    }
    const { line } = byName.get(chain.at(-1)!)!;
    const minutes = Math.round(seconds / 6) / 10;
    return { ...keyPoint, ...line.at(line.lengthM), minutes, updatedAt: toInstant(oldest) };
  });
}

export function trendOf(before: number, minutes: number): TravelTime['trend'] {
  if (Math.abs(minutes - before) <= before * TREND_SHARE) return 'flat';
  return minutes > before ? 'up' : 'down';
}

/** Gives each copy's travel times, with a trend against the oldest figure of the last 15 minutes. */
export function followTravelTimes() {
  let history: { id: string; minutes: number; at: number }[] = [];
  return (stretches: readonly Stretch[], updatedAt: number): TravelTime[] => {
    const chains = sumChains(stretches, updatedAt);
    history = history.filter(({ at }) => Math.abs(updatedAt - at) <= TREND_WINDOW_MS);
    if (history.at(-1)?.at !== updatedAt) {
      history.push(...chains.map(({ id, minutes }) => ({ id, minutes, at: updatedAt })));
    }
    return chains.map((chain) => {
      const before = history.find(({ id }) => id === chain.id) ?? chain;
      return { ...chain, trend: trendOf(before.minutes, chain.minutes) };
    });
  };
}
