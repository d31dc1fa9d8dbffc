import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, View } from 'react-native';
import { useShallow } from 'zustand/shallow';
import { Button } from '@/components/ui/Button';
import { Icon, type IconName } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { ALERT_ICONS } from '@/constants/markers';
import { colors, roadColors, rounded, spacing } from '@/constants/theme';
import { askForLocation, openSystemSettings } from '@/lib/device/permissions';
import { locationProblem, useDrive, type DriveSnapshot } from '@/lib/drive/driveStore';
import { noticeWords } from '@/lib/wording/notice';
import { CardScale, CardText } from './card/CardText';

const ZONE_ICONS = { school: 'human-male-child', limit30: 'speedometer-slow' } as const;

/** None is a signal's colour, and an alert, which may stay up for minutes, never outshines the card. */
const TONES = {
  zone: { fill: roadColors.zone, edge: roadColors.zone, ink: roadColors.sign },
  grave: { fill: colors.inset, edge: colors.text, ink: colors.text },
  minor: { fill: colors.inset, edge: colors.inset, ink: colors.text },
};

function noticeView({ guidance: { notice, units } }: DriveSnapshot) {
  if (!notice || notice.kind === 'warning') return null;
  const icon: IconName =
    notice.kind === 'zone' ? ZONE_ICONS[notice.zone.kind] : ALERT_ICONS[notice.alert.kind];
  const tone =
    notice.kind === 'zone' ? 'zone' : notice.alert.severity === 'high' ? 'grave' : 'minor';
  return { ...noticeWords(notice, units), icon, ...TONES[tone] };
}

/** The zone or alert that the core chose. */
export function NoticeBanner({ scale, narrow }: { scale: number; narrow: boolean }) {
  const notice = useDrive(useShallow(noticeView));
  if (!notice) return null;
  const { fill, edge, ink } = notice;
  return (
    <CardScale value={scale}>
      <View
        role="alert"
        style={[styles.banner, styles.row, { backgroundColor: fill, borderColor: edge }]}
      >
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
  const problem = useDrive(locationProblem);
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
    padding: spacing.between,
    gap: spacing.between,
    borderWidth: 2,
  },
  problem: {
    maxWidth: 480,
    backgroundColor: colors.card,
    borderColor: colors.hairline,
  },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.between },
  words: { flex: 1, gap: 2 },
});
