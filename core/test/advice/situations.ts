import type { LightAhead, Situation } from '../../src/advice/decision.ts';
import { holdSteady } from '../../src/advice/steady.ts';
import { kmhToMps } from '../../src/model/driver.ts';
import type { Phase } from '../../src/model/signal.ts';
import { NO_SIGNAL } from '../../src/signals/ageing.ts';
import type { SignalTiming } from '../../src/signals/timing.ts';

/** A sure light. As in the feed, `secondsToGreen` or `greenSeconds` lets advice plan. */
export function light(
  phase: Phase,
  secondsLeft: number,
  distanceM: number,
  { limitKmh = 50, ...fields }: Partial<SignalTiming> & { limitKmh?: number } = {},
): LightAhead {
  const timing = {
    ...NO_SIGNAL,
    gap: null,
    phase,
    secondsLeft,
    secondsToGreen: phase === 'red' ? secondsLeft : null,
    plannable: fields.secondsToGreen != null || fields.greenSeconds != null,
    ...fields,
  };
  return { distanceM, limitKmh, timing, alternatives: [] };
}

/** An actuated light, whose phase ends somewhere in a window. */
export function windowed(
  phase: Phase,
  [earliestSeconds, latestSeconds = Infinity],
  distanceM,
  fields = {},
) {
  const window = { earliestSeconds, latestSeconds };
  return light(phase, null, distanceM, { window, ...fields });
}

/** `previous`, if any, has been on show for a long time, with GPS noise. */
export function decide(situation: Situation) {
  const { previous } = situation;
  const shown = previous && {
    decision: previous,
    bolderAt: -Infinity,
    warierAt: -Infinity,
    arrowRightAt: -Infinity,
    wavers: true,
  };
  return holdSteady(shown, situation, 0).decision;
}

export const decideAt = (kmh: number, ahead: LightAhead, more: Partial<Situation> = {}) =>
  decide({
    light: ahead,
    following: null,
    speedMps: kmhToMps(kmh),
    vehicle: 'car',
    units: 'kmh',
    spareSeconds: 0,
    previous: null,
    ...more,
  });

/** A decision as the card reads, such as "red ≤ 35". */
export function said(...situation: Parameters<typeof decideAt>) {
  const { arrow, advice, band, bothEnds } = decideAt(...situation);
  if (!advice) return `${arrow}`;
  if (!('speed' in advice)) return `${arrow} ${advice.kind}`;
  if (bothEnds) return `${arrow} ${band.from}–${advice.speed}`;
  return `${arrow} ${advice.kind === 'atMost' ? '≤' : '≥'} ${advice.speed}`;
}
