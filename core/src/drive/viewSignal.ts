import type { Approach } from '../model/city.ts';
import { MOVING_MPS } from '../model/driver.ts';
import { leadingLamp } from '../signals/lineSignals.ts';
import { estimateAt } from '../tracking/tracking.ts';
import type { DriveState } from './state.ts';

/**
 * For markers and the detail sheet: of one or more approaches, the lamp that a card would lead
 * with. Demo signals may be browsed, but not from a real drive.
 */
export function viewSignal(state: DriveState, approaches: Approach[], at: number) {
  const { tracking, session, simulated, reception } = state;
  const underWay =
    session.state === 'driving' ||
    session.state === 'paused' ||
    (estimateAt(tracking, at)?.measuredMps ?? 0) > MOVING_MPS;
  return leadingLamp(reception, approaches, { at, realVehicle: underWay && !simulated });
}
