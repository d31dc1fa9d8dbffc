import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, rounded, spacing } from '@/constants/theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface HeaderProps {
  icon: IconName;
  title: string;
  /** Usually a freshness pill. */
  status?: ReactNode;
}

export function CardHeader({ icon, title, status }: HeaderProps) {
  return (
    <View style={styles.header}>
      <Icon name={icon} size={18} />
      <Text variant="title" role="heading" style={styles.title}>
        {title}
      </Text>
      {status}
    </View>
  );
}

/** One row of a card, so that a list can draw a card a row at a time. */
export function CardSlice(props: { first: boolean; last: boolean; children: ReactNode }) {
  return (
    <View
      style={[styles.card, !props.first && styles.joinedAbove, !props.last && styles.joinedBelow]}
    >
      {props.children}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { ...rounded('card'), backgroundColor: colors.card, overflow: 'hidden' },
  joinedAbove: {
    borderTopWidth: StyleSheet.hairlineWidth,
    borderTopColor: colors.hairline,
    borderTopLeftRadius: 0,
    borderTopRightRadius: 0,
  },
  joinedBelow: { borderBottomLeftRadius: 0, borderBottomRightRadius: 0 },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.tight,
    paddingHorizontal: spacing.edge,
    paddingVertical: spacing.between,
  },
  title: { flex: 1 },
});
