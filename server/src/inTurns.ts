/**
 * Runs `job` one at a time. Calls made during a run share the next one, so every caller gets
 * work that began after its call, and any number of callers cost at most two runs.
 */
export function inTurns<Result>(job: () => Promise<Result>) {
  let latest: Promise<unknown> = Promise.resolve();
  let waiting: Promise<Result> | null = null;
  const start = () => {
    waiting = null;
    return job();
  };
  return () => (latest = waiting ??= latest.then(start, start));
}
