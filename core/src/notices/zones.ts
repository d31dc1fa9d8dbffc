import isInside from 'point-in-polygon';
import type { Place } from '../geo/plane.ts';
import { spatialIndex, type SpatialIndex } from '../geo/spatialIndex.ts';
import type { Zone } from '../model/city.ts';
import { zoneIsActive } from './hours.ts';

export interface Zones {
  near: SpatialIndex<Zone>;
  timeZone: string;
  demo: boolean;
}

export interface ZoneBanner {
  zone: Zone;
  shownAt: number;
  lastInsideAt: number;
}

const REPEAT_MS = 2 * 60_000;
const SHOWN_MS = 8_000;
/** Driving along a zone's edge is not entering it again and again. */
const LEFT_AFTER_MS = 10_000;

export const indexZones = (zones: readonly Zone[], timeZone: string, demo: boolean): Zones => ({
  near: spatialIndex(zones, (zone) => zone.polygon.map(([lat, lon]) => ({ lat, lon }))),
  timeZone,
  demo,
});

const stricterFirst = (a: Zone, b: Zone) =>
  a.limitKmh - b.limitKmh || Number(b.kind === 'school') - Number(a.kind === 'school');

export function activeZoneAt(zones: Zones, place: Place, epochMs: number | null): Zone | null {
  const holding = zones
    .near(place, 0)
    .filter(
      (zone) =>
        isInside([place.lat, place.lon], zone.polygon) &&
        zoneIsActive(zone, epochMs, zones.timeZone),
    );
  return holding.sort(stricterFirst)[0] ?? null;
}

export function updateZoneBanner(banner: ZoneBanner | null, zone: Zone | null, at: number) {
  const current = banner && at - banner.lastInsideAt <= LEFT_AFTER_MS ? banner : null;
  if (!zone) return current;
  const announced = current?.zone.id === zone.id && at - current.shownAt < REPEAT_MS;
  return { zone, shownAt: announced ? current.shownAt : at, lastInsideAt: at };
}

export const zoneOnShow = (banner: ZoneBanner | null, at: number) =>
  banner && at - banner.shownAt < SHOWN_MS ? banner.zone : null;
