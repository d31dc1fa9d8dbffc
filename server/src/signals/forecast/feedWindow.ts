import type { GroupReading } from './contract.ts';

const TIGHT_MS = 3_000;
/** A latest end this far before the earliest is junk, not rounding. */
const CROSSED_MS = 1_000;

/** The feed's timing for the end of a colour. A tight window is closed up to its midpoint. */
export interface FeedWindow {
  minEnd: number | null;
  maxEnd: number | null;
  likelyEnd: number | null;
  tight: boolean;
}

export const NO_WINDOW: FeedWindow = { minEnd: null, maxEnd: null, likelyEnd: null, tight: false };

/** The feed times plain red to the start of red-with-amber, so `preGreenMs` is added to reach green. */
export function feedWindow(reading: GroupReading, preGreenMs: number): FeedWindow {
  const shift = reading.phase === 'red' && !reading.preGreen ? preGreenMs : 0;
  const minEnd = reading.minEnd === null ? null : reading.minEnd + shift;
  const maxEnd = reading.maxEnd === null ? null : reading.maxEnd + shift;
  const likelyEnd = reading.likelyEnd === null ? null : reading.likelyEnd + shift;
  if (minEnd === null || maxEnd === null || maxEnd - minEnd > TIGHT_MS) {
    return { minEnd, maxEnd, likelyEnd, tight: false };
  }
  if (maxEnd < minEnd - CROSSED_MS) return { minEnd, maxEnd: null, likelyEnd, tight: false };
  const midpoint = (minEnd + maxEnd) / 2;
  return { minEnd: midpoint, maxEnd: midpoint, likelyEnd, tight: true };
}
