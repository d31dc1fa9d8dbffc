import type { Match } from '../matching/match.ts';
import type { Candidate } from '../matching/roadAhead.ts';
import { isReserved, type StopLine } from '../matching/stopLines.ts';
import type { Crossing } from '../model/city.ts';
import type { Units, Vehicle } from '../model/driver.ts';
import { viewOf } from '../signals/ageing.ts';
import {
  signalsAhead,
  type ApproachSignal,
  type LineSignals,
  type SignalsAt,
} from '../signals/lineSignals.ts';
import { endBounds } from '../signals/timing.ts';
import type { Estimate } from '../tracking/estimate.ts';
import { silentCard, type Card, type Silence, type TurnSignal } from './card.ts';
import { arrowOnly, NO_DECISION, type LightAhead, type Situation } from './decision.ts';
import { SLOWEST_ADVICE_MPS } from './figures.ts';
import { holdSteady, type Shown } from './steady.ts';
import { allowForTraffic, FREE_FLOW, updateTraffic, type Traffic } from './traffic.ts';

/** What was last advised. */
export interface Advising {
  card: Card;
  traffic: Traffic;
  /** Null unless a moving vehicle was advised; so is `shown`. */
  situation: Situation | null;
  shown: Shown | null;
}

export const NOT_ADVISING: Advising = {
  card: silentCard('weakPosition'),
  traffic: FREE_FLOW,
  situation: null,
  shown: null,
};

interface RoadAhead {
  at: number;
  estimate: Estimate | null;
  match: Match | null;
  /** A light known only as a point, which comes before any matched line. */
  uncovered: Crossing | null;
  signalsAt: SignalsAt;
  /** The lowest limit of an active zone between the vehicle and a stop line. */
  zoneLimitKmh(line: StopLine, distanceM: number): number;
  vehicle: Vehicle;
  units: Units;
}

function silenceOf(signal: ApproachSignal): Silence | null {
  if (signal.giveWay) return 'giveWay';
  return signal.barred ?? signal.gap ?? (endBounds(signal) ? null : 'unsure');
}

function lightAhead(
  road: RoadAhead,
  { line, distanceM }: Pick<Candidate, 'line' | 'distanceM'>,
  [timing, ...alternatives]: LineSignals['own'],
): LightAhead {
  const aheadM = Math.max(0, distanceM);
  const limitKmh = Math.min(timing.approach.speedLimitKmh, road.zoneLimitKmh(line, aheadM));
  return { distanceM: aheadM, limitKmh, timing, alternatives };
}

function followingLight(road: RoadAhead, { after, distanceM }: Match) {
  if (!after?.line.crossing.centralized) return null;
  const { own } = road.signalsAt(after.line);
  if (silenceOf(own[0]) !== null) return null;
  return lightAhead(road, { line: after.line, distanceM: distanceM + after.distanceM }, own);
}

/** On GPS alone, braking is carried on after it has ended. Only this much of it is believed. */
const UNCONFIRMED_SLOWING_MPS = 1.5;

function adviceSpeedMps({ speedMps, measuredMps, sensorInUse }: Estimate) {
  // Only a fix may say that the vehicle crawls.
  const leastMps = Math.min(measuredMps, SLOWEST_ADVICE_MPS);
  return Math.max(speedMps, leastMps, sensorInUse ? 0 : measuredMps - UNCONFIRMED_SLOWING_MPS);
}

/** Advice starts afresh at a new light, in new units, and when the light turns green. */
function stillShown(last: Advising, { phase, approach }: Card, units: Units) {
  const turnedGreen = phase === 'green' && last.card.phase !== 'green';
  const sameLight = approach?.id === last.card.approach?.id;
  return sameLight && last.situation?.units === units && !turnedGreen ? last.shown : null;
}

const turnSignal = (signal: ApproachSignal): TurnSignal => ({
  ...viewOf(signal),
  approachId: signal.approach.id,
  movements: signal.approach.movements ?? [],
  vehicles: isReserved(signal.approach) ? signal.approach.vehicles : [],
});

type SignalsAhead = ReturnType<typeof signalsAhead>;

/** The lamps, with no decision yet. */
function signalCard({ lead, own, turns }: SignalsAhead, light: LightAhead): Card {
  const [signal, ...alternatives] = own;
  const { phase, countdownS, countdownStale } = viewOf(signal);
  return {
    crossing: lead.line.crossing,
    approach: signal.approach,
    distanceM: light.distanceM,
    phase,
    countdownS,
    countdownStale,
    changeDueAt: signal.changeDueAt,
    turns: [...alternatives, ...turns].map(turnSignal),
    limitKmh: light.limitKmh,
    silence: silenceOf(signal),
    ...NO_DECISION,
  };
}

/** Decides what the card says of the next light. */
export function advise(last: Advising, road: RoadAhead): Advising {
  const { at, estimate, match, uncovered, vehicle, units } = road;
  if (!estimate || estimate.weak) return NOT_ADVISING;
  const speedMps = adviceSpeedMps(estimate);
  const traffic = updateTraffic(last.traffic, speedMps, estimate.trail, at);
  const unadvised = (card: Card) => ({ ...NOT_ADVISING, card, traffic });
  if (uncovered) return unadvised(silentCard('uncovered', uncovered));
  if (!match || estimate.headingDeg === null) return unadvised(silentCard('noCrossing'));

  const ahead = signalsAhead(match, road.signalsAt);
  const { crossing } = ahead.lead.line;
  if (!crossing.centralized) return unadvised(silentCard('uncovered', crossing));
  const light = lightAhead(road, ahead.lead, ahead.own);
  const card = signalCard(ahead, light);
  if (card.silence || card.phase === 'unknown') return unadvised(card);
  if (traffic.standing) return unadvised({ ...card, ...arrowOnly(card.phase, 'queue') });

  const before = stillShown(last, card, units);
  const following = followingLight(road, match);
  const previous = before?.decision ?? null;
  const situation = { light, following, speedMps, vehicle, units, spareSeconds: 0, previous };
  const shown = holdSteady(before, situation, at);
  const decision = allowForTraffic(shown.decision, traffic);
  const silence = decision.arrow ? null : 'unsure';
  return { card: { ...card, ...decision, silence }, traffic, situation, shown };
}
