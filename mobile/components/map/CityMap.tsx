import { roadTo } from '@tla/core';
import { useEffect, useId, useMemo } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import type { EdgeInsets } from 'react-native-safe-area-context';
import { isRecent } from '@/components/parking/isRecent';
import { watchCrossings } from '@/lib/drive/loop';
import { homeCamera, inCity, paddingToFollow, zoomToFollow, type Size } from '@/lib/map/camera';
import { chooseMarkers } from '@/lib/map/chooseMarkers';
import { leaveToDriver } from '@/lib/map/focus';
import { useLayers } from '@/lib/map/layers';
import { useMapCamera } from '@/lib/map/useMapCamera';
import type { MapData } from '@/lib/map/useMapData';
import { useSteady } from '@/lib/map/useSteady';
import { ApproachArrow } from './ApproachArrow';
import { MapSurface } from './MapSurface';
import { PIN_IMAGES } from './pinImages';
import { AlertPin, CarParkPin, CrossingPin, PushedAlertPins, VehiclePin } from './pins';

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
  const drivingZoom = zoomToFollow(size, covered);
  const { seen, atTheWheel, following, onReady, onRest } = useMapCamera({
    home,
    guiding,
    drivingZoom,
  });
  const padding = atTheWheel ? paddingToFollow(size, covered) : covered;

  const { shown, numbered, coveredIds } = chooseMarkers({
    data,
    layers,
    camera: seen,
    size,
    driving: atTheWheel,
  });
  const watched = useSteady(coveredIds);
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

  // Markers keep the feed's order, since one moved among its siblings is added to the map again.
  return (
    <>
      <MapSurface
        initialCamera={home}
        padding={padding}
        touchable={touchable}
        zones={zones}
        roads={roads}
        onReady={onReady}
        onDrag={leaveToDriver}
        onRest={onRest}
      >
        <ApproachArrow />
        {data.crossings.map(
          (crossing, index) =>
            shown.has(crossing) && (
              <CrossingPin
                key={crossing.id}
                {...{ crossing, index, touchable, atTheWheel }}
                near={numbered.has(crossing)}
              />
            ),
        )}
        {data.alerts.map(
          (alert, index) =>
            shown.has(alert) && <AlertPin key={alert.id} {...{ alert, index, touchable }} />,
        )}
        {layers.alerts && <PushedAlertPins listed={data.alerts} />}
        {data.carParks.map(
          (carPark, index) =>
            shown.has(carPark) && (
              <CarParkPin
                key={carPark.id}
                {...{ carPark, index, touchable }}
                counted={numbered.has(carPark) && isRecent(carPark, data.minute)}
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
