import { kmhToMps, REACTION_SECONDS } from '../model/driver.ts';
import type { LightAhead } from './decision.ts';
import { SLOWEST_ADVICE_MPS } from './figures.ts';
import type { Green } from './greens.ts';

/** A lane that gains a car every 20 s, each taking 2 s to leave. The traffic itself is not known. */
const QUEUE_SECONDS_PER_SECOND = 0.1;
const LONGEST_QUEUE_SECONDS = 6;
/** A queue is a guess, so it may add only this much more than the delay that the red itself causes. */
const QUEUE_BEYOND_DELAY_SECONDS = 3;
/** How briskly a driver slows to an advised speed. */
const SLOWING_MPS2 = 1.5;
/** A driver this early brakes for the red, and is still rolling when it ends. */
export const ROLLING_SECONDS = 3;

/** Until the next green has started and the cars that got there first have moved off. */
export function secondsUntilClear(green: Green, { distanceM, limitKmh, timing }: LightAhead) {
  const heldSeconds = timing.phase === 'green' ? -(timing.secondsLeft ?? 0) : timing.heldSeconds;
  const travelSeconds = distanceM / kmhToMps(limitKmh);
  const queueSeconds = Math.min(
    LONGEST_QUEUE_SECONDS,
    (heldSeconds + travelSeconds) * QUEUE_SECONDS_PER_SECOND,
    green.opensIn - travelSeconds + QUEUE_BEYOND_DELAY_SECONDS,
  );
  return green.opensIn + Math.max(0, queueSeconds);
}

/** The most time that a stretch can use up, for a driver who enters it at a speed and then slows. */
export function longestSeconds(stretchM: number, entryMps: number) {
  const excessMps = Math.max(0, entryMps - SLOWEST_ADVICE_MPS);
  const overrunM = excessMps * REACTION_SECONDS + excessMps ** 2 / (2 * SLOWING_MPS2);
  return Math.max(stretchM / entryMps, (stretchM - overrunM) / SLOWEST_ADVICE_MPS);
}
