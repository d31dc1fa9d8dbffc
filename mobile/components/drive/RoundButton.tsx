import { StyleSheet } from 'react-native';
import { Icon, type IconName } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { colors, spacing, touchSize } from '@/constants/theme';
import { CardText } from './card/CardText';

interface Props {
  icon: IconName;
  label: string;
  onPress: () => void;
  size?: number;
  /** Drawn in reverse, to show a state that is on. */
  filled?: boolean;
  /** The label is written beside the icon. */
  worded?: boolean;
}

export function RoundButton({
  icon,
  label,
  onPress,
  size = touchSize.standard,
  filled,
  worded,
}: Props) {
  const ink = filled ? colors.screen : colors.text;
  return (
    <Touchable
      aria-label={label}
      onPress={onPress}
      style={[
        styles.round,
        { minWidth: size, minHeight: size },
        filled && styles.filled,
        worded && { paddingHorizontal: size / 3 },
      ]}
    >
      <Icon name={icon} size={size / 2} color={ink} />
      {worded && (
        <CardText variant="header" color={ink} style={styles.words}>
          {label}
        </CardText>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  round: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.tight,
    maxWidth: '100%',
    borderRadius: 999,
    borderWidth: 1,
    borderColor: colors.hairline,
    backgroundColor: colors.inset,
  },
  filled: { backgroundColor: colors.text },
  words: { flexShrink: 1 },
});
