import type { SignalState } from '@tla/core';
import type { GroupReading } from '../decode/message.ts';

export type Colour = 'green' | 'amber' | 'red';

/** A countdown is right when the light changes within this of it. */
export const RIGHT_WITHIN_MS = 2_000;

export const agree = (aMs: number, bMs: number) => Math.abs(aMs - bMs) <= RIGHT_WITHIN_MS;

/** Seconds count from the moment that the forecast was asked for. */
export type Timing = Pick<
  SignalState,
  | 'secondsToChange'
  | 'nextPhase'
  | 'confidence'
  | 'window'
  | 'secondsToGreen'
  | 'greenSeconds'
  | 'amberSeconds'
  | 'marginSeconds'
>;

export const NO_TIMING: Timing = { secondsToChange: 0, nextPhase: 'unknown', confidence: 0 };

/** Counts of what was said on red and green, once the light has shown whether it was right. */
export interface ForecastScore {
  readings: number;
  /** Readings with a countdown, and those of them that were right. */
  shown: number;
  right: number;
  /** The same for countdowns of 10 s or more. */
  longShown: number;
  longRight: number;
  /** Four to a reading: 5, 10, 15 and 20 s after it. */
  arrivals: number;
  /** Arrivals that a countdown or a window put on one side of the change. */
  called: number;
  calledRight: number;
  /** The same for arrivals that were called green. */
  calledGreen: number;
  calledGreenRight: number;
}

/** What is learned about one crossing, from its past alone. */
export interface CrossingForecast {
  /**
   * Takes one message's groups, which may be only some of them. `at` never goes back. Every group is
   * learned from, but only the wanted ones are forecast and scored.
   */
  observe(
    at: number,
    readings: readonly GroupReading[],
    isWanted?: (signalGroup: number) => boolean,
  ): void;
  /** `at` is the last moment at which the group's phase was known to hold. */
  timing(signalGroup: number, at: number): Timing;
  score(): ForecastScore;
  /** Plain JSON that `createForecast` takes back. */
  save(): unknown;
}
