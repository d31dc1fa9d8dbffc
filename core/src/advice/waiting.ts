import { kmhToMs, REACTION_SECONDS } from '../model/driver.ts';
import type { LightAhead } from './decision.ts';
import { SLOWEST_ADVICE_MS } from './figures.ts';
import type { Green } from './greens.ts';

/** A lane that gains a car every 20 s, each taking 2 s to leave. The traffic itself is not known. */
const QUEUE_SECONDS_PER_SECOND = 0.1;
const LONGEST_QUEUE_SECONDS = 6;
/** A queue is a guess, so it may add only this much more than the delay that the red itself causes. */
const QUEUE_BEYOND_DELAY_SECONDS = 3;
/** How briskly a driver slows to an advised speed. */
const SLOWING_MS2 = 1.5;
/** A driver this early brakes for the red, and is still rolling when it ends. */
export const ROLLING_SECONDS = 3;

/** Until the next green has started and the cars that got there first have moved off. */
export function secondsUntilClear(green: Green, { distanceM, limitKmh, outlook }: LightAhead) {
  const heldSeconds = outlook.phase === 'green' ? -(outlook.secondsLeft ?? 0) : outlook.heldSeconds;
  const travelSeconds = distanceM / kmhToMs(limitKmh);
  const queueSeconds = Math.min(
    LONGEST_QUEUE_SECONDS,
    (heldSeconds + travelSeconds) * QUEUE_SECONDS_PER_SECOND,
    green.opensIn - travelSeconds + QUEUE_BEYOND_DELAY_SECONDS,
  );
  return green.opensIn + Math.max(0, queueSeconds);
}

/** The most time that a stretch can use up, for a driver who enters it at a speed and then slows. */
export function longestSeconds(stretchM: number, entryMs: number) {
  const excessMs = Math.max(0, entryMs - SLOWEST_ADVICE_MS);
  const overrunM = excessMs * REACTION_SECONDS + excessMs ** 2 / (2 * SLOWING_MS2);
  return Math.max(stretchM / entryMs, (stretchM - overrunM) / SLOWEST_ADVICE_MS);
}
