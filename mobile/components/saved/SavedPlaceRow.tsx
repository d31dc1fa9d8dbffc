import type { Place } from '@tla/core';
import { useTranslation } from 'react-i18next';
import { IconButton } from '@/components/ui/IconButton';
import { IconTile } from '@/components/ui/IconTile';
import { Row } from '@/components/ui/Row';
import { showOnMap } from '@/lib/map/focus';
import type { SavedPlace } from '@/lib/stores/savedPlaces';
import { askToDeletePlace } from './askToDeletePlace';

const ICONS = { carPark: 'parking', travelPoint: 'map-marker-outline' } as const;

interface Props {
  place: SavedPlace;
  /** Null while no feed lists the place. */
  position: Place | null;
  onRename: () => void;
}

export function SavedPlaceRow({ place, position, onRename }: Props) {
  const { t } = useTranslation();
  const name = place.label;
  return (
    <Row
      leading={<IconTile icon={ICONS[place.refType]} />}
      title={name}
      details={[t(`pages.saved.${place.refType}`)]}
      onPress={position ? () => showOnMap({ ...position, name }) : undefined}
      actions={
        <>
          <IconButton
            icon="pencil-outline"
            label={t('pages.saved.rename', { name })}
            onPress={onRename}
          />
          <IconButton
            icon="trash-can-outline"
            label={t('pages.saved.delete', { name })}
            onPress={() => askToDeletePlace(place)}
          />
        </>
      }
    />
  );
}
