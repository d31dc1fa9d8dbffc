import { useIsFocused } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { positionOf } from '@/components/info/positionOf';
import { RenameDialog } from '@/components/saved/RenameDialog';
import { SavedPlaceRow } from '@/components/saved/SavedPlaceRow';
import { CardSlice } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { ListPage } from '@/components/ui/Page';
import { useCarParks, useTravelTimes } from '@/lib/queries';
import { useSavedPlaces, type SavedPlace } from '@/lib/stores/savedPlaces';

export default function SavedPlacesScreen() {
  const { t } = useTranslation();
  const { places } = useSavedPlaces();
  const [renaming, setRenaming] = useState<SavedPlace | null>(null);
  const focused = useIsFocused();
  const known = { carPark: useCarParks(focused).items, travelPoint: useTravelTimes(focused).items };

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
              position={positionOf(known[place.refType].find(({ id }) => id === place.refId))}
              onRename={() => setRenaming(place)}
            />
          </CardSlice>
        )}
      />
      {renaming && <RenameDialog place={renaming} onClose={() => setRenaming(null)} />}
    </>
  );
}
