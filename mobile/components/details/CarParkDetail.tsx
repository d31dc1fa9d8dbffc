import { distanceM } from '@tla/core';
import { useTranslation } from 'react-i18next';
import { CarParkRow } from '@/components/parking/CarParkRow';
import { isRecent } from '@/components/parking/isRecent';
import { useDistanceOrigin } from '@/components/parking/useDistanceOrigin';
import { CardSlice } from '@/components/ui/Card';
import { useClock } from '@/components/ui/useClock';
import { useCarParks } from '@/lib/queries';
import { Sheet } from './Sheet';

export function CarParkDetail({ id }: { id: string }) {
  const { t } = useTranslation();
  const now = useClock();
  const carParks = useCarParks();
  const carPark = carParks.items.find((one) => one.id === id);
  const { origin, caption } = useDistanceOrigin();
  // One car park can lag behind a live list.
  const lagging = carParks.freshness === 'fresh' && carPark && !isRecent(carPark, now);
  return (
    <Sheet
      title={carPark && t('drive.detail.carPark')}
      source={carParks}
      freshness={lagging ? 'stale' : carParks.freshness}
      caption={carPark && caption}
    >
      {carPark && (
        <CardSlice first last>
          <CarParkRow carPark={carPark} distanceM={distanceM(origin, carPark)} now={now} />
        </CardSlice>
      )}
    </Sheet>
  );
}
