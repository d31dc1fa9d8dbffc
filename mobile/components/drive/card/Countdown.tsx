import type { SignalView } from '@tla/core';
import { memo, useContext } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { signalColor, spacing } from '@/constants/theme';
import { signalSpoken } from '@/lib/wording/card';
import { CardScale, CardText } from './CardText';
import { SignalHead } from './SignalHead';

const FIGURE_SIZES = { roomy: { short: 92, long: 68 }, narrow: { short: 76, long: 64 } };
const WORD_SIZES = { lit: 40, unlit: 20 };

interface Props extends SignalView {
  narrow: boolean;
}

/** The lamps with their seconds, or with the phase in a word while the seconds are hidden. */
export const Countdown = memo(function Countdown({ narrow, ...signal }: Props) {
  const { t } = useTranslation();
  const scale = useContext(CardScale);
  const { phase, countdownS, countdownStale, giveWay } = signal;
  const color = signalColor(giveWay ? 'amber' : phase, countdownStale);

  return (
    <View
      accessible
      role="img"
      aria-label={signalSpoken(signal)}
      style={[styles.row, { gap: spacing.between * scale }]}
    >
      <SignalHead phase={phase} giveWay={giveWay} delayed={countdownStale} lampSize={25 * scale} />
      {countdownS === null ? (
        <CardText
          variant="countdown"
          size={WORD_SIZES[phase === 'unknown' ? 'unlit' : 'lit']}
          color={color}
        >
          {t(giveWay ? 'drive.flashing' : `drive.phase.${phase}`)}
        </CardText>
      ) : (
        <View style={styles.figure}>
          <CardText
            testID="countdown"
            variant="countdown"
            size={FIGURE_SIZES[narrow ? 'narrow' : 'roomy'][countdownS < 100 ? 'short' : 'long']}
            color={color}
            style={{ lineHeight: 96 * scale, letterSpacing: -2 * scale }}
          >
            {countdownS}
          </CardText>
          <CardText variant="countdown" size={26} color={color}>
            s
          </CardText>
        </View>
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  row: { flex: 1, flexDirection: 'row', alignItems: 'center' },
  figure: { flexDirection: 'row', alignItems: 'baseline', gap: spacing.hair },
});
