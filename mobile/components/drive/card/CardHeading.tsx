import { isReserved, type Approach, type TurnSignal } from '@tla/core';
import { memo, useContext } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, spacing } from '@/constants/theme';
import { movementWords } from '@/lib/wording/card';
import { CardScale, CardText } from './CardText';
import { MovementIcons, ReservedPlate, TurnSignals } from './TurnSignals';

interface Props {
  crossing: string;
  distance: string | null;
  /** The one whose signal the card leads with. */
  approach: Approach | null;
  turns: TurnSignal[];
  /** There is little height to spare. */
  short: boolean;
}

export const CardHeading = memo(function CardHeading(props: Props) {
  const { crossing, distance, approach, turns, short } = props;
  const scale = useContext(CardScale);
  const movements = turns.length > 0 && approach?.movements;
  return (
    <>
      {turns.length > 0 && <TurnSignals turns={turns} compact={short} />}
      <View style={styles.row}>
        {approach && isReserved(approach) && <ReservedPlate vehicles={approach.vehicles} />}
        {movements && (
          <View accessible role="img" aria-label={movementWords(movements)}>
            <MovementIcons movements={movements} size={20 * scale} color={colors.text} />
          </View>
        )}
        <CardText
          variant="title"
          color={colors.soft}
          numberOfLines={short ? 1 : 2}
          style={styles.grow}
        >
          {crossing}
        </CardText>
        <CardText variant="header" style={styles.figures}>
          {distance}
        </CardText>
      </View>
    </>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.tight },
  grow: { flex: 1 },
  figures: { fontVariant: ['tabular-nums'] },
});
