import { createContext, useContext } from 'react';
import type { TextProps } from 'react-native';
import { Text } from '@/components/ui/Text';
import { typography } from '@/constants/theme';

/** How much larger than on a phone the card is drawn. */
export const CardScale = createContext(1);

/** The largest figures already fill the card, so the system's text size moves them least. */
const GROWTH = { countdown: 1, advice: 1.1, display: 1.2, header: 1.4, title: 1.4 };

interface Props extends TextProps {
  variant: keyof typeof GROWTH;
  color?: string;
  size?: number;
}

export function CardText({ size, style, ...text }: Props) {
  const fontSize = (size ?? typography[text.variant].fontSize) * useContext(CardScale);
  return (
    <Text
      maxFontSizeMultiplier={GROWTH[text.variant]}
      style={[{ fontSize, lineHeight: Math.round(fontSize * 1.2) }, style]}
      {...text}
    />
  );
}
