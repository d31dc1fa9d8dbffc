import { memo, useRef, useState } from 'react';
import { StyleSheet } from 'react-native';
import GoogleMap, { Polygon, PROVIDER_GOOGLE } from 'react-native-maps';
import type { Zone } from '@tla/core';
import { mapColors } from '@/constants/theme';
import { ZOOM } from '@/lib/map/camera';
import { GOOGLE_STYLE, googleCamera, latLng } from './google';
import type { MapSurfaceProps } from './surface';

const ZoneShading = memo(function ZoneShading({ zone }: { zone: Zone }) {
  return (
    <Polygon
      coordinates={zone.polygon.map(([lat, lon]) => latLng({ lat, lon }))}
      fillColor={mapColors.zoneFill}
      strokeColor={mapColors.zoneEdge}
    />
  );
});

export function MapSurface(props: MapSurfaceProps) {
  const { initialCamera, padding, touchable, zones, onReady, onDrag, onRest, children } = props;
  const map = useRef<GoogleMap>(null);
  const [ready, setReady] = useState(false);
  const dragged = useRef(false);

  async function reportRest() {
    // It rejects when the map has gone, and then nothing needs the answer.
    const camera = await map.current?.getCamera().catch(() => null);
    if (!camera) return;
    const centre = { lat: camera.center.latitude, lon: camera.center.longitude };
    onRest({
      centre,
      zoom: camera.zoom ?? ZOOM.city,
      headingDeg: camera.heading,
      pitchDeg: camera.pitch,
    });
  }

  return (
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
      onRegionChangeStart={(_, { isGesture }) => {
        if (!isGesture) return;
        dragged.current = true;
        onDrag();
      }}
      onRegionChangeComplete={() => dragged.current && void reportRest()}
    >
      {zones.map((zone) => (
        <ZoneShading key={zone.id} zone={zone} />
      ))}
      {children}
    </GoogleMap>
  );
}
