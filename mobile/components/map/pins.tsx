import type { Alert, CarPark, Place } from '@tla/core';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { useShallow } from 'zustand/shallow';
import { useDrive } from '@/lib/drive/driveStore';
import { usePicked } from '@/lib/map/focus';
import type { Detail } from '@/lib/map/tapTargets';
import { MapPin } from './MapPin';
import { PIN_IMAGES } from './pinImages';
import { fitsPin } from './surface';

export interface PinProps {
  /** Absent while the map ignores taps. */
  open?: (pressed: Detail, touched: Place | null) => void;
}

export const AlertPin = memo(function AlertPin({ alert, open }: PinProps & { alert: Alert }) {
  const { t } = useTranslation();
  return (
    <MapPin
      place={alert}
      image={PIN_IMAGES[`alert-${alert.kind}`]}
      tier="alert"
      label={[t(`drive.alert.${alert.kind}`), alert.street].filter(Boolean).join(': ')}
      onPress={open && ((touched) => open({ sheet: 'alert', id: alert.id }, touched))}
    />
  );
});

/** Alerts that came by push are in no feed, so they have no detail to open. */
export function PushedAlertPins({ listed }: { listed: Alert[] }) {
  const pushed = useDrive(
    useShallow(({ guidance }) =>
      guidance.alertsAhead
        .map(({ alert }) => alert)
        .filter((alert) => !listed.some(({ id }) => id === alert.id)),
    ),
  );
  return pushed.map((alert) => <AlertPin key={alert.id} alert={alert} />);
}

interface CarParkProps extends PinProps {
  carPark: CarPark;
  /** The map is close enough for the figure, and the figure is recent. */
  counted: boolean;
}

export const CarParkPin = memo(function CarParkPin({ carPark, counted, open }: CarParkProps) {
  const { t } = useTranslation();
  const { id, freeSpaces, name } = carPark;
  const figure = counted && fitsPin(freeSpaces, 'carPark') ? Math.floor(freeSpaces) : null;
  return (
    <MapPin
      place={carPark}
      image={PIN_IMAGES[figure === null ? 'car-park' : 'car-park-counted']}
      figure={figure}
      tier="carPark"
      label={figure === null ? name : `${name}: ${t('pages.parking.free', { count: figure })}`}
      onPress={open && ((touched) => open({ sheet: 'car-park', id }, touched))}
    />
  );
});

export function DestinationPin() {
  const place = usePicked((picked) => picked.destination);
  return (
    place && (
      <MapPin place={place} image={PIN_IMAGES.destination} tier="destination" label={place.name} />
    )
  );
}

/** The vehicle on a map that is not following it. */
export function VehiclePin() {
  const position = useDrive((drive) => drive.guidance.position);
  if (!position) return null;
  return (
    <MapPin
      place={position}
      image={PIN_IMAGES[position.headingDeg === null ? 'vehicle-still' : 'vehicle']}
      headingDeg={position.headingDeg ?? 0}
      tier="vehicle"
    />
  );
}
