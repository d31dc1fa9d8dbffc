import {
  bearingDeg,
  distanceM,
  movePlace,
  stopLineOf,
  toRadians,
  type Approach,
  type Crossing,
  type Place,
} from '@tla/core';
import Flatbush from 'flatbush';

/** Maps put a crossing's own light in its middle or on its far side, up to this far from a stop line. */
const ACROSS_JUNCTION_M = 40;
/** They also put it at the stop line, give or take this much. */
const BEFORE_LINE_M = 15;

function belongsTo(light: Place, nearby: Approach[]) {
  const gapTo = (approach: Approach) => distanceM(light, stopLineOf(approach));
  const [nearest] = nearby.toSorted((a, b) => gapTo(a) - gapTo(b));
  if (!nearest || gapTo(nearest) > ACROSS_JUNCTION_M) return false;
  const offRoadDeg = bearingDeg(light, stopLineOf(nearest)) - nearest.bearingDeg;
  return gapTo(nearest) * Math.cos(toRadians(offRoadDeg)) <= BEFORE_LINE_M;
}

/** The lights that none of these approaches accounts for. */
export function lightsApartFrom(approaches: readonly Approach[], lights: readonly Crossing[]) {
  if (approaches.length === 0 || lights.length === 0) return lights;
  const index = new Flatbush(approaches.length);
  for (const { stopLineLat, stopLineLon } of approaches) index.add(stopLineLon, stopLineLat);
  index.finish();

  return lights.filter((light) => {
    const low = movePlace(light, 225, 2 * ACROSS_JUNCTION_M);
    const high = movePlace(light, 45, 2 * ACROSS_JUNCTION_M);
    const nearby = index.search(low.lon, low.lat, high.lon, high.lat);
    return !belongsTo(
      light,
      nearby.map((found) => approaches[found]!),
    );
  });
}
