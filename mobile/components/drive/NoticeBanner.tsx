import { useContext } from 'react';
import { StyleSheet, View } from 'react-native';
import { useShallow } from 'zustand/shallow';
import { Icon, type IconName } from '@/components/ui/Icon';
import { ALERT_ICONS } from '@/constants/markers';
import { colors, roadColors, rounded, spacing } from '@/constants/theme';
import { useDrive, type DriveSnapshot } from '@/lib/drive/driveStore';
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
export function NoticeBanner({ narrow }: { narrow: boolean }) {
  const scale = useContext(CardScale);
  const notice = useDrive(useShallow(noticeView));
  if (!notice) return null;
  const { fill, edge, ink } = notice;
  return (
    <View
      role="alert"
      style={[
        styles.banner,
        { padding: spacing.between * scale, backgroundColor: fill, borderColor: edge },
      ]}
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
  );
}

const styles = StyleSheet.create({
  banner: {
    ...rounded('button'),
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.between,
    borderWidth: 2,
  },
  words: { flex: 1, gap: 2 },
});
