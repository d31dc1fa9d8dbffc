import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, View } from 'react-native';
import { useShallow } from 'zustand/shallow';
import { Button } from '@/components/ui/Button';
import { Icon, type IconName } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { ALERT_ICONS } from '@/constants/markers';
import { colors, roadColors, rounded, spacing } from '@/constants/theme';
import { askForLocation, openSystemSettings } from '@/lib/device/permissions';
import { useDrive, type DriveSnapshot } from '@/lib/drive/driveStore';
import { CardScale, CardText } from './card/CardText';
import { noticeWords } from './wording';

const ZONE_ICONS = { school: 'human-male-child', limit30: 'speedometer-slow' } as const;

/** None is a signal's colour. An alert may stay up for minutes, so only a grave one is bright. */
const TONES = {
  zone: { fill: roadColors.zone, ink: roadColors.sign },
  high: { fill: colors.text, ink: colors.screen },
  med: { fill: colors.inset, ink: colors.text },
  low: { fill: colors.inset, ink: colors.text },
};

function noticeView({ guidance: { notice, units } }: DriveSnapshot) {
  if (!notice || notice.kind === 'warning') return null;
  const icon: IconName =
    notice.kind === 'zone' ? ZONE_ICONS[notice.zone.kind] : ALERT_ICONS[notice.alert.kind];
  const tone = notice.kind === 'zone' ? 'zone' : notice.alert.severity;
  return { ...noticeWords(notice, units), icon, ...TONES[tone] };
}

/** The zone or alert that the core chose. */
export function NoticeBanner({ scale, narrow }: { scale: number; narrow: boolean }) {
  const notice = useDrive(useShallow(noticeView));
  if (!notice) return null;
  const { fill, ink } = notice;
  return (
    <CardScale value={scale}>
      <View role="alert" style={[styles.banner, styles.row, { backgroundColor: fill }]}>
        <Icon name={notice.icon} size={28 * scale} color={ink} />
        <View style={styles.words}>
          <CardText variant="display" size={narrow ? 18 : 22} color={ink}>
            {notice.title}
          </CardText>
          {notice.detail && (
            <CardText variant="title" color={ink} numberOfLines={1}>
              {notice.detail}
            </CardText>
          )}
        </View>
      </View>
    </CardScale>
  );
}

/** Why the app cannot place the vehicle, and the way to put it right. */
export function LocationBanner() {
  const { t } = useTranslation();
  const problem = useDrive(({ location, demoRunning }) =>
    demoRunning || location === 'granted' || location === 'checking' ? null : location,
  );
  const locked = useDrive((drive) => drive.guidance.locked);
  if (!problem) return null;

  const unasked = problem === 'undetermined';
  return (
    <View role="alert" style={[styles.banner, styles.problem]}>
      <View style={styles.row}>
        <Icon name="map-marker-off" size={26} />
        <View style={styles.words}>
          <Text variant="header">{t(`drive.location.${problem}.title`)}</Text>
          <Text color={colors.soft} maxFontSizeMultiplier={1.5}>
            {t(`drive.location.${problem}.body`)}
            {Platform.OS === 'web' && !unasked && ` ${t('drive.location.inBrowser')}`}
          </Text>
        </View>
      </View>
      {!locked && (
        <Button
          label={t(unasked ? 'drive.location.allow' : 'drive.location.openSettings')}
          onPress={() => void (unasked ? askForLocation() : openSystemSettings())}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    ...rounded('button'),
    paddingHorizontal: spacing.edge,
    paddingVertical: spacing.between,
    gap: spacing.between,
  },
  problem: {
    maxWidth: 480,
    backgroundColor: colors.card,
    borderWidth: 1,
    borderColor: colors.hairline,
  },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.between },
  words: { flex: 1, gap: 2 },
});
