import { agree, type Colour } from './contract.ts';
import type { History } from './history.ts';

const SHORTEST_CYCLE_S = 30;
const LONGEST_CYCLE_S = 240;
/** A true cycle also shows at its multiples, which pins it down to the second. */
const MULTIPLES = 4;
/** Few enough to follow a change of plan. A fixed plan's cycle shows in fewer. */
const RECENT_PHASES = 20;
const RECENT_FIXED_PHASES = 8;
/** A fixed plan shows as such after this many greens, and may give a group this many a cycle. */
const FIXED_AFTER = 3;
const MOST_TURNS = 3;

/** How a crossing's controller runs. */
export interface Cycle {
  cycleMs: number | null;
  /** Whether every group's greens have repeated of late, with no sign of following the traffic. */
  fixedTime: boolean;
}

/** The cycle length in milliseconds: the peak in the autocorrelation of the phases' ends. */
function findCycle(histories: readonly History[], recentPhases: number) {
  const pairsAtLag = new Uint16Array(MULTIPLES * LONGEST_CYCLE_S + 2);
  for (const history of histories) {
    const count = Math.min(history.starts.length, recentPhases);
    for (let newer = 0; newer < count; newer += 1) {
      for (let older = newer + 1; older < count; older += 1) {
        const lagS = Math.round((history.endOf(newer) - history.endOf(older)) / 1000);
        if (lagS >= pairsAtLag.length) break;
        pairsAtLag[lagS]! += 1;
      }
    }
  }

  let best = { cycleMs: null as number | null, strength: 0 };
  for (let cycleS = SHORTEST_CYCLE_S; cycleS <= LONGEST_CYCLE_S; cycleS += 1) {
    let strength = 0;
    for (let multiple = 1; multiple <= MULTIPLES; multiple += 1) {
      const lagS = multiple * cycleS;
      // A change may be seen a second early or late.
      strength +=
        (pairsAtLag[lagS - 1]! + 2 * pairsAtLag[lagS]! + pairsAtLag[lagS + 1]!) / multiple;
    }
    if (strength > best.strength) best = { cycleMs: cycleS * 1000, strength };
  }
  return best.cycleMs;
}

function repeats({ lengths }: History) {
  for (let turns = 1; turns <= MOST_TURNS; turns += 1) {
    const recent = lengths.slice(0, FIXED_AFTER + 2 * turns);
    const seenEnough = turns === 1 || recent.length > 2 * turns;
    if (seenEnough && recent.every((ms, age) => agree(ms, recent[age % turns]!))) return true;
  }
  return false;
}

export function studyCycle(groups: readonly Record<Colour, History>[]): Cycle {
  const greens = groups.map(({ green }) => green);
  const reds = groups.map(({ red }) => red);
  const fixedTime =
    greens.some(({ lengths }) => lengths.length >= FIXED_AFTER) && greens.every(repeats);
  const recentPhases = fixedTime ? RECENT_FIXED_PHASES : RECENT_PHASES;
  return { cycleMs: findCycle([...greens, ...reds], recentPhases), fixedTime };
}
