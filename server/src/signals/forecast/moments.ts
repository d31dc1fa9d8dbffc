import type { FeedWindow } from './feedWindow.ts';
import type { Moment, PastMoment } from './history.ts';

/** A smaller move in the feed's window is rounding. */
const MOVE_MS = 1_000;
const MOMENTS_PER_PHASE = 16;

function moved(before: number | null, now: number | null, allowedLaterMs = 0) {
  if (before === null || now === null) return before !== now;
  return now < before - MOVE_MS || now > before + MOVE_MS + allowedLaterMs;
}

/** Cuts one phase into moments. */
export class Moments {
  /** Null when the present moment began unseen. */
  current: Moment | null = null;
  private latest: Moment | null = null;
  private readonly past: PastMoment[] = [];
  private minEnd: number | null = null;
  private minEndAt = 0;

  /** `timed` says whether a change would have been seen promptly. True if a moment begins. */
  follow(at: number, stage: number, { minEnd, maxEnd, tight }: FeedWindow, timed: boolean) {
    const setting = 2 * stage + Number(tight);
    // An earliest end that only keeps pace with the clock is a green being extended: nothing new.
    const begins =
      this.latest?.setting !== setting ||
      moved(this.latest.maxEnd, maxEnd) ||
      moved(this.minEnd, minEnd, at - this.minEndAt);
    this.minEnd = minEnd;
    this.minEndAt = at;
    if (!begins) return false;

    if (timed) this.close(at);
    this.latest = { setting, from: at, minEnd, maxEnd };
    this.current = timed ? this.latest : null;
    return true;
  }

  /** Ends the present moment, and gives those so far, newest first. */
  close(until: number): readonly PastMoment[] {
    if (this.current) this.past.unshift({ ...this.current, until });
    this.past.splice(MOMENTS_PER_PHASE);
    return this.past;
  }
}
