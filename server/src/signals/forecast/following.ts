import type { Colour } from './contract.ts';
import { Distribution, unseenWeight } from './distribution.ts';
import type { History } from './history.ts';
import { LONGEST_AMBER_MS } from './phaseTracker.ts';
import { planWeights } from './planChange.ts';

/** Controllers give no shorter green, so this much is counted on at a light not yet learned. */
const MINIMUM_GREEN_MS = 5_000;
/** The least chance at which a length is given. */
const SURE_CHANCE = 0.92;
/** Enough to tell that chance. */
const RECENT_PHASES = 20;

/** What comes after a phase, from past lengths. Undefined where they vary too much to say. */
export interface Following {
  /** From the end of green to the start of red: 0 for a light with no amber. */
  amberMs: number | undefined;
  /** From the end of this phase to the start of the next green. */
  waitMs: number | undefined;
  shortestGreenMs: number;
}

const lengths = new Distribution();

function distributionOf(lengthsMs: readonly number[], weights: readonly number[]) {
  lengths.clear();
  weights.forEach((weight, age) => lengths.add(lengthsMs[age]!, weight));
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
    const [gapsMs, ends]: [number[], number[]] = [[], []];
    for (let age = 0; age < Math.min(history.starts.length, RECENT_PHASES); age += 1) {
      const end = history.endOf(age);
      const next = red.starts.findIndex((start) => start >= end && start <= end + LONGEST_AMBER_MS);
      if (next < 0) continue;
      gapsMs.push(edgeOf(next) - end);
      ends.push(end);
    }
    const { ms, chance } = distributionOf(gapsMs, planWeights(gapsMs, ends)).likeliest();
    return chance >= SURE_CHANCE ? ms : undefined;
  }

  return {
    amberMs: toRed(green, (age) => red.starts[age]!),
    waitMs: colour === 'red' ? 0 : toRed(histories[colour], (age) => red.endOf(age)),
    shortestGreenMs: distributionOf(green.lengths, green.weights()).earliest(greenRisk),
  };
}
