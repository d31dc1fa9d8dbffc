import { snapshot } from '@tla/city/snapshot';
import { useIsFocused } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { MenuGroup } from '@/components/settings/Menu';
import { FeedPills } from '@/components/ui/FeedCard';
import { Page } from '@/components/ui/Page';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { colors } from '@/constants/theme';
import { formatMoment } from '@/lib/format';
import {
  isDemo,
  useAlerts,
  useCarParks,
  useCrossings,
  useTravelTimes,
  useZones,
  type Resource,
} from '@/lib/queries';

/** Live incidents are not part of the bundled city, so its credits leave their publisher out. */
const INCIDENTS_CREDIT = {
  name: 'Dirección General de Tráfico',
  licence: 'CC BY',
  updatedAt: null,
};

export default function DataSourcesScreen() {
  const { t } = useTranslation();
  const focused = useIsFocused();
  const feeds = [
    ['crossings', useCrossings(focused)],
    ['travelTimes', useTravelTimes(focused)],
    ['alerts', useAlerts(focused)],
    ['carParks', useCarParks(focused)],
    ['zones', useZones(focused)],
  ] as const;
  const liveIncidents = feeds.some(([name, feed]) => name === 'alerts' && feed.origin === 'live');
  const credits = liveIncidents ? [...snapshot.credits, INCIDENTS_CREDIT] : snapshot.credits;

  const lastUpdate = ({ updatedAt, items }: Resource<unknown>) =>
    updatedAt
      ? t('pages.updated', { time: formatMoment(updatedAt) })
      : t(items.length > 0 ? 'pages.sources.bundled' : 'pages.sources.never');

  return (
    <Page offline={feeds.some(([, feed]) => feed.unreachable)}>
      <MenuGroup title={t('pages.sources.updates')}>
        {feeds.map(([name, feed]) => (
          <Row
            key={name}
            title={t(`pages.resources.${name}`)}
            details={[lastUpdate(feed)]}
            trailing={<FeedPills feed={feed} />}
          />
        ))}
      </MenuGroup>
      <MenuGroup title={t('pages.sources.credits')}>
        {credits.map(({ name, licence, updatedAt }) => (
          <Row
            key={name}
            title={name}
            details={[
              t('pages.sources.licence', { licence }),
              updatedAt && t('pages.sources.bundledAt', { time: formatMoment(updatedAt) }),
            ]}
          />
        ))}
      </MenuGroup>
      {feeds.some(([, feed]) => isDemo(feed)) && (
        <Text variant="caption" color={colors.muted}>
          {t('pages.sources.demo')}
        </Text>
      )}
    </Page>
  );
}
