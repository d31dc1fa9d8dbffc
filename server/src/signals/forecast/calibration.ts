import type { ForecastScore } from './contract.ts';

/** The record fades over about this long. */
const MEMORY_MS = 10_800_000;

interface Policy {
  /** The share of claims that may be wrong. */
  goal: number;
  /** The risk with no record, and its limits. */
  first: number;
  least: number;
  most: number;
  /** The risk doubles for each `step` wrong claims that the record has to spare. */
  step: number;
}

/** The goals for calls leave room under the 1% that is promised. */
const POLICIES = {
  greenCall: { goal: 0.006, first: 0.025, least: 0.0125, most: 0.05, step: 100 },
  otherCall: { goal: 0.008, first: 0.05, least: 0.025, most: 0.1, step: 100 },
  shortCountdown: { goal: 0.05, first: 0.11, least: 0.11, most: 0.3, step: 30 },
  longCountdown: { goal: 0.05, first: 0.11, least: 0.11, most: 0.3, step: 100 },
} satisfies Record<string, Policy>;

type Claim = keyof typeof POLICIES;

/** The most chance of being wrong that one claim of each kind may carry. */
export type Risks = Record<Claim, number>;

/**
 * Adaptive conformal inference: the risk allowed in a claim follows the record of its kind. Long
 * countdowns have their own record, so that the easy last seconds cannot hide them. A city's
 * crossings share one calibration, because each alone errs too seldom to measure its own rate.
 */
export class Calibration {
  /** The wrong claims that the goal allows, less those that were made. */
  private readonly spare = { greenCall: 0, otherCall: 0, shortCountdown: 0, longCountdown: 0 };
  private notedAt = -Infinity;

  risks() {
    const risks = Object.entries(POLICIES).map(([claim, { first, least, most, step }]) => {
      const risk = first * 2 ** (this.spare[claim as Claim] / step);
      return [claim, Math.min(most, Math.max(least, risk))];
    });
    return Object.fromEntries(risks) as Risks;
  }

  note(at: number, score: ForecastScore) {
    // Crossings' clocks differ a little, so `at` may go back.
    const kept = Math.exp(Math.min(0, this.notedAt - at) / MEMORY_MS);
    this.notedAt = Math.max(this.notedAt, at);
    const book = (claim: Claim, made: number, right: number) => {
      this.spare[claim] = this.spare[claim] * kept + POLICIES[claim].goal * made - (made - right);
    };
    book('greenCall', score.calledGreen, score.calledGreenRight);
    // The other calls may use what the calls of green leave of the goal for all.
    book('otherCall', score.called, score.calledRight);
    book('shortCountdown', score.shown - score.longShown, score.right - score.longRight);
    book('longCountdown', score.longShown, score.longRight);
  }
}
