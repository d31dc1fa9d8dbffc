/** Every noise figure of the estimator, as standard deviations. */
export const NOISE = {
  /** Of a state before anything has measured it. */
  prior: { alongM: 1_000, speedMps: 10, accelerationMps2: 0.7, biasMps2: 0.5, lagSeconds: 0.5 },

  /** Random walks, over one second. */
  walk: {
    /** GPS positions drift, and cut corners by a share of the speed. */
    alongM: 1,
    alongShare: 0.04,
    speedMps: 0.1,
    accelerationMps2: 0.8,
    biasMps2: 0.02,
    /** The slope changes with distance, not time: this is over one metre. */
    slopeMps2: 0.05,
    lagSeconds: 0.01,
  },

  fix: {
    /** From one fix to the next, as a share of the stated accuracy, and at the least. */
    jitterShare: 0.25,
    leastJitterM: 1,
    /** The share of the stated accuracy that lasts from fix to fix, so that no filter removes it. */
    driftShare: 0.5,
    /** The share of a sideways step that may really lie along a bending road. */
    sidestepShare: 0.5,
    speedMps: 0.22,
    derivedSpeedMps: 2,
    /** How much the lag varies from one fix to the next. */
    lagShare: 0.2,
  },

  /** GPS errors have heavy tails, so outliers are judged against wider noise than the above. */
  gate: { sigmas: 4, positionM: 2.5, speedMps: 1 },

  reading: {
    leastMps2: 0.3,
    /** The share of the level vibration that lies on the forward axis. */
    vibrationShare: 0.7,
    standstillMps: 0.1,
  },
};
