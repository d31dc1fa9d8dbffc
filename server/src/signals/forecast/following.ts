import type { Colour } from './contract.ts';
import { Distribution, unseenWeight } from './distribution.ts';
import type { History } from './history.ts';
import { LONGEST_AMBER_MS } from './phaseTracker.ts';
import { planWeights } from './planChange.ts';

/** Controllers give no shorter green, so this much is counted on at a light not yet learned. */
const MINIMUM_GREEN_MS = 5_000;
/** The least chance at which a length is given. */
const SURE_CHANCE = 0.92;

/** What comes after a phase, from past lengths. Undefined where they vary too much to say. */
export interface Following {
  /** From the end of green to the start of red: 0 for a light with no amber. */
  amberMs: number | undefined;
  /** From the end of this phase to the start of the next green. */
  waitMs: number | undefined;
  shortestGreenMs: number;
}

const lengths = new Distribution();

/** `measure` gives a length for the phase of each age, where it can. */
function distributionOf(history: History, measure: (age: number) => number | undefined) {
  const [measured, starts]: [number[], number[]] = [[], []];
  history.starts.forEach((start, age) => {
    const ms = measure(age);
    if (ms === undefined) return;
    measured.push(ms);
    starts.push(start);
  });
  lengths.clear();
  planWeights(measured, starts).forEach((weight, index) => lengths.add(measured[index]!, weight));
  lengths.spread(MINIMUM_GREEN_MS, Infinity, unseenWeight(lengths.total));
  return lengths;
}

/** `greenRisk` is the chance that the next green may be shorter than its shortest likely length. */
export function studyFollowing(
  colour: Colour,
  histories: Record<Colour, History>,
  greenRisk: number,
): Following {
  const { green, red } = histories;

  /** The usual time from the end of a phase to an edge of the red that follows it. */
  function toRed(history: History, edgeOf: (redAge: number) => number) {
    const { ms, chance } = distributionOf(history, (age) => {
      const end = history.endOf(age);
      const next = red.starts.findIndex((start) => start >= end && start <= end + LONGEST_AMBER_MS);
      return next < 0 ? undefined : edgeOf(next) - end;
    }).likeliest();
    return chance >= SURE_CHANCE ? ms : undefined;
  }

  return {
    amberMs: toRed(green, (age) => red.starts[age]!),
    waitMs: colour === 'red' ? 0 : toRed(histories[colour], (age) => red.endOf(age)),
    shortestGreenMs: distributionOf(green, (age) => green.lengths[age]).earliest(greenRisk),
  };
}
