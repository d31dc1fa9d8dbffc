import type { Bounds } from '@tla/city';
import type { Place } from '@tla/core';

const clamp = (value: number, low: number, high: number) => Math.min(Math.max(value, low), high);

/** The shares of the way from `start` to `end` between which a coordinate is within its limits. */
function sharesWithin(start: number, end: number, low: number, high: number): [number, number] {
  if (start === end) return start >= low && start <= high ? [0, 1] : [1, 0];
  const [atLow, atHigh] = [(low - start) / (end - start), (high - start) / (end - start)];
  return [Math.min(atLow, atHigh), Math.max(atLow, atHigh)];
}

/** The two ends of what lies inside `bounds`, or none, by Liang–Barsky clipping. */
export function clipSegment(from: Place, to: Place, { south, west, north, east }: Bounds): Place[] {
  const [latIn, latOut] = sharesWithin(from.lat, to.lat, south, north);
  const [lonIn, lonOut] = sharesWithin(from.lon, to.lon, west, east);
  const [enters, leaves] = [Math.max(0, latIn, lonIn), Math.min(1, latOut, lonOut)];
  if (enters >= leaves) return [];
  // Rounding must not leave an end just outside.
  return [enters, leaves].map((share) => ({
    lat: clamp(from.lat + share * (to.lat - from.lat), south, north),
    lon: clamp(from.lon + share * (to.lon - from.lon), west, east),
  }));
}
