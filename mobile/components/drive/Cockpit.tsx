import { useState, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import type { EdgeInsets } from 'react-native-safe-area-context';
import { CityMap } from '@/components/map/CityMap';
import { LayerChips } from '@/components/map/LayerChips';
import { colors, spacing } from '@/constants/theme';
import { locationProblem, useDrive } from '@/lib/drive/driveStore';
import type { Size } from '@/lib/map/camera';
import { useAnyPicked } from '@/lib/map/focus';
import { useMapData } from '@/lib/map/useMapData';
import { CardScale } from './card/CardText';
import { GuidanceCard } from './card/GuidanceCard';
import { cockpitLayout, MARGIN } from './cockpitLayout';
import { LocationBanner } from './LocationBanner';
import { EndDemoButton } from './MapButtons';
import { useOnList } from './modes';
import { NoticeBanner } from './NoticeBanner';
import { RedFlash } from './RedFlash';
import { StatusChips } from './StatusChips';

interface Props {
  insets: EdgeInsets;
  /** Show the card, and follow the vehicle. */
  guiding: boolean;
  /** The map answers taps and drags. */
  touchable: boolean;
  footer: ReactNode;
}

/** The map with the card, the banners and the flash over it, on a screen of any shape. */
export function Cockpit({ insets, guiding, touchable, footer }: Props) {
  const window = useWindowDimensions();
  const [measured, setMeasured] = useState<Size | null>(null);
  const size = measured ?? window;
  const inSight = !useOnList();
  const data = useMapData(inSight);
  const { beside, scale, bannerScale, narrow, short, cramped, cardWidth, covered } = cockpitLayout(
    size,
    insets,
  );
  const lit = useDrive((drive) => drive.guidance.phase !== null);
  const roomForChips = !(cramped && guiding && lit);
  const roomForNotice = !useAnyPicked() || guiding;

  // The card would blame the GPS signal when location is off, or the demo's car is yet to appear.
  const unplaced = useDrive(
    (drive) =>
      drive.guidance.silence === 'weakPosition' &&
      (drive.demoRunning || locationProblem(drive) !== null),
  );

  const card = guiding && !unplaced && (
    <View style={[styles.cardSlot, { width: cardWidth }]}>
      <GuidanceCard scale={scale} narrow={narrow} short={short} />
    </View>
  );
  const edges = {
    top: insets.top + MARGIN,
    bottom: insets.bottom + MARGIN,
    left: insets.left + MARGIN,
    right: insets.right + MARGIN,
  };

  return (
    <View
      style={styles.screen}
      onLayout={({ nativeEvent: { layout } }) => layout.height > 0 && setMeasured(layout)}
    >
      <CardScale value={guiding ? bannerScale : 1}>
        <CityMap
          data={data}
          size={size}
          covered={guiding ? { ...insets, ...covered } : insets}
          guiding={guiding}
          touchable={touchable}
          inSight={inSight}
        />
        <View style={[styles.overlay, edges, beside && styles.across]}>
          {beside && card}
          <View style={styles.overMap}>
            {touchable && roomForChips && <LayerChips data={data} />}
            {roomForNotice && <NoticeBanner narrow={narrow} />}
            <View style={styles.status}>
              <View style={styles.chips}>
                <StatusChips demoLayers={data.demo} />
              </View>
              <EndDemoButton />
            </View>
            <LocationBanner cramped={cramped} />
            <View style={styles.footer}>{footer}</View>
          </View>
          {!beside && card}
        </View>
      </CardScale>
      <RedFlash />
    </View>
  );
}

const passThrough = { pointerEvents: 'box-none' } as const;

const styles = StyleSheet.create({
  screen: { flex: 1, overflow: 'hidden', backgroundColor: colors.screen },
  overlay: { ...passThrough, position: 'absolute', gap: MARGIN },
  across: { flexDirection: 'row' },
  cardSlot: { ...passThrough, justifyContent: 'flex-end' },
  overMap: { ...passThrough, flex: 1, gap: spacing.tight },
  status: { ...passThrough, flexDirection: 'row', alignItems: 'flex-start', gap: spacing.tight },
  chips: { ...passThrough, flex: 1 },
  footer: {
    ...passThrough,
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    gap: spacing.tight,
  },
});
