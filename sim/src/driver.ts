import { kmhToMs, REACTION_SECONDS, unitsToKmh, type Advice, type Units } from '@tla/core';

const SLOWING_MS2 = 1.5;
/** Told to stop while barely moving, a driver still rolls up to the line at this speed. */
const ROLLING_MS = kmhToMs(15);

/** What a driver sees in one glance at the card and the dashboard. */
export interface Glance {
  /** Milliseconds. */
  at: number;
  advice: Advice | null;
  units: Units;
  speedMs: number;
}

/**
 * A driver who obeys advice a second late and slows at 1.5 m/s². Told to stop, they hold their
 * speed. Call it at every step with the step's length: it gives the highest speed that they will
 * drive at by the step's end, Infinity when advice does not hold them back. The limit, gathering
 * speed and braking at the line (`speedToStopIn`) are the caller's, as they are without advice.
 */
export function followAdvice() {
  const unheeded: Glance[] = [];
  let wantedMs = Infinity;
  let holding = false;

  function heed({ advice, units }: Glance, speedMs: number) {
    const toldToStop = advice?.kind === 'stop' || advice?.kind === 'prepareToStop';
    if (advice?.kind === 'atMost') wantedMs = kmhToMs(unitsToKmh(advice.speed, units));
    else if (!toldToStop) wantedMs = Infinity;
    else if (!holding) wantedMs = Math.max(speedMs, ROLLING_MS);
    holding = toldToStop;
  }

  return (glance: Glance, stepSeconds: number) => {
    unheeded.push(glance);
    while (unheeded[0] && glance.at - unheeded[0].at >= REACTION_SECONDS * 1000) {
      heed(unheeded.shift()!, glance.speedMs);
    }
    return Math.max(wantedMs, glance.speedMs - SLOWING_MS2 * stepSeconds);
  };
}

/** The speed from which that driver's even braking ends in a standstill after `distanceM`. */
export const speedToStopIn = (distanceM: number) =>
  Math.sqrt(2 * SLOWING_MS2 * Math.max(0, distanceM));
