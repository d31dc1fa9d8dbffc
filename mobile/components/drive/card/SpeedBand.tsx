import type { SpeedBand as Band, Units } from '@tla/core';
import { memo, useContext } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { colors, roadColors, signalColor, signalColors, spacing } from '@/constants/theme';
import { speedWords } from '@/lib/wording/measures';
import { CardScale, CardText } from './CardText';

/** Holding the limit must not make the tag flicker red. */
const GPS_SPEED_NOISE = 2;

/** Speeds are in the driver's units. */
interface Props {
  band: Band | null;
  speed: number;
  limit: number;
  units: Units;
  delayed: boolean;
}

/** From 0 to the limit, with the speeds that meet green filled in and the vehicle's own marked. */
export const SpeedBand = memo(function SpeedBand({ band, speed, limit, units, delayed }: Props) {
  const { t } = useTranslation();
  const scale = useContext(CardScale);
  const along = (value: number) => `${(100 * Math.min(value, limit)) / limit}%` as const;
  const [track, thumb, sign] = [16 * scale, 40 * scale, 46 * scale];

  return (
    <View style={[styles.row, { gap: thumb / 2 + spacing.tight }]}>
      <View
        accessible
        role="img"
        aria-label={t('drive.spoken.speed', { speed: speedWords(speed, units) })}
        style={styles.scale}
      >
        <View style={[styles.track, { height: track, borderRadius: track / 2 }]}>
          {band && (
            <View
              testID="green-band"
              style={[
                styles.green,
                // A band of one speed must still be seen.
                { right: along(limit - band.to), width: along(band.to - band.from) },
                { minWidth: track * 2, backgroundColor: signalColor('green', delayed) },
              ]}
            />
          )}
        </View>
        <View
          style={[
            styles.thumb,
            { width: thumb, left: along(speed), marginLeft: -thumb / 2, borderRadius: 10 * scale },
            speed > limit + GPS_SPEED_NOISE && { backgroundColor: signalColors.red },
          ]}
        >
          <CardText variant="header" color={colors.screen} maxFontSizeMultiplier={1}>
            {speed}
          </CardText>
        </View>
      </View>
      <View
        accessible
        role="img"
        aria-label={t('drive.spoken.limit', { speed: speedWords(limit, units) })}
        style={[styles.sign, { width: sign, height: sign, borderWidth: sign / 9 }]}
      >
        <CardText variant="display" size={19} color={colors.screen} maxFontSizeMultiplier={1}>
          {limit}
        </CardText>
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  scale: { flex: 1, alignSelf: 'stretch', justifyContent: 'center', marginLeft: spacing.edge },
  track: { backgroundColor: colors.pressed, overflow: 'hidden' },
  green: { position: 'absolute', height: '100%' },
  thumb: {
    position: 'absolute',
    alignItems: 'center',
    paddingVertical: 3,
    borderWidth: 3,
    borderColor: colors.card,
    backgroundColor: colors.text,
  },
  sign: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 999,
    borderColor: roadColors.signRing,
    backgroundColor: roadColors.sign,
  },
});
