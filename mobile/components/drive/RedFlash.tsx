import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withDelay,
  withSequence,
  withTiming,
} from 'react-native-reanimated';
import { Text } from '@/components/ui/Text';
import { colors, roadColors, spacing } from '@/constants/theme';
import { useDrive } from '@/lib/drive/driveStore';
import { SignalHead } from './card/SignalHead';

const FIRST_PULSE_MS = 350;
const DIP = { opacity: 0.35, halfMs: 150 };

/** It starts at full strength, so the first frame already warns. One dip makes it two pulses. */
function Flash() {
  const { t } = useTranslation();
  const { width, height } = useWindowDimensions();
  const demo = useDrive((drive) => drive.demoRunning);
  const steady = useReducedMotion();
  const opacity = useSharedValue(1);
  const pulse = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  const size = Math.min(width, height) / 7;

  useEffect(() => {
    if (steady) return;
    const to = (value: number) => withTiming(value, { duration: DIP.halfMs });
    opacity.set(withDelay(FIRST_PULSE_MS, withSequence(to(DIP.opacity), to(1))));
  }, [opacity, steady]);

  return (
    <View testID="red-flash" role="alert" aria-live="assertive" style={styles.screen}>
      <Animated.View style={[StyleSheet.absoluteFill, styles.red, pulse]} />
      {demo && (
        <Text variant="display" color={roadColors.sign}>
          {t('drive.demoDrive')}
        </Text>
      )}
      <SignalHead phase="red" giveWay={false} lampSize={size} />
      <Text
        variant="advice"
        color={roadColors.sign}
        maxFontSizeMultiplier={1}
        style={{ fontSize: size, textAlign: 'center' }}
      >
        {t('drive.warning')}
      </Text>
    </View>
  );
}

export function RedFlash() {
  const warning = useDrive(({ guidance }) =>
    guidance.notice?.kind === 'warning' ? guidance.warnings : null,
  );
  return warning !== null && <Flash key={warning} />;
}

const styles = StyleSheet.create({
  screen: {
    ...StyleSheet.absoluteFill,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.group,
    padding: spacing.edge,
    backgroundColor: colors.screen,
    // Mute stays one tap away.
    pointerEvents: 'none',
  },
  red: { backgroundColor: roadColors.warning },
});
