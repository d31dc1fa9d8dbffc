import 'maplibre-gl/dist/maplibre-gl.css';
import { useEffect, useEffectEvent, useRef, useState, type ContextType } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { CardText } from '@/components/drive/card/CardText';
import { colors, mapColors, spacing } from '@/constants/theme';
import { ZOOM } from '@/lib/map/camera';
import {
  areaFeatures,
  fillSource,
  libreCamera,
  libreStyle,
  lineFeatures,
  LoadedMap,
  ZOOM_OFFSET,
} from './mapLibre';
import type { MapSurfaceProps } from './surface';

const GLIDE_MS = 500;

export function MapSurface(props: MapSurfaceProps) {
  const { padding, touchable, inSight, zones, roads, cover, children } = props;
  const { t } = useTranslation();
  const container = useRef<HTMLDivElement>(null);
  const [loaded, setLoaded] = useState<ContextType<typeof LoadedMap>>(null);
  const [failed, setFailed] = useState(false);
  const map = loaded?.map;
  const latest = useEffectEvent(() => props);

  useEffect(() => {
    let gone = false;
    async function open() {
      const { Map, Marker, setWorkerUrl } = await import('maplibre-gl');
      if (gone || !container.current) return;
      setWorkerUrl('/maplibre-gl-worker.mjs');
      const map = new Map({
        container: container.current,
        style: libreStyle(),
        ...libreCamera(latest().initialCamera),
        minZoom: ZOOM.least - ZOOM_OFFSET,
        maxZoom: ZOOM.most - ZOOM_OFFSET,
        attributionControl: false,
        dragRotate: false,
        touchPitch: false,
        fadeDuration: 0,
        locale: { 'Map.Title': t('drive.map') },
      });
      map.touchZoomRotate.disableRotation();
      map.keyboard.disableRotation();
      let following = false;
      map.on('movestart', ({ originalEvent }) => {
        if (!originalEvent) return;
        following = false;
        latest().onDrag();
      });
      map.on('moveend', () => {
        if (following) return;
        const { lat, lng } = map.getCenter();
        latest().onRest({
          centre: { lat, lon: lng },
          zoom: map.getZoom() + ZOOM_OFFSET,
          headingDeg: map.getBearing(),
          pitchDeg: map.getPitch(),
        });
      });
      map.on('style.load', () => {
        setLoaded({ map, Marker });
        latest().onReady({
          jumpTo(camera) {
            following = true;
            map.jumpTo(libreCamera(camera));
          },
          glideTo(camera) {
            following = false;
            map.easeTo({ ...libreCamera(camera), duration: GLIDE_MS });
          },
        });
      });
      return map;
    }
    const opened = open().catch(() => setFailed(true));
    return () => {
      gone = true;
      void opened.then((map) => map?.remove());
    };
  }, [t]);

  const { top, right, bottom, left } = padding;
  useEffect(
    () => void map?.setPadding({ top, right, bottom, left }),
    [map, top, right, bottom, left],
  );
  useEffect(() => map && fillSource(map, 'roads', lineFeatures(roads)), [map, roads]);
  useEffect(
    () => map && fillSource(map, 'zones', areaFeatures(zones.map((zone) => zone.polygon))),
    [map, zones],
  );

  return (
    <View style={[styles.ground, { pointerEvents: touchable ? 'auto' : 'none' }]}>
      <div
        ref={container}
        inert={!touchable}
        // A browser would go on waiting for each frame of a covered map, and hold up the tab over it.
        style={{
          contentVisibility: inSight ? 'visible' : 'hidden',
          position: 'absolute',
          inset: 0,
          isolation: 'isolate',
        }}
      />
      {failed && (
        <View style={[styles.failure, { left, right, bottom }]}>
          <CardText variant="header" color={colors.soft} style={styles.centred}>
            {t('drive.noMap')}
          </CardText>
        </View>
      )}
      {loaded && <LoadedMap value={loaded}>{children}</LoadedMap>}
      {loaded && cover}
    </View>
  );
}

const styles = StyleSheet.create({
  ground: { ...StyleSheet.absoluteFill, backgroundColor: mapColors.land },
  failure: { position: 'absolute', top: 0, justifyContent: 'center', padding: spacing.group },
  centred: { textAlign: 'center' },
});
