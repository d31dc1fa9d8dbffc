import { distanceM } from '@tla/core';
import { snapshot } from '@tla/city/snapshot';
import { useIsFocused } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { useShallow } from 'zustand/shallow';
import { CarParkRow } from '@/components/parking/CarParkRow';
import { FeedCards } from '@/components/ui/FeedCard';
import { useClock } from '@/components/ui/useClock';
import { useDrive } from '@/lib/drive/driveStore';
import { useCarParks } from '@/lib/queries';

/** To about 10 m, so that the list is not redrawn on every tick. */
const coarse = (degrees: number) => Number(degrees.toFixed(4));

export default function ParkingScreen() {
  const { t } = useTranslation();
  const focused = useIsFocused();
  const carParks = useCarParks(focused);
  const now = useClock();
  const here = useDrive(
    useShallow(({ guidance: { position } }) =>
      focused && position ? { lat: coarse(position.lat), lon: coarse(position.lon) } : null,
    ),
  );
  const rows = carParks.items
    .map((carPark) => ({ carPark, distanceM: distanceM(here ?? snapshot.centre, carPark) }))
    .sort((a, b) => a.distanceM - b.distanceM)
    .map((row) => <CarParkRow key={row.carPark.id} {...row} now={now} />);

  return (
    <FeedCards
      cards={[
        {
          icon: 'parking',
          title: t('pages.resources.carParks'),
          feed: carParks,
          caption: here ? undefined : t('pages.parking.fromCentre'),
          empty: t('pages.parking.empty'),
          rows,
        },
      ]}
    />
  );
}
