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
      <View style={styles.heading}>
        <Text variant="header" numberOfLines={2} style={styles.name}>
          {destination.name}
        </Text>
        <IconButton icon="close" label={t('drive.removePin')} onPress={dropPicked} />
      </View>
      <Button
        icon="navigation-variant"
        label={t('pages.parking.navigate')}
        onPress={() => void openInMaps(destination)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    ...rounded('chip'),
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    alignSelf: 'flex-end',
    gap: spacing.hair,
    width: '100%',
    maxWidth: 480,
    padding: spacing.tight,
    borderWidth: 1,
    borderColor: colors.hairline,
    backgroundColor: colors.card,
  },
  heading: {
    flexGrow: 1,
    flexBasis: 180,
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: spacing.tight,
  },
  name: { flex: 1, minWidth: 0 },
});
