import type { Match } from '../matching/match.ts';
import type { StopLine } from '../matching/stopLines.ts';
import type { Crossing } from '../model/city.ts';
import type { Units, Vehicle } from '../model/driver.ts';
import { viewOf } from '../signals/ageing.ts';
import { mostCautiousFirst, type ApproachSignal, type SignalsAt } from '../signals/lineSignals.ts';
import type { Estimate } from '../tracking/estimate.ts';
import { NO_DECISION, silentCard, type Card, type Silence } from './card.ts';
import { decide } from './decide.ts';
import type { Decision, LightAhead } from './decision.ts';
import { SLOWEST_ADVICE_MPS } from './figures.ts';

/** What was last advised. */
export interface Advising {
  card: Card;
  units: Units;
}

export const NOT_ADVISING: Advising = { card: silentCard('weakPosition'), units: 'kmh' };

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
  return signal.barred ?? signal.gap ?? (signal.secondsLeft === null ? 'unsure' : null);
}

type Lead = LightAhead & { timing: ApproachSignal };

function lightAhead(
  road: RoadAhead,
  line: StopLine,
  signal: ApproachSignal,
  distanceM: number,
): Lead {
  const limitKmh = Math.min(signal.approach.speedLimitKmh, road.zoneLimitKmh(line, distanceM));
  return { distanceM, limitKmh, timing: signal };
}

function followingLight(road: RoadAhead, { after, distanceM }: Match) {
  if (!after?.line.crossing.centralized) return null;
  const [signal] = road.signalsAt(after.line).own;
  if (silenceOf(signal) !== null) return null;
  return lightAhead(road, after.line, signal, distanceM + after.distanceM);
}

/** Braking carried forward overshoots once it ends, so only a fix may say that the vehicle crawls. */
function adviceSpeedMps({ speedMps, measuredMps }: Estimate) {
  return Math.max(speedMps, Math.min(measuredMps, SLOWEST_ADVICE_MPS));
}

function decisionFor(
  last: Advising,
  road: RoadAhead,
  estimate: Estimate,
  match: Match,
  light: Lead,
) {
  const { vehicle, units } = road;
  const sameLight = last.card.approach?.id === light.timing.approach.id && !last.card.silence;
  return decide({
    light,
    following: followingLight(road, match),
    speedMps: adviceSpeedMps(estimate),
    vehicle,
    units,
    previous: sameLight && last.units === units ? last.card : null,
  });
}

function coveredCard(last: Advising, road: RoadAhead, estimate: Estimate, match: Match): Card {
  const branches = [match.line, ...match.rivals].map(road.signalsAt);
  const { own, turns } = branches.reduce((a, b) =>
    mostCautiousFirst(a.own[0], b.own[0]) > 0 ? b : a,
  );
  const [lead, ...alternatives] = own;
  const bay = match.bay?.crossing.centralized ? road.signalsAt(match.bay).own : [];
  const light = lightAhead(road, match.line, lead, Math.max(0, match.distanceM));
  const silence = silenceOf(lead);
  const advised = silence ? NO_DECISION : decisionFor(last, road, estimate, match, light);
  // A speed that meets one signal's green can meet the other's red.
  const disagree = branches.some((branch) => branch.own.some(({ phase }) => phase !== lead.phase));
  const promisesGreen = advised.arrow === 'green' || advised.band !== null;
  const decision: Decision =
    disagree && promisesGreen
      ? { ...NO_DECISION, arrow: lead.phase === 'red' ? 'red' : 'amber' }
      : advised;
  const { phase, countdownS, countdownStale } = viewOf(lead);
  return {
    crossing: match.line.crossing,
    approach: lead.approach,
    distanceM: light.distanceM,
    phase,
    countdownS,
    countdownStale,
    turns: [...alternatives, ...turns, ...bay].map((signal) => ({
      ...viewOf(signal),
      approachId: signal.approach.id,
      movements: signal.approach.movements ?? [],
    })),
    limitKmh: light.limitKmh,
    ...decision,
    silence,
  };
}

function cardFor(last: Advising, road: RoadAhead): Card {
  const { estimate, match, uncovered } = road;
  if (!estimate || estimate.weak) return silentCard('weakPosition');
  if (estimate.headingDeg === null) return silentCard('noCrossing');
  if (uncovered) return silentCard('uncovered', uncovered);
  if (!match) return silentCard('noCrossing');
  if (!match.line.crossing.centralized) return silentCard('uncovered', match.line.crossing);
  return coveredCard(last, road, estimate, match);
}

/** Decides what the card says of the next light. */
export const advise = (last: Advising, road: RoadAhead): Advising => ({
  card: cardFor(last, road),
  units: road.units,
});
