import { Platform } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Cockpit } from './Cockpit';
import { DestinationCard } from './DestinationCard';
import { MapButtons } from './MapButtons';
import { useCard, useLocked } from './modes';

export function DriveScreen() {
  const insets = useSafeAreaInsets();
  const locked = useLocked();
  const card = useCard();
  // The standard tab bar takes the bottom inset on itself. The one on iOS floats over the map.
  const aboveBar = !locked && Platform.OS !== 'ios';

  return (
    <Cockpit
      insets={aboveBar ? { ...insets, bottom: 0 } : insets}
      guiding={card.shown}
      touchable={!locked}
      footer={
        <>
          <MapButtons guiding={card.shown} onPutCardAway={card.putAway} />
          <DestinationCard />
        </>
      }
    />
  );
}
