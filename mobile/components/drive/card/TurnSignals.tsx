import type { Movement, TurnSignal } from '@tla/core';
import { memo, useContext } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon, type IconName } from '@/components/ui/Icon';
import { colors, roadColors, rounded, signalColor, spacing } from '@/constants/theme';
import { useSettings } from '@/lib/stores';
import { turnSpoken } from '@/lib/wording/card';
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

/** Marks a signal as reserved for the driver's kind of vehicle, like the plate over a bus lane. */
export function ReservedPlate({ vehicles }: Pick<TurnSignal, 'vehicles'>) {
  const own = useSettings((settings) => vehicles.find((vehicle) => vehicle === settings.vehicle));
  const { t } = useTranslation();
  if (!own) return null;
  return (
    <View style={styles.plate}>
      <CardText variant="title" style={styles.capitals}>
        {t(`drive.reserved.${own}`)}
      </CardText>
    </View>
  );
}

const SIZES = {
  roomy: { lamp: 9, icon: 28, seconds: 22 },
  compact: { lamp: 6, icon: 20, seconds: 17 },
};

function Turn({ turn, compact }: { turn: TurnSignal; compact: boolean }) {
  const { t } = useTranslation();
  const scale = useContext(CardScale);
  const { phase, giveWay, countdownS, countdownStale, movements, vehicles } = turn;
  const size = SIZES[compact ? 'compact' : 'roomy'];
  return (
    <View accessible role="img" aria-label={turnSpoken(turn)} style={styles.turn}>
      <SignalHead
        phase={phase}
        giveWay={giveWay}
        delayed={countdownStale}
        lampSize={size.lamp * scale}
      />
      <ReservedPlate vehicles={vehicles} />
      <MovementIcons
        movements={movements}
        size={size.icon * scale}
        color={signalColor(phase, countdownStale)}
      />
      {countdownS !== null && (
        <CardText
          variant="advice"
          size={size.seconds}
          color={countdownStale ? colors.soft : colors.text}
        >
          {t('drive.seconds', { seconds: countdownS })}
        </CardText>
      )}
    </View>
  );
}

const laneOf = (turn: TurnSignal) =>
  LEFT_TO_RIGHT.findIndex((movement) => turn.movements.includes(movement));

/** The other signals at the stop line, in the order of their lanes. */
export const TurnSignals = memo(function TurnSignals(props: {
  turns: TurnSignal[];
  compact: boolean;
}) {
  return (
    <View style={styles.row}>
      {[...props.turns]
        .sort((a, b) => laneOf(a) - laneOf(b))
        .map((turn) => (
          <Turn key={turn.approachId} turn={turn} compact={props.compact} />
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
    paddingHorizontal: spacing.tight,
    backgroundColor: colors.inset,
  },
  plate: {
    borderRadius: spacing.hair,
    paddingHorizontal: spacing.hair,
    backgroundColor: roadColors.zone,
  },
  capitals: { textTransform: 'uppercase' },
});
