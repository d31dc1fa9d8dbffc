import { decide } from '../advice/decide.ts';
import type { Decision, LightAhead } from '../advice/decision.ts';
import { SLOWEST_ADVICE_MS } from '../advice/figures.ts';
import type { Match } from '../matching/match.ts';
import { pointAhead } from '../matching/roadAhead.ts';
import type { StopLine } from '../matching/stopLines.ts';
import type { Crossing } from '../model/city.ts';
import { viewOf } from '../signals/ageing.ts';
import type { Pose } from '../tracking/pose.ts';
import type { Card, Silence } from './guidance.ts';
import { mostCautiousFirst, signalsAt, type ApproachSignal } from './lineSignals.ts';
import type { Moment } from './moment.ts';
import type { DriveState } from './state.ts';

const NO_DECISION = { arrow: null, advice: null, band: null };

export const silentCard = (silence: Silence, crossing: Crossing | null = null): Card => ({
  crossing,
  approach: null,
  distanceM: null,
  phase: null,
  countdownS: null,
  countdownStale: false,
  turns: [],
  limitKmh: null,
  ...NO_DECISION,
  silence,
});

function silenceOf(signal: ApproachSignal): Silence | null {
  if (signal.giveWay) return 'giveWay';
  return signal.barred ?? signal.gap ?? (signal.secondsLeft === null ? 'unsure' : null);
}

type Lead = LightAhead & { outlook: ApproachSignal };

function lightAhead(
  moment: Moment,
  line: StopLine,
  signal: ApproachSignal,
  distanceM: number,
): Lead {
  const limitKmh = Math.min(signal.approach.speedLimitKmh, moment.zoneLimitKmh(line, distanceM));
  return { distanceM, limitKmh, outlook: signal };
}

function followingLight(state: DriveState, moment: Moment, { after, distanceM }: Match) {
  if (!after?.line.crossing.centralized) return null;
  const [signal] = signalsAt(state, after.line, moment.at).own;
  if (silenceOf(signal) !== null) return null;
  return lightAhead(moment, after.line, signal, distanceM + after.distanceM);
}

/** Braking carried forward overshoots once it ends, so only a fix may say that the vehicle crawls. */
function adviceSpeedMs({ track }: DriveState, { speedMs }: Pose) {
  return Math.max(speedMs, Math.min(track?.pace?.measuredMs ?? 0, SLOWEST_ADVICE_MS));
}

function decisionFor(state: DriveState, moment: Moment, pose: Pose, match: Match, light: Lead) {
  const { guidance, vehicle, units } = state;
  const sameLight = guidance.approach?.id === light.outlook.approach.id && !guidance.silence;
  return decide({
    light,
    following: followingLight(state, moment, match),
    speedMs: adviceSpeedMs(state, pose),
    vehicle,
    units,
    previous: sameLight && guidance.units === units ? guidance : null,
  });
}

function coveredCard(state: DriveState, moment: Moment, pose: Pose, match: Match): Card {
  const signalsOf = (line: StopLine) => signalsAt(state, line, moment.at);
  const branches = [match.line, ...match.rivals].map(signalsOf);
  const { own, turns } = branches.reduce((a, b) =>
    mostCautiousFirst(a.own[0], b.own[0]) > 0 ? b : a,
  );
  const [lead, ...alternatives] = own;
  const bay = match.bay?.crossing.centralized ? signalsOf(match.bay).own : [];
  const light = lightAhead(moment, match.line, lead, Math.max(0, match.distanceM));
  const silence = silenceOf(lead);
  const advised = silence ? NO_DECISION : decisionFor(state, moment, pose, match, light);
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

/** What the card says of the next light. */
export function cardFor(state: DriveState, moment: Moment): Card {
  const { pose, match } = moment;
  if (!pose || pose.weak) return silentCard('weakPosition');
  if (pose.headingDeg === null) return silentCard('noCrossing');
  const point = pointAhead(state.lights, pose, pose.headingDeg, match);
  if (point) return silentCard('uncovered', point);
  if (!match) return silentCard('noCrossing');
  if (!match.line.crossing.centralized) return silentCard('uncovered', match.line.crossing);
  return coveredCard(state, moment, pose, match);
}
