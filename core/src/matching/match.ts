import { MOVING_MPS } from '../model/driver.ts';
import type { Estimate } from '../tracking/estimate.ts';
import { holdLine, OVERSHOOT_M, type Held } from './hold.ts';
import { leadsOver, lineAfter, linesAhead, type Candidate } from './roadAhead.ts';
import { goesStraight, type Lights, type StopLine } from './stopLines.ts';

/** The stop line that the vehicle is driving up to. */
export interface Match extends Held {
  /** The line after it, measured from this one. */
  after: Candidate | null;
  /** The next line of each other road that the position cannot rule out. */
  otherRoads: Candidate[];
  /** Signalled turns off the road, before this line. */
  bays: StopLine[];
  /** The nearest covered line farther along the same road. */
  beyond: Candidate | null;
}

export interface Matching {
  match: Match | null;
  /** Keeps a wandering fix from bringing back a line just crossed. */
  behind: StopLine | null;
}

export const NOT_MATCHED: Matching = { match: null, behind: null };

/** Hysteresis: a road keeps its place until another fits this much better, or it this much worse. */
const STICKINESS_M = 3;
/** Until the vehicle has moved, only its own lane is believed. */
const UNSURE_HEADING_OFFSET_M = 5;
/** Phones understate their error, so no road this close is ever ruled out. */
const LEAST_DOUBT_M = 10;
/** Lines of one crossing this close along a road may be for different lanes. */
const ABREAST_M = 25;

/** Only its turns are signalled, and the map shows that the road goes on past it. */
function isTurnBay(line: StopLine, farther: StopLine) {
  if (line.approaches.some(goesStraight)) return false;
  const over = leadsOver(farther, line);
  return over === 'mapped' || (over === 'guessed' && farther.crossing === line.crossing);
}

/** Of lines on one road the nearest comes first; of different roads, the one that fits best. */
function choose(candidates: Candidate[], held: Candidate | null) {
  const misfitM = (candidate: Candidate) =>
    candidate.offsetM - (candidate === held ? STICKINESS_M : 0);
  let best: Candidate | null = null;
  for (const candidate of candidates) {
    const fitsBetter =
      best && misfitM(candidate) < misfitM(best) - 1 && !leadsOver(candidate.line, best.line);
    if (!best || fitsBetter || isTurnBay(best.line, candidate.line)) best = candidate;
  }
  return best;
}

function isOtherRoad({ line, distanceM }: Candidate, next: Candidate) {
  if (isTurnBay(line, next.line)) return false;
  const abreast =
    line.crossing === next.line.crossing && Math.abs(distanceM - next.distanceM) < ABREAST_M;
  return abreast || !(leadsOver(line, next.line) || leadsOver(next.line, line));
}

function otherRoads(next: Candidate, others: Candidate[], accuracyM: number, before: Match | null) {
  const wasInDoubt = (line: StopLine) =>
    before?.line === line || before?.otherRoads.some((other) => other.line === line);
  const doubtM = Math.max(LEAST_DOUBT_M, 2 * accuracyM);
  const fitting = others.filter(
    (other) =>
      other.offsetM <= doubtM + (wasInDoubt(other.line) ? STICKINESS_M : 0) &&
      isOtherRoad(other, next),
  );
  const comesLater = ({ line }: Candidate) =>
    fitting.some((first) => leadsOver(line, first.line) && !isTurnBay(first.line, line));
  return fitting.filter((other) => !comesLater(other));
}

/** A doubt between roads lasts until the line is passed, though the other road's line came first. */
function lapsedRoads(before: Match | null, next: Candidate, others: Candidate[]) {
  if (before?.line !== next.line || next.distanceM >= OVERSHOOT_M) return [];
  return before.otherRoads
    .filter(({ line }) => !others.some((other) => other.line === line))
    .map((other) => ({ ...other, distanceM: Math.min(0, next.distanceM) }));
}

/** `isBarred` says whether a line's signal may be holding traffic. */
export function updateMatching(
  matching: Matching,
  lights: Lights,
  estimate: Estimate | null,
  isBarred: (match: Match) => boolean,
): Matching & { passed: StopLine | null } {
  const { match } = matching;
  if (!estimate || estimate.weak || estimate.headingDeg === null)
    return { ...matching, passed: null };
  const { headingDeg, speedMps, accuracyM } = estimate;

  const outcome = match && holdLine(match, { ...estimate, headingDeg }, isBarred(match));
  const passed = match && outcome === 'passed' ? match.line : null;
  const held = outcome === 'passed' ? null : outcome;
  const behind = passed ?? matching.behind;

  const standing = speedMps <= MOVING_MPS;
  const waitsPastLine = standing && !held;
  const candidates = linesAhead(
    lights,
    estimate,
    headingDeg,
    waitsPastLine ? OVERSHOOT_M : 0,
  ).filter(
    ({ line, distanceM }) =>
      line !== held?.line &&
      (line.id !== behind?.id || distanceM > OVERSHOOT_M + (passed ? speedMps : 0)),
  );
  if (held) candidates.push(held);
  candidates.sort((a, b) => a.distanceM - b.distanceM);

  const believed = candidates.filter(
    (candidate) =>
      estimate.headingSure || candidate === held || candidate.offsetM <= UNSURE_HEADING_OFFSET_M,
  );
  const settled = held && (held.distanceM < OVERSHOOT_M || held.leavingSince !== undefined);
  const next: Held | null = settled ? held : choose(believed, held);
  if (!next) return { match: null, behind, passed };

  const others = candidates.filter((candidate) => candidate !== next);
  const bays = others.map(({ line }) => line).filter((line) => isTurnBay(line, next.line));
  return {
    match: {
      line: next.line,
      distanceM: next.distanceM,
      offsetM: next.offsetM,
      leavingSince: next.leavingSince,
      after: match && next === held ? match.after : lineAfter(lights, next.line),
      otherRoads: [
        ...otherRoads(next, others, accuracyM, match),
        ...lapsedRoads(match, next, others),
      ],
      bays,
      beyond:
        others.find(({ line }) => line.crossing.centralized && leadsOver(line, next.line)) ?? null,
    },
    behind,
    passed,
  };
}
