import { normalBearing, planeAt, type EventOf, type Place } from '@tla/core';
import type { Random } from './random.ts';

export interface TruePosition extends Place {
  speedMps: number;
  headingDeg: number;
}

const DRIFT_SECONDS = 20;
const SPEED_NOISE_MPS = 0.3;

/**
 * A phone's GPS: 3 to 5 m of drifting error, noisy speed, and each fix 0.3 to 1 s late.
 * Call it once a second, and hand the fix over at its `at`.
 */
export function phoneGps(random: Random) {
  const errorM = random.between(3, 5);
  const perAxisM = errorM / Math.SQRT2;
  const kept = Math.exp(-1 / DRIFT_SECONDS);
  const drift = (metres: number) =>
    metres * kept + random.noise(perAxisM * Math.sqrt(1 - kept ** 2));
  let error = { x: random.noise(perAxisM), y: random.noise(perAxisM) };

  return (takenAt: number, truth: TruePosition): EventOf<'fix'> => {
    error = { x: drift(error.x), y: drift(error.y) };
    const headingErrorDeg = (random.noise(SPEED_NOISE_MPS) / truth.speedMps) * (180 / Math.PI);
    return {
      type: 'fix',
      at: takenAt + random.between(300, 1000),
      takenAt,
      ...planeAt(truth).toPlace(error),
      speedMs: Math.max(0, truth.speedMps + random.noise(SPEED_NOISE_MPS)),
      headingDeg: truth.speedMps > 1 ? normalBearing(truth.headingDeg + headingErrorDeg) : null,
      accuracyM: errorM,
    };
  };
}
