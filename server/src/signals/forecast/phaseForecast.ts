import { SURE_CONFIDENCE } from '@tla/core';
import type { Risks } from './calibration.ts';
import { remainingTime } from './combination.ts';
import { agree, NO_TIMING, type Colour } from './contract.ts';
import { CountdownLog } from './countdownLog.ts';
import type { Cycle } from './cycle.ts';
import type { FeedWindow } from './feedWindow.ts';
import { studyFollowing, type Following } from './following.ts';
import type { History } from './history.ts';
import type { Interval } from './intervals.ts';
import { readOutlook, timingAt, type Outlook } from './outlook.ts';
import type { TrackedPhase } from './phaseTracker.ts';
import { upsetChance } from './planChange.ts';
import { Precedents } from './precedents.ts';

/** To save work, a fixed plan's countdown stands until its earliest end, and others for this share. */
const STANDS_SHARE = 0.33;
/** Just short of the second between two messages. */
const STANDS_AT_LEAST_MS = 900;

/** The crossing, as of one message. */
export interface CrossingMoment {
  at: number;
  /** The time of the message before. */
  heardAt: number;
  stage: number;
  cycle: Cycle;
  /** When one of its greens was last cut short. */
  cutShortAt: number;
}

/** Forecasts the end of one phase. */
export class PhaseForecast {
  readonly countdowns = new CountdownLog();
  private readonly precedents: Precedents;
  private readonly following: Following;
  private outlook: Outlook | null = null;
  private interval: Interval | null = null;
  private standsUntil = -Infinity;
  /** The end that the feed's first tight window gave. */
  private promisedEnd: number | null = null;

  constructor(
    private readonly phase: TrackedPhase,
    histories: Record<Colour, History>,
    /** Held for the whole phase, so that its countdown does not come and go with the city's record. */
    private readonly risks: Risks,
  ) {
    this.precedents = new Precedents(histories[phase.colour]);
    this.following = studyFollowing(phase.colour, histories, risks.greenCall);
  }

  advance({ at, cycle, cutShortAt }: CrossingMoment, interval: Interval, window: FeedWindow) {
    if (interval === this.interval && at < this.standsUntil) return;
    this.interval = interval;

    const { phase, precedents } = this;
    const fromNow = (time: number | null) => (time === null ? null : Math.round(time - at));
    const present = {
      now: at,
      cycleMs: cycle.cycleMs,
      phaseStart: fromNow(phase.timed ? phase.firstSeen : null),
      intervalStart: fromNow(interval.start),
      minEnd: fromNow(interval.minEnd),
      maxEnd: fromNow(interval.maxEnd),
      likelyEnd: fromNow(interval.likelyEnd),
    };
    const remaining = remainingTime({
      present,
      precedents: precedents.like(interval, present),
      window,
      breaches: precedents.breaches(window.tight),
      outdatedChance: Math.max(precedents.outdatedChance(at), upsetChance(at - cutShortAt)),
      feedTurnedChance: precedents.feedTurnedChance,
    });
    const { colour } = phase;
    const promised = window.tight && agree((this.promisedEnd ??= window.minEnd!), window.minEnd!);
    const settled = promised || cycle.fixedTime || colour === 'amber';
    this.outlook = readOutlook(remaining, {
      colour,
      now: at,
      window,
      settled,
      risks: this.risks,
    });
    const { countdown, window: ends } = this.outlook;
    if (colour !== 'amber') this.countdowns.add(at, countdown);
    const share = cycle.fixedTime && countdown.confidence >= SURE_CONFIDENCE ? 1 : STANDS_SHARE;
    this.standsUntil = at + Math.max(STANDS_AT_LEAST_MS, (ends.earliest - at) * share);
  }

  timing(at: number) {
    return this.outlook ? timingAt(this.outlook, this.following, at) : NO_TIMING;
  }
}
