import { useContext } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon, type IconName } from '@/components/ui/Icon';
import { colors, rounded, spacing } from '@/constants/theme';
import { useDrive, type DriveSnapshot } from '@/lib/drive/driveStore';
import { missingDataWords } from '@/lib/wording/freshness';
import { CardScale, CardText } from './card/CardText';

interface ChipProps {
  icon: IconName;
  label: string;
  detail?: string | null;
  color: string;
}

function StatusChip({ icon, label, detail, color }: ChipProps) {
  const scale = useContext(CardScale);
  const room = {
    gap: 6 * scale,
    paddingHorizontal: spacing.between * scale,
    paddingVertical: 7 * scale,
  };
  return (
    <View role="status" style={[styles.chip, room, { borderColor: color }]}>
      <Icon name={icon} size={18 * scale} color={color} />
      <View style={styles.words}>
        <CardText variant="title">{label}</CardText>
        {detail && (
          <CardText variant="title" size={12} color={colors.soft}>
            {detail}
          </CardText>
        )}
      </View>
    </View>
  );
}

const isWaiting = ({ guidance, location, demoRunning }: DriveSnapshot) =>
  guidance.session === 'locating' && location === 'granted' && !demoRunning;

/** What the driver must know about the data on screen. `demoLayers`: the map holds demo data. */
export function StatusChips({ demoLayers }: { demoLayers: boolean }) {
  const { t } = useTranslation();
  const demo = useDrive((drive) => demoLayers || drive.guidance.demo || drive.demoRunning);
  const unavailable = missingDataWords(useDrive((drive) => drive.missingData));
  const waiting = useDrive(isWaiting);
  return (
    <View style={styles.row}>
      {demo && <StatusChip icon="flask" label={t('drive.demo')} color={colors.information} />}
      {unavailable && (
        <StatusChip
          icon="cloud-off-outline"
          label={unavailable.title}
          detail={unavailable.detail}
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
    maxWidth: '100%',
    borderWidth: 1,
    backgroundColor: colors.card,
  },
  words: { flexShrink: 1 },
});
