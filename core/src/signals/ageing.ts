import {
  DEFAULT_AMBER_SECONDS,
  LATE_AFTER_MS,
  UNKNOWN_AFTER_MS,
  type Phase,
} from '../model/signal.ts';
import type { SignalEntry } from './cache.ts';
import type { SignalTiming } from './timing.ts';

/** What a lamp shows. */
export interface SignalView {
  phase: Phase;
  /** Whole seconds, or null when hidden. */
  countdownS: number | null;
  countdownStale: boolean;
  giveWay: boolean;
}

/** A timing, with what only the lamp and the warning need. */
export interface AgedSignal extends SignalTiming {
  shownSeconds: number | null;
  /** How long the present phase has been watched. */
  phaseSeconds: number;
  /** Known to be unlit, as against not known at all. */
  dark: boolean;
}

export const NO_SIGNAL: AgedSignal = {
  phase: 'unknown',
  secondsLeft: null,
  secondsToGreen: null,
  greenSeconds: null,
  amberSeconds: DEFAULT_AMBER_SECONDS,
  marginSeconds: 0,
  plannable: false,
  heldSeconds: 0,
  giveWay: false,
  gap: 'noData',
  late: false,
  awaitingGreen: false,
  shownSeconds: null,
  phaseSeconds: 0,
  dark: false,
};

/** Less than this is within a feed's rounding to whole seconds. */
const OVERRUN_MS = 900;

/** A sure countdown has run out. Green rolls on to amber and red; red waits for the feed. */
function rollOn(signal: AgedSignal, overSeconds: number, greenIn: number | null): AgedSignal {
  const amberLeft = signal.phase === 'green' ? signal.amberSeconds - overSeconds : 0;
  const redLeft = signal.phase === 'red' ? null : signal.secondsToGreen;
  const secondsLeft = amberLeft > 0 ? amberLeft : redLeft;
  return {
    ...signal,
    phase: amberLeft > 0 ? 'amber' : 'red',
    secondsLeft,
    shownSeconds: secondsLeft,
    secondsToGreen: redLeft,
    heldSeconds: signal.phase === 'green' ? overSeconds : signal.heldSeconds,
    awaitingGreen:
      amberLeft <= 0 && redLeft === null && (signal.phase === 'red' || greenIn !== null),
  };
}

export function ageSignal(entry: SignalEntry | undefined, at: number): AgedSignal {
  if (!entry) return NO_SIGNAL;
  const { state, endsAt, shownEndsAt } = entry;
  const ageMs = at - entry.observedAt;
  if (ageMs >= UNKNOWN_AFTER_MS) return { ...NO_SIGNAL, gap: 'stale' };
  const late = ageMs > LATE_AFTER_MS;
  if (state.giveWay) return { ...NO_SIGNAL, late, giveWay: true, gap: null };
  if (state.phase === 'unknown') return { ...NO_SIGNAL, dark: state.dark ?? false };

  const endsInGreen = state.phase === 'red' && state.nextPhase === 'green';
  const toldToGreen = state.secondsToGreen ?? (endsInGreen ? state.secondsToChange : null);
  const greenIn = toldToGreen === null ? null : toldToGreen - ageMs / 1000;
  const skipsAmber = state.phase === 'green' && state.nextPhase === 'red';
  const signal: AgedSignal = {
    ...NO_SIGNAL,
    phase: state.phase,
    gap: null,
    late,
    amberSeconds: state.amberSeconds ?? (skipsAmber ? 0 : DEFAULT_AMBER_SECONDS),
    marginSeconds: state.marginSeconds ?? 0,
    greenSeconds: state.greenSeconds ?? null,
    plannable: state.secondsToGreen !== undefined || state.greenSeconds !== undefined,
    heldSeconds: state.phase === 'green' ? 0 : (at - entry.heldSince) / 1000,
    phaseSeconds: (at - entry.phaseSince) / 1000,
  };
  // A red still seen at its promised end has overrun, and nobody knows by how much.
  const overrun =
    state.phase === 'red' &&
    (state.secondsToChange === 0 || entry.observedAt - (entry.dueAt ?? Infinity) > OVERRUN_MS);
  if (endsAt === null || overrun) return signal;

  signal.secondsToGreen = greenIn !== null && greenIn > 0 ? greenIn : null;
  if (at >= endsAt) return rollOn(signal, (at - endsAt) / 1000, greenIn);
  signal.secondsLeft = (endsAt - at) / 1000;
  signal.shownSeconds = ((shownEndsAt ?? endsAt) - at) / 1000;
  return signal;
}

export function viewOf({ phase, shownSeconds, late, giveWay }: AgedSignal): SignalView {
  // Rounding to the millisecond first keeps an exact 10 s from reading as 11.
  const countdownS = shownSeconds === null ? null : Math.max(1, Math.ceil(shownSeconds - 0.001));
  return { phase, countdownS, countdownStale: late && phase !== 'unknown', giveWay };
}
