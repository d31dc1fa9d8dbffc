import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { spacing } from '@/constants/theme';
import { Cockpit } from './Cockpit';
import { MuteButton, StartDemoButton } from './MapButtons';

/** For a dashboard screen: the map, the card and the banner, with nothing to open. */
export function CarScreen() {
  return (
    <Cockpit
      insets={useSafeAreaInsets()}
      guiding
      touchable={false}
      footer={
        <View style={styles.buttons}>
          <StartDemoButton />
          <MuteButton large />
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  buttons: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: spacing.between,
  },
});
