import {
  HANDLING,
  kmhToMps,
  MOVING_MPS,
  REACTION_SECONDS,
  stoppingDistanceM,
} from '../model/driver.ts';
import { saysStop, type Arrow, type Decision, type Situation } from './decision.ts';
import { bandBetween, DUST, SLOWEST_ADVICE_MPS } from './figures.ts';
import {
  arrivesEarly,
  arrivesLate,
  currentGreen,
  fastestMps,
  nextGreen,
  slowestMps,
  type Green,
} from './greens.ts';
import { plan } from './plan.ts';
import { longestSeconds, ROLLING_SECONDS } from './waiting.ts';

const CRAWLING_MPS = kmhToMps(10);
/** A green once given up is taken back only with this much to spare, or the words would flicker. */
const SECOND_THOUGHTS_SECONDS = 1;

const arrowOnly = (arrow: Arrow | null): Decision => ({ arrow, advice: null, band: null });

const halt = (arrow: Arrow, kind: 'prepareToStop' | 'stop'): Decision => ({
  arrow,
  advice: { kind },
  band: null,
});

const bandFor = (green: Green, { light, speedMps, vehicle, units }: Situation) =>
  bandBetween(slowestMps(green, light, speedMps, vehicle), fastestMps(green, light), units);

/** The arrow, the words and the speed band for the next light. */
export function decide(situation: Situation): Decision {
  const { phase, plannable } = situation.light.timing;
  if (phase === 'unknown') return arrowOnly(null);
  if (situation.speedMps < MOVING_MPS - DUST) return arrowOnly(phase);

  const decision = makeThisGreen(situation) ?? clearOnAmber(situation) ?? awaitGreen(situation);
  if (situation.speedMps < CRAWLING_MPS - DUST) return arrowOnly(decision.arrow);
  return plannable ? plan(decision, situation) : decision;
}

function makeThisGreen(situation: Situation): Decision | null {
  const { light, speedMps } = situation;
  const green = currentGreen(light.timing, wasGivenUp(situation) ? SECOND_THOUGHTS_SECONDS : 0);
  if (!green) return null;

  const passes = !arrivesLate(green, light, speedMps);
  const band = bandFor(green, situation);
  if (!band) return passes ? arrowOnly('green') : null;
  if (!passes && !mayUrgeOn(situation)) return null;
  return { arrow: passes ? 'green' : 'amber', advice: { kind: 'atLeast', speed: band.from }, band };
}

function wasGivenUp({ light, previous }: Situation) {
  if (!light.timing.plannable || !previous?.advice) return false;
  return previous.arrow === 'amber' && previous.advice.kind !== 'atLeast';
}

/** A bus is urged on only while, should it not speed up, there is still room to stop gently. */
function mayUrgeOn({ light, speedMps, vehicle }: Situation) {
  if (vehicle !== 'bus') return true;
  const gentleStopM = stoppingDistanceM(speedMps, HANDLING[vehicle].gentleBrakingMps2);
  // A locked phone decides only once a second.
  return light.distanceM - speedMps * REACTION_SECONDS > gentleStopM;
}

/** Too close to stop, and over the line before red: telling the driver to brake would harm. */
function clearOnAmber({ light, speedMps, vehicle }: Situation): Decision | null {
  const { phase, secondsLeft, amberSeconds } = light.timing;
  if (phase === 'red' || secondsLeft === null) return null;
  const secondsToRed = phase === 'green' ? secondsLeft + amberSeconds : secondsLeft;
  const canStop = stoppingDistanceM(speedMps, HANDLING[vehicle].brakingMps2) < light.distanceM;
  return !canStop && light.distanceM < speedMps * secondsToRed ? arrowOnly('amber') : null;
}

/** A driver who was holding back would take a green arrow without words as leave to speed up. */
function dippedUnderAdvice({ light, speedMps, previous }: Situation) {
  const heldBack = previous?.advice && previous.advice.kind !== 'atLeast';
  return light.timing.plannable && heldBack && speedMps < SLOWEST_ADVICE_MPS;
}

/** A figure that the vehicle cannot slow to in time would turn into "Stop" a moment later. */
function cannotWait(green: Green, { light, speedMps, previous }: Situation) {
  if (!light.timing.plannable) return false;
  const slackSeconds = saysStop(previous?.advice) ? -SECOND_THOUGHTS_SECONDS : ROLLING_SECONDS;
  return longestSeconds(light.distanceM, speedMps) + slackSeconds < green.opensIn;
}

function awaitGreen(situation: Situation): Decision {
  const { light, speedMps, units } = situation;
  const stillGreen = light.timing.phase === 'green';
  const missing: Arrow = stillGreen ? 'amber' : 'red';
  const green = nextGreen(light.timing);
  if (!green) return halt(missing, 'prepareToStop');

  const early = arrivesEarly(green, light, speedMps);
  const passes = !stillGreen && !early && !arrivesLate(green, light, speedMps);
  const band = bandFor(green, situation);
  if (band && !cannotWait(green, situation)) {
    const arrow = passes ? 'green' : early ? missing : 'amber';
    return { arrow, advice: { kind: 'atMost', speed: band.to }, band };
  }
  if (!band && passes && !dippedUnderAdvice(situation)) return arrowOnly('green');
  const waitIsTooLong = band !== null || !bandBetween(0, fastestMps(green, light), units);
  return halt(missing, waitIsTooLong && !stillGreen ? 'stop' : 'prepareToStop');
}
