import { StyleSheet, View } from 'react-native';
import { colors, rounded } from '@/constants/theme';
import { Icon, type IconName } from './Icon';

interface Props {
  icon: IconName;
  color?: string;
  size?: number;
}

export function IconTile({ icon, color = colors.accent, size = 32 }: Props) {
  return (
    <View style={[styles.tile, { width: size, height: size }]}>
      <Icon name={icon} size={size * 0.56} color={color} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    ...rounded('tile'),
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.inset,
  },
});
