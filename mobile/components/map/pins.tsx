import type { Alert, CarPark, Crossing, Guidance } from '@tla/core';
import { router } from 'expo-router';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { useShallow } from 'zustand/shallow';
import { useDrive, type DriveSnapshot } from '@/lib/drive/driveStore';
import { signalView } from '@/lib/drive/loop';
import { approachesMet, mainApproach } from '@/lib/map/approaches';
import { crossingName, signalSpoken } from '@/lib/wording/card';
import { MapPin } from './MapPin';
import { PIN_IMAGES } from './pinImages';

/** Bottom to top. Each pin has a level of its own within its band, so figures never mix. */
const BANDS = { dot: 0, carPark: 1, alert: 2, lamp: 3, vehicle: 4 };
const BAND_SIZE = 1_000;
const levelOf = (band: keyof typeof BANDS, index = 0) => BANDS[band] * BAND_SIZE + index;

interface PinProps {
  /** Its place in the feed's list, which holds still as the view moves. */
  index: number;
  touchable: boolean;
}

function opener(pathname: '/crossing/[id]' | '/alert/[id]' | '/car-park/[id]', id: string) {
  return () => router.navigate({ pathname, params: { id } });
}

interface CrossingProps extends PinProps {
  crossing: Crossing;
  /** Near enough to read a number on. */
  near: boolean;
  atTheWheel: boolean;
}

function approachesShown(
  guidance: Guidance,
  { crossing, atTheWheel }: CrossingProps,
  next: boolean,
) {
  if (atTheWheel && !next) return approachesMet(crossing, guidance.position);
  const approach = next ? guidance.approach : mainApproach(crossing.approaches);
  return approach ? [approach] : [];
}

function lampView({ guidance }: DriveSnapshot, props: CrossingProps) {
  const { crossing, near, atTheWheel } = props;
  const next = guidance.crossing?.id === crossing.id;
  const approaches = approachesShown(guidance, props, next);
  const signal = approaches.length > 0 && crossing.centralized ? signalView(approaches) : null;
  const large = next || (near && (!atTheWheel || approaches.length > 0));
  return {
    large,
    phase: signal?.phase ?? 'unknown',
    countdownS: large && signal && !signal.countdownStale ? signal.countdownS : null,
    countdownStale: false,
    giveWay: signal?.giveWay ?? false,
  };
}

/** Redraws only when its own lamp or number changes. */
export const CrossingPin = memo(function CrossingPin(props: CrossingProps) {
  const { crossing, index, touchable } = props;
  const { t } = useTranslation();
  const { large, ...signal } = useDrive(useShallow((drive) => lampView(drive, props)));
  const shape = large ? 'lamp' : 'dot';
  const state = crossing.centralized ? signalSpoken(signal) : t('drive.silence.uncovered.words');
  return (
    <MapPin
      place={crossing}
      image={PIN_IMAGES[`${shape}-${crossing.centralized ? signal.phase : 'uncovered'}`]}
      figure={signal.countdownS}
      level={levelOf(shape, index)}
      label={`${crossingName(crossing)}: ${state}`}
      onPress={touchable ? opener('/crossing/[id]', crossing.id) : undefined}
    />
  );
});

export const AlertPin = memo(function AlertPin(props: PinProps & { alert: Alert }) {
  const { alert, index, touchable } = props;
  const { t } = useTranslation();
  return (
    <MapPin
      place={alert}
      image={PIN_IMAGES[`alert-${alert.kind}`]}
      level={levelOf('alert', index)}
      label={`${t(`drive.alert.${alert.kind}`)}: ${alert.street}`}
      onPress={touchable ? opener('/alert/[id]', alert.id) : undefined}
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
  return pushed.map((alert) => (
    <AlertPin key={alert.id} alert={alert} index={0} touchable={false} />
  ));
}

const MOST_SPACES_SHOWN = 9_999;

interface CarParkProps extends PinProps {
  carPark: CarPark;
  /** The map is close enough for the figure, and the figure is recent. */
  counted: boolean;
}

export const CarParkPin = memo(function CarParkPin(props: CarParkProps) {
  const { carPark, counted, index, touchable } = props;
  const { t } = useTranslation();
  const { freeSpaces, name } = carPark;
  const figure =
    counted && freeSpaces !== null ? Math.min(MOST_SPACES_SHOWN, Math.floor(freeSpaces)) : null;
  return (
    <MapPin
      place={carPark}
      image={PIN_IMAGES[figure === null ? 'car-park' : 'car-park-counted']}
      figure={figure}
      level={levelOf('carPark', index)}
      label={figure === null ? name : `${name}: ${t('pages.parking.free', { count: figure })}`}
      onPress={touchable ? opener('/car-park/[id]', carPark.id) : undefined}
    />
  );
});

/** The vehicle on a map that is not following it. */
export function VehiclePin() {
  const position = useDrive((drive) => drive.guidance.position);
  if (!position) return null;
  return (
    <MapPin
      place={position}
      image={PIN_IMAGES[position.headingDeg === null ? 'vehicle-still' : 'vehicle']}
      headingDeg={position.headingDeg ?? 0}
      level={levelOf('vehicle')}
    />
  );
}
