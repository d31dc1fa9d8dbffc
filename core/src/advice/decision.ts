import type { Units, Vehicle } from '../model/driver.ts';
import type { SignalTiming } from '../signals/timing.ts';

export type Arrow = 'green' | 'amber' | 'red';

/** `speed` is in the driver's units. */
export type Advice =
  { kind: 'atLeast' | 'atMost'; speed: number } | { kind: 'prepareToStop' | 'stop' };

export const saysStop = (advice: Advice | null | undefined) =>
  advice?.kind === 'stop' || advice?.kind === 'prepareToStop';

/** The speeds that meet green, in the driver's units. */
export interface SpeedBand {
  from: number;
  to: number;
}

/** What a decision rests on. The words claim no more than this. */
export type Reason =
  | 'thisGreen'
  | 'nextGreen'
  /** The present green will be over on arrival. */
  | 'greenEnds'
  | 'redOnArrival'
  /** No green can be counted on, and the colour on arrival is not known. */
  | 'noSureGreen'
  | 'tooCloseToStop'
  /** The driver may be under either of two signals that show different colours. */
  | 'signalsDiffer'
  /** Standing or crawling, when the traffic sets the speed. */
  | 'queue';

/** The arrow, the words and the band come from one decision, so they agree. */
export interface Decision {
  /** Null when nothing is sure about the arrival. */
  arrow: Arrow | null;
  advice: Advice | null;
  band: SpeedBand | null;
  reason: Reason | null;
  /** The words give the band's lower end as well as the advice's upper one. */
  bothEnds: boolean;
  /** The figure is held down for the light after this one. */
  forFollowingLight: boolean;
}

export const arrowOnly = (arrow: Arrow | null, reason: Reason | null): Decision => ({
  arrow,
  advice: null,
  band: null,
  reason,
  bothEnds: false,
  forFollowingLight: false,
});

export const NO_DECISION = arrowOnly(null, null);

export const givesLowerEnd = ({ advice, bothEnds }: Decision) =>
  bothEnds || advice?.kind === 'atLeast';

export interface LightAhead {
  /** From the vehicle to the stop line, never negative. */
  distanceM: number;
  /** The lower of the approach's limit and the active zone's. */
  limitKmh: number;
  timing: SignalTiming;
  /** Other signals that may be the driver's, such as a bus lane's. */
  alternatives: readonly SignalTiming[];
}

/** Only a light with a known phase and a sure countdown or window is advised on. */
export interface Situation {
  light: LightAhead;
  /** The light after it, where the road does not fork and that light is sure too. */
  following: LightAhead | null;
  speedMps: number;
  vehicle: Vehicle;
  units: Units;
  /** Taken off both ends of a green, to see whether a decision has room to spare. */
  spareSeconds: number;
  /** The last decision on this same approach. */
  previous: Decision | null;
}
