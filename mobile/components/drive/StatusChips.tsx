import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon, type IconName } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { colors, rounded, spacing } from '@/constants/theme';
import { useDrive, type DriveSnapshot } from '@/lib/drive/driveStore';

interface ChipProps {
  icon: IconName;
  label: string;
  color: string;
}

function StatusChip({ icon, label, color }: ChipProps) {
  return (
    <View role="status" style={[styles.chip, { borderColor: color }]}>
      <Icon name={icon} size={18} color={color} />
      <Text variant="title" maxFontSizeMultiplier={1.4} style={styles.label}>
        {label}
      </Text>
    </View>
  );
}

const isWaiting = ({ guidance, location, demoRunning }: DriveSnapshot) =>
  guidance.session === 'locating' && location === 'granted' && !demoRunning;

/** What the driver must know about the data on screen. `demoLayers`: the map holds demo data. */
export function StatusChips({ demoLayers }: { demoLayers: boolean }) {
  const { t } = useTranslation();
  const demo = useDrive((drive) => demoLayers || drive.guidance.demo || drive.demoRunning);
  const unavailable = useDrive((drive) => drive.liveDataUnavailable);
  const waiting = useDrive(isWaiting);
  return (
    <View style={styles.row}>
      {demo && <StatusChip icon="flask" label={t('drive.demo')} color={colors.information} />}
      {unavailable && (
        <StatusChip
          icon="cloud-off-outline"
          label={t('drive.liveDataUnavailable')}
          color={colors.error}
        />
      )}
      {waiting && (
        <StatusChip icon="crosshairs-gps" label={t('drive.waiting')} color={colors.muted} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.tight, pointerEvents: 'none' },
  chip: {
    ...rounded('chip'),
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    maxWidth: '100%',
    paddingHorizontal: spacing.between,
    paddingVertical: 7,
    borderWidth: 1,
    backgroundColor: colors.card,
  },
  label: { flexShrink: 1 },
});
