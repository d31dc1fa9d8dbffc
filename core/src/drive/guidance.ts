import type { Decision } from '../advice/decision.ts';
import type { Place } from '../geo/plane.ts';
import type { Alert, Approach, Crossing, Movement, Zone } from '../model/city.ts';
import type { Units } from '../model/driver.ts';
import type { Phase } from '../model/signal.ts';

export type SessionState = 'idle' | 'locating' | 'driving' | 'paused';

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

/** What a lamp shows. */
export interface SignalView {
  phase: Phase;
  /** Whole seconds, or null when hidden. */
  countdownS: number | null;
  countdownStale: boolean;
  giveWay: boolean;
}

export interface TurnSignal extends SignalView {
  approachId: string;
  movements: Movement[];
}

export interface AlertAhead {
  alert: Alert;
  distanceM: number;
}

/** The one thing that claims the driver's attention. */
export type Notice =
  { kind: 'warning' } | { kind: 'zone'; zone: Zone } | ({ kind: 'alert' } & AlertAhead);

/** Counts for the trip under way. Times are on the events' clock. */
export interface TripProgress {
  startedAt: number;
  /** The last moment in motion. */
  endedAt: number;
  distanceKm: number;
  lightsMet: number;
  greenPasses: number;
  redRiskWarnings: number;
  simulated: boolean;
}

/** Reported by exactly one tick. */
export type Happening =
  | { kind: 'redWarning' | 'greenPass' | 'stopped'; crossingId: string }
  | ({ kind: 'speakAlert' } & AlertAhead)
  | { kind: 'tripClosed'; trip: TripProgress };

export interface VehiclePosition extends Place {
  speedKmh: number;
  headingDeg: number | null;
  simulated: boolean;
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

/** Everything that the screens, sounds and logs need from one tick. */
export interface Guidance extends Card {
  at: number;
  session: SessionState;
  /** Five minutes paused, or never set off in five minutes. */
  parked: boolean;
  /** The distraction lock. */
  locked: boolean;
  /** Carried forward to `at`. */
  position: VehiclePosition | null;
  units: Units;
  /** Red-light warnings so far in this drive. */
  warnings: number;

  /** Offline, or the next light's signals have stopped coming: show the banner. */
  liveDataUnavailable: boolean;
  /** The signals are simulated or replayed: show the label. */
  demo: boolean;
  /** Crossings to ask for each second: the next one, then those about to be. */
  wantedCrossingIds: string[];

  notice: Notice | null;
  /** Within 2 km ahead, nearest first. */
  alertsAhead: AlertAhead[];
  trip: TripProgress | null;
  happenings: Happening[];
}
