import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import type { ComponentProps } from 'react';
import type { ColorValue } from 'react-native';
import { colors } from '@/constants/theme';

export type IconName = ComponentProps<typeof MaterialCommunityIcons>['name'];

interface Props {
  name: IconName;
  size?: number;
  color?: ColorValue;
}

/** Decoration only: the control round it carries the label. */
export function Icon({ name, size = 20, color = colors.text }: Props) {
  return <MaterialCommunityIcons name={name} size={size} color={color} aria-hidden />;
}
