import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Cockpit } from './Cockpit';
import { ButtonRow, MuteButton, StartDemoButton } from './MapButtons';

/** For a dashboard screen: the map, the card and the banner, with nothing to open. */
export function CarScreen() {
  return (
    <Cockpit
      insets={useSafeAreaInsets()}
      guiding
      touchable={false}
      footer={
        <ButtonRow>
          <StartDemoButton />
          <MuteButton large />
        </ButtonRow>
      }
    />
  );
}
