import type { TravelTime } from '@tla/core';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { StarButton } from '@/components/saved/StarButton';
import { Icon } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { colors, spacing } from '@/constants/theme';
import { formatMinutes } from '@/lib/format';
import { showOnMap } from '@/lib/map/focus';
import { positionOf } from './positionOf';

const TRENDS = {
  up: { icon: 'trending-up', color: colors.error },
  down: { icon: 'trending-down', color: colors.live },
  flat: { icon: 'trending-neutral', color: colors.soft },
} as const;

export function TravelTimeRow({ travelTime }: { travelTime: TravelTime }) {
  const { t } = useTranslation();
  const { id, destinationName, originName, minutes, trend } = travelTime;
  const position = positionOf(travelTime);
  return (
    <Row
      title={destinationName}
      details={[originName && t('pages.info.from', { name: originName })]}
      onPress={position ? () => showOnMap({ ...position, name: destinationName }) : undefined}
      trailing={
        <View style={styles.figure}>
          <Text variant="header">{formatMinutes(minutes)}</Text>
          <View style={styles.trend}>
            <Icon name={TRENDS[trend].icon} size={14} color={TRENDS[trend].color} />
            <Text variant="caption" color={colors.soft}>
              {t(`pages.info.trend.${trend}`)}
            </Text>
          </View>
        </View>
      }
      actions={<StarButton refType="travelPoint" refId={id} name={destinationName} {...position} />}
    />
  );
}

const styles = StyleSheet.create({
  figure: { alignItems: 'flex-end', gap: spacing.hair },
  trend: { flexDirection: 'row', alignItems: 'center', gap: spacing.hair },
});
