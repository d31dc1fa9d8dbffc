import { StyleSheet } from 'react-native';
import { colors, rounded, spacing } from '@/constants/theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const TONES = {
  main: { fill: colors.accent, pressed: colors.accentPressed, ink: colors.onAccent },
  quiet: { fill: colors.inset, pressed: colors.pressed, ink: colors.text },
  danger: { fill: colors.error, pressed: colors.accentPressed, ink: colors.onAccent },
};

interface Props {
  label: string;
  onPress: () => void;
  icon?: IconName;
  tone?: keyof typeof TONES;
}

export function Button({ label, onPress, icon, tone = 'main' }: Props) {
  const { fill, pressed, ink } = TONES[tone];
  return (
    <Touchable
      onPress={onPress}
      pressedColor={pressed}
      style={[styles.button, { backgroundColor: fill }]}
    >
      {icon && <Icon name={icon} color={ink} />}
      <Text variant="header" color={ink} style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    ...rounded('button'),
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.tight,
    paddingHorizontal: spacing.edge,
    paddingVertical: spacing.between,
  },
  label: { flexShrink: 1, textAlign: 'center' },
});
