import type { Match } from '../matching/match.ts';
import type { Candidate } from '../matching/roadAhead.ts';
import { goesStraight, type StopLine } from '../matching/stopLines.ts';
import type { Approach } from '../model/city.ts';
import { ageSignal, NO_SIGNAL, viewOf, type AgedSignal, type SignalView } from './ageing.ts';
import type { Reception } from './reception.ts';
import { endBounds } from './timing.ts';

export interface ApproachSignal extends AgedSignal {
  approach: Approach;
  /** Why a signal that is known may not be shown. */
  barred: 'offline' | 'demoData' | null;
}

/** The signals at one stop line. */
export interface LineSignals {
  /** Those that may be the driver's: straight on, or all where the road ends. The card leads with the first. */
  own: [ApproachSignal, ...ApproachSignal[]];
  turns: ApproachSignal[];
}

/** Who is asking for a signal, and when. */
export interface Enquiry {
  at: number;
  /** Demo signals are kept from a real vehicle. */
  realVehicle: boolean;
}

/** Every signal that reaches a driver passes through here. */
function allowedSignal(
  reception: Reception,
  approach: Approach,
  { at, realVehicle }: Enquiry,
): ApproachSignal {
  const entry = reception.cache.get(approach.id);
  const demo = entry?.demo ?? reception.demo;
  if (!reception.online) return { approach, barred: 'offline', ...NO_SIGNAL };
  if (demo && realVehicle) return { approach, barred: 'demoData', ...NO_SIGNAL };
  return { approach, barred: null, ...ageSignal(entry, at) };
}

/** When the driver could be under any of several signals, green leads only if all are green. */
const CAUTION = { red: 0, amber: 1, unknown: 2, green: 3 };

/** The shortest green, or the longest wait. Unsure timing is the worst of either. */
function comfort(signal: AgedSignal) {
  const end = endBounds(signal);
  if (signal.phase === 'green') return end?.earliestSeconds ?? 0;
  return -Math.min(signal.secondsToGreen ?? end?.latestSeconds ?? Infinity, Number.MAX_VALUE);
}

const mostCautiousFirst = (a: AgedSignal, b: AgedSignal) =>
  CAUTION[a.phase] - CAUTION[b.phase] || comfort(a) - comfort(b);

function sortOut(all: ApproachSignal[]): LineSignals {
  const straight = all.filter(({ approach }) => goesStraight(approach));
  // A second head for the same movement, such as a filter arrow, is dark most of the time.
  const lit = straight.filter(({ dark }) => !dark);
  const own = [...([lit, straight].find((signals) => signals.length > 0) ?? all)];
  own.sort(mostCautiousFirst);
  const turns = straight.length > 0 ? all.filter((signal) => !straight.includes(signal)) : [];
  return { own: own as LineSignals['own'], turns };
}

export const signalsOf = (
  reception: Reception,
  approaches: Approach[],
  enquiry: Enquiry,
): LineSignals =>
  sortOut(approaches.map((approach) => allowedSignal(reception, approach, enquiry)));

export type SignalsAt = (line: StopLine) => LineSignals;

/** The signals on a matched road, its turn bays included. */
export function signalsOnRoad({ line, bays }: Match, signalsAt: SignalsAt): LineSignals {
  const { own, turns } = signalsAt(line);
  const covered = bays.filter(({ crossing }) => crossing.centralized);
  return { own, turns: [...turns, ...covered.flatMap((bay) => signalsAt(bay).own)] };
}

/** The signals of every road that the vehicle may be on. `lead` is the line of the most restrictive. */
export function signalsAhead(
  match: Match,
  signalsAt: SignalsAt,
): LineSignals & { lead: Candidate } {
  const { own, turns } = signalsOnRoad(match, signalsAt);
  if (match.otherRoads.length === 0) return { lead: match, own, turns };
  const all: LineSignals['own'] = [
    ...own,
    ...match.otherRoads.flatMap(({ line }) => signalsAt(line).own),
  ];
  const [{ approach }] = all.sort(mostCautiousFirst);
  const lead = match.otherRoads.find(({ line }) => line.approaches.includes(approach)) ?? match;
  return { lead, own: all, turns };
}

/** Whether a covered light ahead may be holding the vehicle. */
export function isBarred(match: Match, signalsAt: SignalsAt) {
  const { lead, own } = signalsAhead(match, signalsAt);
  return lead.line.crossing.centralized && own[0].phase !== 'green' && !own[0].giveWay;
}

/** Of one or more approaches, the lamp that a card would lead with. */
export function leadingLamp(
  reception: Reception,
  approaches: Approach[],
  enquiry: Enquiry,
): SignalView & { ageMs: number | null } {
  const [lead] = signalsOf(reception, approaches, enquiry).own;
  const observedAt = reception.cache.get(lead.approach.id)?.observedAt;
  return {
    ...viewOf(lead),
    ageMs: observedAt === undefined ? null : Math.max(0, enquiry.at - observedAt),
  };
}
