import { HANDLING, kmhToMps, REACTION_SECONDS, stoppingDistanceM } from '../model/driver.ts';
import { endBounds } from '../signals/timing.ts';
import { arrivesAfter, speedToArriveByMps } from './arrival.ts';
import { awaitGreen } from './awaitGreen.ts';
import { arrowOnly, NO_DECISION, saysStop, type Decision, type Situation } from './decision.ts';
import { bandBetween } from './figures.ts';
import { CLOSING_SECONDS, currentGreen } from './greens.ts';

/** The arrow, the words and the speed band for a moving vehicle, from the next light alone. */
export function decide(situation: Situation): Decision {
  const decision =
    makeThisGreen(situation) ??
    mayStayGreen(situation) ??
    clearOnAmber(situation) ??
    awaitGreen(situation);

  // A speed that meets one signal's green can meet the other's red.
  const { timing, alternatives } = situation.light;
  const signalsDiffer = alternatives.some(({ phase }) => phase !== timing.phase);
  if (!signalsDiffer) return decision;
  if (saysStop(decision.advice)) return { ...decision, reason: 'signalsDiffer' };
  return arrowOnly(timing.phase === 'red' ? 'red' : 'amber', 'signalsDiffer');
}

function makeThisGreen(situation: Situation): Decision | null {
  const { light, units, spareSeconds } = situation;
  const green = currentGreen(light, spareSeconds);
  if (!green) return null;

  const passes = !arrivesAfter(green.closesIn, situation);
  const slowestMps = speedToArriveByMps(green.closesIn, situation);
  const band = bandBetween(slowestMps, kmhToMps(light.limitKmh), units);
  if (!passes && !(band && mayUrgeOn(situation))) return null;
  return {
    ...arrowOnly(passes ? 'green' : 'amber', 'thisGreen'),
    advice: band && { kind: 'atLeast', speed: band.from },
    band,
  };
}

/** A heavy vehicle is urged on only while, should it not speed up, it can still stop gently. */
function mayUrgeOn({ light, speedMps, vehicle }: Situation) {
  const { nimble, gentleBrakingMps2 } = HANDLING[vehicle];
  // A locked phone decides only once a second.
  const roomM = light.distanceM - speedMps * REACTION_SECONDS;
  return nimble || roomM > stoppingDistanceM(speedMps, gentleBrakingMps2);
}

/** Of an arrival inside a green's window, nothing is sure. */
function mayStayGreen(situation: Situation): Decision | null {
  const { phase, secondsLeft, window } = situation.light.timing;
  if (phase !== 'green' || secondsLeft !== null || !window) return null;
  const closesBy = window.latestSeconds - CLOSING_SECONDS - situation.spareSeconds;
  return arrivesAfter(closesBy, situation) ? null : NO_DECISION;
}

/** Too close to stop, and over the line before red: telling the driver to brake would harm. */
function clearOnAmber({ light, speedMps, vehicle, spareSeconds }: Situation): Decision | null {
  const { phase, amberSeconds } = light.timing;
  const end = endBounds(light.timing);
  if (phase === 'red' || !end) return null;
  const secondsToRed = end.earliestSeconds + (phase === 'green' ? amberSeconds : 0);
  const roomM = light.distanceM + speedMps * spareSeconds;
  const canStop = stoppingDistanceM(speedMps, HANDLING[vehicle].brakingMps2) < roomM;
  const clears = light.distanceM < speedMps * secondsToRed;
  return clears && !canStop ? arrowOnly('amber', 'tooCloseToStop') : null;
}
