import { kmhToMs, REACTION_SECONDS, type Units } from '../model/driver.ts';
import type { Decision, LightAhead, Situation, SpeedBand } from './decision.ts';
import { figureAbove, figureBelow, figureToMs, SLOWEST_ADVICE_MS, STEP } from './figures.ts';
import { arrivesEarly, currentGreen, nextGreen, type Green } from './greens.ts';

/** A lane that gains a car every 20 s, each taking 2 s to leave. The traffic itself is not known. */
const QUEUE_SECONDS_PER_SECOND = 0.1;
const LONGEST_QUEUE_SECONDS = 6;
/** A queue is a guess, so it may add only this much more than the delay that the red itself causes. */
const QUEUE_BEYOND_DELAY_SECONDS = 3;
/** Slowing by choice leaves this much more of the green to spare, for the cars behind too. */
const SPARE_SECONDS = 7;
/** How briskly a driver slows to an advised speed. */
const SLOWING_MS2 = 1.5;
const SEARCH_STEP_MS = kmhToMs(1);

/** Until the next green has started and the cars that got there first have moved off. */
function secondsUntilClear(green: Green, { distanceM, limitKmh, outlook }: LightAhead) {
  const heldSeconds = outlook.phase === 'green' ? -(outlook.secondsLeft ?? 0) : outlook.heldSeconds;
  const travelSeconds = distanceM / kmhToMs(limitKmh);
  const queueSeconds = Math.min(
    LONGEST_QUEUE_SECONDS,
    (heldSeconds + travelSeconds) * QUEUE_SECONDS_PER_SECOND,
    green.opensIn - travelSeconds + QUEUE_BEYOND_DELAY_SECONDS,
  );
  return green.opensIn + Math.max(0, queueSeconds);
}

const paceMs = (distanceM: number, seconds: number) =>
  seconds > 0 ? distanceM / seconds : Infinity;

/** The most time that a stretch can use up, for a driver who enters it at a speed and then slows. */
function longestSeconds(stretchM: number, entryMs: number) {
  const excessMs = entryMs - SLOWEST_ADVICE_MS;
  const overrunM = excessMs * REACTION_SECONDS + excessMs ** 2 / (2 * SLOWING_MS2);
  return (stretchM - overrunM) / SLOWEST_ADVICE_MS;
}

/** The highest speed from which the road between can still use up the following light's wait. */
function paceForFollowingMs(first: Green, { light, following }: Situation) {
  const next = following && nextGreen(following.outlook);
  if (!following || !next) return Infinity;
  const betweenM = following.distanceM - light.distanceM;
  const secondsToLine = (speedMs: number) => Math.max(first.opensIn, light.distanceM / speedMs);

  const limitMs = kmhToMs(light.limitKmh);
  const soonestSeconds = secondsToLine(limitMs) + betweenM / kmhToMs(following.limitKmh);
  const green = currentGreen(following.outlook);
  if (green && soonestSeconds <= green.closesIn) return Infinity;
  const stopsAnyway = arrivesEarly(next, following, SLOWEST_ADVICE_MS);
  if (stopsAnyway) return Infinity;

  const clearIn = secondsUntilClear(next, following);
  const tooSoon = (speedMs: number) =>
    secondsToLine(speedMs) + longestSeconds(betweenM, speedMs) < clearIn;
  if (!tooSoon(limitMs)) return Infinity;
  let speedMs = limitMs;
  while (speedMs > SLOWEST_ADVICE_MS && tooSoon(speedMs)) speedMs -= SEARCH_STEP_MS;
  return speedMs;
}

/** The figure on show stays until the speed is half a step outside what it stands for. */
function steadyFigureBelow(speedMs: number, shown: number | null, units: Units) {
  const holds =
    shown !== null &&
    speedMs > figureToMs(shown - STEP / 2, units) &&
    speedMs < figureToMs(shown + STEP * 1.5, units);
  return holds ? shown : figureBelow(speedMs, units);
}

/** The highest figure in the band that also misses the queue and suits the following light. */
function ceiling(band: SpeedBand, green: Green, waiting: boolean, situation: Situation) {
  const { light, units, previous } = situation;
  const withSpareMs = paceMs(light.distanceM, green.closesIn - SPARE_SECONDS);
  const lowest = Math.max(band.from, figureAbove(withSpareMs, units));

  const queueMs = waiting ? paceMs(light.distanceM, secondsUntilClear(green, light)) : Infinity;
  const wantedMs = Math.min(queueMs, paceForFollowingMs(green, situation));

  const shown = previous?.advice?.kind === 'atMost' ? previous.advice.speed : null;
  return Math.min(band.to, Math.max(lowest, steadyFigureBelow(wantedMs, shown, units)));
}

function holdFloor(decision: Decision, band: SpeedBand, situation: Situation): Decision {
  const { speedMs, units, previous } = situation;
  const from = band.from + STEP;
  const shown = previous?.advice?.kind === 'atLeast' && previous.advice.speed === from;
  if (!shown || from > band.to || speedMs <= figureToMs(band.from, units)) return decision;
  return { ...decision, advice: { kind: 'atLeast', speed: from }, band: { ...band, from } };
}

/**
 * Allows for the queue and the following light, and holds a figure steady.
 * It only ever narrows the band, so planned advice is never less careful than plain advice.
 */
export function plan(decision: Decision, situation: Situation): Decision {
  const { arrow, advice, band } = decision;
  const { light, speedMs, units } = situation;
  const waiting = advice?.kind === 'atMost';
  const green = waiting ? nextGreen(light.outlook) : currentGreen(light.outlook);
  if (!band || !green) return decision;

  const mustSpeedUp = !waiting && arrow !== 'green';
  const to = mustSpeedUp ? band.to : ceiling(band, green, waiting, situation);
  if (to === band.to) return waiting ? decision : holdFloor(decision, band, situation);

  const mustSlow = arrow === 'green' && speedMs >= figureToMs(to + STEP, units);
  return {
    arrow: mustSlow ? 'amber' : arrow,
    advice: { kind: 'atMost', speed: to },
    band: { ...band, to },
  };
}
