import { kmhToUnits, type Silence } from '@tla/core';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useShallow } from 'zustand/shallow';
import { Icon, type IconName } from '@/components/ui/Icon';
import { arrowShape } from '@/constants/arrows';
import { colors, rounded, spacing } from '@/constants/theme';
import { useDrive, type DriveSnapshot } from '@/lib/drive/driveStore';
import { cardWords, headlineSpoken } from '@/lib/wording/card';
import { limitIn } from '@/lib/wording/measures';
import type { CockpitLayout } from '../cockpitLayout';
import { ArrowTile } from './ArrowTile';
import { CardHeading } from './CardHeading';
import { CardScale, CardText } from './CardText';
import { Countdown } from './Countdown';
import { SensorMark } from './SensorMark';
import { SpeedBand } from './SpeedBand';

const SILENCE_ICONS: Record<Silence, IconName> = {
  noCrossing: 'road-variant',
  uncovered: 'traffic-light-outline',
  weakPosition: 'crosshairs-question',
  noData: 'access-point-off',
  stale: 'clock-alert-outline',
  unsure: 'timer-sand',
  giveWay: 'alert-outline',
  offline: 'wifi-off',
  demoData: 'flask-outline',
};

const SILENCE_SIZES = { roomy: 24, narrow: 20 };
const TILE_SIZES = { roomy: 84, narrow: 62 };

type Props = Pick<CockpitLayout, 'scale' | 'narrow' | 'short'>;

/** Only what is drawn, rounded as it is drawn, so that most ticks redraw nothing. */
function cardView({ guidance }: DriveSnapshot) {
  const { phase, countdownS, countdownStale, arrow, advice, band, silence, turns } = guidance;
  const { units, limitKmh, position, approach, sensor } = guidance;
  return {
    ...cardWords(guidance),
    ...{ phase, countdownS, countdownStale, arrow, advice, band, silence, turns, units },
    spoken: headlineSpoken(guidance),
    approach,
    shape: arrowShape(guidance),
    locked: guidance.locked,
    // The demo's car has no phone whose mount a driver could mend.
    gpsOnly: sensor !== 'inUse' && position?.simulated === false,
    speed: position && Math.round(kmhToUnits(position.speedKmh, units)),
    limit: limitKmh && limitIn(units, limitKmh),
  };
}

export const GuidanceCard = memo(function GuidanceCard({ scale, narrow, short }: Props) {
  const view = useDrive(useShallow(cardView));
  const { phase, arrow, silence, speed, limit, countdownStale: delayed } = view;
  const fit = narrow ? 'narrow' : 'roomy';
  const tile = TILE_SIZES[fit] * scale;
  const instructs = view.advice !== null || silence === 'giveWay';
  // Too slow for any advised speed, the tabs are back and take the band's room.
  const bandFits = view.locked || !short;

  const silenceIcon = silence && (
    <Icon name={SILENCE_ICONS[silence]} size={40 * scale} color={colors.soft} />
  );
  const words = (
    <View style={!phase && styles.grow}>
      <View style={phase && { minHeight: 39 * scale, justifyContent: 'flex-end' }}>
        <CardText
          variant={instructs ? 'advice' : 'display'}
          size={instructs ? undefined : SILENCE_SIZES[fit]}
          color={delayed ? colors.soft : colors.text}
          aria-label={view.spoken}
        >
          {view.headline}
        </CardText>
      </View>
      <CardText variant="title" color={colors.soft} numberOfLines={phase ? 1 : 2}>
        {view.hint ?? ' '}
      </CardText>
    </View>
  );

  return (
    <CardScale value={scale}>
      <View
        testID="guidance-card"
        style={[
          styles.card,
          { padding: spacing.edge * scale, gap: spacing.tight * scale },
          short && view.turns.length > 0 && styles.packed,
        ]}
      >
        {view.gpsOnly && <SensorMark />}
        {view.crossing !== null && (
          <CardHeading
            crossing={view.crossing}
            distance={view.distance}
            approach={view.approach}
            turns={view.turns}
            short={short}
          />
        )}
        {phase ? (
          <>
            <View style={styles.row}>
              <Countdown
                phase={phase}
                countdownS={view.countdownS}
                countdownStale={delayed}
                giveWay={silence === 'giveWay'}
                narrow={narrow}
              />
              {arrow ? (
                <ArrowTile arrow={arrow} shape={view.shape} delayed={delayed} size={tile} />
              ) : (
                silenceIcon
              )}
            </View>
            {words}
            {bandFits && limit !== null && speed !== null && (
              <SpeedBand
                band={view.band}
                speed={speed}
                limit={limit}
                units={view.units}
                delayed={delayed}
              />
            )}
          </>
        ) : (
          <View style={styles.row}>
            {silenceIcon}
            {words}
          </View>
        )}
      </View>
    </CardScale>
  );
});

const styles = StyleSheet.create({
  card: {
    ...rounded('sheet'),
    backgroundColor: colors.card,
    borderWidth: 1,
    borderColor: colors.hairline,
  },
  packed: { paddingVertical: spacing.tight, gap: spacing.hair / 2 },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.between },
  grow: { flex: 1 },
});
