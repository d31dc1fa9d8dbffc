import { useContext, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Icon } from '@/components/ui/Icon';
import { TextButton } from '@/components/ui/TextButton';
import { Touchable } from '@/components/ui/Touchable';
import { colors, fonts, rounded, spacing } from '@/constants/theme';
import { askForLocation, openSystemSettings } from '@/lib/device/permissions';
import { locationProblem, useDrive } from '@/lib/drive/driveStore';
import { CardScale, CardText } from './card/CardText';
import { useLocked } from './modes';

/** Why the app cannot place the vehicle, and the way to put it right. A tap folds or unfolds it. */
export function LocationBanner({ cramped }: { cramped: boolean }) {
  const { t } = useTranslation();
  const scale = useContext(CardScale);
  const problem = useDrive(locationProblem);
  const locked = useLocked();
  const [folded = cramped, setFolded] = useState<boolean>();
  if (!problem) return null;

  const unasked = problem === 'undetermined';
  const remedy = !locked && {
    label: t(unasked ? 'drive.location.allow' : 'drive.location.openSettings'),
    onPress: () => void (unasked ? askForLocation() : openSystemSettings()),
  };
  return (
    <View role="alert" style={[styles.banner, { maxWidth: 480 * scale }]}>
      <View style={styles.row}>
        <Touchable
          aria-expanded={!folded}
          disabled={locked}
          onPress={() => setFolded(!folded)}
          style={[styles.row, styles.heading]}
        >
          <Icon name={folded ? 'chevron-down' : 'map-marker-off'} size={20 * scale} />
          <CardText
            variant={folded ? 'title' : 'header'}
            size={folded ? 14 : undefined}
            style={styles.title}
          >
            {t(`drive.location.${problem}.title`)}
          </CardText>
        </Touchable>
        {folded && remedy && <TextButton {...remedy} />}
      </View>
      {!folded && (
        <View style={styles.body}>
          <CardText variant="title" color={colors.soft} style={{ fontFamily: fonts.regular }}>
            {t(`drive.location.${problem}.body`)}
            {Platform.OS === 'web' && !unasked && ` ${t('drive.location.inBrowser')}`}
          </CardText>
          {remedy && <Button {...remedy} />}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    ...rounded('button'),
    borderWidth: 1,
    borderColor: colors.hairline,
    backgroundColor: colors.card,
  },
  row: { flexDirection: 'row', alignItems: 'center' },
  heading: { ...rounded('button'), flex: 1, gap: spacing.tight, paddingLeft: spacing.between },
  title: { flex: 1 },
  body: { gap: spacing.between, padding: spacing.between, paddingTop: 0 },
});
