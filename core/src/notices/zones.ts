import isInside from 'point-in-polygon';
import { placeOf } from '../geo/line.ts';
import type { Place } from '../geo/plane.ts';
import { spatialIndex, type SpatialIndex } from '../geo/spatialIndex.ts';
import { placeBefore, REACH_M } from '../matching/corridor.ts';
import type { StopLine } from '../matching/stopLines.ts';
import type { Calendar, Zone } from '../model/city.ts';
import { zoneIsActive } from './hours.ts';

export interface Zones {
  near: SpatialIndex<Zone>;
  calendar: Calendar;
  demo: boolean;
  /** Worked out when a line is first met. */
  beforeLines: WeakMap<StopLine, Map<Zone, number>>;
}

export interface ZoneBanner {
  zone: Zone;
  shownAt: number;
  lastInsideAt: number;
}

const SAMPLE_M = 15;
const REPEAT_MS = 2 * 60_000;
const SHOWN_MS = 8_000;
/** Driving along a zone's edge is not entering it again and again. */
const LEFT_AFTER_MS = 10_000;

export const indexZones = (zones: readonly Zone[], calendar: Calendar, demo: boolean): Zones => ({
  near: spatialIndex(zones, (zone) => zone.polygon.map(placeOf)),
  calendar,
  demo,
  beforeLines: new WeakMap(),
});

const stricterFirst = (a: Zone, b: Zone) =>
  a.limitKmh - b.limitKmh || Number(b.kind === 'school') - Number(a.kind === 'school');

const zonesAt = (zones: Zones, place: Place) =>
  zones.near(place, 0).filter((zone) => isInside([place.lat, place.lon], zone.polygon));

export function activeZoneAt(zones: Zones, place: Place, epochMs: number | null): Zone | null {
  const active = zonesAt(zones, place).filter((zone) =>
    zoneIsActive(zone, epochMs, zones.calendar),
  );
  return active.sort(stricterFirst)[0] ?? null;
}

/** Each zone on the road to a line, with how near to the line it reaches. */
function zonesBefore(zones: Zones, line: StopLine) {
  const reaches = zones.beforeLines.get(line) ?? new Map<Zone, number>();
  if (zones.beforeLines.has(line)) return reaches;
  for (let metres = REACH_M; metres >= 0; metres -= SAMPLE_M) {
    for (const zone of zonesAt(zones, placeBefore(line.corridors[0]!, metres)))
      reaches.set(zone, metres);
  }
  zones.beforeLines.set(line, reaches);
  return reaches;
}

/** An advised speed must be legal all the way to the line. */
export function limitOnTheWayKmh(
  zones: Zones,
  line: StopLine,
  distanceM: number,
  epochMs: number | null,
) {
  let limitKmh = Infinity;
  zonesBefore(zones, line).forEach((reachM, zone) => {
    const applies = reachM <= distanceM && zoneIsActive(zone, epochMs, zones.calendar);
    if (applies) limitKmh = Math.min(limitKmh, zone.limitKmh);
  });
  return limitKmh;
}

export function updateZoneBanner(banner: ZoneBanner | null, zone: Zone | null, at: number) {
  const current = banner && at - banner.lastInsideAt <= LEFT_AFTER_MS ? banner : null;
  if (!zone) return current;
  const announced = current?.zone.id === zone.id && at - current.shownAt < REPEAT_MS;
  return { zone, shownAt: announced ? current.shownAt : at, lastInsideAt: at };
}

export const zoneOnShow = (banner: ZoneBanner | null, at: number) =>
  banner && at - banner.shownAt < SHOWN_MS ? banner.zone : null;
