import { sameColour } from './aspects.ts';
import { unknownReading, type GroupReading } from './message.ts';

function agreed(first: GroupReading, second: GroupReading): GroupReading {
  if (!sameColour(first, second)) return { ...unknownReading(first), oddity: 'groupSentTwice' };
  if (first.minEnd === second.minEnd && first.maxEnd === second.maxEnd) return first;
  return { ...first, minEnd: null, maxEnd: null, likelyEnd: null };
}

/** Of a group that one message lists twice, only what both entries agree on is kept. */
export function oncePerGroup(readings: readonly GroupReading[]) {
  const byGroup = new Map<number, GroupReading>();
  for (const reading of readings) {
    const earlier = byGroup.get(reading.signalGroup);
    byGroup.set(reading.signalGroup, earlier ? agreed(earlier, reading) : reading);
  }
  return [...byGroup.values()];
}
