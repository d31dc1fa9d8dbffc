import { LATE_AFTER_MS, UNKNOWN_AFTER_MS } from '@tla/core';
import { formatDistanceStrict } from 'date-fns/formatDistanceStrict';
import { Rejection } from '../decode/rejection.ts';

const WINDOW_MS = 30_000;
/** A countdown is right within this much. */
const TOLERANCE_MS = 2_000;
/** Longer than a hiccup on the link. */
const PROMPT_WITHIN_MS = 6_000;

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
  private promptAt = -Infinity;
  /** Messages keep coming late: if the clock is slow and not the link, every end is off. */
  doubtful = false;
  /** That of the latest message. */
  lagMs = 0;

  note(lagMs: number, receivedAt: number) {
    if (receivedAt - this.windowStart > WINDOW_MS) {
      this.windowStart = receivedAt;
      this.leastBefore = this.leastNow;
      this.leastNow = Infinity;
    }
    this.lagMs = lagMs;
    this.leastNow = Math.min(this.leastNow, lagMs);
    if (lagMs <= TOLERANCE_MS) this.promptAt = receivedAt;
    this.doubtful = receivedAt - this.promptAt > PROMPT_WITHIN_MS;
  }

  /** No message arrives before it is sent, so a negative lag is the clock running ahead. */
  get leadMs() {
    return Math.max(0, -this.leastNow, -this.leastBefore);
  }
}
