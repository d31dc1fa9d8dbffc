import { distanceM, movePlace, stopLineOf, type Crossing } from '@tla/core';
import Flatbush from 'flatbush';

/** A mapped light this near to a covered stop line is that crossing's own. */
const SAME_LIGHT_M = 40;

/** The lights that no covered crossing accounts for. */
export function lightsApartFrom(covered: readonly Crossing[], lights: readonly Crossing[]) {
  const stopLines = covered.flatMap(({ approaches }) => approaches.map(stopLineOf));
  if (stopLines.length === 0 || lights.length === 0) return lights;
  const index = new Flatbush(stopLines.length);
  for (const { lat, lon } of stopLines) index.add(lon, lat);
  index.finish();

  return lights.filter((light) => {
    const low = movePlace(light, 225, 2 * SAME_LIGHT_M);
    const high = movePlace(light, 45, 2 * SAME_LIGHT_M);
    return index
      .search(low.lon, low.lat, high.lon, high.lat)
      .every((found) => distanceM(light, stopLines[found]!) > SAME_LIGHT_M);
  });
}
