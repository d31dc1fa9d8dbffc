import {
  DEFAULT_AMBER_SECONDS,
  LATE_AFTER_MS,
  SURE_CONFIDENCE,
  UNKNOWN_AFTER_MS,
  type Phase,
  type SignalState,
} from '../model/signal.ts';
import type { SignalEntry } from './cache.ts';
import { hasOverrun, sureWindow, type Countdown } from './countdown.ts';
import type { EndBounds, SignalTiming } from './timing.ts';

/** What a lamp shows. */
export interface SignalView {
  phase: Phase;
  /** Whole seconds, or null when hidden. */
  countdownS: number | null;
  /** The evidence is over 3 s old, with or without a countdown. */
  countdownStale: boolean;
  giveWay: boolean;
}

/** A timing, with what only the lamp and the warning need. */
export interface AgedSignal extends SignalTiming {
  shownSeconds: number | null;
  /**
   * Until when the present or coming red counts as lasting: its sure end plus the margin. Infinity
   * when that is unsure or has overrun, whatever the window. Negative once it has passed with no
   * word since, when the light may already be green.
   */
  redUntilSeconds: number;
  /** The sure end of the phase that the feed last reported, on the events' clock. */
  changeDueAt: number | null;
  /** How long the present phase has been watched. */
  phaseSeconds: number;
  /** Known to be unlit, as against not known at all. */
  dark: boolean;
}

export const NO_SIGNAL: AgedSignal = {
  phase: 'unknown',
  secondsLeft: null,
  window: null,
  secondsToGreen: null,
  greenSeconds: null,
  amberSeconds: DEFAULT_AMBER_SECONDS,
  marginSeconds: 0,
  plannable: false,
  heldSeconds: 0,
  giveWay: false,
  gap: 'noData',
  late: false,
  shownSeconds: null,
  redUntilSeconds: Infinity,
  changeDueAt: null,
  phaseSeconds: 0,
  dark: false,
};

const ANY_TIME: EndBounds = { earliestSeconds: 0, latestSeconds: Infinity };

/** A window lapses with its latest end's margin, and never rolls a colour on. */
function ageWindow(state: SignalState, ageSeconds: number): EndBounds | null {
  const window = sureWindow(state);
  if (!window) return null;
  const { earliestSeconds, latestSeconds = Infinity } = window;
  const lapsed = ageSeconds >= latestSeconds + (state.marginSeconds ?? 0);
  if (lapsed || latestSeconds < earliestSeconds) return null;
  return {
    earliestSeconds: earliestSeconds - ageSeconds,
    latestSeconds: latestSeconds - ageSeconds,
  };
}

/** A phase that only the feed may end. Its countdown holds at zero through the margin. */
function countDown(signal: AgedSignal, seconds: number, shownSeconds = seconds): AgedSignal {
  return seconds + signal.marginSeconds > 0
    ? { ...signal, secondsLeft: Math.max(0, seconds), shownSeconds }
    : { ...signal, secondsToGreen: null, window: null };
}

/** A sure green or amber has run out, and goes on to amber and red without waiting for the feed. */
function rollOn(signal: AgedSignal, overSeconds: number): AgedSignal {
  const wasGreen = signal.phase === 'green';
  const amberLeft = (wasGreen ? signal.amberSeconds : 0) - overSeconds;
  const heldSeconds = wasGreen ? overSeconds : signal.heldSeconds;
  const red: AgedSignal = { ...signal, phase: 'red', window: null, heldSeconds };
  if (amberLeft > 0) {
    return { ...red, phase: 'amber', secondsLeft: amberLeft, shownSeconds: amberLeft };
  }
  if (red.secondsToGreen !== null) return countDown(red, red.secondsToGreen);
  // The answer that times this red is on its way, and the card keeps its words until then.
  return amberLeft + red.marginSeconds > 0 ? { ...red, window: ANY_TIME } : red;
}

const rollsOn = ({ phase, confidence }: SignalState) =>
  phase !== 'red' && confidence >= SURE_CONFIDENCE;

const standingCountdown = ({ countdown, state, observedAt }: SignalEntry): Countdown | null =>
  countdown && (rollsOn(state) || !hasOverrun(countdown, observedAt)) ? countdown : null;

export function ageSignal(entry: SignalEntry | undefined, at: number): AgedSignal {
  if (!entry) return NO_SIGNAL;
  const { state } = entry;
  const ageMs = at - entry.observedAt;
  if (ageMs >= UNKNOWN_AFTER_MS) return { ...NO_SIGNAL, gap: 'stale' };
  const late = ageMs > LATE_AFTER_MS;
  if (state.giveWay) return { ...NO_SIGNAL, late, giveWay: true, gap: null };
  if (state.phase === 'unknown') return { ...NO_SIGNAL, dark: state.dark ?? false };

  const countdown = standingCountdown(entry);
  const timed = countdown?.source ?? state;
  const skipsAmber = timed.phase === 'green' && timed.nextPhase === 'red';
  const signal: AgedSignal = {
    ...NO_SIGNAL,
    phase: state.phase,
    gap: null,
    late,
    window: ageWindow(state, ageMs / 1000),
    amberSeconds: timed.amberSeconds ?? (skipsAmber ? 0 : DEFAULT_AMBER_SECONDS),
    marginSeconds: timed.marginSeconds ?? 0,
    greenSeconds: timed.greenSeconds ?? null,
    plannable: timed.secondsToGreen !== undefined || timed.greenSeconds !== undefined,
    heldSeconds: state.phase === 'green' ? 0 : (at - entry.heldSince) / 1000,
    phaseSeconds: (at - entry.phaseSince) / 1000,
  };
  if (!countdown) return signal;

  const { endsAt, shownEndsAt, greenAt } = countdown;
  const secondsTo = (time: number) => (time - at) / 1000;
  const redEndsAt = greenAt ?? (state.phase === 'red' ? endsAt : Infinity);
  signal.changeDueAt = endsAt;
  signal.secondsToGreen = greenAt === null ? null : secondsTo(greenAt);
  signal.redUntilSeconds = secondsTo(redEndsAt) + signal.marginSeconds;
  return at >= endsAt && rollsOn(state)
    ? rollOn(signal, -secondsTo(endsAt))
    : countDown(signal, secondsTo(endsAt), secondsTo(shownEndsAt));
}

export function viewOf({ phase, shownSeconds, late, giveWay }: AgedSignal): SignalView {
  // Rounding to the millisecond first keeps an exact 10 s from reading as 11.
  const countdownS = shownSeconds === null ? null : Math.max(1, Math.ceil(shownSeconds - 0.001));
  return { phase, countdownS, countdownStale: late && phase !== 'unknown', giveWay };
}
