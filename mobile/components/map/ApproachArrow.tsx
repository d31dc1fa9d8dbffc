import { useMemo } from 'react';
import { signalColors } from '@/constants/theme';
import { useDrive } from '@/lib/drive/driveStore';
import { arrowOnRoad } from '@/lib/map/approaches';
import { MapLines } from './MapLines';

/** The card's arrow, drawn on the road that leads to the stop line. It is grey on delayed data. */
export function ApproachArrow() {
  const approach = useDrive((drive) => drive.guidance.approach);
  const arrow = useDrive((drive) => drive.guidance.arrow);
  const delayed = useDrive((drive) => drive.guidance.countdownStale);
  const lines = useMemo(() => approach && arrowOnRoad(approach), [approach]);
  return (
    lines && arrow && <MapLines lines={lines} color={signalColors[delayed ? 'unknown' : arrow]} />
  );
}
