import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, spacing } from '@/constants/theme';
import { isDemo, missingFrom, type Resource } from '@/lib/queries';
import { freshnessSentences } from '@/lib/wording/freshness';
import { CardHeader, CardSlice } from './Card';
import { FreshnessPills } from './FreshnessPill';
import type { IconName } from './Icon';
import { ListPage } from './Page';
import { Skeleton } from './Skeleton';
import { Text } from './Text';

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

function CardTop(card: FeedCard) {
  const { icon, title, feed, rows, empty, caption } = card;
  const listed = rows.length > 0;
  const note = [
    ...freshnessSentences(feed, listed),
    listed ? caption : feed.freshness === 'fresh' && empty,
  ]
    .filter(Boolean)
    .join(' ');
  const loading = feed.freshness === 'loading';
  return (
    <>
      <CardHeader
        icon={icon}
        title={title}
        status={<FreshnessPills freshness={feed.freshness} demo={isDemo(feed)} />}
      />
      {(loading || note) && (
        <View style={styles.note}>
          {loading ? (
            <Skeleton />
          ) : (
            <Text variant={listed ? 'caption' : 'body'} color={colors.soft}>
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
      missing={missingFrom(cards.map(({ feed }) => feed))}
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
  note: { paddingHorizontal: spacing.edge, paddingBottom: spacing.between },
  cardEnd: { paddingBottom: spacing.between },
});
