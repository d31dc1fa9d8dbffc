import type { StopLine } from '../matching/stopLines.ts';
import { isDemoOrigin } from '../model/answer.ts';
import { alertKindSchema, type Alert, type AlertKind } from '../model/city.ts';
import type { DriveEvent, EventOf } from '../model/events.ts';
import type { Estimate } from '../tracking/estimate.ts';
import { findAlertsAhead } from './alerts.ts';
import { activeZoneAt, indexZones, limitOnTheWayKmh, type Zones } from './zones.ts';

/** The city's zones and alerts, and the date that they are judged by. */
export interface Surroundings {
  zones: Zones;
  alerts: { items: readonly Alert[]; demo: boolean };
  alertKinds: readonly AlertKind[];
  /** The server's time less the events' clock. Null until an answer has come. */
  serverOffsetMs: number | null;
  /** The same for the device's own time, which may be set wrong. */
  deviceOffsetMs: number | null;
}

export const NO_SURROUNDINGS: Surroundings = {
  zones: indexZones([], { timeZone: 'UTC' }, false),
  alerts: { items: [], demo: false },
  alertKinds: alertKindSchema.options,
  serverOffsetMs: null,
  deviceOffsetMs: null,
};

const serverOffsetMs = ({ at, answer }: EventOf<'signals' | 'alerts'>) =>
  Date.parse(answer.serverTime) - at;

export function feedSurroundings(known: Surroundings, event: DriveEvent): Surroundings {
  switch (event.type) {
    case 'city': {
      const { zones, timeZone, holidays, zonesOrigin = 'live' } = event;
      return {
        ...known,
        zones: indexZones(zones, { timeZone, holidays }, isDemoOrigin(zonesOrigin)),
      };
    }
    case 'settings':
      return { ...known, alertKinds: event.alertKinds ?? known.alertKinds };
    case 'signals':
      return { ...known, serverOffsetMs: serverOffsetMs(event) };
    case 'alerts': {
      const alerts = { items: event.answer.items, demo: isDemoOrigin(event.answer.origin) };
      return { ...known, alerts, serverOffsetMs: serverOffsetMs(event) };
    }
    case 'clock':
      return { ...known, deviceOffsetMs: Date.parse(event.time) - event.at };
    default:
      return known;
  }
}

function alertsAheadOf(
  { alerts, alertKinds }: Surroundings,
  estimate: Estimate | null,
  epochMs: number | null,
) {
  if (
    !estimate ||
    estimate.weak ||
    estimate.headingDeg === null ||
    !estimate.headingSure ||
    epochMs === null
  )
    return [];
  if (alerts.demo && !estimate.simulated) return [];
  return findAlertsAhead(
    alerts.items,
    alertKinds,
    { ...estimate, headingDeg: estimate.headingDeg },
    epochMs,
  );
}

/** The zone that the vehicle is in, the zone limits on its way, and the alerts ahead of it. */
export function lookAround(known: Surroundings, estimate: Estimate | null, at: number) {
  const offsetMs = known.serverOffsetMs ?? known.deviceOffsetMs;
  const epochMs = offsetMs === null ? null : at + offsetMs;
  const zonesApply = !known.zones.demo || estimate?.simulated;
  const located = estimate && !estimate.weak;
  const zone = located && zonesApply ? activeZoneAt(known.zones, estimate, epochMs) : null;
  return {
    zone,
    alertsAhead: alertsAheadOf(known, estimate, epochMs),
    zoneLimitKmh: (line: StopLine, distanceM: number) =>
      Math.min(
        zone?.limitKmh ?? Infinity,
        zonesApply ? limitOnTheWayKmh(known.zones, line, distanceM, epochMs) : Infinity,
      ),
  };
}
