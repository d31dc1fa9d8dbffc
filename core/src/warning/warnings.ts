import { signalsAt } from '../drive/lineSignals.ts';
import type { Moment } from '../drive/moment.ts';
import type { DriveState } from '../drive/state.ts';
import type { Visit } from '../drive/visit.ts';
import { distanceM } from '../geo/plane.ts';
import { goesStraight, type StopLine } from '../matching/stopLines.ts';
import { redOnArrival, risksRed } from './redRisk.ts';

export interface Warnings {
  count: number;
  lastAt: number;
  /** Lines warned of on this pass, with the distance at which the pass is over. */
  given: readonly { line: StopLine; overBeyondM: number }[];
  /** The longest recent wait between ticks, and when it ended. */
  stepGap: { ms: number; at: number } | null;
}

export const NO_WARNINGS: Warnings = { count: 0, lastAt: -Infinity, given: [], stepGap: null };

const USUAL_STEP_MS = 100;
const LONGEST_STEP_MS = 1_200;
const STEP_MEMORY_MS = 2_500;
const PASS_OVER_M = 40;
/** Long enough for a driver to have glanced at the card. */
const FOREWARNING_MS = 3_000;

/** On a locked phone ticks come in bunches, a second apart, so the last gap alone would mislead. */
function updateStepGap({ stepGap }: Warnings, previousAt: number, at: number) {
  if (!stepGap) return { ms: USUAL_STEP_MS, at };
  const ms = Math.min(at - previousAt, LONGEST_STEP_MS);
  return ms >= stepGap.ms || at - stepGap.at > STEP_MEMORY_MS ? { ms, at } : stepGap;
}

const wasForewarned = (visit: Visit | null, line: StopLine, at: number) =>
  visit?.lineId === line.id && at - (visit.toldToStopAt ?? at) >= FOREWARNING_MS;

/** The covered line to watch: the next one, or the one after when the next will not stop the vehicle. */
function lineAtRisk(state: DriveState, { at, pose, match }: Moment, stepSeconds: number) {
  if (!pose || !match) return null;
  const roadEnds = match.line.crossing.centralized && !match.line.approaches.some(goesStraight);
  for (const { line, distanceM } of match.beyond && !roadEnds ? [match, match.beyond] : [match]) {
    if (!line.crossing.centralized) continue;
    const signals = signalsAt(state, line, at);
    const forewarned = wasForewarned(state.visit, line, at);
    if (risksRed({ distanceM, forewarned, ...signals }, pose, state.vehicle, stepSeconds)) {
      return line;
    }
    if (distanceM > 0 && redOnArrival(signals.own[0], distanceM / pose.speedMs)) return null;
  }
  return null;
}

export function updateWarnings(state: DriveState, moment: Moment) {
  const { warnings } = state;
  const { at, pose, passed } = moment;
  const stepGap = updateStepGap(warnings, state.guidance.at, at);
  const given = warnings.given.filter(
    ({ line, overBeyondM }) =>
      line.id !== passed?.id && (!pose || pose.weak || distanceM(line, pose) <= overBeyondM),
  );
  const line = lineAtRisk(state, moment, stepGap.ms / 1000);
  if (!pose || !line || given.some((earlier) => earlier.line.id === line.id)) {
    return { warnings: { ...warnings, given, stepGap }, warnedOf: null };
  }
  given.push({ line, overBeyondM: distanceM(line, pose) + PASS_OVER_M });
  return { warnings: { count: warnings.count + 1, lastAt: at, given, stepGap }, warnedOf: line };
}
