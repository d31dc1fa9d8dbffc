import { toDegrees, turnDeg } from '../geo/plane.ts';
import { MOVING_MPS } from '../model/driver.ts';

export interface Heading {
  /** The last heading seen in motion. */
  deg: number | null;
  /** False until the vehicle has moved: a standing phone's heading means little. */
  sure: boolean;
  /** An impossible turn, believed only if the next fix repeats it. */
  doubtedDeg: number | null;
}

export const NO_HEADING: Heading = { deg: null, sure: false, doubtedDeg: null };

const TIGHTEST_RADIUS_M = 5;
const HARDEST_CORNERING_MPS2 = 6;
const HEADING_ERROR_DEG = 30;

/** Whether a vehicle at this speed can have turned from one heading to the other. */
function canTurn(fromDeg: number, toDeg: number, speedMps: number, seconds: number) {
  const radiansASecond = Math.min(speedMps / TIGHTEST_RADIUS_M, HARDEST_CORNERING_MPS2 / speedMps);
  const mostDeg = HEADING_ERROR_DEG + toDegrees(radiansASecond * seconds);
  return Math.abs(turnDeg(fromDeg, toDeg)) <= mostDeg;
}

export function updateHeading(
  heading: Heading,
  deg: number | null,
  speedMps: number,
  seconds: number,
): Heading {
  const kept = { ...heading, doubtedDeg: null };
  if (deg === null) return kept;
  // At a standstill nothing can check a 0, so it does not replace a real heading.
  const first = kept.deg === null || (!kept.sure && deg !== 0);
  if (speedMps <= MOVING_MPS) return first ? { ...kept, deg } : kept;

  const followsFrom = (earlierDeg: number | null) =>
    earlierDeg !== null && canTurn(earlierDeg, deg, speedMps, seconds);
  const believed = !heading.sure || followsFrom(heading.deg) || followsFrom(heading.doubtedDeg);
  return believed ? { deg, sure: true, doubtedDeg: null } : { ...kept, doubtedDeg: deg };
}
