import { distanceM, turnDeg } from '../geo/plane.ts';
import { MOVING_MPS } from '../model/driver.ts';
import type { Estimate } from '../tracking/estimate.ts';
import { REACH_M } from './corridor.ts';
import {
  HEADING_TOLERANCE_DEG,
  leadsOver,
  lineAfter,
  linesAhead,
  candidateFor,
  type Candidate,
} from './roadAhead.ts';
import { goesStraight, type Lights, type StopLine } from './stopLines.ts';

/** The stop line that the vehicle is driving up to. */
export interface Match extends Candidate {
  /** The line after it, measured from this one. */
  after: Candidate | null;
  /** Other branches into the same crossing, which the position cannot yet tell from this one. */
  rivals: StopLine[];
  /** A signalled turn off the road, before this line. */
  bay: StopLine | null;
  /** The nearest covered line farther along the same road. */
  beyond: Candidate | null;
}

export interface Matching {
  match: Match | null;
  /** Keeps a wandering fix from bringing back a line just crossed. */
  behind: StopLine | null;
}

export const NOT_MATCHED: Matching = { match: null, behind: null };

/** A matched line is kept through lane changes and the start of a turn. */
const HELD_TOLERANCE_DEG = 50;
/** Another road must fit this much better to take over from the matched one. */
const STICKINESS_M = 3;
/** Until the vehicle has moved, only its own lane is believed. */
const UNSURE_HEADING_OFFSET_M = 5;
/** Turning off this close to the line is going through the crossing. */
const AT_THE_LINE_M = 15;
const STRAY_M = 40;
const JUST_BEHIND_M = 15;
const RIVAL = { offsetM: 4, distanceM: 25 };

/** The slower the vehicle, the more a position past the line may be only GPS error. */
function clearlyPast(distanceM: number, speedMps: number) {
  if (speedMps > 3 * MOVING_MPS) return distanceM < -4;
  return distanceM < (speedMps > MOVING_MPS ? -9 : -20);
}

const turnedAtLine = ({ line, distanceM }: Candidate, headingDeg: number, speedMps: number) =>
  distanceM < 0 ||
  (distanceM < AT_THE_LINE_M + speedMps &&
    Math.abs(turnDeg(line.bearingDeg, headingDeg)) > HEADING_TOLERANCE_DEG);

/** Only its turns are signalled, and the map shows the road going on past it. */
const isTurnBay = (line: StopLine, farther: StopLine) =>
  !line.approaches.some(goesStraight) && leadsOver(farther, line) === 'mapped';

/** Of lines on one road the nearest comes first; of rival roads, the one the vehicle is on. */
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

function matchOf(next: Candidate, after: Candidate | null, candidates: Candidate[]): Match {
  const others = candidates.filter((candidate) => candidate !== next);
  const isRival = ({ line, offsetM, distanceM }: Candidate) =>
    line.crossing === next.line.crossing &&
    offsetM < next.offsetM + RIVAL.offsetM &&
    Math.abs(distanceM - next.distanceM) < RIVAL.distanceM;
  return {
    line: next.line,
    distanceM: next.distanceM,
    offsetM: next.offsetM,
    after,
    rivals: others.filter(isRival).map(({ line }) => line),
    beyond:
      others.find(({ line }) => line.crossing.centralized && leadsOver(line, next.line)) ?? null,
    bay: others.find(({ line }) => isTurnBay(line, next.line))?.line ?? null,
  };
}

export function updateMatching(
  matching: Matching,
  lights: Lights,
  estimate: Estimate,
): Matching & { passed: StopLine | null } {
  const { match } = matching;
  if (estimate.weak || estimate.headingDeg === null) return { ...matching, passed: null };

  let held: Candidate | null =
    match && candidateFor(match.line, estimate, estimate.headingDeg, HELD_TOLERANCE_DEG);
  // A standing vehicle has not left the road, wherever a fix puts it.
  if (
    match &&
    !held &&
    estimate.speedMps <= MOVING_MPS &&
    distanceM(match.line, estimate) < match.distanceM + STRAY_M
  )
    held = match;
  const crossed = held
    ? clearlyPast(held.distanceM, estimate.speedMps)
    : match && turnedAtLine(match, estimate.headingDeg, estimate.speedMps);
  const passed = match && crossed ? match.line : null;
  if (held && (crossed || held.distanceM > REACH_M + 20)) held = null;
  const behind = passed ?? matching.behind;

  const candidates = linesAhead(lights, estimate, estimate.headingDeg).filter(
    ({ line, distanceM, offsetM }) =>
      line.id !== held?.line.id &&
      (line.id !== behind?.id || distanceM > JUST_BEHIND_M + (passed ? estimate.speedMps : 0)) &&
      (estimate.headingSure || offsetM <= UNSURE_HEADING_OFFSET_M),
  );
  if (held) candidates.push(held);
  candidates.sort((a, b) => a.distanceM - b.distanceM);

  const next = held && held.distanceM < AT_THE_LINE_M ? held : choose(candidates, held);
  const after = next && (match && next === held ? match.after : lineAfter(lights, next.line));
  return { match: next && matchOf(next, after, candidates), behind, passed };
}
