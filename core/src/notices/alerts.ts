import { bearingOf, gapM, planeAt, turnDeg, type Place } from '../geo/plane.ts';
import type { Alert, AlertKind } from '../model/city.ts';

export interface AlertAhead {
  alert: Alert;
  distanceM: number;
}

const RANGE_M = 2_000;
const AHEAD_DEG = 45;
const HERE = { x: 0, y: 0 };

export const alertHasEnded = (alert: Alert, epochMs: number) =>
  alert.endsAt !== null && Date.parse(alert.endsAt) <= epochMs;

export function findAlertsAhead(
  alerts: readonly Alert[],
  kinds: readonly AlertKind[],
  from: Place & { headingDeg: number },
  epochMs: number,
): AlertAhead[] {
  const plane = planeAt(from);
  const ahead: AlertAhead[] = [];
  for (const alert of alerts) {
    const point = plane.toPoint(alert);
    const distanceM = gapM(HERE, point);
    if (distanceM > RANGE_M || !kinds.includes(alert.kind)) continue;
    if (Math.abs(turnDeg(from.headingDeg, bearingOf(HERE, point))) > AHEAD_DEG) continue;
    if (Date.parse(alert.startsAt) > epochMs || alertHasEnded(alert, epochMs)) continue;
    ahead.push({ alert, distanceM });
  }
  return ahead.sort((a, b) => a.distanceM - b.distanceM);
}
