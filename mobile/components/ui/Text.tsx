import { Text as NativeText, type TextProps } from 'react-native';
import { colors, typography } from '@/constants/theme';

interface Props extends TextProps {
  variant?: keyof typeof typography;
  color?: string;
}

export function Text({ variant = 'body', color = colors.text, style, ...rest }: Props) {
  return <NativeText style={[typography[variant], { color }, style]} {...rest} />;
}
