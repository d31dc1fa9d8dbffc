// Runs in the page, where the clock that a test controls can time a drive log's lines.
window.playback = {
  /** Sends each sample `at` milliseconds from now, and dates the next fix `ageMs` back. */
  next(samples, ageMs) {
    for (const { at, x, y, z } of samples) {
      const motion = { accelerationIncludingGravity: { x, y, z } };
      setTimeout(
        () => window.dispatchEvent(new window.DeviceMotionEvent('devicemotion', motion)),
        at,
      );
    }
    Object.defineProperty(window.GeolocationPosition.prototype, 'timestamp', {
      get: () => Date.now() - ageMs,
    });
  },
};
