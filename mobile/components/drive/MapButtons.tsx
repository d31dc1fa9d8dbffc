import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Icon, type IconName } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { colors, spacing, touchSize } from '@/constants/theme';
import { endDemoDrive, startDemoDrive } from '@/lib/demo';
import { useDrive } from '@/lib/drive/driveStore';
import { stopBackgroundGuidance } from '@/lib/drive/loop';
import { returnToVehicle, useMapFocus } from '@/lib/map/focus';
import { changeSettings, useSettings } from '@/lib/stores';
import { isUnderWay } from './modes';

interface RoundProps {
  icon: IconName;
  label: string;
  onPress: () => void;
  size?: number;
  /** Drawn in reverse, to show a state that is on. */
  filled?: boolean;
}

function RoundButton({ icon, label, onPress, size = touchSize.standard, filled }: RoundProps) {
  return (
    <Touchable
      aria-label={label}
      onPress={onPress}
      style={[styles.round, { width: size, height: size }, filled && styles.filled]}
    >
      <Icon name={icon} size={size / 2} color={filled ? colors.screen : colors.text} />
    </Touchable>
  );
}

export function MuteButton({ large }: { large: boolean }) {
  const { t } = useTranslation();
  const muted = useSettings((settings) => settings.muted);
  return (
    <RoundButton
      icon={muted ? 'volume-off' : 'volume-high'}
      label={t(muted ? 'drive.unmute' : 'drive.mute')}
      onPress={() => changeSettings({ muted: !muted })}
      size={large ? touchSize.driving : touchSize.standard}
      filled={muted}
    />
  );
}

export function EndDemoButton() {
  const { t } = useTranslation();
  const running = useDrive((drive) => drive.demoRunning);
  return (
    running && <Button tone="quiet" icon="stop" label={t('drive.endDemo')} onPress={endDemoDrive} />
  );
}

export function StartDemoButton() {
  const { t } = useTranslation();
  const offered = useDrive((drive) => drive.demoAvailable && !drive.demoRunning);
  return offered && <Button icon="play" label={t('drive.startDemo')} onPress={startDemoDrive} />;
}

/** The controls along the foot of the map. At speed, mute is the only one left. */
export function MapButtons({ guiding }: { guiding: boolean }) {
  const { t } = useTranslation();
  const underWay = useDrive(isUnderWay);
  const stoppable = useDrive((drive) => drive.backgroundRunning && !drive.guidance.locked);
  const lookingAway = useMapFocus((focus) => focus.kind !== 'vehicle');
  const locked = useDrive((drive) => drive.guidance.locked);

  return (
    <View style={styles.row}>
      <View style={styles.actions}>
        {stoppable && (
          <Button
            tone="quiet"
            icon="power"
            label={t('drive.stopBackground')}
            onPress={() => void stopBackgroundGuidance()}
          />
        )}
        {!underWay && <StartDemoButton />}
      </View>
      <View style={styles.rounds}>
        {!locked && (!guiding || lookingAway) && (
          <RoundButton
            icon="crosshairs-gps"
            label={t('drive.recentre')}
            onPress={returnToVehicle}
          />
        )}
        <MuteButton large={guiding} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    gap: spacing.between,
    pointerEvents: 'box-none',
  },
  actions: { flex: 1, alignItems: 'flex-end', gap: spacing.tight, pointerEvents: 'box-none' },
  rounds: { alignItems: 'center', gap: spacing.between, pointerEvents: 'box-none' },
  round: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 999,
    borderWidth: 1,
    borderColor: colors.hairline,
    backgroundColor: colors.inset,
  },
  filled: { backgroundColor: colors.text },
});
