import { useEffect, useId, useMemo, useState } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import type { EdgeInsets } from 'react-native-safe-area-context';
import { isRecent } from '@/components/parking/isRecent';
import { watchCrossings } from '@/lib/drive/loop';
import { roadTo } from '@/lib/map/approaches';
import {
  homeCamera,
  inCity,
  paddingToFollow,
  ZOOM,
  type Camera,
  type Size,
} from '@/lib/map/camera';
import { leaveToDriver } from '@/lib/map/focus';
import { useLayers } from '@/lib/map/layers';
import { useMapCamera, type MapControl } from '@/lib/map/useMapCamera';
import type { MapData } from '@/lib/map/useMapData';
import { useSteady } from '@/lib/map/useSteady';
import { placesIn, viewOf } from '@/lib/map/view';
import { ApproachArrow } from './ApproachArrow';
import { MapSurface } from './MapSurface';
import { PIN_IMAGES } from './pinImages';
import { AlertPin, CarParkPin, CrossingPin, VehiclePin } from './pins';

/** Further out than this, numbers would overlap. */
const NUMBERS_FROM_ZOOM = ZOOM.city - 0.2;
const MOST_NUMBERS = { driving: 4, browsing: 40 };
const ROAD_LENGTH_M = 350;

interface Props {
  data: MapData;
  size: Size;
  /** The edges that bars and the card hide. */
  covered: EdgeInsets;
  guiding: boolean;
  touchable: boolean;
  inSight: boolean;
}

export function CityMap({ data, size, covered, guiding, touchable, inSight }: Props) {
  const layers = useLayers();
  const home = useSteady(useMemo(() => homeCamera(data.crossings), [data.crossings]));
  const [map, setMap] = useState<MapControl | null>(null);
  const [resting, setResting] = useState<Pick<Camera, 'centre' | 'zoom'>>(home);
  const ahead = useMapCamera({ map, home, size, guiding });
  const following = ahead !== null;
  const view = ahead ?? viewOf(resting, size);
  const padding = following ? paddingToFollow(size, covered) : covered;

  const crossings = layers.crossings || guiding ? placesIn(view, data.crossings) : [];
  const readable = view.zoom >= NUMBERS_FROM_ZOOM;
  const near = readable ? crossings.slice(0, MOST_NUMBERS[following ? 'driving' : 'browsing']) : [];
  const watched = useSteady(crossings.filter((one) => one.centralized).map(({ id }) => id));
  const watcher = useId();
  useEffect(() => {
    watchCrossings(watcher, inSight ? watched : null);
    return () => watchCrossings(watcher, null);
  }, [watcher, watched, inSight]);

  const roads = useMemo(
    () =>
      data.crossings
        .filter((crossing) => !inCity(crossing))
        .flatMap((crossing) =>
          crossing.approaches.map((approach) => [...roadTo(approach, ROAD_LENGTH_M), crossing]),
        ),
    [data.crossings],
  );
  const zones = useSteady(layers.zones ? data.zones : []);

  // In the feed's order, since moving a marker among its siblings makes the map add it again.
  const shown = new Set<object>([
    ...crossings,
    ...(layers.alerts ? placesIn(view, data.alerts) : []),
    ...(layers.carParks ? placesIn(view, data.carParks) : []),
  ]);

  return (
    <>
      <MapSurface
        initialCamera={home}
        padding={padding}
        touchable={touchable}
        zones={zones}
        roads={roads}
        onReady={setMap}
        onDrag={leaveToDriver}
        onRest={setResting}
      >
        <ApproachArrow />
        {data.crossings.map(
          (crossing, index) =>
            shown.has(crossing) && (
              <CrossingPin
                key={crossing.id}
                {...{ crossing, index, touchable, following }}
                near={near.includes(crossing)}
              />
            ),
        )}
        {data.alerts.map(
          (alert, index) =>
            shown.has(alert) && <AlertPin key={alert.id} {...{ alert, index, touchable }} />,
        )}
        {data.carParks.map(
          (carPark, index) =>
            shown.has(carPark) && (
              <CarParkPin
                key={carPark.id}
                {...{ carPark, index, touchable }}
                counted={readable && isRecent(carPark, data.minute)}
              />
            ),
        )}
        {!following && <VehiclePin />}
      </MapSurface>
      {following && (
        // The map moves under it, so it cannot lag behind the camera as a marker would.
        <View style={[styles.centred, padding]}>
          <Image source={PIN_IMAGES.vehicle.source} style={styles.vehicle} />
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  centred: {
    position: 'absolute',
    alignItems: 'center',
    justifyContent: 'center',
    pointerEvents: 'none',
  },
  vehicle: { width: PIN_IMAGES.vehicle.width, height: PIN_IMAGES.vehicle.height },
});
