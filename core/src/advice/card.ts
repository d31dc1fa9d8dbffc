import type { Approach, Crossing, Movement } from '../model/city.ts';
import type { Phase } from '../model/signal.ts';
import type { SignalView } from '../signals/ageing.ts';
import type { Decision } from './decision.ts';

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
  countdownStale: boolean;
  /** The other signals at the same stop line. */
  turns: TurnSignal[];
  /** The lower of the approach's limit and the active zone's. */
  limitKmh: number | null;
  silence: Silence | null;
}

export const NO_DECISION = { arrow: null, advice: null, band: null };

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
