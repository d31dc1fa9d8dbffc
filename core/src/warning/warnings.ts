import { distanceM } from '../geo/plane.ts';
import type { Match } from '../matching/match.ts';
import { goesStraight, type StopLine } from '../matching/stopLines.ts';
import type { Vehicle } from '../model/driver.ts';
import { signalsOnRoad, type SignalsAt } from '../signals/lineSignals.ts';
import type { Estimate } from '../tracking/estimate.ts';
import { redOnArrival, risksRed } from './redRisk.ts';

export interface Warnings {
  count: number;
  lastAt: number;
  checkedAt: number;
  /** Lines warned of on this pass, with the distance at which the pass is over. */
  given: readonly { line: StopLine; overBeyondM: number }[];
  /** The longest recent wait between ticks, and when it ended. */
  stepGap: { ms: number; at: number } | null;
}

export const NO_WARNINGS: Warnings = {
  count: 0,
  lastAt: -Infinity,
  checkedAt: 0,
  given: [],
  stepGap: null,
};

interface Approaching {
  at: number;
  estimate: Estimate | null;
  match: Match | null;
  passed: StopLine | null;
  signalsAt: SignalsAt;
  vehicle: Vehicle;
}

const USUAL_STEP_MS = 100;
const LONGEST_STEP_MS = 1_200;
const STEP_MEMORY_MS = 2_500;
const PASS_OVER_M = 40;

/** On a locked phone ticks come in bunches, a second apart, so the last gap alone would mislead. */
function updateStepGap({ stepGap }: Warnings, previousAt: number, at: number) {
  if (!stepGap) return { ms: USUAL_STEP_MS, at };
  const ms = Math.min(at - previousAt, LONGEST_STEP_MS);
  return ms >= stepGap.ms || at - stepGap.at > STEP_MEMORY_MS ? { ms, at } : stepGap;
}

/** The covered line to watch: the next one, or the one after when the next will not stop the vehicle. */
function lineAtRisk({ estimate, match, signalsAt, vehicle }: Approaching, stepSeconds: number) {
  if (!estimate || !match) return null;
  const roadEnds = match.line.crossing.centralized && !match.line.approaches.some(goesStraight);
  for (const { line, distanceM } of match.beyond && !roadEnds ? [match, match.beyond] : [match]) {
    if (!line.crossing.centralized) continue;
    const signals = line === match.line ? signalsOnRoad(match, signalsAt) : signalsAt(line);
    if (risksRed({ distanceM, ...signals }, estimate, vehicle, stepSeconds)) return line;
    if (distanceM > 0 && redOnArrival(signals.own[0], distanceM / estimate.speedMps)) return null;
  }
  return null;
}

export function updateWarnings(warnings: Warnings, approaching: Approaching) {
  const { at, estimate, passed } = approaching;
  const stepGap = updateStepGap(warnings, warnings.checkedAt, at);
  const given = warnings.given.filter(
    ({ line, overBeyondM }) =>
      line.id !== passed?.id &&
      (!estimate || estimate.weak || distanceM(line, estimate) <= overBeyondM),
  );
  const line = lineAtRisk(approaching, stepGap.ms / 1000);
  if (!estimate || !line || given.some((earlier) => earlier.line.id === line.id)) {
    return { warnings: { ...warnings, checkedAt: at, given, stepGap }, warnedOf: null };
  }
  given.push({ line, overBeyondM: distanceM(line, estimate) + PASS_OVER_M });
  return {
    warnings: { count: warnings.count + 1, lastAt: at, checkedAt: at, given, stepGap },
    warnedOf: line,
  };
}
