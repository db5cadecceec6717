import type { ReactNode, Ref } from 'react';
import { TextInput, type TextInputProps } from 'react-native';

import { createStyles } from '@/core/theme/createStyles';
import { useTheme } from '@/core/theme/ThemeProvider';
import { FONT_FAMILIES, MAXIMUM_FONT_SCALE } from '@/core/theme/tokens';

export interface AppTextInputProps extends TextInputProps {
  ref?: Ref<TextInput>;
  /** For phone numbers, e-mail addresses and amounts. */
  isLeftToRight?: boolean;
}

/** A bare input in the app's font and colours. Its container draws the border and the focus. */
export function AppTextInput({ isLeftToRight, style, ...props }: AppTextInputProps): ReactNode {
  const { colors, colorScheme } = useTheme();
  const styles = useStyles();
  return (
    <TextInput
      placeholderTextColor={colors.muted}
      cursorColor={colors.primary}
      keyboardAppearance={colorScheme}
      maxFontSizeMultiplier={MAXIMUM_FONT_SCALE}
      {...props}
      style={[styles.input, isLeftToRight && Boolean(props.value) && styles.leftToRight, style]}
    />
  );
}

const useStyles = createStyles(({ colors }) => ({
  input: {
    minWidth: 0,
    padding: 0,
    color: colors.text,
    fontFamily: FONT_FAMILIES.regular,
    fontSize: 15,
    // Unlike Text, TextInput does not mirror `textAlign` in a right-to-left layout.
    textAlign: 'right',
    writingDirection: 'rtl',
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  leftToRight: { writingDirection: 'ltr' },
}));
