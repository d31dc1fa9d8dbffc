import {
  alertHasEnded,
  zoneIsActive,
  type Alert,
  type CarPark,
  type Crossing,
  type Zone,
} from '@tla/core';
import { CALENDAR } from '@tla/city';
import { useEffect, useMemo, useState } from 'react';
import { isDemo, useAlerts, useCarParks, useCrossings, useZones } from '@/lib/queries';
import { useSettings } from '@/lib/stores';
import type { Layer } from './layers';
import { useSteady } from './useSteady';

export interface MapData {
  crossings: Crossing[];
  /** Under way now, and of the kinds that the driver chose. */
  alerts: Alert[];
  /** In force now. */
  zones: Zone[];
  carParks: CarPark[];
  /** Some of it is simulated, replayed or inferred. */
  demo: boolean;
  /** Whether an empty layer is known to be empty. */
  vouched: Record<Layer, boolean>;
  minute: number;
}

const MINUTE_MS = 60_000;
const thisMinute = () => Math.floor(Date.now() / MINUTE_MS) * MINUTE_MS;

function useMinute() {
  const [minute, setMinute] = useState(thisMinute);
  useEffect(() => {
    const timer = setInterval(() => setMinute(thisMinute()), 5_000);
    return () => clearInterval(timer);
  }, []);
  return minute;
}

export function useMapData(watching: boolean): MapData {
  const crossings = useCrossings(watching);
  const alerts = useAlerts(watching);
  const zones = useZones(watching);
  const carParks = useCarParks(watching);
  const kinds = useSettings((settings) => settings.alertKinds);
  const minute = useMinute();
  const demo = [crossings, alerts, zones, carParks].some(
    (resource) => isDemo(resource) && resource.items.length > 0,
  );
  const vouched = useSteady({
    crossings: crossings.freshness === 'fresh',
    alerts: alerts.freshness === 'fresh',
    zones: zones.freshness === 'fresh',
    carParks: carParks.freshness === 'fresh',
  });

  return useMemo(
    () => ({
      crossings: crossings.items,
      alerts: alerts.items.filter(
        (alert) =>
          kinds.includes(alert.kind) &&
          Date.parse(alert.startsAt) < minute + MINUTE_MS &&
          !alertHasEnded(alert, minute),
      ),
      zones: zones.items.filter((zone) => zoneIsActive(zone, minute, CALENDAR)),
      carParks: carParks.items,
      demo,
      vouched,
      minute,
    }),
    [crossings.items, alerts.items, zones.items, carParks.items, kinds, demo, vouched, minute],
  );
}
