import { LATE_AFTER_MS } from '@tla/core';
import { millisecondsInHour } from 'date-fns/constants';
import type { GroupReading, SpatMessage } from '../decode/message.ts';
import type { CrossingState } from '../state/crossingState.ts';

/** Real greens overrun their latest end, but not by this much. */
const FROZEN_AFTER_MS = 10_000;

/** Infinity for another colour, or with none given. A later earliest end does not extend it. */
const latestEndOfGreen = ({ phase, maxEnd }: GroupReading) =>
  phase === 'green' && maxEnd !== null ? maxEnd : Infinity;

/** When a green lapses because the feed runs too late to report its end in time. */
export const lateGreenLapsesAt = (reading: GroupReading, { clock }: CrossingState) =>
  clock.lagMs > LATE_AFTER_MS ? latestEndOfGreen(reading) : Infinity;

/** Greens that are still being sent long after the latest end that comes with them. */
export class FrozenGreens {
  /** The end that each frozen group is stuck at. */
  private readonly ends = new Map<number, number>();

  take({ readings, at }: SpatMessage) {
    for (const reading of readings) {
      const end = latestEndOfGreen(reading);
      const stuckAt = this.ends.get(reading.signalGroup);
      // A mark names no hour, so after 30 minutes the same one reads as an end still to come.
      const sameMark = stuckAt !== undefined && (end - stuckAt) % millisecondsInHour === 0;
      if (sameMark || at - end >= FROZEN_AFTER_MS) this.ends.set(reading.signalGroup, end);
      else this.ends.delete(reading.signalGroup);
    }
  }

  has({ signalGroup }: GroupReading) {
    return this.ends.has(signalGroup);
  }
}
