import { HANDLING, kmhToMps } from '../model/driver.ts';
import {
  arrivesAfter,
  arrivesBefore,
  evenSpeedMps,
  longestSeconds,
  speedToArriveByMps,
  speedToWaitMps,
} from './arrival.ts';
import {
  arrowOnly,
  givesLowerEnd,
  NO_DECISION,
  saysStop,
  type Decision,
  type Situation,
  type SpeedBand,
} from './decision.ts';
import { bandBetween, SLOWEST_ADVICE_MPS } from './figures.ts';
import { nextGreen, sureRedSeconds, type Green } from './greens.ts';
import { rollingSeconds } from './waiting.ts';

/** A speed that meets the next green, or else a stop. */
export function awaitGreen(situation: Situation): Decision {
  const { light, units, spareSeconds } = situation;
  const green = nextGreen(light, spareSeconds);
  if (!green) return halt(situation, false);

  const fastestMps = fastestToWaitMps(green, situation);
  const band = bandBetween(speedToArriveByMps(green.closesIn, situation), fastestMps, units);
  if (band) {
    return canWait(green, situation) ? aimFor(green, band, situation) : halt(situation, true);
  }
  if (arrowFor(green, situation) === 'green' && !dippedUnderAdvice(situation)) {
    return arrowOnly('green', 'nextGreen');
  }
  return halt(situation, !bandBetween(0, fastestMps, units));
}

/** A car's figure is the plain distance over time. A heavy vehicle's allows for its slowing. */
function fastestToWaitMps({ opensIn }: Green, situation: Situation) {
  const { distanceM, limitKmh, timing } = situation.light;
  const waitingMps =
    timing.plannable && !HANDLING[situation.vehicle].nimble
      ? speedToWaitMps(opensIn, situation)
      : evenSpeedMps(distanceM, opensIn);
  return Math.min(kmhToMps(limitKmh), waitingMps);
}

/** A figure that the vehicle cannot slow to in time would turn into "Stop" a moment later. */
function canWait(green: Green, { light, speedMps, vehicle, previous }: Situation) {
  if (!light.timing.plannable) return true;
  const slackSeconds = saysStop(previous?.advice) ? 0 : rollingSeconds(vehicle);
  return longestSeconds(light.distanceM, speedMps, vehicle) + slackSeconds >= green.opensIn;
}

const arrivesOnRed = (situation: Situation) =>
  arrivesBefore(sureRedSeconds(situation.light.timing) + situation.spareSeconds, situation);

function arrowFor({ opensIn, closesIn }: Green, situation: Situation) {
  if (situation.light.timing.phase === 'green') return 'amber';
  if (arrivesOnRed(situation)) return 'red';
  return arrivesBefore(opensIn, situation) || arrivesAfter(closesIn, situation) ? 'amber' : 'green';
}

/** A driver who must speed up is given the band's lower end. An end once given stays. */
function aimFor(green: Green, band: SpeedBand, situation: Situation): Decision {
  const { light, previous } = situation;
  const said = previous?.reason === 'nextGreen' ? previous : NO_DECISION;
  const lowerEnd = givesLowerEnd(said) || arrivesAfter(green.closesIn, situation);
  const upperEnd =
    !lowerEnd ||
    said.advice?.kind === 'atMost' ||
    light.timing.phase !== 'red' ||
    arrivesBefore(green.opensIn, { ...situation, speedMps: kmhToMps(light.limitKmh) });
  return {
    ...arrowOnly(arrowFor(green, situation), 'nextGreen'),
    advice: upperEnd ? { kind: 'atMost', speed: band.to } : { kind: 'atLeast', speed: band.from },
    band,
    bothEnds: lowerEnd && upperEnd,
  };
}

const wasHeldBack = ({ previous }: Situation) =>
  previous?.advice?.kind === 'atMost' || saysStop(previous?.advice);

/** A driver who was holding back would take a green arrow without words as leave to speed up. */
const dippedUnderAdvice = (situation: Situation) =>
  situation.light.timing.plannable &&
  wasHeldBack(situation) &&
  situation.speedMps < SLOWEST_ADVICE_MPS;

/** No speed meets a sure green. "Stop" is for a red that surely outlasts the slowest advice. */
function halt(situation: Situation, waitIsTooLong: boolean): Decision {
  const { phase, secondsLeft, greenSeconds } = situation.light.timing;
  if (phase === 'green') {
    return { ...arrowOnly('amber', 'greenEnds'), advice: { kind: 'prepareToStop' } };
  }
  if (arrivesOnRed(situation) || (waitIsTooLong && secondsLeft !== null)) {
    const kind = waitIsTooLong ? 'stop' : 'prepareToStop';
    return { ...arrowOnly('red', 'redOnArrival'), advice: { kind } };
  }
  const mayBeGreen = phase === 'red' && (secondsLeft === null || greenSeconds === 0);
  if (mayBeGreen && !wasHeldBack(situation)) return NO_DECISION;
  const stopping = waitIsTooLong && situation.previous?.advice?.kind === 'stop';
  return {
    ...arrowOnly('red', 'noSureGreen'),
    advice: { kind: stopping ? 'stop' : 'prepareToStop' },
  };
}
