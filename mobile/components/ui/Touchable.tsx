import { ImpactFeedbackStyle, impactAsync } from 'expo-haptics';
import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { colors, touchSize } from '@/constants/theme';

interface Props extends Omit<PressableProps, 'style' | 'onPress'> {
  onPress: () => void;
  style?: StyleProp<ViewStyle>;
  pressedColor?: string;
}

/** Anything that can be tapped: large enough for a thumb, and it answers the press. */
export function Touchable({ onPress, style, pressedColor = colors.pressed, ...rest }: Props) {
  return (
    <Pressable
      role="button"
      onPress={() => {
        // A device with no haptics loses nothing that matters.
        impactAsync(ImpactFeedbackStyle.Light).catch(() => {});
        onPress();
      }}
      style={({ pressed }) => [styles.target, style, pressed && { backgroundColor: pressedColor }]}
      {...rest}
    />
  );
}

const styles = StyleSheet.create({
  target: { minWidth: touchSize.standard, minHeight: touchSize.standard },
});
