import { Stack } from 'expo-router';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { TripCard } from '@/components/trips/TripCard';
import { showPrompt } from '@/components/ui/ConfirmDialog';
import { EmptyState } from '@/components/ui/EmptyState';
import { CardGap, ListPage } from '@/components/ui/Page';
import { Skeleton } from '@/components/ui/Skeleton';
import { TextButton } from '@/components/ui/TextButton';
import { useSettings } from '@/lib/stores';
import { clearTrips, loadMoreTrips, useTrips, type Trip } from '@/lib/stores/trips';

const renderTrip = ({ item }: { item: Trip }) => <TripCard trip={item} />;

export default function TripLogScreen() {
  const { t } = useTranslation();
  const { trips, cursor } = useTrips();
  const logging = useSettings((settings) => settings.logTrips);

  // Also when deleting has emptied the pages read so far.
  const needsPage = cursor === undefined || trips.length === 0;
  useEffect(() => {
    if (needsPage) void loadMoreTrips();
  }, [needsPage]);

  const askToClear = () =>
    showPrompt({
      title: t('pages.trips.clearTitle'),
      body: t('pages.trips.clearBody'),
      action: { label: t('pages.trips.clear'), run: clearTrips },
    });
  const clearButton = () =>
    trips.length > 0 && <TextButton label={t('pages.trips.clear')} onPress={askToClear} />;
  const empty = t(logging ? 'pages.trips.empty' : 'pages.trips.loggingOff');

  return (
    <>
      <Stack.Screen options={{ headerRight: clearButton }} />
      <ListPage
        testID="trips"
        data={trips}
        keyExtractor={(trip) => trip.id}
        renderItem={renderTrip}
        ItemSeparatorComponent={CardGap}
        ListEmptyComponent={
          cursor === null ? <EmptyState icon="road-variant" words={empty} /> : <Skeleton />
        }
        onEndReached={loadMoreTrips}
        onEndReachedThreshold={2}
      />
    </>
  );
}
