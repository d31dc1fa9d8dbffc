import type { Marks, Precedent } from './precedents.ts';

const OTHER_TURN_SHARE = 0.25;

/** The phase under way. Its marks count from `now`. */
export interface Present extends Marks {
  now: number;
  cycleMs: number | null;
}

/** The milliseconds that remain if the present phase goes as the precedent did. Null if it cannot say. */
export type Predictor = (present: Present, precedent: Precedent) => number | null;

/** The phase ends as long after this mark as the precedent did after its own. */
const inStep = (mark: number | null, pastMark: number | null) =>
  mark === null || pastMark === null ? null : mark - pastMark;

/** Counts from the start of the stage, or of the phase if the precedent had no such stage. */
const timeElapsed: Predictor = (present, precedent) =>
  inStep(present.intervalStart, precedent.intervalStart) ??
  inStep(present.phaseStart, precedent.phaseStart);

/** The phase ends a whole number of cycles after the precedent did. */
const placeInCycle: Predictor = (present, precedent) => {
  const { now, cycleMs } = present;
  if (cycleMs === null) return null;
  const endedMs = precedent.end - now;
  const roughMs = timeElapsed(present, precedent);
  // With no start to line up, take the first cycle in which the precedent's interval is not over.
  const cycles =
    roughMs === null
      ? Math.ceil(-(endedMs + precedent.intervalEnd) / cycleMs)
      : Math.round((roughMs - endedMs) / cycleMs);
  const ms = endedMs + cycles * cycleMs;
  // One that comes much later in the cycle, and has yet to begin, is the group's other turn.
  const toBeginMs = ms + (precedent.intervalStart ?? precedent.phaseStart);
  return toBeginMs > 0 && ms - (roughMs ?? -Infinity) > cycleMs * OTHER_TURN_SHARE ? null : ms;
};

export const PREDICTORS = {
  timeElapsed,
  placeInCycle,
  feedMinEnd: (present, past) => inStep(present.minEnd, past.minEnd),
  feedMaxEnd: (present, past) => inStep(present.maxEnd, past.maxEnd),
  feedLikelyEnd: (present, past) => inStep(present.likelyEnd, past.likelyEnd),
} satisfies Record<string, Predictor>;
