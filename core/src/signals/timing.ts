import type { Phase } from '../model/signal.ts';

/** One signal as it is known at this moment. Seconds count from now. */
export interface SignalTiming {
  phase: Phase;
  /** To the end of this phase. Null when the timing is unsure or has run out. */
  secondsLeft: number | null;
  /** To the start of the next green. Null when it is not known. */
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
  /** A red whose countdown ran out, with no word since. It may already be green. */
  awaitingGreen: boolean;
}
