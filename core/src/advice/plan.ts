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
function steadyFigureBelow(speedMps: number, { previous, units }: Situation) {
  if (previous?.advice?.kind !== 'atMost') return figureBelow(speedMps, units);
  const shown = previous.advice.speed;
  // A driver who is on course is not called back for a guess that has moved a little.
  const lowest = shown - (previous.arrow === 'green' ? STEP : STEP / 2);
  const holds =
    speedMps > figureToMps(lowest, units) && speedMps < figureToMps(shown + STEP * 1.5, units);
  return holds ? shown : figureBelow(speedMps, units);
}

/**
 * Decides, and then allows for the queue and the following light.
 * It only ever narrows the band, so planned advice is never less careful than plain advice.
 */
export function plan(situation: Situation): Decision {
  const { light, speedMps, units, spareSeconds } = situation;
  const decision = decide(situation);
  const { arrow, advice, band, reason } = decision;
  const waiting = reason === 'nextGreen';
  const hurrying = advice?.kind === 'atLeast' && (waiting || arrow !== 'green');
  const green = greenAimedAt(reason, light, spareSeconds);
  if (!light.timing.plannable || !band || !green || hurrying) return decision;

  const queueMps = evenSpeedMps(light.distanceM, waiting ? secondsUntilClear(green, light) : 0);
  const followingMps = speedForFollowingMps(green, situation);
  const to = Math.max(
    band.from,
    figureAbove(evenSpeedMps(light.distanceM, green.closesIn - UNUSED_GREEN_SECONDS), units),
    steadyFigureBelow(Math.min(queueMps, followingMps), situation),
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
