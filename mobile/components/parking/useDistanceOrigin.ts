import { snapshot } from '@tla/city/snapshot';
import { useIsFocused } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { useShallow } from 'zustand/shallow';
import { locationProblem, useDrive } from '@/lib/drive/driveStore';

/** To about 10 m, so that the screen is not redrawn on every tick. */
const coarse = (degrees: number) => Number(degrees.toFixed(4));

/** Where distances are measured from: the user, or else the city centre, with a caption to say so. */
export function useDistanceOrigin() {
  const { t } = useTranslation();
  const focused = useIsFocused();
  const here = useDrive(
    useShallow((drive) => {
      const { position } = drive.guidance;
      if (!focused || !position || locationProblem(drive)) return null;
      return { lat: coarse(position.lat), lon: coarse(position.lon) };
    }),
  );
  return here
    ? { origin: here }
    : { origin: snapshot.centre, caption: t('pages.parking.fromCentre') };
}
