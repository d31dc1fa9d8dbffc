import { snapshot } from '@tla/city/snapshot';
import { useIsFocused } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { MenuGroup } from '@/components/settings/Menu';
import { FreshnessPills } from '@/components/ui/FreshnessPill';
import { Icon } from '@/components/ui/Icon';
import { openOutside } from '@/components/ui/openOutside';
import { Page } from '@/components/ui/Page';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { colors } from '@/constants/theme';
import { formatMoment } from '@/lib/format';
import {
  isDemo,
  missingFrom,
  useAlerts,
  useCarParks,
  useCrossings,
  useTravelTimes,
  useZones,
  type Resource,
} from '@/lib/queries';
import { absentSourceSentences } from '@/lib/wording/freshness';

/** The licence asks that users are told of the library, its terms and where to get it. */
const OPENING_HOURS = {
  name: 'opening_hours.js',
  licence: 'GNU LGPL 3.0',
  url: 'https://github.com/opening-hours/opening_hours.js',
};

export default function DataSourcesScreen() {
  const { t } = useTranslation();
  const focused = useIsFocused();
  const feeds = [
    useCrossings(focused),
    useTravelTimes(focused),
    useAlerts(focused),
    useCarParks(focused),
    useZones(focused),
  ];
  const liveCredits = feeds
    .flatMap(({ answer }) => answer?.sources ?? [])
    .flatMap(({ credit }) => (credit ? { ...credit, updatedAt: null } : []));

  function lastUpdate({ freshness, updatedAt, answer, items }: Resource<unknown>) {
    if (freshness === 'off') return t('pages.sources.off');
    if (updatedAt) return t('pages.updated', { time: formatMoment(updatedAt) });
    if (freshness === 'stale') return t('pages.feed.undated');
    return t(!answer && items.length > 0 ? 'pages.sources.bundled' : 'pages.sources.never');
  }

  return (
    <Page missing={missingFrom(feeds)}>
      <MenuGroup title={t('pages.sources.updates')}>
        {feeds.map((feed) => (
          <Row
            key={feed.name}
            title={t(`pages.resources.${feed.name}`)}
            details={[lastUpdate(feed), ...absentSourceSentences(feed)]}
            trailing={<FreshnessPills freshness={feed.freshness} demo={isDemo(feed)} />}
          />
        ))}
      </MenuGroup>
      <MenuGroup title={t('pages.sources.credits')}>
        {[...snapshot.credits, ...liveCredits].map(({ name, licence, updatedAt }, index) => (
          <Row
            key={index}
            title={name}
            details={[
              licence && t('pages.sources.licence', { licence }),
              updatedAt && t('pages.sources.bundledAt', { time: formatMoment(updatedAt) }),
            ]}
          />
        ))}
        <Row
          title={OPENING_HOURS.name}
          details={[t('pages.sources.licence', OPENING_HOURS), t('pages.sources.openingHours')]}
          trailing={<Icon name="open-in-new" size={18} color={colors.soft} />}
          onPress={() =>
            void openOutside(OPENING_HOURS.url, {
              title: OPENING_HOURS.name,
              body: OPENING_HOURS.url,
            })
          }
        />
      </MenuGroup>
      {feeds.some(isDemo) && (
        <Text variant="caption" color={colors.muted}>
          {t('pages.sources.demo')}
        </Text>
      )}
    </Page>
  );
}
