import { LATE_AFTER_MS, UNKNOWN_AFTER_MS } from '@tla/core';
import { formatDistanceStrict } from 'date-fns/formatDistanceStrict';
import { Rejection } from './rejection.ts';

const WINDOW_MS = 30_000;
/** A countdown is right within this much. */
const TOLERANCE_MS = 2_000;

/** Lag is a message's arrival less its own time. An old message and a slow clock look alike. */
export function refuseLag(lagMs: number) {
  if (lagMs > -LATE_AFTER_MS && lagMs < UNKNOWN_AFTER_MS) return null;
  const side = lagMs > 0 ? 'behind' : 'ahead of';
  const amount = formatDistanceStrict(0, lagMs);
  return new Rejection('wrongTime', `the message's time is ${amount} ${side} the server's`);
}

/** Relates a controller's clock to ours by the least lag of its last 30 to 60 seconds. */
export class ControllerClock {
  private windowStart = -Infinity;
  private leastNow = Infinity;
  private leastBefore = Infinity;

  note(lagMs: number, receivedAt: number) {
    if (receivedAt - this.windowStart > WINDOW_MS) {
      this.windowStart = receivedAt;
      this.leastBefore = this.leastNow;
      this.leastNow = Infinity;
    }
    this.leastNow = Math.min(this.leastNow, lagMs);
  }

  private get leastLag() {
    return Math.min(this.leastNow, this.leastBefore);
  }

  /** No message arrives before it is sent, so a negative lag is the clock running ahead. */
  get leadMs() {
    return Math.max(0, -this.leastLag);
  }

  /** Always late: if the clock is slow and not the link, every end is off by as much. */
  get doubtful() {
    return this.leastLag > TOLERANCE_MS;
  }
}
