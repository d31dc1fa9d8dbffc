import { MOVING_MPS } from '../model/driver.ts';
import type { Estimate } from '../tracking/estimate.ts';
import { holdLine, OVERSHOOT_M, type Held } from './hold.ts';
import { doubtOf, otherRoads, STICKINESS_M } from './otherRoads.ts';
import {
  isBayOfFarLine,
  isTurnBay,
  leadsOver,
  lineAfter,
  linesAhead,
  type Candidate,
} from './roadAhead.ts';
import type { Lights, StopLine } from './stopLines.ts';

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

/** Until the vehicle has moved, only its own lane is believed. */
const UNSURE_HEADING_OFFSET_M = 5;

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
  const { headingDeg, speedMps } = estimate;
  const oriented = { ...estimate, headingDeg };

  const outcome = match && holdLine(match, oriented, isBarred(match));
  const passed = match && outcome === 'passed' ? match.line : null;
  const held = outcome === 'passed' ? null : outcome;
  const behind = passed ?? matching.behind;

  const standing = speedMps <= MOVING_MPS;
  const behindM = standing && !held ? OVERSHOOT_M : 0;
  function linesWithin(doubt: ReturnType<typeof doubtOf>) {
    const ahead = linesAhead(lights, oriented, headingDeg, { behindM, ...doubt }).filter(
      (candidate) =>
        candidate.line !== held?.line &&
        (candidate.line.id !== behind?.id ||
          candidate.distanceM > OVERSHOOT_M + (passed ? speedMps : 0)) &&
        !isBayOfFarLine(lights, candidate),
    );
    return held ? [...ahead, held].sort((a, b) => a.distanceM - b.distanceM) : ahead;
  }
  const candidates = linesWithin(null);

  const believed = candidates.filter(
    (candidate) =>
      estimate.headingSure || candidate === held || candidate.offsetM <= UNSURE_HEADING_OFFSET_M,
  );
  const settled = held && (held.distanceM < OVERSHOOT_M || held.leavingSince !== undefined);
  const next: Held | null = settled ? held : choose(believed, held);
  if (!next) return { match: null, behind, passed };

  const others = candidates.filter((candidate) => candidate !== next);
  const doubt = doubtOf(oriented);
  const rivals = doubt ? linesWithin(doubt).filter(({ line }) => line !== next.line) : others;
  const bays = others.map(({ line }) => line).filter((line) => isTurnBay(line, next.line));
  return {
    match: {
      line: next.line,
      distanceM: next.distanceM,
      offsetM: next.offsetM,
      leavingSince: next.leavingSince,
      after: match && next === held ? match.after : lineAfter(lights, next.line),
      otherRoads: otherRoads(next, rivals, oriented, match),
      bays,
      beyond:
        others.find(({ line }) => line.crossing.centralized && leadsOver(line, next.line)) ?? null,
    },
    behind,
    passed,
  };
}
