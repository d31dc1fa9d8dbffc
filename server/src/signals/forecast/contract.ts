import type { Phase, SignalState } from '@tla/core';

/** One signal group in one SPaT message. Times are epoch milliseconds on the server's clock. */
export interface GroupReading {
  signalGroup: number;
  phase: Phase;
  /** Flashing amber. `phase` is then unknown. */
  giveWay: boolean;
  /** The lamps are off. `phase` is then unknown. */
  dark?: boolean;
  /** Red with amber: `phase` is red, and green starts when this state ends. */
  preGreen: boolean;
  /** Each is null when absent, unknown or out of range. `minEnd` can exceed `maxEnd`. */
  minEnd: number | null;
  maxEnd: number | null;
  likelyEnd: number | null;
}

/** Seconds count from the moment that the forecast was asked for. */
export type Timing = Pick<
  SignalState,
  | 'secondsToChange'
  | 'nextPhase'
  | 'confidence'
  | 'secondsToGreen'
  | 'greenSeconds'
  | 'amberSeconds'
  | 'marginSeconds'
>;

export const NO_TIMING: Timing = { secondsToChange: 0, nextPhase: 'unknown', confidence: 0 };

/** Red and green readings whose phase has since ended. */
export interface ForecastScore {
  readings: number;
  shown: number;
  right: number;
}

/** What is learned about one crossing, from its past alone. */
export interface CrossingForecast {
  /** Takes one message's groups, which may be only some of them. `at` never goes back. */
  observe(at: number, readings: readonly GroupReading[]): void;
  /** `at` is the last moment at which the group's phase was known to hold. */
  timing(signalGroup: number, at: number): Timing;
  score(): ForecastScore;
  /** Plain JSON that `createForecast` takes back. */
  save(): unknown;
}
