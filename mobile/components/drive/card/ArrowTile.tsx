import type { Arrow } from '@tla/core';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import Svg, { Path } from 'react-native-svg';
import { ARROW_LINES, type ArrowShape } from '@/constants/arrows';
import { colors, signalColor } from '@/constants/theme';

const COLOUR_CHANGE_MS = 150;

interface Props {
  arrow: Arrow;
  shape: ArrowShape;
  delayed: boolean;
  size: number;
}

export const ArrowTile = memo(function ArrowTile({ arrow, shape, delayed, size }: Props) {
  const { t } = useTranslation();
  const fill = signalColor(arrow, delayed);
  const colour = useAnimatedStyle(() => ({
    backgroundColor: withTiming(fill, { duration: COLOUR_CHANGE_MS }),
  }));
  return (
    <Animated.View
      accessible
      role="img"
      aria-label={t(`drive.arrow.${arrow}`)}
      style={[{ padding: size / 8, borderRadius: size / 4.5, borderCurve: 'continuous' }, colour]}
    >
      <Svg width={size * 0.75} height={size * 0.75} viewBox="0 0 48 48">
        <Path
          d={ARROW_LINES[shape].map((line) => `M${line.join(' ')}`).join(' ')}
          stroke={colors.screen}
          strokeWidth={6.5}
          strokeLinecap="round"
          strokeLinejoin="round"
          fill="none"
        />
      </Svg>
    </Animated.View>
  );
});
