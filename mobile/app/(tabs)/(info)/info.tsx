import { alertHasEnded } from '@tla/core';
import { useIsFocused } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { IncidentRow } from '@/components/info/IncidentRow';
import { TravelTimeRow } from '@/components/info/TravelTimeRow';
import { FeedCards } from '@/components/ui/FeedCard';
import { useClock } from '@/components/ui/useClock';
import { useAlerts, useTravelTimes } from '@/lib/queries';

export default function InfoScreen() {
  const { t } = useTranslation();
  const focused = useIsFocused();
  const travelTimes = useTravelTimes(focused);
  const alerts = useAlerts(focused);
  const now = useClock();

  return (
    <FeedCards
      cards={[
        {
          icon: 'clock-outline',
          title: t('pages.resources.travelTimes'),
          feed: travelTimes,
          empty: t('pages.info.noTravelTimes'),
          rows: travelTimes.items.map((item) => <TravelTimeRow key={item.id} travelTime={item} />),
        },
        {
          icon: 'alert-outline',
          title: t('pages.resources.alerts'),
          feed: alerts,
          empty: t('pages.info.noIncidents'),
          rows: alerts.items
            .filter((alert) => !alertHasEnded(alert, now))
            .map((alert) => <IncidentRow key={alert.id} alert={alert} />),
        },
      ]}
    />
  );
}
