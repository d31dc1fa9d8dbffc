import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { MenuGroup, MenuSwitch } from '@/components/settings/Menu';
import { SpokenAdviceChoice } from '@/components/settings/SpokenAdviceChoice';
import { Button } from '@/components/ui/Button';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { colors, rounded, spacing } from '@/constants/theme';
import { askForBackground, askForLocation, onPhone } from '@/lib/device/permissions';
import { changeSettings } from '@/lib/stores';

const MIN_HEIGHT_FOR_EMBLEM = 760;

const SAFETY_POINTS = [
  ['mount', 'cellphone-dock'],
  ['handsOff', 'hand-back-right-off'],
  ['law', 'scale-balance'],
] as const;

export function FirstLaunch() {
  const { t } = useTranslation();
  const roomy = useWindowDimensions().height >= MIN_HEIGHT_FOR_EMBLEM;
  const [inBackground, setInBackground] = useState(false);

  function accept() {
    // The map opens behind the system's question, which a browser may leave unanswered for good.
    changeSettings({ onboarded: true });
    void (inBackground ? askForBackground() : askForLocation());
  }

  return (
    <SafeAreaView style={styles.screen}>
      <ScrollView contentContainerStyle={[styles.column, styles.notice]}>
        <View style={styles.intro}>
          {roomy && (
            <View style={styles.emblem}>
              <Icon name="traffic-light" size={40} color={colors.accent} />
            </View>
          )}
          <Text variant="display" role="heading" style={styles.centred}>
            {t('drive.welcome.title')}
          </Text>
          <Text color={colors.soft} style={styles.centred}>
            {t('drive.welcome.lead')}
          </Text>
        </View>

        <View style={styles.group}>
          {SAFETY_POINTS.map(([point, icon]) => (
            <View key={point} style={styles.row}>
              <View style={styles.tile}>
                <Icon name={icon} size={22} color={colors.accent} />
              </View>
              <View style={styles.words}>
                <Text variant="title">{t(`drive.welcome.${point}.title`)}</Text>
                <Text color={colors.soft}>{t(`drive.welcome.${point}.body`)}</Text>
              </View>
            </View>
          ))}
        </View>

        {onPhone && (
          <MenuGroup>
            <MenuSwitch
              icon="layers-outline"
              title={t('drive.welcome.background.title')}
              detail={t('drive.welcome.background.body')}
              value={inBackground}
              onChange={setInBackground}
            />
            {inBackground && <SpokenAdviceChoice />}
          </MenuGroup>
        )}

        <Text variant="caption" color={colors.soft} style={styles.centred}>
          {t('drive.welcome.usage')}
        </Text>
      </ScrollView>
      <View style={styles.column}>
        <Button label={t('drive.welcome.accept')} onPress={accept} />
      </View>
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.screen },
  column: { width: '100%', maxWidth: 640, alignSelf: 'center', padding: spacing.edge },
  notice: { flexGrow: 1, justifyContent: 'center', gap: spacing.edge },
  intro: { alignItems: 'center', gap: spacing.tight, marginBottom: spacing.tight },
  emblem: {
    ...rounded('chip'),
    padding: spacing.edge,
    marginBottom: spacing.tight,
    backgroundColor: colors.accentTint,
  },
  centred: { textAlign: 'center' },
  group: {
    ...rounded('card'),
    padding: spacing.edge,
    gap: spacing.edge,
    backgroundColor: colors.card,
  },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.between },
  tile: { ...rounded('tile'), padding: spacing.tight, backgroundColor: colors.accentTint },
  words: { flex: 1, gap: 2 },
});
