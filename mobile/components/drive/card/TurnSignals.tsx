import type { Movement, TurnSignal } from '@tla/core';
import { memo, useContext } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon, type IconName } from '@/components/ui/Icon';
import { colors, rounded, signalColors, spacing } from '@/constants/theme';
import { movementWords, signalSpoken } from '@/lib/wording/card';
import { CardScale, CardText } from './CardText';
import { SignalHead } from './SignalHead';

const MOVEMENT_ICONS: Record<Movement, IconName> = {
  uTurn: 'arrow-u-down-left-bold',
  left: 'arrow-left-top-bold',
  straight: 'arrow-up-bold',
  right: 'arrow-right-top-bold',
};

const LEFT_TO_RIGHT = Object.keys(MOVEMENT_ICONS) as Movement[];

export function MovementIcons(props: { movements: Movement[]; size: number; color: string }) {
  const { movements, ...look } = props;
  return (
    <View style={styles.icons}>
      {LEFT_TO_RIGHT.filter((movement) => movements.includes(movement)).map((movement) => (
        <Icon key={movement} name={MOVEMENT_ICONS[movement]} {...look} />
      ))}
    </View>
  );
}

const laneOf = (turn: TurnSignal) =>
  LEFT_TO_RIGHT.findIndex((movement) => turn.movements.includes(movement));

/** The other signals at the stop line, in the order of their lanes. */
export const TurnSignals = memo(function TurnSignals({ turns }: { turns: TurnSignal[] }) {
  const { t } = useTranslation();
  const scale = useContext(CardScale);
  return (
    <View style={styles.row}>
      {[...turns]
        .sort((a, b) => laneOf(a) - laneOf(b))
        .map((turn) => (
          <View
            key={turn.approachId}
            accessible
            role="img"
            aria-label={`${movementWords(turn.movements)}: ${signalSpoken(turn)}`}
            style={styles.turn}
          >
            <SignalHead phase={turn.phase} giveWay={turn.giveWay} lampSize={9 * scale} />
            <MovementIcons
              movements={turn.movements}
              size={28 * scale}
              color={signalColors[turn.phase]}
            />
            {turn.countdownS !== null && (
              <CardText
                variant="advice"
                size={22}
                color={turn.countdownStale ? colors.soft : colors.text}
              >
                {t('drive.seconds', { seconds: turn.countdownS })}
              </CardText>
            )}
          </View>
        ))}
    </View>
  );
});

const styles = StyleSheet.create({
  icons: { flexDirection: 'row' },
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.tight },
  turn: {
    ...rounded('card'),
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.hair,
    paddingVertical: spacing.hair,
    paddingLeft: spacing.tight,
    paddingRight: spacing.between,
    backgroundColor: colors.inset,
  },
});
