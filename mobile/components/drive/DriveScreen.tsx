import { Platform } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useDrive } from '@/lib/drive/driveStore';
import { Cockpit } from './Cockpit';
import { MapButtons } from './MapButtons';
import { isUnderWay, showsCard } from './modes';

export function DriveScreen() {
  const insets = useSafeAreaInsets();
  const underWay = useDrive(isUnderWay);
  const guiding = useDrive(showsCard);
  const locked = useDrive((drive) => drive.guidance.locked);
  // The standard tab bar takes the bottom inset on itself. The one on iOS floats over the map.
  const aboveBar = !underWay && Platform.OS !== 'ios';

  return (
    <Cockpit
      insets={aboveBar ? { ...insets, bottom: 0 } : insets}
      guiding={guiding}
      touchable={!locked}
      footer={<MapButtons guiding={guiding} />}
    />
  );
}
