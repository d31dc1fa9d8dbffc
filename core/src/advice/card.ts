import type { Approach, Crossing, Movement, ReservedApproach } from '../model/city.ts';
import type { Phase } from '../model/signal.ts';
import type { SignalView } from '../signals/ageing.ts';
import { NO_DECISION, type Decision } from './decision.ts';

/** Why there is no advice. */
export type Silence =
  | 'noCrossing'
  | 'uncovered'
  | 'weakPosition'
  | 'noData'
  | 'stale'
  | 'unsure'
  | 'giveWay'
  | 'offline'
  | 'demoData';

export interface TurnSignal extends SignalView {
  approachId: string;
  movements: Movement[];
  /** Whom it is reserved for. Empty when it is for all traffic. */
  vehicles: ReservedApproach['vehicles'];
}

/** What is known of the next light. */
export interface Card extends Decision {
  /** The next light, covered or not. */
  crossing: Crossing | null;
  /** Null unless the next light is covered; so are `distanceM` and `phase`. */
  approach: Approach | null;
  distanceM: number | null;
  phase: Phase | null;
  countdownS: number | null;
  /** The evidence is over 3 s old, with or without a countdown. */
  countdownStale: boolean;
  /** When the feed is expected to report the next colour, on the events' clock. */
  changeDueAt: number | null;
  /** The other signals at the same stop line. */
  turns: TurnSignal[];
  /** The lower of the approach's limit and the active zone's. */
  limitKmh: number | null;
  silence: Silence | null;
}

export const silentCard = (silence: Silence, crossing: Crossing | null = null): Card => ({
  crossing,
  approach: null,
  distanceM: null,
  phase: null,
  countdownS: null,
  countdownStale: false,
  changeDueAt: null,
  turns: [],
  limitKmh: null,
  ...NO_DECISION,
  silence,
});
