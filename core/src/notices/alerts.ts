import { bearingOf, gapM, planeAt, toRadians, turnDeg, type Place } from '../geo/plane.ts';
import type { Alert, AlertKind } from '../model/city.ts';

export interface AlertAhead {
  alert: Alert;
  /** To where it starts for this driver. */
  distanceM: number;
}

const RANGE_M = 2_000;
/** Room for the road to bend, since the route is not known. */
const MOST_ASIDE_M = 300;
/** A jam matters only to those who go its way. */
const SAME_WAY_DEG = 75;
/** A hazard's direction may be a rough compass point, so only a clearly opposite one is left out. */
const OPPOSITE_DEG = 120;
const HERE = { x: 0, y: 0 };

export const alertHasEnded = (alert: Alert, epochMs: number) =>
  alert.endsAt !== null && Date.parse(alert.endsAt) <= epochMs;

const affectsHeading = ({ kind, bearingDeg }: Alert, headingDeg: number) =>
  bearingDeg === undefined ||
  Math.abs(turnDeg(headingDeg, bearingDeg)) <= (kind === 'jam' ? SAME_WAY_DEG : OPPOSITE_DEG);

export function findAlertsAhead(
  alerts: readonly Alert[],
  kinds: readonly AlertKind[],
  from: Place & { headingDeg: number },
  epochMs: number,
): AlertAhead[] {
  const plane = planeAt(from);
  function measure(place: Place) {
    const point = plane.toPoint(place);
    const distanceM = gapM(HERE, point);
    const turn = toRadians(turnDeg(from.headingDeg, bearingOf(HERE, point)));
    const asideM = distanceM * Math.abs(Math.sin(turn));
    return { distanceM, aheadM: distanceM * Math.cos(turn), asideM };
  }
  function endMetFirst(alert: Alert) {
    const start = measure(alert);
    const other = alert.otherEnd && measure(alert.otherEnd);
    return other && other.aheadM < start.aheadM ? other : start;
  }

  const ahead: AlertAhead[] = [];
  for (const alert of alerts) {
    if (!kinds.includes(alert.kind) || !affectsHeading(alert, from.headingDeg)) continue;
    const { distanceM, aheadM, asideM } = endMetFirst(alert);
    if (distanceM > RANGE_M || asideM > Math.min(aheadM, MOST_ASIDE_M)) continue;
    if (Date.parse(alert.startsAt) > epochMs || alertHasEnded(alert, epochMs)) continue;
    ahead.push({ alert, distanceM });
  }
  return ahead.sort((a, b) => a.distanceM - b.distanceM);
}
