import { kmhToUnits, type Silence } from '@tla/core';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useShallow } from 'zustand/shallow';
import { Icon, type IconName } from '@/components/ui/Icon';
import { colors, rounded, spacing } from '@/constants/theme';
import { useDrive, type DriveSnapshot } from '@/lib/drive/driveStore';
import { cardWords, headlineSpoken, limitIn, movementWords } from '../wording';
import { ArrowTile } from './ArrowTile';
import { CardScale, CardText } from './CardText';
import { Countdown } from './Countdown';
import { SpeedBand } from './SpeedBand';
import { MovementIcons, TurnSignals } from './TurnSignals';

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

const TILE_SIZES = { roomy: 84, narrow: 62 };

interface Props {
  scale: number;
  narrow: boolean;
}

/** Only what is drawn, rounded as it is drawn, so that most ticks redraw nothing. */
function cardView({ guidance }: DriveSnapshot) {
  const { phase, countdownS, countdownStale, arrow, advice, band, silence, turns } = guidance;
  const { units, limitKmh, position, approach } = guidance;
  return {
    ...cardWords(guidance),
    ...{ phase, countdownS, countdownStale, arrow, advice, band, silence, turns, units },
    spoken: headlineSpoken(guidance),
    // Says which of the stop line's signals leads the card.
    movements: turns.length > 0 ? approach?.movements : undefined,
    speed: position && Math.round(kmhToUnits(position.speedKmh, units)),
    limit: limitKmh && limitIn(units, limitKmh),
  };
}

export const GuidanceCard = memo(function GuidanceCard({ scale, narrow }: Props) {
  const view = useDrive(useShallow(cardView));
  const { phase, arrow, silence, speed, limit } = view;
  const tile = TILE_SIZES[narrow ? 'narrow' : 'roomy'] * scale;

  const silenceIcon = silence && (
    <Icon name={SILENCE_ICONS[silence]} size={40 * scale} color={colors.soft} />
  );
  const words = (
    <View style={!phase && styles.grow}>
      <View style={phase && { minHeight: 39 * scale, justifyContent: 'flex-end' }}>
        <CardText
          variant={view.advice ? 'advice' : 'display'}
          size={view.advice ? undefined : narrow ? 20 : 24}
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
        style={[styles.card, { padding: spacing.edge * scale, gap: spacing.tight * scale }]}
      >
        {view.turns.length > 0 && <TurnSignals turns={view.turns} />}
        {view.crossing !== null && (
          <View style={styles.row}>
            {view.movements && (
              <View accessible role="img" aria-label={movementWords(view.movements)}>
                <MovementIcons movements={view.movements} size={20 * scale} color={colors.text} />
              </View>
            )}
            <CardText variant="title" color={colors.soft} numberOfLines={1} style={styles.grow}>
              {view.crossing}
            </CardText>
            <CardText variant="header" style={styles.figures}>
              {view.distance}
            </CardText>
          </View>
        )}
        {phase ? (
          <>
            <View style={styles.row}>
              <Countdown
                phase={phase}
                countdownS={view.countdownS}
                countdownStale={view.countdownStale}
                giveWay={silence === 'giveWay'}
                narrow={narrow}
              />
              {arrow ? (
                <ArrowTile arrow={arrow} faster={view.advice?.kind === 'atLeast'} size={tile} />
              ) : (
                silenceIcon
              )}
            </View>
            {words}
            {limit !== null && speed !== null && (
              <SpeedBand band={view.band} speed={speed} limit={limit} units={view.units} />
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
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.between },
  grow: { flex: 1 },
  figures: { fontVariant: ['tabular-nums'] },
});
