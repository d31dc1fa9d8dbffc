import { DEFAULT_AMBER_SECONDS, type Phase, type SignalState } from '@tla/core';
import { seededRandom } from './random.ts';

/** As a live source sends it: time for a queue to start moving. */
const MARGIN_SECONDS = 2;
/** What a forecast typically claims of an actuated light's countdown, and of its window. */
const ACTUATED_CONFIDENCE = { countdown: 0.3, window: 0.95 };

/** One signal on a fixed cycle: green, then amber, then red. Cycles count from the epoch. */
export interface SignalPlan {
  cycleSeconds: number;
  /** How far into the cycle green starts. */
  offsetSeconds: number;
  greenSeconds: number;
  /** Makes it actuated: each green starts up to this much later, and ends up to this much sooner. */
  slackSeconds?: number;
}

interface PlannedSignal {
  phase: Phase;
  secondsToChange: number;
  nextPhase: Phase;
  secondsToGreen: number;
  greenSeconds: number;
  amberSeconds: number;
}

/** The green of one cycle, in epoch milliseconds, which keep the arithmetic exact. */
function greenOf(plan: SignalPlan, cycle: number) {
  const { cycleSeconds, offsetSeconds, greenSeconds, slackSeconds } = plan;
  const plannedStart = cycle * cycleSeconds * 1000 + offsetSeconds * 1000;
  const plannedEnd = plannedStart + greenSeconds * 1000;
  if (!slackSeconds) return { plannedStart, plannedEnd, start: plannedStart, end: plannedEnd };

  const traffic = seededRandom(plannedStart / 1000);
  const slackMs = () => Math.round(traffic.between(0, slackSeconds)) * 1000;
  return { plannedStart, plannedEnd, start: plannedStart + slackMs(), end: plannedEnd - slackMs() };
}

/** The latest green to have started, and the next. */
function greensAround(plan: SignalPlan, epochMs: number) {
  const planned = Math.floor((epochMs - plan.offsetSeconds * 1000) / (plan.cycleSeconds * 1000));
  const cycle = epochMs < greenOf(plan, planned).start ? planned - 1 : planned;
  return { latest: greenOf(plan, cycle), next: greenOf(plan, cycle + 1) };
}

/** What the signal shows, and what it will truly do. */
export function signalAt(plan: SignalPlan, epochMs: number): PlannedSignal {
  const { latest, next } = greensAround(plan, epochMs);
  const redFrom = latest.end + DEFAULT_AMBER_SECONDS * 1000;
  const showing = (phase: Phase, until: number, nextPhase: Phase) => ({
    phase,
    secondsToChange: (until - epochMs) / 1000,
    nextPhase,
    secondsToGreen: (next.start - epochMs) / 1000,
    greenSeconds: (next.end - next.start) / 1000,
    amberSeconds: DEFAULT_AMBER_SECONDS,
  });
  if (epochMs < latest.end) return showing('green', latest.end, 'amber');
  if (epochMs < redFrom) return showing('amber', redFrom, 'red');
  return showing('red', next.start, 'green');
}

/** What a backend that has learned the plan says. Of an actuated light it knows only a window. */
export function forecastAt(
  plan: SignalPlan,
  epochMs: number,
): Omit<SignalState, 'approachId' | 'observedAt'> {
  const signal = { ...signalAt(plan, epochMs), confidence: 1, marginSeconds: MARGIN_SECONDS };
  const { slackSeconds } = plan;
  if (!slackSeconds) return signal;

  const { phase, nextPhase, secondsToChange, amberSeconds, marginSeconds } = signal;
  const known = { phase, nextPhase, amberSeconds, marginSeconds };
  if (phase === 'amber') return { ...known, secondsToChange, confidence: 1 };

  const { latest, next } = greensAround(plan, epochMs);
  const lastEnd = phase === 'green' ? latest.plannedEnd : next.plannedStart + slackSeconds * 1000;
  const latestSeconds = (lastEnd - epochMs) / 1000;
  const earliestSeconds = Math.max(0, lastEnd - slackSeconds * 1000 - epochMs) / 1000;
  return {
    ...known,
    secondsToChange: Math.round((earliestSeconds + latestSeconds) / 2),
    confidence: ACTUATED_CONFIDENCE.countdown,
    window: { earliestSeconds, latestSeconds, confidence: ACTUATED_CONFIDENCE.window },
    ...(phase === 'red' && { greenSeconds: plan.greenSeconds - 2 * slackSeconds }),
  };
}
