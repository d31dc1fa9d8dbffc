import { SHOWN_CHANCE, type Colour, type Estimate } from './accuracy.ts';
import { WHOLE_PHASES, type Period } from './clues.ts';
import type { History } from './history.ts';
import { LONGEST_AMBER_MS } from './phaseWatch.ts';
import { vote, type Precedent } from './vote.ts';

/** A cycle may be skipped often and still be the clock that the controller keeps. */
const LEAST_CYCLE_CHANCE = 0.4;
/** Below this, one green is so unlike the next that the plan may hold several. */
const UNEVEN_CHANCE = 0.6;
const MOST_TURNS = 3;
const WHOLE_SECOND_WITHIN_MS = 300;

/** What a group's past says of its cycle as a whole. Times are lengths. */
export interface Cycle {
  period: Period | null;
  green: Estimate | null;
  /** From the end of green to the start of red: 0 for a light with no amber. */
  amber: Estimate | null;
  /** From the start of each colour to the start of the next green. */
  toGreen: Partial<Record<Colour, Estimate | null>>;
}

function voteOn(lengths: readonly (number | null)[], caution = WHOLE_PHASES.caution.red) {
  const { weights } = WHOLE_PHASES;
  const precedents = lengths.map((time, age) => ({ time, weight: weights[age]! }));
  return vote(
    precedents.filter((precedent): precedent is Precedent => precedent.time !== null),
    caution,
  );
}

/** How long each colour takes to come round `turns` times, the surer first. */
function repeats(histories: readonly History[], turns: number) {
  return histories
    .map(({ starts }) => voteOn(starts.slice(turns).map((start, age) => starts[age]! - start)))
    .map((estimate) => estimate ?? { time: 0, chance: 0 })
    .sort((a, b) => b.chance - a.chance) as [Estimate, Estimate];
}

function periodOf({ time }: Estimate, turns: number): Period {
  // Plans are set in whole seconds, and an error here grows with each cycle that is projected.
  const whole = Math.round(time / 1000) * 1000;
  const isWhole = whole > 0 && Math.abs(whole - time) <= WHOLE_SECOND_WITHIN_MS;
  return { ms: isWhole ? whole : time, turns };
}

function findPeriod(histories: readonly History[]) {
  const [surer, weaker] = repeats(histories, 1);
  if (weaker.chance < UNEVEN_CHANCE) {
    for (let turns = 2; turns <= MOST_TURNS; turns += 1) {
      const [first, second] = repeats(histories, turns);
      if (second.chance >= SHOWN_CHANCE) return periodOf(first, turns);
    }
  }
  return surer.chance >= LEAST_CYCLE_CHANCE ? periodOf(surer, 1) : null;
}

/** Measures from each phase of `history` to the red that followed it, if that was seen whole. */
function toRed(
  history: History,
  red: History,
  measure: (phase: { start: number; end: number }, red: { start: number; end: number }) => number,
) {
  return history.starts.map((start, age) => {
    const end = start + history.lengths[age]!;
    const next = red.starts.findIndex((at) => at >= end && at <= end + LONGEST_AMBER_MS);
    if (next < 0) return null;
    const redStart = red.starts[next]!;
    return measure({ start, end }, { start: redStart, end: redStart + red.lengths[next]! });
  });
}

export function studyCycle({ green, amber, red }: Record<Colour, History>): Cycle {
  const toGreen = (history: History) =>
    voteOn(toRed(history, red, (phase, next) => next.end - phase.start));
  return {
    period: findPeriod([green, red]),
    green: voteOn(green.lengths, WHOLE_PHASES.caution.green),
    amber: voteOn(toRed(green, red, (phase, next) => next.start - phase.end)),
    toGreen: { green: toGreen(green), amber: toGreen(amber) },
  };
}
