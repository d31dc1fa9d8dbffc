import { roadTo } from '@tla/core';
import { useEffect, useId, useMemo } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import type { EdgeInsets } from 'react-native-safe-area-context';
import { isRecent } from '@/components/parking/isRecent';
import { watchCrossings } from '@/lib/drive/loop';
import { homeCamera, inCity, paddingToFollow, zoomToFollow, type Size } from '@/lib/map/camera';
import { chooseMarkers } from '@/lib/map/chooseMarkers';
import { leaveToDriver, usePicked } from '@/lib/map/focus';
import { useLayers } from '@/lib/map/layers';
import { openNearest } from '@/lib/map/tapTargets';
import { useMapCamera } from '@/lib/map/useMapCamera';
import type { MapData } from '@/lib/map/useMapData';
import { useSteady } from '@/lib/map/useSteady';
import { useAlerts } from '@/lib/queries';
import { ApproachArrow } from './ApproachArrow';
import { CrossingPin } from './CrossingPin';
import { MapSurface } from './MapSurface';
import { PIN_IMAGES } from './pinImages';
import {
  AlertPin,
  CarParkPin,
  DestinationPin,
  PushedAlertPins,
  VehiclePin,
  type PinProps,
} from './pins';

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

  const pickedId = usePicked((picked) => picked.alertId);
  const pickedAlert = useAlerts(false).items.find(({ id }) => id === pickedId);
  // Both are kept, so that a change of tab or of the card redraws no marker.
  const { crossings, alerts, carParks, numbered, tapTargets } = useMemo(
    () => chooseMarkers({ data, layers, pickedAlert, camera: seen, size, driving: atTheWheel }),
    [data, layers, pickedAlert, seen, size, atTheWheel],
  );
  const open = useMemo<PinProps['open']>(
    () => (touchable ? (pressed, touched) => openNearest(tapTargets, pressed, touched) : undefined),
    [touchable, tapTargets],
  );

  const watched = useSteady(crossings.filter(({ centralized }) => centralized).map(({ id }) => id));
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

  // The map moves under it, so it cannot lag behind the camera as a marker would.
  const followedVehicle = following && (
    <View style={[styles.centred, padding]}>
      <Image testID="followed-vehicle" source={PIN_IMAGES.vehicle.source} style={styles.vehicle} />
    </View>
  );

  return (
    <MapSurface
      initialCamera={home}
      padding={padding}
      touchable={touchable}
      inSight={inSight}
      zones={zones}
      roads={roads}
      cover={followedVehicle}
      onReady={onReady}
      onDrag={leaveToDriver}
      onRest={onRest}
    >
      <ApproachArrow />
      {crossings.map((crossing) => (
        <CrossingPin
          key={crossing.id}
          {...{ crossing, open, atTheWheel }}
          near={numbered.has(crossing)}
        />
      ))}
      {alerts.map((alert) => (
        <AlertPin key={alert.id} {...{ alert, open }} />
      ))}
      {layers.alerts && <PushedAlertPins listed={data.alerts} />}
      {carParks.map((carPark) => (
        <CarParkPin
          key={carPark.id}
          {...{ carPark, open }}
          counted={numbered.has(carPark) && isRecent(carPark, data.minute)}
        />
      ))}
      <DestinationPin />
      {!following && <VehiclePin />}
    </MapSurface>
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
