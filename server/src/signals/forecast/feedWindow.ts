import { SURE_CONFIDENCE } from '@tla/core';
import type { GroupReading } from '../decode/message.ts';

const TIGHT_MS = 3_000;
/** A smaller difference between two of the feed's times is rounding. */
export const ROUNDING_MS = 1_000;

/** The feed's timing for the end of a colour. A tight window is closed up to its midpoint. */
export interface FeedWindow extends Pick<
  GroupReading,
  'minEnd' | 'maxEnd' | 'likelyEnd' | 'likelyConfidence'
> {
  tight: boolean;
}

export const NO_WINDOW: FeedWindow = { minEnd: null, maxEnd: null, likelyEnd: null, tight: false };

/** A feed may time plain red to the start of red with amber, so `preGreenMs` is added to reach green. */
export function feedWindow(reading: GroupReading, preGreenMs: number): FeedWindow {
  const { phase, preGreen, timedToGreen, likelyConfidence } = reading;
  const shift = phase === 'red' && !preGreen && !timedToGreen ? preGreenMs : 0;
  const shifted = (time: number | null) => (time === null ? null : time + shift);
  const likelyEnd = (likelyConfidence ?? 1) < SURE_CONFIDENCE ? null : shifted(reading.likelyEnd);
  let minEnd = shifted(reading.minEnd);
  let maxEnd = shifted(reading.maxEnd);
  let tight = false;
  if (minEnd !== null && maxEnd !== null && maxEnd - minEnd <= TIGHT_MS) {
    tight = maxEnd >= minEnd - ROUNDING_MS;
    if (tight) minEnd = maxEnd = (minEnd + maxEnd) / 2;
    else maxEnd = null;
  }
  return { minEnd, maxEnd, likelyEnd, likelyConfidence, tight };
}
