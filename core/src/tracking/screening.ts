import { bearingDeg, distanceM, toRadians, turnDeg, type Place } from '../geo/plane.ts';
import type { FullCourse } from './course.ts';
import { observePosition, observeSpeed, type Filter, type Measured } from './filter.ts';
import type { Fix } from './fix.ts';
import { surprise } from './kalman.ts';
import { NOISE } from './noise.ts';

export const jitterM = ({ accuracyM }: Fix) =>
  Math.max(NOISE.fix.leastJitterM, NOISE.fix.jitterShare * accuracyM);

export function measureSpeed({ speedMps, speedDerived }: FullCourse): Measured | null {
  if (speedMps === null) return null;
  const rough = speedDerived && speedMps > 0;
  return { value: speedMps, sd: rough ? NOISE.fix.derivedSpeedMps : NOISE.fix.speedMps };
}

/** Whether a vehicle can have come to this speed. */
export function speedFits(predicted: Filter, { value }: Measured) {
  const observation = observeSpeed(predicted, { value, sd: NOISE.gate.speedMps });
  return surprise(predicted, observation) < NOISE.gate.sigmas;
}

/** How far along the road a fix lies, going by a known place. Null for a jump. */
export function measurePosition(
  predicted: Filter,
  from: Place & { alongM: number },
  roadDeg: number,
  fix: Fix,
): Measured | null {
  const stepM = distanceM(from, fix);
  const angle = toRadians(turnDeg(roadDeg, bearingDeg(from, fix)));
  const value = from.alongM + stepM * Math.cos(angle);
  const sidestepM = stepM * Math.sin(angle);

  const sd = Math.max(NOISE.gate.positionM, NOISE.fix.driftShare * fix.accuracyM);
  const observation = observePosition(predicted, { value, sd });
  const innovation = Math.hypot(observation.innovation, sidestepM);
  if (surprise(predicted, { ...observation, innovation }) > NOISE.gate.sigmas) return null;
  return { value, sd: Math.hypot(jitterM(fix), NOISE.fix.sidestepShare * sidestepM) };
}
