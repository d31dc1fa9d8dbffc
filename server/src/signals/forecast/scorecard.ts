import { RIGHT_WITHIN_MS } from './accuracy.ts';

const SAME_END_MS = 100;
/** Past this many different ends in one phase, the rest count as wrong. */
const ENDS_KEPT = 64;

/** What was said during one phase, kept until the phase ends and it can be marked. */
export class Scorecard {
  private readings = 0;
  private shown = 0;
  private readonly ends: { time: number; readings: number }[] = [];

  /** `shownEnd` is null for a reading with no countdown. */
  note(shownEnd: number | null) {
    this.readings += 1;
    if (shownEnd === null) return;
    this.shown += 1;
    const last = this.ends.at(-1);
    if (last && Math.abs(last.time - shownEnd) <= SAME_END_MS) last.readings += 1;
    else if (this.ends.length < ENDS_KEPT) this.ends.push({ time: shownEnd, readings: 1 });
  }

  mark(realEnd: number) {
    const right = this.ends
      .filter(({ time }) => Math.abs(time - realEnd) <= RIGHT_WITHIN_MS)
      .reduce((sum, { readings }) => sum + readings, 0);
    return { readings: this.readings, shown: this.shown, right };
  }
}
