import { memo, useCallback, useRef, useState } from 'react';
import { StyleSheet } from 'react-native';
import GoogleMap, { Polygon, PROVIDER_GOOGLE, type Point } from 'react-native-maps';
import type { Zone } from '@tla/core';
import { mapColors } from '@/constants/theme';
import { ZOOM } from '@/lib/map/camera';
import { GOOGLE_STYLE, googleCamera, LastTouch, latLng, placeOf } from './google';
import { KEEPS_ITS_PLACE, OverlayPool, useOverlay } from './overlayPool';
import type { MapSurfaceProps } from './surface';

const ZoneShading = memo(function ZoneShading({ zone }: { zone: Zone }) {
  // iOS redraws an outline only if its number of points changes, so each keeps its own slot.
  useOverlay(zone.polygon.join(), (shown) => (
    <Polygon
      style={KEEPS_ITS_PLACE}
      coordinates={zone.polygon.map(([lat, lon]) => latLng({ lat, lon }))}
      fillColor={shown ? mapColors.zoneFill : 'transparent'}
      strokeColor={shown ? mapColors.zoneEdge : 'transparent'}
    />
  ));
  return null;
});

export function MapSurface(props: MapSurfaceProps) {
  const { initialCamera, padding, touchable, zones, onReady, onDrag, onRest, children } = props;
  const map = useRef<GoogleMap>(null);
  const [ready, setReady] = useState(false);
  const dragged = useRef(false);
  const touch = useRef<Point>(null);

  const lastTouch = useCallback(async () => {
    const point = touch.current;
    touch.current = null;
    const touched = point && (await map.current?.coordinateForPoint(point).catch(() => null));
    return touched ? placeOf(touched) : null;
  }, []);

  async function reportRest() {
    // It rejects when the map has gone, and then nothing needs the answer.
    const camera = await map.current?.getCamera().catch(() => null);
    if (!camera) return;
    onRest({
      centre: placeOf(camera.center),
      zoom: camera.zoom ?? ZOOM.city,
      headingDeg: camera.heading,
      pitchDeg: camera.pitch,
    });
  }

  return (
    <>
      <GoogleMap
        ref={map}
        provider={PROVIDER_GOOGLE}
        style={StyleSheet.absoluteFill}
        customMapStyle={GOOGLE_STYLE}
        loadingBackgroundColor={mapColors.land}
        initialCamera={googleCamera(initialCamera)}
        // Android applies padding to the Google map itself, which does not exist before this.
        mapPadding={ready ? padding : undefined}
        paddingAdjustmentBehavior="never"
        minZoomLevel={ZOOM.least}
        maxZoomLevel={ZOOM.most}
        scrollEnabled={touchable}
        zoomEnabled={touchable}
        rotateEnabled={false}
        pitchEnabled={false}
        moveOnMarkerPress={false}
        toolbarEnabled={false}
        showsCompass={false}
        showsBuildings={false}
        showsIndoors={false}
        onMapReady={() => {
          setReady(true);
          onReady({
            jumpTo(camera) {
              dragged.current = false;
              map.current?.setCamera(googleCamera(camera));
            },
            glideTo(camera) {
              map.current?.animateCamera(googleCamera(camera));
              onRest(camera);
            },
          });
        }}
        onTouchStart={({ nativeEvent }) => {
          touch.current = { x: nativeEvent.locationX, y: nativeEvent.locationY };
        }}
        onRegionChangeStart={(_, { isGesture }) => {
          if (!isGesture) return;
          dragged.current = true;
          touch.current = null;
          onDrag();
        }}
        onRegionChangeComplete={() => dragged.current && void reportRest()}
      >
        <LastTouch value={lastTouch}>
          <OverlayPool>
            {zones.map((zone) => (
              <ZoneShading key={zone.id} zone={zone} />
            ))}
            {children}
          </OverlayPool>
        </LastTouch>
      </GoogleMap>
      {props.cover}
    </>
  );
}
