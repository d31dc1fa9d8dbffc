import type { Movement, TurnSignal } from '@tla/core';
import { memo, useContext } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, spacing } from '@/constants/theme';
import { movementWords } from '@/lib/wording/card';
import { CardScale, CardText } from './CardText';
import { MovementIcons, TurnSignals } from './TurnSignals';

interface Props {
  crossing: string;
  distance: string | null;
  /** Where the card's own signal leads. */
  movements: Movement[] | undefined;
  turns: TurnSignal[];
  /** Turn signals take the name's place, for want of a row of their own. */
  short: boolean;
}

export const CardHeading = memo(function CardHeading(props: Props) {
  const { crossing, distance, movements, turns, short } = props;
  const scale = useContext(CardScale);
  const others = turns.length > 0 && <TurnSignals turns={turns} />;
  return (
    <>
      {!short && others}
      <View style={styles.row}>
        {others && movements && (
          <View accessible role="img" aria-label={movementWords(movements)}>
            <MovementIcons movements={movements} size={20 * scale} color={colors.text} />
          </View>
        )}
        <View style={styles.grow}>
          {(short && others) || (
            <CardText variant="title" color={colors.soft} numberOfLines={1}>
              {crossing}
            </CardText>
          )}
        </View>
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
