import { SURE_CONFIDENCE, UNKNOWN_AFTER_MS, type Phase } from '@tla/core';
import { agree, RIGHT_WITHIN_MS, type ForecastScore, type Timing } from './contract.ts';

/** After each reading, a driver is taken to arrive this much later. */
const ARRIVAL_LEADS_MS = [5_000, 10_000, 15_000, 20_000];
export const LONG_COUNTDOWN_SECONDS = 10;
/** Calls that are due are marked once this many wait. */
const CALLS_WAITING = 96;
/** Countdowns are rounded to this. */
const SAME_END_MS = 100;
/** Past this many different ends in one phase, the oldest count as wrong. */
const ENDS_KEPT = 256;

export const emptyScore = (): ForecastScore => ({
  readings: 0,
  shown: 0,
  right: 0,
  longShown: 0,
  longRight: 0,
  arrivals: 0,
  called: 0,
  calledRight: 0,
  calledGreen: 0,
  calledGreenRight: 0,
});

export function sumScores(scores: Iterable<ForecastScore>) {
  const sum = emptyScore();
  const counts = Object.keys(sum) as (keyof ForecastScore)[];
  for (const score of scores) for (const count of counts) sum[count] += score[count];
  return sum;
}

const toMs = (seconds = Infinity) => Math.round(seconds * 1000);

/** What a timing tells a driver who is `leadMs` from the line, if anything. */
function callOf(phase: 'red' | 'green', timing: Timing, leadMs: number) {
  const { confidence, secondsToChange, window, greenSeconds } = timing;
  let earliestMs, latestMs, greenUntilMs;
  if (confidence >= SURE_CONFIDENCE) {
    earliestMs = toMs(secondsToChange) - RIGHT_WITHIN_MS;
    latestMs = toMs(secondsToChange) + RIGHT_WITHIN_MS;
    greenUntilMs = toMs(secondsToChange) + toMs(greenSeconds);
  } else if (window && window.confidence >= SURE_CONFIDENCE) {
    earliestMs = toMs(window.earliestSeconds);
    latestMs = toMs(window.latestSeconds);
    greenUntilMs = earliestMs + toMs(greenSeconds ?? 0);
  } else return null;

  if (leadMs < earliestMs) return phase === 'green' ? 'green' : 'stillRed';
  if (leadMs <= latestMs) return null;
  if (phase === 'green') return 'greenOver';
  return leadMs < greenUntilMs ? 'green' : null;
}

/** Marks what was said of one signal group against what its light then did, in flat memory. */
export class GroupScorer {
  private total = emptyScore();
  private phase: Phase = 'unknown';
  private seenAt = -Infinity;
  private readings = 0;
  private countdowns: { end: number; shown: number; longShown: number }[] = [];
  /** The times of the arrivals that wait to be marked, by what was said of them. */
  private calls = { green: [] as number[], stillRed: [] as number[], greenOver: [] as number[] };

  /** Takes every reading in order, whatever its phase. `timing` counts from `observedAt`. */
  add(at: number, phase: Phase, timing: Timing, observedAt = at) {
    if (at - this.seenAt >= UNKNOWN_AFTER_MS) this.loseSight();
    else if (phase !== this.phase) this.endPhase(at);
    this.phase = phase;
    this.seenAt = at;
    if (phase !== 'red' && phase !== 'green') return;

    this.readings += 1;
    if (timing.confidence >= SURE_CONFIDENCE) this.noteCountdown(observedAt, timing);
    for (const leadMs of ARRIVAL_LEADS_MS) {
      const call = callOf(phase, timing, at + leadMs - observedAt);
      if (call === null) this.total.arrivals += 1;
      else if (this.calls[call].push(at + leadMs) % CALLS_WAITING === 0) this.markCallsBefore(at);
    }
  }

  score(): ForecastScore {
    this.markCallsBefore(this.seenAt);
    return { ...this.total };
  }

  /** Gives the score, and counts afresh. What still waits to be marked goes into the next one. */
  takeScore() {
    const score = this.score();
    this.total = emptyScore();
    return score;
  }

  private noteCountdown(observedAt: number, { secondsToChange }: Timing) {
    const { countdowns } = this;
    const end = observedAt + toMs(secondsToChange);
    const movedMs = Math.abs(end - (countdowns.at(-1)?.end ?? Infinity));
    if (movedMs > SAME_END_MS) countdowns.push({ end, shown: 0, longShown: 0 });
    const countdown = countdowns.at(-1)!;
    countdown.shown += 1;
    if (secondsToChange >= LONG_COUNTDOWN_SECONDS) countdown.longShown += 1;
    if (countdowns.length > ENDS_KEPT) this.markCountdowns(countdowns.splice(0, 1), Infinity);
  }

  private endPhase(at: number) {
    this.markCallsBefore(at);
    this.markCalls(this.calls.stillRed.splice(0).length, false);
    this.markCalls(this.calls.greenOver.splice(0).length, true);
    this.markCountdowns(this.countdowns.splice(0), at);
    this.total.readings += this.readings;
    this.readings = 0;
  }

  /** What the light did during a gap is not known, so what waited on it is not counted. */
  private loseSight() {
    this.markCallsBefore(this.seenAt);
    this.calls = { green: [], stillRed: [], greenOver: [] };
    this.countdowns = [];
    this.readings = 0;
  }

  /** These arrivals met the present phase. */
  private markCallsBefore(at: number) {
    const takeDue = (call: keyof typeof this.calls) => {
      const waiting = this.calls[call];
      this.calls[call] = waiting.filter((arrival) => arrival >= at);
      return waiting.length - this.calls[call].length;
    };
    const green = takeDue('green');
    this.total.calledGreen += green;
    if (this.phase === 'green') this.total.calledGreenRight += green;
    this.markCalls(green, this.phase === 'green');
    this.markCalls(takeDue('stillRed'), true);
    this.markCalls(takeDue('greenOver'), false);
  }

  private markCalls(count: number, right: boolean) {
    this.total.arrivals += count;
    this.total.called += count;
    if (right) this.total.calledRight += count;
  }

  private markCountdowns(countdowns: typeof this.countdowns, trueEnd: number) {
    for (const { end, shown, longShown } of countdowns) {
      this.total.shown += shown;
      this.total.longShown += longShown;
      if (!agree(end, trueEnd)) continue;
      this.total.right += shown;
      this.total.longRight += longShown;
    }
  }
}
