import { movePoint, normalBearing, planeAt, toDegrees, type EventOf, type Place } from '@tla/core';
import type { Random } from './random.ts';

export interface TruePosition extends Place {
  speedMps: number;
  headingDeg: number;
}

type Range = readonly [low: number, high: number];

interface Receiver {
  speedLagSeconds: Range;
  speedNoiseMps: Range;
  /** From fix to fix, on top of the drift. */
  jitterM: Range;
  /** The share of fixes that repeat the last speed. */
  repeats: Range;
}

/** The recorded drives fall into these two kinds, in about equal numbers. */
const RECEIVERS: Receiver[] = [
  {
    speedLagSeconds: [0, 0.4],
    speedNoiseMps: [0.08, 0.25],
    jitterM: [0.1, 0.4],
    repeats: [0, 0.03],
  },
  {
    speedLagSeconds: [0.6, 1.6],
    speedNoiseMps: [0.13, 0.35],
    jitterM: [0.5, 1.3],
    repeats: [0, 0.25],
  },
];
const DRIFT_SECONDS = 20;
const JUMP = { share: 0.003, metres: [10, 35] } as const;
const FALSE_ZERO_SHARE = 0.002;

/** Gives the speed of `lagMs` ago, from those that it has been given. */
function laggingSpeed(lagMs: number) {
  const history: { at: number; mps: number }[] = [];
  return (at: number, mps: number) => {
    history.push({ at, mps });
    while ((history[1]?.at ?? Infinity) < at - lagMs) history.shift();
    const [from, to] = [history[0]!, history[1]];
    const share = to ? Math.max(0, (at - lagMs - from.at) / (to.at - from.at)) : 0;
    return from.mps + ((to ?? from).mps - from.mps) * share;
  };
}

/**
 * A phone's GPS: 3 to 5 m of drifting error with a rare jump, a speed that lags, repeats and now
 * and then reads 0, and each fix 0.3 to 1 s late. Call it once a second, and hand the fix over at
 * its `at`.
 */
export function phoneGps(random: Random) {
  const receiver = random.pick(RECEIVERS);
  const lagged = laggingSpeed(1000 * random.between(...receiver.speedLagSeconds));
  const speedNoiseMps = random.between(...receiver.speedNoiseMps);
  const jitterM = random.between(...receiver.jitterM);
  const repeats = random.between(...receiver.repeats);
  const accuracyM = random.between(3, 5);
  const happens = (share: number) => random.between(0, 1) < share;

  const perAxisM = accuracyM / Math.SQRT2;
  const kept = Math.exp(-1 / DRIFT_SECONDS);
  const drifted = (metres: number) =>
    metres * kept + random.noise(perAxisM * Math.sqrt(1 - kept ** 2));
  let drift = { x: random.noise(perAxisM), y: random.noise(perAxisM) };
  let speedMps: number | null = null;

  return (takenAt: number, truth: TruePosition): EventOf<'fix'> => {
    drift = { x: drifted(drift.x), y: drifted(drift.y) };
    const error = movePoint(
      { x: drift.x + random.noise(jitterM), y: drift.y + random.noise(jitterM) },
      random.between(0, 360),
      happens(JUMP.share) ? random.between(...JUMP.metres) : 0,
    );
    const freshMps = Math.max(0, lagged(takenAt, truth.speedMps) + random.noise(speedNoiseMps));
    if (speedMps === null || !happens(repeats)) speedMps = freshMps;
    const headingErrorDeg = toDegrees(random.noise(speedNoiseMps) / truth.speedMps);
    return {
      type: 'fix',
      at: takenAt + random.between(300, 1000),
      takenAt,
      ...planeAt(truth).toPlace(error),
      speedMs: happens(FALSE_ZERO_SHARE) ? 0 : speedMps,
      headingDeg: truth.speedMps > 1 ? normalBearing(truth.headingDeg + headingErrorDeg) : null,
      accuracyM,
    };
  };
}
