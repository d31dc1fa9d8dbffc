import { StyleSheet } from 'react-native';
import { colors, rounded, spacing } from '@/constants/theme';
import { Text } from './Text';
import { Touchable } from './Touchable';

export function TextButton({ label, onPress }: { label: string; onPress: () => void }) {
  return (
    <Touchable onPress={onPress} style={styles.button}>
      <Text variant="title" color={colors.accent}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { ...rounded('button'), justifyContent: 'center', paddingHorizontal: spacing.between },
});
