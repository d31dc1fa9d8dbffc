import type { EventOf } from '@tla/core';
import type { LocationObject } from 'expo-location';
import { Platform } from 'react-native';
import { now } from './clock';

/** No phone delivers a steady stream of fixes this late: its clock differs from the satellites'. */
const WRONG_CLOCK_MS = 2_500;
const STEADY_WITHIN_MS = 500;
/** A fix stamped further back than this follows a change of clock, and is no duplicate. */
const DUPLICATE_WITHIN_MS = 5_000;

/** iOS gives -1 for an unknown value and browsers null, as the core expects. Android gives 0. */
function readings({ speed, heading, accuracy }: LocationObject['coords']) {
  const zeroIsUnknown = Platform.OS === 'android';
  return {
    speedMs: speed,
    // Browsers give NaN at a standstill.
    headingDeg: Number.isNaN(heading) || (zeroIsUnknown && speed === 0) ? null : heading,
    accuracyM: zeroIsUnknown && accuracy === 0 ? null : accuracy,
  };
}

/** Turns locations into fixes. Gives null for one that the watch and the task both delivered. */
export function fixReader() {
  let last = { timestamp: -Infinity, lagMs: Infinity };
  let clockErrorMs = 0;

  return ({ coords, timestamp }: LocationObject): EventOf<'fix'> | null => {
    const sinceLastMs = timestamp - last.timestamp;
    if (sinceLastMs <= 0 && sinceLastMs > -DUPLICATE_WITHIN_MS) return null;

    const lagMs = Date.now() - timestamp;
    const steady = Math.abs(lagMs - last.lagMs) < Math.min(STEADY_WITHIN_MS, sinceLastMs / 2);
    if (lagMs < WRONG_CLOCK_MS) clockErrorMs = 0;
    else if (steady) clockErrorMs = Math.min(lagMs, last.lagMs);
    last = { timestamp, lagMs };

    const at = now();
    const takenAt = at - Math.max(0, lagMs - clockErrorMs);
    return {
      type: 'fix',
      at,
      takenAt,
      lat: coords.latitude,
      lon: coords.longitude,
      ...readings(coords),
    };
  };
}
