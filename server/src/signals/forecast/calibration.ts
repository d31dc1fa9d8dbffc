import type { ForecastScore } from './contract.ts';

/** The record fades over about this long. */
const MEMORY_MS = 10_800_000;

/** The goals are the shares that may be wrong. They leave room under the 1% that is promised. */
const CALLS = {
  green: { goal: 0.006, firstRisk: 0.02 },
  other: { goal: 0.008, firstRisk: 0.05 },
};
/** A call's risk doubles for this many wrong calls to spare, and stays within a factor of two. */
const CALLS_PER_DOUBLING = 100;

const COUNTDOWN_GOAL = 0.05;
/** A countdown's risk is in whole percent. The most is the specification's confidence of 0.7. */
const LEAST_PERCENT = 11;
const MOST_PERCENT = 30;
/** Each percent of risk is taken to have been true for this long, which holds a short record back. */
const PRIOR_SECONDS = 50;

/** The most chance of being wrong that one claim of each kind may carry. */
export type Risks = Record<'greenCall' | 'otherCall' | 'shortCountdown' | 'longCountdown', number>;

/** A countdown that was shown or could have been, once the light has changed. */
export interface MarkedCountdown {
  lead: 'short' | 'long';
  /** Its own estimate of the chance that it was wrong. */
  risk: number;
  seconds: number;
  right: boolean;
}

/** Adaptive conformal inference: the risk follows the wrong calls that the goal has to spare. */
class CallRecord {
  private spare = 0;

  constructor(private readonly policy: { goal: number; firstRisk: number }) {}

  risk() {
    const doublings = Math.max(-1, Math.min(1, this.spare / CALLS_PER_DOUBLING));
    return this.policy.firstRisk * 2 ** doublings;
  }

  add(made: number, right: number) {
    this.spare += this.policy.goal * made - (made - right);
  }

  fade(kept: number) {
    this.spare *= kept;
  }
}

/** A reliability table: how countdowns of each risk turned out, whether they were shown or not. */
class CountdownRecord {
  /** The wrong seconds that the goal allows, less those that there were. */
  private readonly spareByPercent = new Float64Array(MOST_PERCENT);

  /** The highest risk at which the record would have met its goal. */
  risk() {
    let [spare, allowed] = [0, LEAST_PERCENT];
    this.spareByPercent.forEach((own, percent) => {
      spare += own + PRIOR_SECONDS * (COUNTDOWN_GOAL - percent / 100);
      if (spare >= 0) allowed = Math.max(allowed, percent + 1);
    });
    return allowed / 100;
  }

  add({ risk, seconds, right }: MarkedCountdown) {
    const spare = seconds * (COUNTDOWN_GOAL - Number(!right));
    const percent = Math.max(0, Math.floor(100 * risk));
    if (percent < MOST_PERCENT) this.spareByPercent[percent]! += spare;
  }

  fade(kept: number) {
    this.spareByPercent.forEach((spare, percent, table) => (table[percent] = spare * kept));
  }
}

/**
 * Sets the risk allowed in each kind of claim from the record of that kind. Long countdowns have
 * their own, so that the easy last seconds cannot hide them. A city's crossings share one
 * calibration, because each alone errs too seldom to measure its own rate.
 */
export class Calibration {
  private readonly records = {
    green: new CallRecord(CALLS.green),
    other: new CallRecord(CALLS.other),
    short: new CountdownRecord(),
    long: new CountdownRecord(),
  };
  private notedAt = -Infinity;

  risks(): Risks {
    const { green, other, short, long } = this.records;
    return {
      greenCall: green.risk(),
      otherCall: other.risk(),
      shortCountdown: short.risk(),
      longCountdown: long.risk(),
    };
  }

  noteCalls(at: number, score: ForecastScore) {
    this.fadeTo(at);
    this.records.green.add(score.calledGreen, score.calledGreenRight);
    // The other calls may use what the calls of green leave of the goal for all.
    this.records.other.add(score.called, score.calledRight);
  }

  noteCountdowns(at: number, countdowns: readonly MarkedCountdown[]) {
    this.fadeTo(at);
    for (const countdown of countdowns) this.records[countdown.lead].add(countdown);
  }

  private fadeTo(at: number) {
    // Crossings' clocks differ a little, so `at` may go back.
    if (at <= this.notedAt) return;
    const kept = Math.exp((this.notedAt - at) / MEMORY_MS);
    for (const record of Object.values(this.records)) record.fade(kept);
    this.notedAt = at;
  }
}
