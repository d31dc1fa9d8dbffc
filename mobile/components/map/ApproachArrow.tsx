import { useMemo } from 'react';
import { signalColor } from '@/constants/theme';
import { useDrive } from '@/lib/drive/driveStore';
import { arrowOnRoad } from '@/lib/map/approaches';
import { MapLines } from './MapLines';

/** The card's arrow, drawn on the road that leads to the stop line. */
export function ApproachArrow() {
  const approach = useDrive((drive) => drive.guidance.approach);
  const arrow = useDrive((drive) => drive.guidance.arrow);
  const delayed = useDrive((drive) => drive.guidance.countdownStale);
  const lines = useMemo(() => approach && arrowOnRoad(approach), [approach]);
  return lines && arrow && <MapLines lines={lines} color={signalColor(arrow, delayed)} />;
}
