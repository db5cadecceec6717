import type { ReactNode } from 'react';
import { Platform, StyleSheet, Text, type TextProps } from 'react-native';

import { useForegroundStyles } from '@/core/theme/colorStyles';
import {
  FONT_FAMILIES,
  MAXIMUM_FONT_SCALE,
  TYPOGRAPHY,
  type ForegroundColor,
  type TextVariant,
} from '@/core/theme/tokens';

/** Android ignores `writingDirection` and takes the direction from the first letter outside an isolate. */
const RIGHT_TO_LEFT_MARK = '\u200f';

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
  children,
  ...props
}: AppTextProps): ReactNode {
  const foregroundStyles = useForegroundStyles();
  return (
    <Text
      maxFontSizeMultiplier={MAXIMUM_FONT_SCALE}
      {...props}
      style={[
        styles.text,
        variantStyles[variant],
        foregroundStyles[color],
        weight && weightStyles[weight],
        isCentered && styles.centered,
        style,
        props.adjustsFontSizeToFit && Platform.OS === 'ios' && styles.shrinkable,
      ]}
    >
      {Platform.OS === 'android' ? (
        <>
          {RIGHT_TO_LEFT_MARK}
          {children}
        </>
      ) : (
        children
      )}
    </Text>
  );
}

const variantStyles = StyleSheet.create({ ...TYPOGRAPHY });

const weightStyles = StyleSheet.create({
  regular: { fontFamily: FONT_FAMILIES.regular },
  semibold: { fontFamily: FONT_FAMILIES.semibold },
  bold: { fontFamily: FONT_FAMILIES.bold },
});

const styles = StyleSheet.create({
  text: { writingDirection: 'rtl' },
  // iOS shrinks the font but not a fixed line, so a frame rounded under `lineHeight` yields 4-point text.
  shrinkable: { lineHeight: undefined },
  centered: { textAlign: 'center' },
});
