import { SURE_CONFIDENCE, UNKNOWN_AFTER_MS, type SignalState } from '../model/signal.ts';

/** The sure end of a phase. Times are on the events' clock. */
export interface Countdown {
  /** The reading that gave it, whose other timings stand with it. */
  source: SignalState;
  endsAt: number;
  /** The end that the driver sees, which small shifts do not move back. */
  shownEndsAt: number;
  /** The end that this number of seconds meant when it was first sent. A stuck figure outlives it. */
  firstEndsAt: number;
  /** When the next green starts, where that is known. */
  greenAt: number | null;
}

const SMALL_SHIFT_MS = 1_500;
/** A feed may round to whole seconds. */
const ROUNDING_MS = 900;

const marginMs = ({ marginSeconds = 0 }: SignalState) => marginSeconds * 1000;

export const sureWindow = ({ window }: SignalState) =>
  window && window.confidence >= SURE_CONFIDENCE ? window : null;

/** A forecast has nothing to add once its end is due, and no timing is no news of a red's end. */
function outlivesUnsure({ endsAt, source }: Countdown, state: SignalState, observedAt: number) {
  const earliestSeconds = sureWindow(state)?.earliestSeconds;
  if (earliestSeconds && observedAt + earliestSeconds * 1000 > endsAt + marginMs(source)) {
    return false;
  }
  const untimedRed = state.phase === 'red' && state.confidence === 0;
  return endsAt - observedAt < (untimedRed ? UNKNOWN_AFTER_MS : ROUNDING_MS);
}

/** The next green cannot start before this phase is over, whatever the reading says. */
function timeToGreen({ phase, nextPhase, secondsToChange, secondsToGreen }: SignalState) {
  if (secondsToGreen !== undefined && secondsToGreen > secondsToChange) return secondsToGreen;
  const endsInGreen = phase === 'red' && (nextPhase === 'green' || secondsToGreen !== undefined);
  return endsInGreen ? secondsToChange : null;
}

/** `earlier` is the countdown so far in this same phase. */
export function updateCountdown(
  earlier: Countdown | null,
  state: SignalState,
  observedAt: number,
): Countdown | null {
  if (state.confidence < SURE_CONFIDENCE) {
    return earlier && outlivesUnsure(earlier, state, observedAt) ? earlier : null;
  }
  // Zero seconds says that the end is due, not that it has moved.
  if (earlier && state.secondsToChange === 0 && earlier.endsAt < observedAt) return earlier;

  const endsAt = observedAt + state.secondsToChange * 1000;
  const shown = earlier?.shownEndsAt ?? endsAt;
  const repeated = earlier?.source.secondsToChange === state.secondsToChange;
  const secondsToGreen = timeToGreen(state);
  return {
    source: state,
    endsAt,
    shownEndsAt: endsAt > shown && endsAt - shown < SMALL_SHIFT_MS ? shown : endsAt,
    firstEndsAt: repeated ? earlier.firstEndsAt : endsAt,
    greenAt: secondsToGreen === null ? null : observedAt + secondsToGreen * 1000,
  };
}

/** The phase was still seen after its end and margin, so nobody knows how long it will last. */
export const hasOverrun = ({ endsAt, firstEndsAt, source }: Countdown, observedAt: number) =>
  observedAt >= Math.min(endsAt, firstEndsAt + ROUNDING_MS) + marginMs(source);
