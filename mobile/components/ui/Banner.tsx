import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { colors, spacing } from '@/constants/theme';
import { useStorageHealth, useStorageTrouble } from '@/lib/storage/database';
import { saveChanges } from '@/lib/storage/records';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { TextButton } from './TextButton';

interface Props {
  icon: IconName;
  words: string;
  detail?: string | null;
  action?: { label: string; onPress: () => void };
}

export function Banner({ icon, words, detail, action }: Props) {
  return (
    <View role="alert" style={styles.banner}>
      <Icon name={icon} color={colors.stale} />
      <View style={styles.words}>
        <Text>{words}</Text>
        {detail && (
          <Text variant="caption" color={colors.soft}>
            {detail}
          </Text>
        )}
      </View>
      {action && <TextButton {...action} />}
    </View>
  );
}

export function StorageBanner() {
  const { t } = useTranslation();
  const trouble = useStorageTrouble();
  if (!trouble) return null;
  const actions: Partial<Record<typeof trouble, Props['action']>> = {
    writeFailed: { label: t('pages.retry'), onPress: saveChanges },
    setAside: {
      label: t('pages.ok'),
      onPress: () => useStorageHealth.setState({ setAside: false }),
    },
  };
  return (
    <Banner icon="alert-outline" words={t(`pages.storage.${trouble}`)} action={actions[trouble]} />
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.between,
    paddingLeft: spacing.edge,
    paddingRight: spacing.hair,
    backgroundColor: colors.inset,
    borderBottomWidth: StyleSheet.hairlineWidth,
    borderBottomColor: colors.hairline,
  },
  words: { flex: 1, paddingVertical: spacing.between },
});
