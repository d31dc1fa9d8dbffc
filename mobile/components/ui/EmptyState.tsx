import { StyleSheet, View } from 'react-native';
import { colors, spacing } from '@/constants/theme';
import type { IconName } from './Icon';
import { IconTile } from './IconTile';
import { Text } from './Text';

export function EmptyState({ icon, words }: { icon: IconName; words: string }) {
  return (
    <View style={styles.empty}>
      <IconTile icon={icon} size={56} />
      <Text color={colors.soft} style={styles.words}>
        {words}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  empty: { alignItems: 'center', gap: spacing.edge, paddingVertical: 3 * spacing.group },
  words: { maxWidth: 260, textAlign: 'center' },
});
