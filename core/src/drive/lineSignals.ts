import { goesStraight, type StopLine } from '../matching/stopLines.ts';
import type { Approach } from '../model/city.ts';
import { MOVING_MS } from '../model/driver.ts';
import { ageSignal, NO_SIGNAL, viewOf, type AgedSignal } from '../signals/ageing.ts';
import type { SignalView } from './guidance.ts';
import type { DriveState } from './state.ts';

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

/** Every signal that reaches a driver passes through here. */
function allowedSignal(
  state: DriveState,
  approach: Approach,
  at: number,
  realVehicle: boolean,
): ApproachSignal {
  const entry = state.signals.get(approach.id);
  const demo = entry?.demo ?? state.demoSignals;
  if (!state.online) return { approach, barred: 'offline', ...NO_SIGNAL };
  if (demo && realVehicle) return { approach, barred: 'demoData', ...NO_SIGNAL };
  return { approach, barred: null, ...ageSignal(entry, at) };
}

/** When the driver could be under any of several signals, green leads only if all are green. */
const CAUTION = { red: 0, amber: 1, unknown: 2, green: 3 };

/** The shortest green, or the longest wait. Unsure timing is the worst of either. */
const comfort = ({ phase, secondsLeft, secondsToGreen }: AgedSignal) =>
  phase === 'green' ? (secondsLeft ?? 0) : -(secondsToGreen ?? Number.MAX_VALUE);

export const mostCautiousFirst = (a: AgedSignal, b: AgedSignal) =>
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

export function signalsAt(state: DriveState, line: StopLine, at: number): LineSignals {
  const realVehicle = !state.track?.simulated;
  return sortOut(
    line.approaches.map((approach) => allowedSignal(state, approach, at, realVehicle)),
  );
}

/**
 * For markers and the detail sheet: of one or more approaches, the lamp that a card would lead
 * with. Demo signals may be browsed, but not from a real drive.
 */
export function viewSignal(
  state: DriveState,
  approaches: Approach[],
  at: number,
): SignalView & { ageMs: number | null } {
  const { track, session } = state;
  const underWay =
    session.state === 'driving' ||
    session.state === 'paused' ||
    (track?.pace?.measuredMs ?? 0) > MOVING_MS;
  const realVehicle = underWay && !track?.simulated;
  const [lead] = sortOut(approaches.map((each) => allowedSignal(state, each, at, realVehicle))).own;
  const observedAt = state.signals.get(lead.approach.id)?.observedAt;
  return { ...viewOf(lead), ageMs: observedAt === undefined ? null : Math.max(0, at - observedAt) };
}
