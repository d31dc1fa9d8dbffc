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

/** The arrow, the words and the band come from one decision, so they agree. */
export interface Decision {
  arrow: Arrow | null;
  advice: Advice | null;
  band: SpeedBand | null;
}

export interface LightAhead {
  /** From the vehicle to the stop line, never negative. */
  distanceM: number;
  /** The lower of the approach's limit and the active zone's. */
  limitKmh: number;
  timing: SignalTiming;
}

/** Only a light with a known phase and a sure countdown is advised on. */
export interface Situation {
  light: LightAhead;
  /** The light after it, where the road does not fork and that light is sure too. */
  following: LightAhead | null;
  speedMps: number;
  vehicle: Vehicle;
  units: Units;
  /** The last decision on this same approach, to hold a figure steady. */
  previous: Decision | null;
}
