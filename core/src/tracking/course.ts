import { bearingDeg, distanceM, turnDeg, type Place } from '../geo/plane.ts';

export interface PastFix extends Place {
  takenAt: number;
}

interface Course {
  speedMps: number | null;
  headingDeg: number | null;
}

const UNKNOWN: Course = { speedMps: null, headingDeg: null };
const STANDING: Course = { speedMps: 0, headingDeg: null };
const LEAST_ERROR_M = 2;
/** Two fixes this far apart in time and this close on the ground show a vehicle at rest. */
const AT_REST = { seconds: 2, metres: 2.5 };

/** The vaguer the fixes, the longer it takes to tell a crawl from their error. */
export const trailMs = (accuracyM: number) => (Math.max(5, accuracyM) + 1.5) * 1000;

/**
 * Speed and heading from earlier fixes, newest first, going back far enough to outweigh their error.
 * `standingAt` is where the vehicle has been standing, if it has.
 */
export function deriveCourse(
  trail: readonly PastFix[],
  now: PastFix,
  accuracyM: number,
  standingAt: Place | null,
): Course {
  const [last, oldest] = [trail[0], trail.at(-1)];
  if (!last || !oldest) return UNKNOWN;
  const errorM = Math.max(accuracyM, LEAST_ERROR_M);
  const apart = (a: Place, b: Place) => distanceM(a, b) > 2 * errorM;
  const secondsFrom = ({ takenAt }: PastFix) => (now.takenAt - takenAt) / 1000;
  // One stray fix is wander. Setting off takes two.
  if (standingAt && !(apart(standingAt, now) && apart(standingAt, last))) return STANDING;

  const earlier = trail.find((past) => secondsFrom(past) >= AT_REST.seconds);
  if (earlier && distanceM(earlier, now) < AT_REST.metres) return STANDING;

  const justStarted = !earlier && distanceM(oldest, now) > errorM;
  const from = trail.find((past) => apart(past, now)) ?? (justStarted ? oldest : null);
  if (!from) return secondsFrom(oldest) >= errorM ? STANDING : UNKNOWN;
  return { speedMps: distanceM(from, now) / secondsFrom(from), headingDeg: bearingDeg(from, now) };
}

const TIGHTEST_RADIUS_M = 5;
const HARDEST_CORNERING_MPS2 = 6;
const HEADING_ERROR_DEG = 30;

/** Whether a vehicle at this speed can have turned from one heading to the other. */
export function canTurn(fromDeg: number, toDeg: number, speedMps: number, seconds: number) {
  const radiansASecond = Math.min(speedMps / TIGHTEST_RADIUS_M, HARDEST_CORNERING_MPS2 / speedMps);
  const mostDeg = HEADING_ERROR_DEG + (radiansASecond * seconds * 180) / Math.PI;
  return Math.abs(turnDeg(fromDeg, toDeg)) <= mostDeg;
}
