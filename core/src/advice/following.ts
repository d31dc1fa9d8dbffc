import { REACH_M } from '../matching/corridor.ts';
import { kmhToMs } from '../model/driver.ts';
import type { LightAhead, Situation } from './decision.ts';
import { SLOWEST_ADVICE_MS } from './figures.ts';
import { currentGreen, nextGreen, type Green } from './greens.ts';
import { longestSeconds, ROLLING_SECONDS, secondsUntilClear } from './waiting.ts';

const SEARCH_STEP_MS = kmhToMs(1);
/** A plan under way is given up only when it falls this much further short, or the words would flicker. */
const PERSISTENCE_SECONDS = 2;

/** Until the following light comes into reach nothing is advised, so drivers go back to the limit. */
function longestBetweenSeconds(betweenM: number, entryMs: number, { limitKmh }: LightAhead) {
  if (betweenM <= REACH_M) return longestSeconds(betweenM, entryMs);
  const limitMs = kmhToMs(limitKmh);
  return (betweenM - REACH_M) / limitMs + longestSeconds(REACH_M, limitMs);
}

/** The highest speed from which the road between can still use up the following light's wait. */
export function paceForFollowingMs(first: Green, { light, following, previous }: Situation) {
  const next = following && nextGreen(following.outlook);
  if (!following || !next) return Infinity;
  const betweenM = following.distanceM - light.distanceM;
  const secondsToLine = (speedMs: number) => Math.max(first.opensIn, light.distanceM / speedMs);
  const latestSeconds = (speedMs: number) =>
    secondsToLine(speedMs) + longestBetweenSeconds(betweenM, speedMs, following);

  const limitMs = kmhToMs(light.limitKmh);
  const soonestSeconds = secondsToLine(limitMs) + betweenM / kmhToMs(following.limitKmh);
  const green = currentGreen(following.outlook);
  if (green && soonestSeconds <= green.closesIn) return Infinity;

  const underWay = previous?.advice?.kind === 'atMost';
  const slackSeconds = ROLLING_SECONDS + (underWay ? PERSISTENCE_SECONDS : 0);
  const stopsAnyway = latestSeconds(SLOWEST_ADVICE_MS) + slackSeconds < next.opensIn;
  if (stopsAnyway) return Infinity;

  const clearIn = secondsUntilClear(next, following);
  const tooSoon = (speedMs: number) => latestSeconds(speedMs) < clearIn;
  if (!tooSoon(limitMs)) return Infinity;
  let speedMs = limitMs;
  while (speedMs > SLOWEST_ADVICE_MS && tooSoon(speedMs)) speedMs -= SEARCH_STEP_MS;
  return speedMs;
}
