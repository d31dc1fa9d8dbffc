import type { Place } from '@tla/core';
import { useTranslation } from 'react-i18next';
import { IconButton } from '@/components/ui/IconButton';
import { colors } from '@/constants/theme';
import {
  deletePlace,
  findPlace,
  labelFrom,
  savePlace,
  useSavedPlaces,
  type PlaceRef,
} from '@/lib/stores/savedPlaces';
import { askToDeletePlace } from './askToDeletePlace';

export function StarButton({ name, ...ref }: PlaceRef & Partial<Place> & { name: string }) {
  const { t } = useTranslation();
  const saved = useSavedPlaces(({ places }) => findPlace(places, ref));
  const toggle = () => {
    if (!saved) savePlace(ref, name);
    else if (saved.label === labelFrom(name)) deletePlace(saved.id);
    // It has a label that the user typed.
    else askToDeletePlace(saved);
  };
  return (
    <IconButton
      icon={saved ? 'star' : 'star-outline'}
      color={saved && colors.accent}
      label={t(saved ? 'pages.saved.unstar' : 'pages.saved.star', { name })}
      onPress={toggle}
    />
  );
}
