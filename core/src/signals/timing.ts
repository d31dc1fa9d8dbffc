import type { Phase } from '../model/signal.ts';

/** A phase ends within these. The latest is Infinity when only the earliest is known. */
export interface EndBounds {
  earliestSeconds: number;
  latestSeconds: number;
}

/** One signal as it is known at this moment. Seconds count from now. */
export interface SignalTiming {
  phase: Phase;
  /** To the end of this phase, and 0 through its margin. Null when unsure or past the margin. */
  secondsLeft: number | null;
  /** Null unless the feed gave a sure window. */
  window: EndBounds | null;
  /** To the start of the next green, and negative while that is overdue. Null when not known. */
  secondsToGreen: number | null;
  /** Length of the next green. */
  greenSeconds: number | null;
  amberSeconds: number;
  marginSeconds: number;
  /** The feed gave `secondsToGreen` or `greenSeconds`, so advice may plan. */
  plannable: boolean;
  /** How long this approach has been watched showing no green. */
  heldSeconds: number;
  giveWay: boolean;
  /** Why the phase is unknown, when it is. */
  gap: 'noData' | 'stale' | null;
  /** The evidence is over 3 s old. */
  late: boolean;
}

/** What is sure of the phase's end: its countdown, or else its window. */
export const endBounds = ({ secondsLeft, window }: SignalTiming): EndBounds | null =>
  secondsLeft === null ? window : { earliestSeconds: secondsLeft, latestSeconds: secondsLeft };
