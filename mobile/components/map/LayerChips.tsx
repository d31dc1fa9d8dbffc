import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { Icon, type IconName } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { colors, spacing, touchSize } from '@/constants/theme';
import { LAYERS, toggleLayer, useLayers, type Layer } from '@/lib/map/layers';
import type { MapData } from '@/lib/map/useMapData';

const ICONS: Record<Layer, IconName> = {
  crossings: 'traffic-light',
  alerts: 'alert',
  zones: 'human-male-child',
  carParks: 'parking',
};

export function LayerChips({ data }: { data: MapData }) {
  const { t } = useTranslation();
  const shown = useLayers();
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      style={styles.bleed}
      contentContainerStyle={styles.row}
    >
      {LAYERS.map((layer) => {
        const on = shown[layer];
        const ink = on ? colors.onAccent : colors.text;
        return (
          <Touchable
            key={layer}
            role="switch"
            aria-checked={on}
            onPress={() => toggleLayer(layer)}
            pressedColor={on ? colors.accentPressed : colors.pressed}
            style={[styles.chip, { backgroundColor: on ? colors.accent : colors.inset }]}
          >
            <Icon name={ICONS[layer]} size={16} color={ink} />
            <Text variant="title" color={ink} style={styles.words}>
              {t(`drive.layers.${layer}`)}
            </Text>
            {/* A feed that has not answered must not read as "0 alerts". */}
            {(data[layer].length > 0 || data.vouched[layer]) && (
              <Text color={ink} style={styles.words}>
                {data[layer].length}
              </Text>
            )}
          </Touchable>
        );
      })}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  bleed: { flexGrow: 0, marginHorizontal: -spacing.between },
  row: { gap: spacing.tight, paddingHorizontal: spacing.between },
  words: { fontSize: 13 },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.hair,
    paddingHorizontal: spacing.between,
    borderRadius: touchSize.standard / 2,
  },
});
