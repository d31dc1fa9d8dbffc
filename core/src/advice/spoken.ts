import { kmhToMps, REACTION_SECONDS } from '../model/driver.ts';
import type { Advising } from './advise.ts';
import { arrivesBefore, speedToWaitMps } from './arrival.ts';
import type { Card, Silence } from './card.ts';
import { saysStop, type Situation } from './decision.ts';
import { figureBelow, figureToMps, STEP } from './figures.ts';
import { currentGreen, greenAimedAt, nextGreen } from './greens.ts';
import { secondsUntilClear } from './waiting.ts';

/** The voice only ever holds a driver back. `speed` is in the driver's units. */
type SpokenAdvice =
  { kind: 'atMost'; speed: number; forFollowingLight: boolean } | { kind: 'prepareToStop' };

/** Earlier advice no longer holds, or can no longer be checked. */
type Withdrawal = { kind: 'withdrawn'; why: Silence | 'delayed' | 'changed' };

export type Remark = SpokenAdvice | Withdrawal;

export interface DueRemark {
  remark: Remark;
  /** It takes back something that was said, so it waits for nothing but a warning. */
  corrects: boolean;
}

/** Advice that the driver may still be acting on, and their speed when it was given. */
interface InForce {
  advice: SpokenAdvice;
  speedMps: number;
}

/** What has been said of the next light. */
export interface Spoken {
  crossingId: string | null;
  count: number;
  inForce: InForce | null;
}

export const NOTHING_SPOKEN: Spoken = { crossingId: null, count: 0, inForce: null };

const MOST_REMARKS_A_LIGHT = 2;
/** From the first word until the driver starts to act on it. */
const HEEDED_AFTER_SECONDS = 2 + REACTION_SECONDS;

/** Pulling away from the last light, with GPS lagging behind. */
const BRISK_MPS2 = 2;

/** A driver who has been told nothing may gather speed while the words are said. */
function atSpeedWhenHeeded(situation: Situation): Situation {
  const { speedMps, light } = situation;
  const gatheredMps = Math.min(
    speedMps + BRISK_MPS2 * HEEDED_AFTER_SECONDS,
    kmhToMps(light.limitKmh),
  );
  return { ...situation, speedMps: Math.max(speedMps, gatheredMps) };
}

/** The card's figure, lowered to one that is still right once it has been heard and slowed to. */
function figureToSay({ band, reason }: Card, situation: Situation) {
  const { light, units } = situation;
  const green = greenAimedAt(reason, light);
  if (!band || !green) return null;
  const figureToWait = (seconds: number) =>
    figureBelow(speedToWaitMps(seconds, situation, HEEDED_AFTER_SECONDS), units);
  if (figureToWait(green.opensIn) < band.from) return null;
  const queued = reason === 'nextGreen' && light.timing.plannable;
  const figure = figureToWait(queued ? secondsUntilClear(green, light) : green.opensIn);
  return Math.min(band.to, Math.max(band.from, figure));
}

function adviceToSay({ card, situation }: Advising, heldBack: boolean): SpokenAdvice | null {
  if (!situation || !card.advice || card.countdownStale) return null;
  const speed = figureToSay(card, heldBack ? situation : atSpeedWhenHeeded(situation));
  if (speed === null) return card.arrow === 'green' ? null : { kind: 'prepareToStop' };
  // A figure above the present speed would be heard as leave to speed up.
  const holdsBack = figureToMps(speed, situation.units) < situation.speedMps;
  const atLimit = speed === figureBelow(kmhToMps(situation.light.limitKmh), situation.units);
  if (!holdsBack || atLimit) return null;
  return { kind: 'atMost', speed, forFollowingLight: card.forFollowingLight };
}

/** Half of the margin is given to GPS error, so that noise takes nothing back. */
function meetsGreen(speed: number, { light, units }: Situation) {
  const seconds = light.distanceM / figureToMps(speed, units);
  return [currentGreen, nextGreen].some((greenOf) => {
    const green = greenOf(light, -light.timing.marginSeconds / 2);
    return green && seconds >= green.opensIn && seconds <= green.closesIn;
  });
}

function stillHolds({ advice, speedMps }: InForce, { card, situation }: Advising) {
  if (!situation || card.countdownStale) return false;
  if (advice.kind === 'atMost') {
    if (saysStop(card.advice) || card.reason === 'signalsDiffer') return false;
    if (advice.forFollowingLight && !situation.following) return false;
    return meetsGreen(advice.speed, situation);
  }
  // Slowing for a red often ends in meeting its green, and then the advice was right.
  const heeded = situation.speedMps < speedMps - figureToMps(STEP, situation.units);
  return heeded || (card.arrow !== 'green' && card.silence === null);
}

/** Forgets a light that is behind, and advice that a standstill has ended. */
export function followLight(spoken: Spoken, { card, traffic }: Advising, passed: boolean): Spoken {
  const crossingId = card.crossing?.id ?? spoken.crossingId;
  const inForce = traffic.crawling ? null : spoken.inForce;
  const over = passed || (crossingId !== spoken.crossingId && !inForce);
  return over ? { ...NOTHING_SPOKEN, crossingId } : { ...spoken, inForce };
}

function whyWithdrawn({ silence, countdownStale }: Card): Withdrawal['why'] {
  if (countdownStale) return 'delayed';
  return silence === null || silence === 'noCrossing' ? 'changed' : silence;
}

/** What a driver who only listens should hear now. */
export function remarkDue(spoken: Spoken, advising: Advising): DueRemark | null {
  const { crossingId, count, inForce } = spoken;
  const { card, situation } = advising;
  const sameLight = card.crossing?.id === crossingId;
  const advice = sameLight ? adviceToSay(advising, inForce !== null) : null;
  const inTime = situation && !arrivesBefore(HEEDED_AFTER_SECONDS, situation);
  const mayAdvise = count < MOST_REMARKS_A_LIGHT && inTime;
  if (!inForce) return advice && mayAdvise ? { remark: advice, corrects: false } : null;
  if (sameLight && stillHolds(inForce, advising)) return null;

  if (advice && (mayAdvise || saysStop(advice))) return { remark: advice, corrects: true };
  return { remark: { kind: 'withdrawn', why: whyWithdrawn(card) }, corrects: true };
}

export const afterSaying = (spoken: Spoken, remark: Remark, { situation }: Advising): Spoken => ({
  ...spoken,
  count: spoken.count + 1,
  inForce:
    remark.kind === 'withdrawn' ? null : { advice: remark, speedMps: situation?.speedMps ?? 0 },
});
