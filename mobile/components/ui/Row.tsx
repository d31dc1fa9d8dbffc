import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, spacing } from '@/constants/theme';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface Props {
  title: string;
  /** Lines under the title. Empty ones are left out. */
  details?: (string | null | undefined)[];
  leading?: ReactNode;
  trailing?: ReactNode;
  onPress?: () => void;
  /** Buttons of their own, beside the part that `onPress` covers. */
  actions?: ReactNode;
}

export function Row({ title, details = [], leading, trailing, onPress, actions }: Props) {
  const content = (
    <>
      {leading}
      <View style={styles.words}>
        <Text variant="title">{title}</Text>
        {details.filter(Boolean).map((detail, line) => (
          <Text key={line} variant="caption" color={colors.soft}>
            {detail}
          </Text>
        ))}
      </View>
      {trailing}
    </>
  );
  const style = [styles.content, !!actions && styles.beforeActions];
  return (
    <View style={[styles.row, !!actions && styles.withActions]}>
      {onPress ? (
        <Touchable onPress={onPress} style={style}>
          {content}
        </Touchable>
      ) : (
        <View style={style}>{content}</View>
      )}
      {actions}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  withActions: { paddingRight: spacing.hair },
  content: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.between,
    paddingHorizontal: spacing.edge,
    paddingVertical: spacing.between,
  },
  beforeActions: { paddingRight: spacing.hair },
  words: { flex: 1, gap: spacing.hair },
});
