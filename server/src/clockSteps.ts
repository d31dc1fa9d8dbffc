const SMALLEST_STEP_MS = 250;

/** Returns a check that calls `onSetBack` if the wall clock was set back since the check before. */
export function watchClockSteps(onSetBack: () => void) {
  let leastOffset = -Infinity;
  return () => {
    // Read on both sides, so that a pause between the two clocks cannot look like a step.
    const before = performance.now();
    const wall = Date.now();
    const after = performance.now();
    const setBack = wall - before < leastOffset - SMALLEST_STEP_MS;
    leastOffset = wall - after;
    if (setBack) onSetBack();
  };
}
