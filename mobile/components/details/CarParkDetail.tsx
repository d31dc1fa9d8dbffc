import { distanceM } from '@tla/core';
import { snapshot } from '@tla/city/snapshot';
import { useTranslation } from 'react-i18next';
import { CarParkRow } from '@/components/parking/CarParkRow';
import { CardSlice } from '@/components/ui/Card';
import { useClock } from '@/components/ui/useClock';
import { useDrive } from '@/lib/drive/driveStore';
import { useCarParks } from '@/lib/queries';
import { Sheet } from './Sheet';

export function CarParkDetail({ id }: { id: string }) {
  const { t } = useTranslation();
  const now = useClock();
  const carParks = useCarParks();
  const carPark = carParks.items.find((one) => one.id === id);
  const metres = useDrive(({ guidance }) =>
    carPark ? Math.round(distanceM(guidance.position ?? snapshot.centre, carPark)) : 0,
  );
  return (
    <Sheet title={carPark && t('drive.detail.carPark')} source={carParks}>
      {carPark && (
        <CardSlice first last>
          <CarParkRow carPark={carPark} distanceM={metres} now={now} />
        </CardSlice>
      )}
    </Sheet>
  );
}
