import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import { colors, rounded, spacing } from '@/constants/theme';

/** Stands in for rows of a title, a caption and a figure. */
export function Skeleton({ rows = 3 }: { rows?: number }) {
  const { t } = useTranslation();
  const opacity = useSharedValue(1);
  useEffect(
    () => opacity.set(withRepeat(withTiming(0.45, { duration: 800 }), -1, true)),
    [opacity],
  );
  const pulse = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label={t('pages.freshness.loading')}
      style={[styles.rows, pulse]}
    >
      {Array.from({ length: rows }, (_, row) => (
        <View key={row} style={styles.row}>
          <View style={styles.lines}>
            <View style={[styles.bar, styles.title]} />
            <View style={[styles.bar, styles.caption]} />
          </View>
          <View style={[styles.bar, styles.figure]} />
        </View>
      ))}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  rows: { gap: spacing.group },
  row: { flexDirection: 'row', alignItems: 'center' },
  lines: { flex: 1, gap: spacing.tight },
  bar: { ...rounded('tile'), backgroundColor: colors.pressed },
  title: { width: '70%', height: 15 },
  caption: { width: '45%', height: 12 },
  figure: { width: 56, height: 24 },
});
