import { useSegments } from 'expo-router';
import type { DriveSnapshot } from '@/lib/drive/driveStore';

/** Tabs, chips and lists are put away. */
export const isUnderWay = ({ guidance }: DriveSnapshot) =>
  guidance.locked || guidance.session === 'driving';

/** There is a light ahead, or a drive that has only stopped for a while. */
export const showsCard = (drive: DriveSnapshot) =>
  isUnderWay(drive) ||
  drive.demoRunning ||
  drive.guidance.crossing !== null ||
  (drive.guidance.session === 'paused' && !drive.guidance.parked);

/** Another tab hides the map. A sheet does not. */
export function useOnList() {
  const [group, tab]: string[] = useSegments();
  return group === '(tabs)' && tab !== undefined && tab !== '(drive)';
}
