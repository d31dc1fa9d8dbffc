import { distanceM, turnDeg } from '../geo/plane.ts';
import { MOVING_MS } from '../model/driver.ts';
import type { Pose } from '../tracking/pose.ts';
import { REACH_M } from './corridor.ts';
import {
  HEADING_TOLERANCE_DEG,
  leadsOver,
  lineAfter,
  linesAhead,
  sight,
  type Sighting,
} from './roadAhead.ts';
import { goesStraight, type Lights, type StopLine } from './stopLines.ts';

/** The stop line that the vehicle is driving up to. */
export interface Match extends Sighting {
  /** The line after it, measured from this one. */
  after: Sighting | null;
  /** Other branches into the same crossing, which the position cannot yet tell from this one. */
  rivals: StopLine[];
  /** A signalled turn off the road, before this line. */
  bay: StopLine | null;
  /** The nearest covered line farther along the same road. */
  beyond: Sighting | null;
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
function clearlyPast(distanceM: number, speedMs: number) {
  if (speedMs > 3 * MOVING_MS) return distanceM < -4;
  return distanceM < (speedMs > MOVING_MS ? -9 : -20);
}

const turnedAtLine = ({ line, distanceM }: Sighting, headingDeg: number, speedMs: number) =>
  distanceM < 0 ||
  (distanceM < AT_THE_LINE_M + speedMs &&
    Math.abs(turnDeg(line.bearingDeg, headingDeg)) > HEADING_TOLERANCE_DEG);

/** Only its turns are signalled, and the map shows the road going on past it. */
const isTurnBay = (line: StopLine, farther: StopLine) =>
  !line.approaches.some(goesStraight) && leadsOver(farther, line) === 'mapped';

/** Of lines on one road the nearest comes first; of rival roads, the one the vehicle is on. */
function choose(sightings: Sighting[], held: Sighting | null) {
  const misfitM = (seen: Sighting) => seen.offsetM - (seen === held ? STICKINESS_M : 0);
  let best: Sighting | null = null;
  for (const seen of sightings) {
    const fitsBetter =
      best && misfitM(seen) < misfitM(best) - 1 && !leadsOver(seen.line, best.line);
    if (!best || fitsBetter || isTurnBay(best.line, seen.line)) best = seen;
  }
  return best;
}

function matchOf(next: Sighting, after: Sighting | null, sightings: Sighting[]): Match {
  const others = sightings.filter((seen) => seen !== next);
  const isRival = ({ line, offsetM, distanceM }: Sighting) =>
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
  pose: Pose,
): Matching & { passed: StopLine | null } {
  const { match } = matching;
  if (pose.weak || pose.headingDeg === null) return { ...matching, passed: null };

  let held: Sighting | null = match && sight(match.line, pose, pose.headingDeg, HELD_TOLERANCE_DEG);
  // A standing vehicle has not left the road, wherever a fix puts it.
  if (
    match &&
    !held &&
    pose.speedMs <= MOVING_MS &&
    distanceM(match.line, pose) < match.distanceM + STRAY_M
  )
    held = match;
  const crossed = held
    ? clearlyPast(held.distanceM, pose.speedMs)
    : match && turnedAtLine(match, pose.headingDeg, pose.speedMs);
  const passed = match && crossed ? match.line : null;
  if (held && (crossed || held.distanceM > REACH_M + 20)) held = null;
  const behind = passed ?? matching.behind;

  const sightings = linesAhead(lights, pose, pose.headingDeg).filter(
    ({ line, distanceM, offsetM }) =>
      line.id !== held?.line.id &&
      (line.id !== behind?.id || distanceM > JUST_BEHIND_M + (passed ? pose.speedMs : 0)) &&
      (pose.headingSure || offsetM <= UNSURE_HEADING_OFFSET_M),
  );
  if (held) sightings.push(held);
  sightings.sort((a, b) => a.distanceM - b.distanceM);

  const next = held && held.distanceM < AT_THE_LINE_M ? held : choose(sightings, held);
  const after = next && (match && next === held ? match.after : lineAfter(lights, next.line));
  return { match: next && matchOf(next, after, sightings), behind, passed };
}
