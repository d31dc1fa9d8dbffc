import { distanceM } from '@tla/core';
import { useIsFocused } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { CarParkRow } from '@/components/parking/CarParkRow';
import { useDistanceOrigin } from '@/components/parking/useDistanceOrigin';
import { FeedCards } from '@/components/ui/FeedCard';
import { useClock } from '@/components/ui/useClock';
import { useCarParks } from '@/lib/queries';

export default function ParkingScreen() {
  const { t } = useTranslation();
  const focused = useIsFocused();
  const carParks = useCarParks(focused);
  const now = useClock();
  const { origin, caption } = useDistanceOrigin();
  const rows = carParks.items
    .map((carPark) => ({ carPark, distanceM: distanceM(origin, carPark) }))
    .sort((a, b) => a.distanceM - b.distanceM)
    .map((row) => <CarParkRow key={row.carPark.id} {...row} now={now} />);

  return (
    <FeedCards
      cards={[
        {
          icon: 'parking',
          title: t('pages.resources.carParks'),
          feed: carParks,
          caption,
          empty: t('pages.parking.empty'),
          rows,
        },
      ]}
    />
  );
}
