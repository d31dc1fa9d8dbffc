import type { Manoeuvre } from '../calibration/mountFit.ts';
import { toRadians, turnDeg } from '../geo/plane.ts';
import type { Track } from './track.ts';

/** As GPS measured it. The mount is learned from these, which the accelerometer has no part in. */
export interface Velocity {
  takenAt: number;
  speedMps: number;
  headingDeg: number | null;
}

/** Over less than this, a change of speed is mostly noise. */
const SHORTEST_SPAN_MS = 700;

/** Null when the last fix brought no speed that the filter took. */
export function velocityOf({ fix, measuredMps, measurement, heading }: Track): Velocity | null {
  if (measuredMps === null || measurement?.speedMps === null) return null;
  return {
    takenAt: fix.takenAt,
    speedMps: measuredMps,
    headingDeg: heading.sure ? heading.deg : null,
  };
}

/** Its span is moved back by the lag, to the time that the speeds describe. */
export function manoeuvreBetween(
  from: Velocity | null,
  to: Velocity | null,
  lagMs: number,
): Manoeuvre | null {
  if (!from || !to || to.takenAt - from.takenAt < SHORTEST_SPAN_MS) return null;
  const seconds = (to.takenAt - from.takenAt) / 1000;
  const turnedDeg =
    from.headingDeg === null ? 0 : turnDeg(from.headingDeg, to.headingDeg ?? from.headingDeg);
  return {
    from: from.takenAt - lagMs,
    to: to.takenAt - lagMs,
    forwardMps2: (to.speedMps - from.speedMps) / seconds,
    sidewaysMps2: (to.speedMps * toRadians(Math.abs(turnedDeg))) / seconds,
  };
}
