import {
  HANDLING,
  kmhToMps,
  REACTION_SECONDS,
  saysStop,
  unitsToKmh,
  type Advice,
  type Units,
  type Vehicle,
} from '@tla/core';

const SHORT_OF_LINE_M = 1;
/** Told to stop while barely moving, a driver still rolls up to the line at this speed. */
const ROLLING_MPS = kmhToMps(15);

/** What a driver sees in one glance at the card and the dashboard. */
export interface Glance {
  /** Milliseconds. */
  at: number;
  advice: Advice | null;
  units: Units;
  speedMps: number;
  /** To the next stop line. With it, a driver told to stop brakes even while the lamp is green. */
  lineM?: number;
}

/**
 * A driver who obeys advice a second late and slows gently. Told to stop, they hold their
 * speed. Call it at every step with the step's length: it gives the highest speed that they will
 * drive at by the step's end, Infinity when advice does not hold them back. The limit, gathering
 * speed and stopping for the lamp (`brakeForLine`) are the caller's, as they are without advice.
 */
export function followAdvice(vehicle: Vehicle = 'car') {
  const { gentleBrakingMps2 } = HANDLING[vehicle];
  const unheeded: Glance[] = [];
  let wantedMps = Infinity;
  let holding = false;

  function heed({ advice, units }: Glance, speedMps: number) {
    const toldToStop = saysStop(advice);
    if (advice?.kind === 'atMost') wantedMps = kmhToMps(unitsToKmh(advice.speed, units));
    else if (!toldToStop) wantedMps = Infinity;
    else if (!holding) wantedMps = Math.max(speedMps, ROLLING_MPS);
    holding = toldToStop;
  }

  return (glance: Glance, stepSeconds: number) => {
    unheeded.push(glance);
    while (unheeded[0] && glance.at - unheeded[0].at >= REACTION_SECONDS * 1000) {
      heed(unheeded.shift()!, glance.speedMps);
    }
    const { speedMps, lineM = Infinity } = glance;
    const advisedMps = Math.max(wantedMps, speedMps - gentleBrakingMps2 * stepSeconds);
    return holding
      ? Math.min(advisedMps, brakeForLine(speedMps, lineM, stepSeconds, vehicle))
      : advisedMps;
  };
}

/** The speed from which that driver's even braking ends in a standstill after `distanceM`. */
export const speedToStopIn = (distanceM: number, vehicle: Vehicle = 'car') =>
  Math.sqrt(2 * HANDLING[vehicle].gentleBrakingMps2 * Math.max(0, distanceM));

/**
 * The highest speed, one step on, of a driver who means to stop at the line. They brake
 * gently where there is room and harder where there is not. Infinity when it is too late.
 */
export function brakeForLine(
  speedMps: number,
  lineM: number,
  stepSeconds: number,
  vehicle: Vehicle = 'car',
) {
  if (speedMps ** 2 > 2 * HANDLING[vehicle].brakingMps2 * lineM) return Infinity;
  const roomM = lineM - SHORT_OF_LINE_M;
  if (roomM <= 0) return 0;
  const evenlyMps = speedMps - (speedMps ** 2 / (2 * roomM)) * stepSeconds;
  return Math.max(speedToStopIn(roomM - speedMps * stepSeconds, vehicle), evenlyMps);
}
