import { sameColour } from './aspects.ts';
import { unknownReading, type GroupReading, type SpatMessage } from './message.ts';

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

/** The same for a crossing that one message lists twice: `spat` is one of its `entries`. */
export function reconciled(spat: SpatMessage, entries: readonly SpatMessage[]): SpatMessage {
  const twins = entries.filter(
    ({ crossingId, at }) => at === spat.at && crossingId === spat.crossingId,
  );
  if (twins.length === 1) return spat;
  return { ...spat, readings: oncePerGroup(twins.flatMap(({ readings }) => readings)) };
}
