import type { Units } from '../model/driver.ts';
import type { Decision, Situation, SpeedBand } from './decision.ts';
import { figureAbove, figureBelow, figureToMps, STEP } from './figures.ts';
import { paceForFollowingMps } from './following.ts';
import { currentGreen, nextGreen, type Green } from './greens.ts';
import { secondsUntilClear } from './waiting.ts';

/** Slowing by choice leaves this much more of the green to spare, for the cars behind too. */
const SPARE_SECONDS = 7;

const paceMps = (distanceM: number, seconds: number) =>
  seconds > 0 ? distanceM / seconds : Infinity;

/** The figure on show stays until the speed is half a step outside what it stands for. */
function steadyFigureBelow(speedMps: number, shown: number | null, units: Units) {
  const holds =
    shown !== null &&
    speedMps > figureToMps(shown - STEP / 2, units) &&
    speedMps < figureToMps(shown + STEP * 1.5, units);
  return holds ? shown : figureBelow(speedMps, units);
}

/** The highest figure in the band that also misses the queue and suits the following light. */
function ceiling(band: SpeedBand, green: Green, waiting: boolean, situation: Situation) {
  const { light, units, previous } = situation;
  const withSpareMps = paceMps(light.distanceM, green.closesIn - SPARE_SECONDS);
  const lowest = Math.max(band.from, figureAbove(withSpareMps, units));

  const queueMps = waiting ? paceMps(light.distanceM, secondsUntilClear(green, light)) : Infinity;
  const wantedMps = Math.min(queueMps, paceForFollowingMps(green, situation));

  const shown = previous?.advice?.kind === 'atMost' ? previous.advice.speed : null;
  return Math.min(band.to, Math.max(lowest, steadyFigureBelow(wantedMps, shown, units)));
}

function holdFloor(decision: Decision, band: SpeedBand, situation: Situation): Decision {
  const { speedMps, units, previous } = situation;
  const from = band.from + STEP;
  const shown = previous?.advice?.kind === 'atLeast' && previous.advice.speed === from;
  if (!shown || from > band.to || speedMps <= figureToMps(band.from, units)) return decision;
  return { ...decision, advice: { kind: 'atLeast', speed: from }, band: { ...band, from } };
}

/**
 * Allows for the queue and the following light, and holds a figure steady.
 * It only ever narrows the band, so planned advice is never less careful than plain advice.
 */
export function plan(decision: Decision, situation: Situation): Decision {
  const { arrow, advice, band } = decision;
  const { light, speedMps, units } = situation;
  const waiting = advice?.kind === 'atMost';
  const green = waiting ? nextGreen(light.timing) : currentGreen(light.timing);
  if (!band || !green) return decision;

  const mustSpeedUp = !waiting && arrow !== 'green';
  const to = mustSpeedUp ? band.to : ceiling(band, green, waiting, situation);
  if (to === band.to) return waiting ? decision : holdFloor(decision, band, situation);

  const mustSlow = arrow === 'green' && speedMps >= figureToMps(to + STEP, units);
  return {
    arrow: mustSlow ? 'amber' : arrow,
    advice: { kind: 'atMost', speed: to },
    band: { ...band, to },
  };
}
