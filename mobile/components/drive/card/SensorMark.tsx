import { useContext } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { colors, rounded, spacing } from '@/constants/theme';
import { CardScale, CardText } from './CardText';

/** A quiet tab on the card's top edge, so that nothing moves as it comes and goes. */
export function SensorMark() {
  const { t } = useTranslation();
  const scale = useContext(CardScale);
  return (
    <View
      accessible
      role="img"
      aria-label={t('drive.gpsOnly.spoken')}
      style={[styles.tab, { top: -spacing.tight * scale }]}
    >
      <CardText variant="title" size={12} color={colors.soft} maxFontSizeMultiplier={1}>
        {t('drive.gpsOnly.mark')}
      </CardText>
    </View>
  );
}

const styles = StyleSheet.create({
  tab: {
    ...rounded('chip'),
    position: 'absolute',
    right: spacing.group,
    paddingVertical: 1,
    paddingHorizontal: spacing.tight,
    backgroundColor: colors.inset,
  },
});
