import { router, type NativeStackNavigationOptions } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { FreshnessPills } from '@/components/ui/FreshnessPill';
import { IconButton } from '@/components/ui/IconButton';
import { sheetOptions } from '@/components/ui/navigation';
import { Text } from '@/components/ui/Text';
import { colors, radii, spacing } from '@/constants/theme';
import { isDemo, type Freshness, type Resource } from '@/lib/queries';

/** A browser has no sheet of its own, so there this module draws one over the map. */
const drawnHere = Platform.OS === 'web';

export const detailOptions: NativeStackNavigationOptions = drawnHere
  ? { presentation: 'transparentModal', contentStyle: { backgroundColor: colors.scrim } }
  : sheetOptions;

const close = () => (router.canGoBack() ? router.back() : router.replace('/'));

interface Props {
  /** Absent when the thing has left its feed. */
  title: string | undefined;
  source: Resource<unknown>;
  /** Where it differs from the source's. Null shows none. */
  freshness?: Freshness | null;
  /** Said under the content. */
  caption?: string | null;
  children: ReactNode;
}

export function Sheet({ title, source, freshness = source.freshness, caption, children }: Props) {
  const { t } = useTranslation();
  const { bottom } = useSafeAreaInsets();
  const missing = source.freshness === 'loading' ? '' : t('drive.detail.gone');

  const content = (
    <ScrollView
      nestedScrollEnabled
      contentContainerStyle={[styles.content, { paddingBottom: bottom + spacing.group }]}
    >
      <View style={styles.header}>
        <Text variant="header" role="heading" style={styles.title}>
          {title ?? missing}
        </Text>
        <FreshnessPills freshness={freshness} demo={isDemo(source)} />
        <IconButton icon="close" label={t('drive.detail.close')} onPress={close} />
      </View>
      {children}
      {caption && (
        <Text variant="caption" color={colors.soft} style={styles.caption}>
          {caption}
        </Text>
      )}
    </ScrollView>
  );
  if (!drawnHere) return content;

  return (
    <View style={[styles.backdrop, !router.canGoBack() && styles.alone]}>
      <Pressable aria-hidden tabIndex={-1} onPress={close} style={StyleSheet.absoluteFill} />
      <View role="dialog" aria-label={title} style={styles.sheet}>
        <View style={styles.grabber} />
        {content}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  backdrop: { flex: 1, alignItems: 'center', justifyContent: 'flex-end' },
  // Opened by its address, it has no map under it.
  alone: { backgroundColor: colors.screen },
  sheet: {
    width: '100%',
    maxWidth: 560,
    maxHeight: '85%',
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.bar,
  },
  grabber: {
    position: 'absolute',
    alignSelf: 'center',
    top: 6,
    width: 36,
    height: 5,
    borderRadius: 3,
    backgroundColor: colors.pressed,
  },
  content: { padding: spacing.edge, gap: spacing.between },
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.hair },
  title: { flex: 1 },
  caption: { fontVariant: ['tabular-nums'] },
});
