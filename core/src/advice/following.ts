import { REACH_M } from '../matching/corridor.ts';
import { kmhToMps, type Vehicle } from '../model/driver.ts';
import { longestSeconds } from './arrival.ts';
import type { LightAhead, Situation } from './decision.ts';
import { SLOWEST_ADVICE_MPS } from './figures.ts';
import { currentGreen, nextGreen, type Green } from './greens.ts';
import { rollingSeconds, secondsUntilClear } from './waiting.ts';

const SEARCH_STEP_MPS = kmhToMps(1);
/** A plan under way is given up only when it falls this much further short, or the words would flicker. */
const PERSISTENCE_SECONDS = 2;

/** Until the following light comes into reach nothing is advised, so drivers go back to the limit. */
function longestBetweenSeconds(
  betweenM: number,
  entryMps: number,
  { limitKmh }: LightAhead,
  vehicle: Vehicle,
) {
  if (betweenM <= REACH_M) return longestSeconds(betweenM, entryMps, vehicle);
  const limitMps = kmhToMps(limitKmh);
  return (betweenM - REACH_M) / limitMps + longestSeconds(REACH_M, limitMps, vehicle);
}

/** The highest speed from which the road between can still use up the following light's wait. */
export function speedForFollowingMps(first: Green, situation: Situation) {
  const { light, following, vehicle, previous } = situation;
  const next = following && nextGreen(following);
  if (!following || !next || next.closesIn < next.opensIn) return Infinity;
  const betweenM = following.distanceM - light.distanceM;
  const secondsToLine = (speedMps: number) => Math.max(first.opensIn, light.distanceM / speedMps);
  const latestSeconds = (speedMps: number) =>
    secondsToLine(speedMps) + longestBetweenSeconds(betweenM, speedMps, following, vehicle);

  const limitMps = kmhToMps(light.limitKmh);
  const soonestSeconds = secondsToLine(limitMps) + betweenM / kmhToMps(following.limitKmh);
  const green = currentGreen(following);
  if (green && soonestSeconds <= green.closesIn) return Infinity;

  const underWay = previous?.advice?.kind === 'atMost';
  const slackSeconds = rollingSeconds(vehicle) + (underWay ? PERSISTENCE_SECONDS : 0);
  const stopsAnyway = latestSeconds(SLOWEST_ADVICE_MPS) + slackSeconds < next.opensIn;
  if (stopsAnyway) return Infinity;

  const clearIn = secondsUntilClear(next, following);
  const tooSoon = (speedMps: number) => latestSeconds(speedMps) < clearIn;
  if (!tooSoon(limitMps)) return Infinity;
  let speedMps = limitMps;
  while (speedMps > SLOWEST_ADVICE_MPS && tooSoon(speedMps)) speedMps -= SEARCH_STEP_MPS;
  return speedMps;
}
