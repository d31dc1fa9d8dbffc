import type { Movement, SignalView } from '@tla/core';
import { memo, useContext } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { colors, signalColors, spacing, typography } from '@/constants/theme';
import { movementWords, signalSpoken } from '../wording';
import { CardScale, CardText } from './CardText';
import { SignalHead } from './SignalHead';
import { MovementIcons } from './TurnSignals';

const TWO_DIGIT_SIZE = 92;

interface Props extends SignalView {
  /** Given where the stop line has other signals, to say which one this is. */
  movements: Movement[] | undefined;
}

/** The lamps with their seconds, or with the phase in a word while the seconds are hidden. */
export const Countdown = memo(function Countdown({ movements, ...signal }: Props) {
  const { t } = useTranslation();
  const scale = useContext(CardScale);
  const { phase, countdownS, countdownStale, giveWay } = signal;
  const color = signalColors[countdownStale ? 'unknown' : phase];
  const lane = movements && (
    <MovementIcons movements={movements} size={26 * scale} color={colors.text} />
  );

  return (
    <View
      accessible
      role="img"
      aria-label={`${movements ? `${movementWords(movements)}: ` : ''}${signalSpoken(signal)}`}
      style={[styles.row, { gap: spacing.between * scale }]}
    >
      <SignalHead phase={phase} giveWay={giveWay} lampSize={25 * scale} />
      {countdownS === null ? (
        !giveWay && (
          <View>
            {lane}
            <CardText variant="advice" color={color}>
              {t(`drive.phase.${phase}`)}
            </CardText>
          </View>
        )
      ) : (
        <View style={styles.figure}>
          <CardText
            testID="countdown"
            variant="countdown"
            size={countdownS < 100 ? TWO_DIGIT_SIZE : typography.countdown.fontSize}
            color={color}
            style={{ lineHeight: 96 * scale, letterSpacing: -2 * scale }}
          >
            {countdownS}
          </CardText>
          <View style={{ paddingBottom: 9 * scale }}>
            {lane}
            <CardText variant="display" color={color} maxFontSizeMultiplier={1}>
              s
            </CardText>
          </View>
        </View>
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  row: { flex: 1, flexDirection: 'row', alignItems: 'center' },
  figure: { flexDirection: 'row', alignItems: 'flex-end', gap: spacing.hair },
});
