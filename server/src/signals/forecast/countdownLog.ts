import { SURE_CONFIDENCE } from '@tla/core';
import type { MarkedCountdown } from './calibration.ts';
import { agree } from './contract.ts';
import type { Outlook } from './outlook.ts';
import { LONG_COUNTDOWN_SECONDS } from './scorer.ts';

/** Bounds the memory of a phase that rests. */
const ENTRIES_KEPT = 128;

type Countdown = Pick<Outlook['countdown'], 'likeliest' | 'risk'>;

/** One phase's countdowns, hidden ones too, kept until its end shows which were right. */
export class CountdownLog {
  private readonly entries: (Countdown & { from: number; until: number })[] = [];

  add(at: number, { likeliest, risk }: Countdown) {
    const last = this.entries.at(-1);
    if (last) last.until = Math.min(last.until, at);
    if (risk > 1 - SURE_CONFIDENCE) return;
    this.entries.push({ likeliest, risk, from: at, until: Infinity });
    if (this.entries.length > ENTRIES_KEPT) this.entries.shift();
  }

  mark(end: number): MarkedCountdown[] {
    return this.entries.flatMap(({ likeliest, risk, from, until }) => {
      const mark = { risk, right: agree(likeliest, end) };
      const seconds = (Math.min(until, end) - from) / 1000;
      const beyondShort = (likeliest - from) / 1000 - LONG_COUNTDOWN_SECONDS;
      const longSeconds = Math.min(seconds, Math.max(0, beyondShort));
      return [
        { ...mark, lead: 'long', seconds: longSeconds },
        { ...mark, lead: 'short', seconds: seconds - longSeconds },
      ];
    });
  }
}
