import type { CarPark, TravelTime } from '@tla/core';
import { useTranslation } from 'react-i18next';
import { positionOf } from '@/components/info/positionOf';
import { isRecent } from '@/components/parking/isRecent';
import { IconButton } from '@/components/ui/IconButton';
import { IconTile } from '@/components/ui/IconTile';
import { Row } from '@/components/ui/Row';
import { showOnMap } from '@/lib/map/focus';
import type { SavedPlace } from '@/lib/stores/savedPlaces';
import { spacesWords, travelTimeWords } from '@/lib/wording/places';
import { askToDeletePlace } from './askToDeletePlace';

const ICONS = { carPark: 'parking', travelPoint: 'map-marker-outline' } as const;

const figureWords = (listed: CarPark | TravelTime) =>
  'minutes' in listed ? travelTimeWords(listed) : spacesWords(listed);

interface Props {
  place: SavedPlace;
  /** Its item in its feed, while it has one. */
  listed: CarPark | TravelTime | undefined;
  /** That feed is live. */
  live: boolean;
  now: number;
  onRename: () => void;
}

export function SavedPlaceRow({ place, listed, live, now, onRename }: Props) {
  const { t } = useTranslation();
  const name = place.label;
  const position = positionOf(place) ?? positionOf(listed);
  const figure = listed && live && isRecent(listed, now) && figureWords(listed);
  return (
    <Row
      leading={<IconTile icon={ICONS[place.refType]} />}
      title={name}
      details={[
        [t(`pages.saved.${place.refType}`), figure].filter(Boolean).join(' · '),
        position ? null : t('pages.saved.unplaced'),
      ]}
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
