/** Keeps `start` running while it is given true. `start` returns its own stop. */
export function switched(start: () => () => void) {
  let running: { stop?: () => void } | null = null;
  return (on: boolean) => {
    if (on === (running !== null)) return;
    const before = running;
    const after: typeof running = (running = on ? {} : null);
    before?.stop?.();
    if (after) after.stop = start();
  };
}

/** Runs `job` once a period, timed by its calls: timers stop on a locked phone. */
export function every(periodMs: number, job: () => unknown) {
  let lastAt: number | undefined;
  return (at: number) => {
    lastAt ??= at;
    if (at - lastAt < periodMs) return;
    lastAt = at;
    job();
  };
}
