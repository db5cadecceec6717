import type { ReactNode } from 'react';
import { StyleSheet, Text, type TextProps } from 'react-native';

import { useTheme } from '@/core/theme/ThemeProvider';
import {
  FONT_FAMILIES,
  getForegroundColor,
  MAXIMUM_FONT_SCALE,
  TYPOGRAPHY,
  type ForegroundColor,
  type TextVariant,
} from '@/core/theme/tokens';

export interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: ForegroundColor;
  weight?: keyof typeof FONT_FAMILIES;
  isCentered?: boolean;
}

/** The only component that renders text, so that every text has the font and reads right to left. */
export function AppText({
  variant = 'body',
  color = 'text',
  weight,
  isCentered,
  style,
  ...props
}: AppTextProps): ReactNode {
  const theme = useTheme();
  return (
    <Text
      maxFontSizeMultiplier={MAXIMUM_FONT_SCALE}
      {...props}
      style={[
        styles.text,
        variantStyles[variant],
        { color: getForegroundColor(theme, color) },
        weight && { fontFamily: FONT_FAMILIES[weight] },
        isCentered && styles.centered,
        style,
      ]}
    />
  );
}

const variantStyles = StyleSheet.create({ ...TYPOGRAPHY });

const styles = StyleSheet.create({
  text: { writingDirection: 'rtl' },
  centered: { textAlign: 'center' },
});
