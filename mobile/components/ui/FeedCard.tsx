import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { colors, spacing } from '@/constants/theme';
import { formatMoment } from '@/lib/format';
import { isDemo, type Resource } from '@/lib/queries';
import { CardHeader, CardSlice } from './Card';
import { FreshnessPill } from './FreshnessPill';
import type { IconName } from './Icon';
import { ListPage } from './Page';
import { Skeleton } from './Skeleton';
import { Text } from './Text';

/** Demo data is never called live. */
export function FeedPills({ feed }: { feed: Resource<unknown> }) {
  const demo = isDemo(feed) && feed.freshness !== 'loading';
  return (
    <View style={styles.pills}>
      {demo && <FreshnessPill freshness="demo" />}
      {!(demo && feed.freshness === 'fresh') && <FreshnessPill freshness={feed.freshness} />}
    </View>
  );
}

interface FeedCard {
  icon: IconName;
  title: string;
  feed: Resource<unknown>;
  /** Each with its own key. */
  rows: ReactElement[];
  /** Said only when a fresh answer has nothing in it. */
  empty: string;
  /** Said above the rows. */
  caption?: string;
}

function useNote({ feed, rows, empty, caption }: FeedCard) {
  const { t } = useTranslation();
  const { freshness, updatedAt } = feed;
  const listed = rows.length > 0;
  if (freshness === 'fresh') return listed ? caption : empty;
  if (freshness === 'off') return t('pages.feed.off');
  const trouble =
    freshness === 'stale' && updatedAt
      ? t(listed ? 'pages.feed.stale' : 'pages.feed.staleEmpty', { time: formatMoment(updatedAt) })
      : t('pages.feed.failed');
  return listed && caption ? `${trouble} ${caption}` : trouble;
}

function CardTop(card: FeedCard) {
  const { icon, title, feed } = card;
  const note = useNote(card);
  const loading = feed.freshness === 'loading';
  return (
    <>
      <CardHeader icon={icon} title={title} status={<FeedPills feed={feed} />} />
      {(loading || note) && (
        <View style={styles.note}>
          {loading ? (
            <Skeleton />
          ) : (
            <Text variant={card.rows.length > 0 ? 'caption' : 'body'} color={colors.soft}>
              {note}
            </Text>
          )}
        </View>
      )}
    </>
  );
}

/** Cards that load and fail by themselves, drawn as one list. */
export function FeedCards({ cards }: { cards: FeedCard[] }) {
  const slices = cards.flatMap((card) => {
    const rows = card.feed.freshness === 'loading' ? [] : card.rows;
    return [<CardTop key="top" {...card} />, ...rows].map((content, index) => ({
      key: `${card.title}/${index === 0 ? '' : content.key}`,
      content,
      first: index === 0,
      last: index === rows.length,
    }));
  });
  return (
    <ListPage
      offline={cards.some((card) => card.feed.unreachable)}
      data={slices}
      keyExtractor={(slice) => slice.key}
      getItemType={(slice) => (slice.first ? 'top' : 'row')}
      renderItem={({ item: { first, last, content } }) => (
        <View style={last && styles.cardEnd}>
          <CardSlice first={first} last={last}>
            {content}
          </CardSlice>
        </View>
      )}
    />
  );
}

const styles = StyleSheet.create({
  pills: { alignItems: 'flex-end', gap: spacing.hair },
  note: { paddingHorizontal: spacing.edge, paddingBottom: spacing.between },
  cardEnd: { paddingBottom: spacing.between },
});
