import type {
  Alert,
  Answer,
  CarPark,
  Crossing,
  Origin,
  SignalState,
  TravelTime,
  Zone,
} from '@tla/core';
import type { Finding } from './signals/checks/findings.ts';
import type { ForecastScore } from './signals/forecast/contract.ts';

/** An answer before the route stamps it with the server's time. */
export type Copy<Item> = Omit<Answer<Item>, 'serverTime'>;

export interface FeedHealth {
  origin: Origin;
  state: 'off' | 'waiting' | 'ok' | 'stale';
  updatedAt: string | null;
  /** Rows or messages skipped since start-up. */
  rejected: number;
  lastError: string | null;
}

export interface Feed<Item> {
  /** `items` is the same array until its content changes, so routes may cache by identity. */
  read(): Copy<Item>;
  health(): FeedHealth;
}

/** Totals since start-up from a source that reads messages. */
export interface SignalReport {
  messages: number;
  /** By reason. */
  rejected: Record<string, number>;
  crossings: number;
  /** Those with no evidence from the last 10 s. */
  silentCrossings: string[];
  /** What `check` would say of each crossing just now, worst first. */
  faults: (Finding & { crossingId: string })[];
  remarks: SignalReport['faults'];
  countdowns: ForecastScore;
}

/** A broker, a recording or a simulation: the routes cannot tell them apart. */
export interface SignalSource {
  crossings: Feed<Crossing>;
  /**
   * Every covered crossing when `crossingIds` is null. `now` is epoch milliseconds.
   * `items` is never changed in place, so routes may cache by identity.
   */
  signals(crossingIds: readonly string[] | null, now: number): Copy<SignalState>;
  health(): FeedHealth;
  report?(): SignalReport;
  /** Why the latest save to `DATA_DIR` failed, or null. */
  saveError?(): string | null;
  close(): Promise<void>;
}

export interface CityFeeds {
  alerts: Feed<Alert>;
  zones: Feed<Zone>;
  travelTimes: Feed<TravelTime>;
  carParks: Feed<CarPark>;
  close(): Promise<void>;
}

export interface Backend {
  signals: SignalSource;
  city: CityFeeds;
}
