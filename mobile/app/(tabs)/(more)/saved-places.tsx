import { useIsFocused } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { RenameDialog } from '@/components/saved/RenameDialog';
import { SavedPlaceRow } from '@/components/saved/SavedPlaceRow';
import { CardSlice } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { ListPage } from '@/components/ui/Page';
import { useClock } from '@/components/ui/useClock';
import { useCarParks, useTravelTimes } from '@/lib/queries';
import { useSavedPlaces, type SavedPlace } from '@/lib/stores/savedPlaces';

export default function SavedPlacesScreen() {
  const { t } = useTranslation();
  const { places } = useSavedPlaces();
  const [renaming, setRenaming] = useState<SavedPlace | null>(null);
  const focused = useIsFocused();
  const feeds = { carPark: useCarParks(focused), travelPoint: useTravelTimes(focused) };
  const now = useClock();

  return (
    <>
      <ListPage
        data={places}
        keyExtractor={(place) => place.id}
        ListEmptyComponent={<EmptyState icon="star-outline" words={t('pages.saved.empty')} />}
        renderItem={({ item: place, index }) => (
          <CardSlice first={index === 0} last={index === places.length - 1}>
            <SavedPlaceRow
              place={place}
              listed={feeds[place.refType].items.find(({ id }) => id === place.refId)}
              live={feeds[place.refType].freshness === 'fresh'}
              now={now}
              onRename={() => setRenaming(place)}
            />
          </CardSlice>
        )}
      />
      {renaming && <RenameDialog place={renaming} onClose={() => setRenaming(null)} />}
    </>
  );
}
