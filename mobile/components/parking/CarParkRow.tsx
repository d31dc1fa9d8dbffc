import type { CarPark } from '@tla/core';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { StarButton } from '@/components/saved/StarButton';
import { Icon } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { colors, rounded, spacing } from '@/constants/theme';
import { formatMoment } from '@/lib/format';
import { showOnMap } from '@/lib/map/focus';
import { useSettings } from '@/lib/stores';
import { distanceWords } from '@/lib/wording/measures';
import { spacesWords } from '@/lib/wording/places';
import { isRecent } from './isRecent';
import { openInMaps } from './openInMaps';

function Spaces({ carPark, now }: { carPark: CarPark; now: number }) {
  const { t } = useTranslation();
  const { freeSpaces, updatedAt } = carPark;
  if (freeSpaces === null) {
    return (
      <Text variant="header" color={colors.soft}>
        {spacesWords(carPark)}
      </Text>
    );
  }
  const old = !isRecent(carPark, now);
  const currentColor = freeSpaces === 0 ? colors.error : colors.live;
  return (
    <>
      <Text variant="header" color={old ? colors.muted : currentColor}>
        {spacesWords(carPark)}
      </Text>
      {updatedAt && (
        <Text variant="caption" color={old ? colors.muted : colors.text}>
          {t('pages.updated', { time: formatMoment(updatedAt) })}
        </Text>
      )}
    </>
  );
}

interface Props {
  carPark: CarPark;
  distanceM: number;
  now: number;
}

export function CarParkRow({ carPark, distanceM, now }: Props) {
  const { t } = useTranslation();
  const units = useSettings((settings) => settings.units);
  const { id, name, lat, lon } = carPark;
  return (
    <View testID={`car-park-${id}`}>
      <Row
        title={name}
        details={[distanceWords(distanceM, units)]}
        onPress={() => showOnMap(carPark)}
        actions={<StarButton refType="carPark" refId={id} {...{ name, lat, lon }} />}
      />
      <View style={styles.footer}>
        <View style={styles.spaces}>
          <Spaces carPark={carPark} now={now} />
        </View>
        <Touchable
          aria-label={t('pages.parking.navigateTo', { name })}
          onPress={() => openInMaps(carPark)}
          style={styles.navigate}
        >
          <Icon name="navigation-variant" size={16} color={colors.accent} />
          <Text variant="title" color={colors.accent}>
            {t('pages.parking.navigate')}
          </Text>
        </Touchable>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  footer: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.between,
    paddingHorizontal: spacing.edge,
    paddingBottom: spacing.between,
  },
  spaces: { flex: 1, gap: spacing.hair },
  navigate: {
    ...rounded('button'),
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.hair,
    paddingHorizontal: spacing.between,
    backgroundColor: colors.inset,
  },
});
