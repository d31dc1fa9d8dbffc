import type { Guidance } from './guidance.ts';

/** One line of the `replay` command's output. */
export const replayLine = (guidance: Guidance) => ({
  at: guidance.at,
  session: guidance.session,
  approachId: guidance.approach?.id ?? null,
  distanceM: guidance.distanceM === null ? null : Math.round(guidance.distanceM * 10) / 10,
  phase: guidance.phase,
  countdownS: guidance.countdownS,
  countdownStale: guidance.countdownStale,
  arrow: guidance.arrow,
  advice: guidance.advice,
  silence: guidance.silence,
  warnings: guidance.warnings,
  sensorInUse: guidance.sensor === 'inUse',
  band: guidance.band,
  reason: guidance.reason,
  bothEnds: guidance.bothEnds,
  forFollowingLight: guidance.forFollowingLight,
  turns: guidance.turns,
  locked: guidance.locked,
});
