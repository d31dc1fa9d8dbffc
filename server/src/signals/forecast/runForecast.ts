import { RIGHT_WITHIN_MS, SHOWN_CHANCE, type Estimate } from './accuracy.ts';
import type { Claims } from './claims.ts';
import {
  consult,
  LEARNED_CLUES,
  MOMENT_CLUES,
  type LearnedClue,
  type Opinion,
  type Period,
  type Situation,
} from './clues.ts';
import type { FeedWindow } from './feedWindow.ts';
import type { History } from './history.ts';
import { Moments } from './moments.ts';
import type { Ending, Run } from './phaseWatch.ts';

/** How far outside a believed feed's window an end may still fall. */
const GRACE_MS = 1_500;
/** With this many precedents, what a tight window led to in this setting replaces the feed's word. */
const ENOUGH_PRECEDENTS = 4;

/** Two clues that disagree cannot both be right: the surer keeps what the other leaves it. */
function reconcile(estimates: readonly Estimate[]): Estimate | null {
  if (estimates.length === 0) return null;
  const best = estimates.reduce((a, b) => (b.chance > a.chance ? b : a));
  let rival = 0.5;
  for (const { time, chance } of estimates) {
    if (Math.abs(time - best.time) > RIGHT_WITHIN_MS) rival = Math.max(rival, chance);
  }
  const alone = best.chance * (1 - rival);
  return { time: best.time, chance: alone / (alone + rival * (1 - best.chance)) };
}

/** Forecasts the end of one run from every clue, and adds the run to the history when it ends. */
export class RunForecast implements Situation {
  estimate: Estimate | null = null;
  tight = false;
  private readonly moments = new Moments();
  private readonly opinions = new Map<LearnedClue, Opinion>();
  private notBefore = -Infinity;

  constructor(
    readonly run: Run,
    readonly history: History,
    readonly period: Period | null,
    private readonly claims: Claims,
  ) {}

  get moment() {
    return this.moments.current;
  }

  /** `timed` says whether a change just now would have been seen promptly. */
  advance(at: number, stage: number, window: FeedWindow, timed: boolean) {
    const { claims, opinions } = this;
    const { minEnd, maxEnd, likelyEnd, tight } = window;
    this.tight = tight;
    if (this.moments.follow(at, stage, window, timed)) {
      for (const clue of MOMENT_CLUES) opinions.delete(clue);
    }
    claims.failOverdue(at);

    const promised = this.feedEstimate('tight', tight ? minEnd : null, at);
    const likely = this.feedEstimate('likely', likelyEnd, at);
    const believed = (promised?.chance ?? claims.feedTrust) >= SHOWN_CHANCE;
    const notBefore = believed && minEnd !== null ? minEnd - GRACE_MS : -Infinity;
    const notAfter = believed && maxEnd !== null ? maxEnd + GRACE_MS : Infinity;
    // Precedents that the earliest end had ruled out may be back in play.
    if (notBefore < this.notBefore - GRACE_MS) opinions.clear();
    this.notBefore = notBefore;

    const estimates = likely ? [likely] : [];
    for (const clue of LEARNED_CLUES) {
      // This clue is the check on the feed's window, so the window does not bind it.
      const bound = clue !== 'minEnd';
      const { estimate, precedents } = this.opinion(clue, at, bound ? notBefore : -Infinity);
      if (estimate && (!bound || estimate.time <= notAfter)) {
        estimates.push(claims.weigh(clue, estimate, at));
      }
      if (promised && !bound && precedents < ENOUGH_PRECEDENTS) estimates.push(promised);
    }
    this.estimate = reconcile(estimates);
  }

  end(ending: Ending) {
    this.claims.settle(ending);
    const { firstSeen, timed } = this.run;
    if (timed && ending.timed && ending.by > firstSeen) {
      this.history.add(firstSeen, ending.by, this.moments.close(ending.by));
    }
  }

  private feedEstimate(clue: 'tight' | 'likely', time: number | null, at: number) {
    if (time === null || at > time + RIGHT_WITHIN_MS) return null;
    return this.claims.weigh(clue, { time, chance: 1 }, at);
  }

  private opinion(clue: LearnedClue, at: number, notBefore: number) {
    const held = this.opinions.get(clue);
    if (held && at <= held.until && notBefore <= held.soonest) return held;
    const opinion = consult(clue, this, at, notBefore);
    this.opinions.set(clue, opinion);
    return opinion;
  }
}
