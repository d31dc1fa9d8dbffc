import { distanceM, turnDeg, type Place } from '../geo/plane.ts';
import { HANDLING, MOVING_MPS } from '../model/driver.ts';
import type { Estimate } from '../tracking/estimate.ts';
import { REACH_M } from './corridor.ts';
import { ANY_HEADING, candidateFor, HEADING_TOLERANCE_DEG, type Candidate } from './roadAhead.ts';
import type { StopLine } from './stopLines.ts';

/** With errors of map and GPS, a vehicle that waits at a line can seem this far past it. */
export const OVERSHOOT_M = 15;
/** A matched line is kept through lane changes and the start of a turn. */
const HELD_TOLERANCE_DEG = 50;
const HELD_REACH_M = REACH_M + 20;
/** A standing vehicle has not left the road, though a fix puts it this far off. */
const STRAY_M = 40;

/** The matched line, for as long as the vehicle may still have to wait at it. */
export interface Held extends Candidate {
  /** When the first of the fixes that put the vehicle away from a barred line was taken. */
  leavingSince?: number;
}

/** Null once the vehicle has left the line's road before reaching it. */
type Outcome = Held | 'passed' | null;

export type Oriented = Estimate & { headingDeg: number };

/** Nobody waits at a line known to be open, so a moving vehicle has only its error to clear. */
function waitingZoneM(line: StopLine, { positionSdM, speedMps }: Estimate, barred: boolean) {
  const goesOn = line.crossing.centralized && !barred && speedMps > MOVING_MPS;
  return line.staggerM + positionSdM + (goesOn ? 2 * positionSdM : OVERSHOOT_M);
}

/** Past the line, and too far or too fast to come to rest in its waiting zone. */
function isThrough({ line, distanceM }: Candidate, estimate: Estimate, zoneM: number) {
  const brakingM = estimate.speedMps ** 2 / (2 * HANDLING.car.brakingMps2);
  return -distanceM > line.staggerM + estimate.positionSdM && brakingM - distanceM > zoneM;
}

/** Whether a vehicle just past a line may yet be waiting at it. */
export const mayWaitAt = (candidate: Candidate, estimate: Estimate) =>
  !isThrough(candidate, estimate, waitingZoneM(candidate.line, estimate, true));

const turnedAtLine = ({ line, distanceM }: Candidate, { headingDeg, speedMps }: Oriented) =>
  distanceM < 0 ||
  (distanceM < OVERSHOOT_M + speedMps &&
    Math.abs(turnDeg(line.bearingDeg, headingDeg)) > HEADING_TOLERANCE_DEG);

/** What a vehicle at `place` has done about the line. */
function outcomeAt(place: Place, held: Held, estimate: Oriented, zoneM: number): Outcome {
  const onRoad = candidateFor(held.line, place, estimate.headingDeg, HELD_TOLERANCE_DEG);
  if (onRoad && isThrough(onRoad, estimate, zoneM)) return 'passed';
  if (onRoad) return onRoad.distanceM > HELD_REACH_M ? null : onRoad;
  const strayed = distanceM(held.line, place) < held.distanceM + STRAY_M;
  if (strayed && estimate.speedMps <= MOVING_MPS) return held;
  return turnedAtLine(held, estimate) ? 'passed' : null;
}

const isHeld = (outcome: Outcome): outcome is Held => outcome !== null && outcome !== 'passed';

/**
 * Follows the matched line. Letting go of a barred one would show the next light to a driver who
 * may be waiting at a red, so that takes two fixes, the second of them outside the waiting zone.
 */
export function holdLine(held: Held, estimate: Oriented, barred: boolean): Outcome {
  const { line } = held;
  const zoneM = waitingZoneM(line, estimate, barred);
  const outcome = outcomeAt(estimate, held, estimate, zoneM);
  if (!barred) return outcome;

  const { lastFix, headingDeg } = estimate;
  const here = isHeld(outcome) ? outcome : candidateFor(line, estimate, headingDeg, ANY_HEADING);
  const turnedOff = outcome === null && here && here.distanceM > zoneM;
  if (turnedOff) return null;

  const leaving = !isHeld(outcomeAt(lastFix, held, estimate, zoneM));
  const leavingSince = leaving ? (held.leavingSince ?? lastFix.takenAt) : undefined;
  const awayM = zoneM + (estimate.speedMps > MOVING_MPS ? 0 : STRAY_M);
  const gone = leaving && leavingSince !== lastFix.takenAt && distanceM(line, lastFix) > awayM;
  return gone && !isHeld(outcome) ? outcome : { ...(here ?? held), leavingSince };
}
