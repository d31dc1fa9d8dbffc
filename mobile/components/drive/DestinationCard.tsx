import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { openInMaps } from '@/components/parking/openInMaps';
import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { colors, rounded, spacing } from '@/constants/theme';
import { dropPicked, usePicked } from '@/lib/map/focus';

/** Names the place that was picked from a list, and hands it to the device's maps app. */
export function DestinationCard() {
  const { t } = useTranslation();
  const destination = usePicked((picked) => picked.destination);
  if (!destination) return null;
  return (
    <View testID="destination" style={styles.card}>
      <IconButton icon="close" label={t('drive.removePin')} onPress={dropPicked} />
      <Text variant="title" numberOfLines={3} style={styles.name}>
        {destination.name}
      </Text>
      <Button label={t('pages.parking.navigate')} onPress={() => void openInMaps(destination)} />
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    ...rounded('chip'),
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'flex-end',
    gap: spacing.hair,
    width: '100%',
    maxWidth: 480,
    padding: spacing.tight,
    borderWidth: 1,
    borderColor: colors.hairline,
    backgroundColor: colors.card,
  },
  name: { flex: 1 },
});
