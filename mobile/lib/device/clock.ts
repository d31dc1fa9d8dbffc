/** Smaller gaps between the two system clocks are rounding, not sleep. */
const JITTER_MS = 50;

let wallAheadMs = Date.now() - performance.now();
let offsetMs = wallAheadMs;

/**
 * Milliseconds that never run backwards, starting from the epoch time at launch.
 * `performance.now()` stands still while a phone sleeps, which would make old data look fresh, so
 * whatever the wall clock gains on it is added. A wall clock set forward only makes data look older.
 */
export function now() {
  const runningMs = performance.now();
  const gainedMs = Date.now() - runningMs - wallAheadMs;
  if (Math.abs(gainedMs) > JITTER_MS) {
    wallAheadMs += gainedMs;
    offsetMs += Math.max(0, gainedMs);
  }
  return runningMs + offsetMs;
}
