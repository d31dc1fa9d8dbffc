import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { colors, rounded, spacing } from '@/constants/theme';
import type { Freshness } from '@/lib/queries';
import { Text } from './Text';

const DOTS = {
  loading: colors.muted,
  fresh: colors.live,
  partial: colors.muted,
  stale: colors.stale,
  failed: colors.error,
  off: colors.muted,
  demo: colors.information,
};

export function FreshnessPill({ freshness }: { freshness: keyof typeof DOTS }) {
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

/** Demo data is never called live. */
export function FreshnessPills({
  freshness,
  demo,
}: {
  freshness: Freshness | null;
  demo: boolean;
}) {
  return (
    <View style={styles.pills}>
      {demo && freshness !== 'loading' && <FreshnessPill freshness="demo" />}
      {freshness && !(demo && freshness === 'fresh') && <FreshnessPill freshness={freshness} />}
    </View>
  );
}

const styles = StyleSheet.create({
  pills: { alignItems: 'flex-end', gap: spacing.hair },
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
