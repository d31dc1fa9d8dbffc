import type { SignalView } from '@tla/core';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, roadColors, signalColors } from '@/constants/theme';

const LAMPS = ['red', 'amber', 'green'] as const;

interface Props extends Pick<SignalView, 'phase' | 'giveWay'> {
  lampSize: number;
}

/** Three lamps in their usual order. Flashing amber is a ring, since a blink would pull the eye. */
export const SignalHead = memo(function SignalHead({ phase, giveWay, lampSize }: Props) {
  const gap = lampSize / 6;
  const lamp = { width: lampSize, height: lampSize, borderRadius: lampSize / 2 };
  return (
    <View style={[styles.housing, { padding: gap * 1.25, gap, borderRadius: lampSize }]}>
      {LAMPS.map((colour) => (
        <View
          key={colour}
          style={[
            lamp,
            { backgroundColor: colour === phase ? signalColors[colour] : roadColors.lampOff },
            giveWay && colour === 'amber' && { borderWidth: gap, borderColor: signalColors.amber },
          ]}
        />
      ))}
    </View>
  );
});

const styles = StyleSheet.create({
  housing: { backgroundColor: roadColors.housing, borderWidth: 1, borderColor: colors.hairline },
});
