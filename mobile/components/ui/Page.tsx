import { FlashList, type FlashListProps } from '@shopify/flash-list';
import { useIsFocused } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { spacing } from '@/constants/theme';
import { Banner, StorageBanner } from './Banner';

const MAX_WIDTH = 640;

/** Clear of the notch in landscape, and a readable column on a tablet. */
function useGutter() {
  const { left, right } = useSafeAreaInsets();
  const { width } = useWindowDimensions();
  return Math.max(spacing.edge + Math.max(left, right), (width - MAX_WIDTH) / 2);
}

interface FrameProps {
  /** The page's feeds cannot be reached. */
  offline?: boolean;
  children: ReactNode;
}

function Frame({ offline, children }: FrameProps) {
  const { t } = useTranslation();
  // Other tabs stay mounted, and their banners must not be announced too.
  const hidden = !useIsFocused();
  return (
    <View testID="page" aria-hidden={hidden} style={styles.fill}>
      <StorageBanner />
      {offline && <Banner icon="cloud-off-outline" words={t('drive.liveDataUnavailable')} />}
      {children}
    </View>
  );
}

export function Page({ children, offline }: FrameProps) {
  const paddingHorizontal = useGutter();
  return (
    <Frame offline={offline}>
      <ScrollView
        contentInsetAdjustmentBehavior="automatic"
        contentContainerStyle={[styles.groups, { paddingHorizontal }]}
      >
        {children}
      </ScrollView>
    </Frame>
  );
}

export function ListPage<Item>({ offline, ...list }: FlashListProps<Item> & { offline?: boolean }) {
  const paddingHorizontal = useGutter();
  return (
    <Frame offline={offline}>
      <FlashList
        contentInsetAdjustmentBehavior="automatic"
        contentContainerStyle={{ paddingHorizontal, paddingVertical: spacing.edge }}
        // Otherwise a row that arrives at the top is scrolled out of sight.
        maintainVisibleContentPosition={{ disabled: true }}
        {...list}
      />
    </Frame>
  );
}

export const CardGap = () => <View style={styles.cardGap} />;

const styles = StyleSheet.create({
  fill: { flex: 1 },
  groups: { paddingVertical: spacing.edge, gap: spacing.group },
  cardGap: { height: spacing.between },
});
