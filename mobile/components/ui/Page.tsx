import { FlashList, type FlashListProps } from '@shopify/flash-list';
import { useIsFocused } from 'expo-router';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { spacing } from '@/constants/theme';
import type { MissingData } from '@/lib/queries';
import { missingDataWords } from '@/lib/wording/freshness';
import { Banner, StorageBanner } from './Banner';

const MAX_WIDTH = 640;

/** Clear of the notch in landscape, and a readable column on a tablet. */
function useGutter() {
  const { left, right } = useSafeAreaInsets();
  const { width } = useWindowDimensions();
  return Math.max(spacing.edge + Math.max(left, right), (width - MAX_WIDTH) / 2);
}

interface FrameProps {
  /** Those of the page's feeds that are down. */
  missing?: MissingData[];
  children: ReactNode;
}

function Frame({ missing = [], children }: FrameProps) {
  const unavailable = missingDataWords(missing);
  // Other tabs stay mounted, and their banners must not be announced too.
  const hidden = !useIsFocused();
  return (
    <View testID="page" aria-hidden={hidden} style={styles.fill}>
      <StorageBanner />
      {unavailable && (
        <Banner icon="cloud-off-outline" words={unavailable.title} detail={unavailable.detail} />
      )}
      {children}
    </View>
  );
}

export function Page({ children, missing }: FrameProps) {
  const paddingHorizontal = useGutter();
  return (
    <Frame missing={missing}>
      <ScrollView
        contentInsetAdjustmentBehavior="automatic"
        contentContainerStyle={[styles.groups, { paddingHorizontal }]}
      >
        {children}
      </ScrollView>
    </Frame>
  );
}

export function ListPage<Item>({
  missing,
  ...list
}: FlashListProps<Item> & Pick<FrameProps, 'missing'>) {
  const paddingHorizontal = useGutter();
  return (
    <Frame missing={missing}>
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
