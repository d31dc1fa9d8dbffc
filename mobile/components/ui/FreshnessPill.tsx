import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { colors, rounded, spacing } from '@/constants/theme';
import { Text } from './Text';

const DOTS = {
  loading: colors.muted,
  fresh: colors.live,
  stale: colors.stale,
  failed: colors.error,
  off: colors.muted,
  demo: colors.information,
};

interface Props {
  freshness: keyof typeof DOTS;
}

export function FreshnessPill({ freshness }: Props) {
  const { t } = useTranslation();
  return (
    <View style={styles.pill}>
      <View style={[styles.dot, { backgroundColor: DOTS[freshness] }]} />
      <Text variant="caption" color={colors.soft}>
        {t(`pages.freshness.${freshness}`)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  pill: {
    ...rounded('chip'),
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.hair,
    paddingHorizontal: spacing.tight,
    paddingVertical: spacing.hair,
    backgroundColor: colors.inset,
  },
  dot: { width: 6, height: 6, borderRadius: 3 },
});
