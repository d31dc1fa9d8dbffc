import { ROUNDING_MS, type FeedWindow } from './feedWindow.ts';

/** Bounds the memory of a phase that rests while the other groups cycle. */
const INTERVALS_KEPT = 16;

/** A part of a phase over which the crossing's stage and the feed's window stand still. */
export interface Interval extends FeedWindow {
  /** A digest of which groups show green. */
  stage: number;
  /** Null if it began unseen. */
  start: number | null;
}

export type PastInterval = Interval & { end: number };

function moved(before: number | null, now: number | null, allowedLaterMs = 0) {
  if (before === null || now === null) return before !== now;
  return now < before - ROUNDING_MS || now > before + ROUNDING_MS + allowedLaterMs;
}

/** Cuts one phase into intervals. */
export class Intervals {
  private present: Interval | null = null;
  private readonly past: PastInterval[] = [];
  private minEnd: number | null = null;
  private minEndAt = 0;

  /** `timed` says whether a change would have been seen promptly. Gives the present interval. */
  follow(at: number, stage: number, window: FeedWindow, timed: boolean) {
    const { present } = this;
    const begins =
      present?.stage !== stage ||
      present.tight !== window.tight ||
      moved(present.maxEnd, window.maxEnd) ||
      moved(present.likelyEnd, window.likelyEnd) ||
      // An earliest end that only keeps pace with the clock is a green being extended.
      moved(this.minEnd, window.minEnd, window.tight ? 0 : at - this.minEndAt);
    this.minEnd = window.minEnd;
    this.minEndAt = at;
    if (!begins) return present;

    if (timed) this.close(at);
    this.present = { ...window, stage, start: timed ? at : null };
    return this.present;
  }

  /** Ends the present interval, and gives those so far, newest first. */
  close(end: number): readonly PastInterval[] {
    if (this.present) this.past.unshift({ ...this.present, end });
    this.past.splice(INTERVALS_KEPT);
    return this.past;
  }
}
