import { isReserved } from '../matching/stopLines.ts';
import { kmhToMps, type Vehicle } from '../model/driver.ts';
import type { AgedSignal } from '../signals/ageing.ts';
import type { ApproachSignal, LineSignals } from '../signals/lineSignals.ts';
import { endBounds } from '../signals/timing.ts';
import type { Estimate } from '../tracking/estimate.ts';
import { needsWarning } from './trigger.ts';

/** Slower than this, a driver may be taking a turn that is open. */
const FASTEST_TURN_MPS = kmhToMps(25);

/** An unsure red is taken to stay red, an unsure green to stay green. */
export function redOnArrival(signal: AgedSignal, seconds: number) {
  const { phase, amberSeconds } = signal;
  if (phase === 'unknown' || seconds >= signal.redUntilSeconds) return false;
  if (phase === 'red') return true;
  const endsIn = endBounds(signal)?.latestSeconds ?? Infinity;
  if (phase === 'green') return seconds > Math.max(0, endsIn) + amberSeconds;
  return seconds > (endsIn < Infinity ? endsIn : amberSeconds - signal.phaseSeconds);
}

export function risksRed(
  { distanceM, own, turns }: LineSignals & { distanceM: number },
  estimate: Estimate,
  vehicle: Vehicle,
  stepSeconds: number,
) {
  if (!needsWarning(estimate, distanceM, vehicle, stepSeconds)) return false;

  const isRed = (signal: AgedSignal) => redOnArrival(signal, distanceM / estimate.speedMps);
  const isOpen = (signal: AgedSignal) => signal.gap === null && !isRed(signal);
  // A bus or taxi may be in either lane.
  const otherLaneIsOpen = ({ approach }: ApproachSignal) =>
    own.some((other) => isReserved(other.approach) !== isReserved(approach) && isOpen(other));
  if (!own.some((signal) => isRed(signal) && !otherLaneIsOpen(signal))) return false;
  return estimate.speedMps >= FASTEST_TURN_MPS || ![...own, ...turns].some(isOpen);
}
