import type { Units } from '../model/driver.ts';
import { evenSpeedMps } from './arrival.ts';
import { decide } from './decide.ts';
import type { Decision, Situation } from './decision.ts';
import { figureAbove, figureBelow, figureToMps, STEP } from './figures.ts';
import { speedForFollowingMps } from './following.ts';
import { greenAimedAt } from './greens.ts';
import { secondsUntilClear } from './waiting.ts';

/** Slowing by choice leaves this much more of the green unused, for the cars behind too. */
const UNUSED_GREEN_SECONDS = 7;

/** The figure on show stays until the speed is half a step outside what it stands for. */
function steadyFigureBelow(speedMps: number, shown: number | null, units: Units) {
  const holds =
    shown !== null &&
    speedMps > figureToMps(shown - STEP / 2, units) &&
    speedMps < figureToMps(shown + STEP * 1.5, units);
  return holds ? shown : figureBelow(speedMps, units);
}

/**
 * Decides, and then allows for the queue and the following light.
 * It only ever narrows the band, so planned advice is never less careful than plain advice.
 */
export function plan(situation: Situation): Decision {
  const { light, speedMps, units, spareSeconds, previous } = situation;
  const decision = decide(situation);
  const { arrow, advice, band, reason } = decision;
  const waiting = reason === 'nextGreen';
  const hurrying = advice?.kind === 'atLeast' && (waiting || arrow !== 'green');
  const green = greenAimedAt(reason, light, spareSeconds);
  if (!light.timing.plannable || !band || !green || hurrying) return decision;

  const shown = previous?.advice?.kind === 'atMost' ? previous.advice.speed : null;
  // The queue is a guess, and a driver who is already on course is not called back for it.
  const queueMps = Math.max(
    evenSpeedMps(light.distanceM, waiting ? secondsUntilClear(green, light) : 0),
    previous?.arrow === 'green' ? figureToMps(shown ?? 0, units) : 0,
  );
  const followingMps = speedForFollowingMps(green, situation);
  const to = Math.max(
    band.from,
    figureAbove(evenSpeedMps(light.distanceM, green.closesIn - UNUSED_GREEN_SECONDS), units),
    steadyFigureBelow(Math.min(queueMps, followingMps), shown, units),
  );
  if (to >= band.to) return decision;

  const mustSlow = arrow === 'green' && speedMps >= figureToMps(to + STEP, units);
  return {
    ...decision,
    arrow: mustSlow ? 'amber' : arrow,
    advice: { kind: 'atMost', speed: to },
    band: { from: band.from, to },
    forFollowingLight: followingMps < queueMps,
  };
}
