import { HANDLING, kmhToMps, type Vehicle } from '../model/driver.ts';
import type { LightAhead } from './decision.ts';
import { sureRedSeconds, type Green } from './greens.ts';

/** A lane that gains a car every 20 s, each taking 2 s to leave. The traffic itself is not known. */
const QUEUE_SECONDS_PER_SECOND = 0.1;
const LONGEST_QUEUE_SECONDS = 6;
/** A queue is a guess, so it may add only this much more than the delay that the red itself causes. */
const QUEUE_BEYOND_DELAY_SECONDS = 3;
const ROLLING_SECONDS = 3;

/** A driver this early brakes for the red, and is still rolling when it ends. */
export const rollingSeconds = (vehicle: Vehicle) =>
  HANDLING[vehicle].nimble ? ROLLING_SECONDS : 0;

/** Until the next green has started and the cars that got there first have moved off. */
export function secondsUntilClear(green: Green, { distanceM, limitKmh, timing }: LightAhead) {
  const heldSeconds = timing.phase === 'green' ? -(timing.secondsLeft ?? 0) : timing.heldSeconds;
  const travelSeconds = distanceM / kmhToMps(limitKmh);
  const redSeconds = sureRedSeconds(timing);
  const queueSeconds = Math.min(
    LONGEST_QUEUE_SECONDS,
    (heldSeconds + travelSeconds) * QUEUE_SECONDS_PER_SECOND,
    redSeconds - travelSeconds + QUEUE_BEYOND_DELAY_SECONDS,
  );
  return Math.max(green.opensIn, redSeconds + queueSeconds);
}
