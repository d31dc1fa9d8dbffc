import { DEFAULT_AMBER_SECONDS, type Phase } from '@tla/core';

/** One signal on a fixed cycle: green, then amber, then red. Cycles count from the epoch. */
export interface SignalPlan {
  cycleSeconds: number;
  /** How far into the cycle green starts. */
  offsetSeconds: number;
  greenSeconds: number;
}

interface PlannedSignal {
  phase: Phase;
  secondsToChange: number;
  nextPhase: Phase;
  secondsToGreen: number;
  greenSeconds: number;
  amberSeconds: number;
}

export function signalAt(plan: SignalPlan, epochMs: number): PlannedSignal {
  // Milliseconds keep the arithmetic exact.
  const cycleMs = plan.cycleSeconds * 1000;
  const greenMs = plan.greenSeconds * 1000;
  const redFromMs = greenMs + DEFAULT_AMBER_SECONDS * 1000;
  const intoMs = (((epochMs - plan.offsetSeconds * 1000) % cycleMs) + cycleMs) % cycleMs;
  const showing = (phase: Phase, untilMs: number, nextPhase: Phase) => ({
    phase,
    secondsToChange: (untilMs - intoMs) / 1000,
    nextPhase,
    secondsToGreen: (cycleMs - intoMs) / 1000,
    greenSeconds: plan.greenSeconds,
    amberSeconds: DEFAULT_AMBER_SECONDS,
  });
  if (intoMs < greenMs) return showing('green', greenMs, 'amber');
  if (intoMs < redFromMs) return showing('amber', redFromMs, 'red');
  return showing('red', cycleMs, 'green');
}
