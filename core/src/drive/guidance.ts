import type { Card } from '../advice/card.ts';
import type { Remark } from '../advice/spoken.ts';
import type { Place } from '../geo/plane.ts';
import type { Units } from '../model/driver.ts';
import type { Mount, SensorStatus } from '../model/sensing.ts';
import type { AlertAhead } from '../notices/alerts.ts';
import type { Notice } from '../notices/chooser.ts';
import type { LightOutcome } from '../session/passage.ts';
import type { SessionState } from '../session/session.ts';
import type { TripProgress } from '../session/trip.ts';

/** Something for the app to do or count. Exactly one tick reports it. */
export type Effect =
  | LightOutcome
  | ({ kind: 'speakAlert' } & AlertAhead)
  | { kind: 'speakAdvice'; remark: Remark }
  | { kind: 'tripClosed'; trip: TripProgress };

export interface VehiclePosition extends Place {
  speedKmh: number;
  headingDeg: number | null;
  simulated: boolean;
}

/** Everything that the screens, sounds and logs need from one tick. */
export interface Guidance extends Card {
  at: number;
  session: SessionState;
  /** Five minutes paused, or never set off in five minutes. */
  parked: boolean;
  /** The distraction lock. */
  locked: boolean;
  /** At a standstill. */
  standing: boolean;
  /** Carried forward to `at`. */
  position: VehiclePosition | null;
  sensor: SensorStatus;
  /** To keep for the next drive. It is a new object only when it is worth saving. */
  mount: Mount | null;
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
  effects: Effect[];
}
