import { agree, RIGHT_WITHIN_MS } from './contract.ts';
import type { History, RecalledInterval } from './history.ts';
import type { Interval } from './intervals.ts';
import { changeChance, justChangedChance, planWeights } from './planChange.ts';

/** The weight of a past phase that never went through the present stage. */
const OTHER_STAGE_WEIGHT = 0.1;
/** The chance that a feed with no record breaks one of its times. */
const UNTRIED_BREACH = 0.02;

/** The times that a phase's end may follow from. Each is null if not known. */
export interface Marks extends Pick<Interval, 'minEnd' | 'maxEnd' | 'likelyEnd'> {
  phaseStart: number | null;
  intervalStart: number | null;
}

/** A past phase, in an interval like the present one. Its marks count from the phase's `end`. */
export interface Precedent extends Marks {
  phaseStart: number;
  intervalEnd: number;
  end: number;
  weight: number;
}

/** The chance that each of the feed's times is broken by more than 2 s. */
export type Breaches = Record<'minEnd' | 'maxEnd' | 'likelyEnd', number>;

/** Whether a time that the feed gave, counted from the true end, was broken. */
export const BREAKS = {
  minEnd: (ms: number) => ms > RIGHT_WITHIN_MS,
  maxEnd: (ms: number) => ms < -RIGHT_WITHIN_MS,
  likelyEnd: (ms: number) => !agree(ms, 0),
};

/** A history weighed by how far each phase still holds. It stands until the history grows. */
export class Precedents {
  readonly feedTurnedChance: number;
  private readonly weights: number[];
  private readonly breachesOf: Record<'tight' | 'wide', Breaches>;

  constructor(private readonly history: History) {
    const { starts } = history;
    const intervals = history.intervalsTimedByFeed();
    // A feed that starts to err is as much of a change as a new plan.
    const feedErrors = starts.map(() => 0);
    for (const { age, tight, minEnd, likelyEnd } of intervals) {
      feedErrors[age] = (tight ? minEnd : likelyEnd) ?? feedErrors[age]!;
    }
    const byFeed = feedErrors.some(Boolean) ? planWeights(feedErrors, starts) : [];
    const weights = history.weights().map((weight, age) => Math.min(weight, byFeed[age] ?? 1));

    const breach = (mark: keyof Breaches, tight: boolean) => {
      let [broken, given] = [UNTRIED_BREACH, 1];
      for (const interval of intervals) {
        const ms = interval[mark];
        if (ms === null || interval.tight !== tight) continue;
        given += weights[interval.age]!;
        if (BREAKS[mark](ms)) broken += weights[interval.age]!;
      }
      return broken / given;
    };
    const breaches = (tight: boolean) => ({
      minEnd: breach('minEnd', tight),
      maxEnd: breach('maxEnd', tight),
      likelyEnd: breach('likelyEnd', tight),
    });
    this.feedTurnedChance = justChangedChance(byFeed);
    this.weights = weights;
    this.breachesOf = { tight: breaches(true), wide: breaches(false) };
  }

  /** The feed's record with windows of this kind. */
  breaches(tight: boolean) {
    return this.breachesOf[tight ? 'tight' : 'wide'];
  }

  /** The chance that the plan has changed since the newest of them. */
  outdatedChance(at: number) {
    return this.weights.length > 0 ? changeChance(at - this.history.endOf(0)) : 0;
  }

  /**
   * One precedent for each past phase, so that none counts twice. Of its intervals in the present
   * stage, it gives the one that began nearest to the same time in the phase.
   */
  like({ stage, tight }: Interval, present: Marks): Precedent[] {
    const { history } = this;
    const intoPhaseMs = (present.intervalStart ?? 0) - (present.phaseStart ?? 0);
    const apartMs = ({ age, start }: RecalledInterval) =>
      Math.abs(history.lengths[age]! + (start ?? 0) - intoPhaseMs);
    const nearest = this.weights.map((): RecalledInterval | null => null);
    for (const interval of history.intervalsIn(stage)) {
      const rival = nearest[interval.age];
      if (interval.tight === tight && (!rival || apartMs(interval) < apartMs(rival))) {
        nearest[interval.age] = interval;
      }
    }
    return nearest.map((interval, age) => ({
      phaseStart: -history.lengths[age]!,
      intervalStart: interval?.start ?? null,
      intervalEnd: interval?.end ?? 0,
      minEnd: interval?.minEnd ?? null,
      maxEnd: interval?.maxEnd ?? null,
      likelyEnd: interval?.likelyEnd ?? null,
      end: history.endOf(age),
      weight: this.weights[age]! * (interval ? 1 : OTHER_STAGE_WEIGHT),
    }));
  }
}
