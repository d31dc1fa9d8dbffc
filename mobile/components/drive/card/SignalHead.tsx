import type { SignalView } from '@tla/core';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, roadColors, signalColor } from '@/constants/theme';

const LAMPS = ['red', 'amber', 'green'] as const;

interface Props extends Pick<SignalView, 'phase' | 'giveWay'> {
  lampSize: number;
  delayed?: boolean;
}

/** Three lamps in their usual order. Flashing amber is a ring, since a blink would pull the eye. */
export const SignalHead = memo(function SignalHead(props: Props) {
  const { phase, giveWay, lampSize, delayed = false } = props;
  const gap = lampSize / 6;
  const lamp = { width: lampSize, height: lampSize, borderRadius: lampSize / 2 };
  return (
    <View style={[styles.housing, { padding: gap * 1.25, gap, borderRadius: lampSize }]}>
      {LAMPS.map((colour) => (
        <View
          key={colour}
          style={[
            lamp,
            {
              backgroundColor: colour === phase ? signalColor(colour, delayed) : roadColors.lampOff,
            },
            giveWay &&
              colour === 'amber' && { borderWidth: gap, borderColor: signalColor(colour, delayed) },
          ]}
        />
      ))}
    </View>
  );
});

const styles = StyleSheet.create({
  housing: { backgroundColor: roadColors.housing, borderWidth: 1, borderColor: colors.hairline },
});
