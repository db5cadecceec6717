import { useLayoutEffect, useState, type ReactNode, type Ref } from 'react';
import { Platform, TextInput, type TextInputProps } from 'react-native';

import { t } from '@/core/i18n/translate';
import { createStyles } from '@/core/theme/createStyles';
import { useTheme } from '@/core/theme/ThemeProvider';
import { FONT_FAMILIES, MAXIMUM_FONT_SCALE } from '@/core/theme/tokens';

export interface AppTextInputProps extends TextInputProps {
  ref?: Ref<TextInput>;
  /** For phone numbers, e-mail addresses and amounts. */
  isLeftToRight?: boolean;
}

/** A bare input in the app's font and colours. Its container draws the border and the focus. */
export function AppTextInput({
  isLeftToRight,
  style,
  value,
  onChangeText,
  ...props
}: AppTextInputProps): ReactNode {
  const { colors, colorScheme } = useTheme();
  const styles = useStyles();
  // In a sheet, `value` arrives one commit after the keystroke. With the old value, TextInput would
  // write the old text back to the native view, which moves the caret and breaks the word being composed.
  const [typedText, setTypedText] = useState<string | null>(null);
  useLayoutEffect(() => {
    // eslint-disable-next-line react-hooks/set-state-in-effect -- It must join the sheet's own second commit.
    if (typedText !== null) setTypedText(null);
  }, [typedText]);

  return (
    <TextInput
      placeholderTextColor={colors.muted}
      cursorColor={colors.primary}
      keyboardAppearance={colorScheme}
      // An iOS number pad has no return key, and the button above it is in English unless it has a label.
      inputAccessoryViewButtonLabel={t('common.done')}
      maxFontSizeMultiplier={MAXIMUM_FONT_SCALE}
      {...props}
      value={typedText ?? value}
      onChangeText={(text) => {
        setTypedText(text);
        onChangeText?.(text);
      }}
      style={[styles.input, isLeftToRight && Boolean(value) && styles.leftToRight, style]}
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
    // Android's padding makes this font's line 1.73 em tall, more than the amount field's frame.
    includeFontPadding: false,
    // Unlike Text, TextInput does not mirror `textAlign` in a right-to-left layout.
    textAlign: 'right',
    writingDirection: 'rtl',
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  // Android ignores `writingDirection`: text without a letter, such as `150.`, takes the view's direction.
  leftToRight: Platform.OS === 'android' ? { direction: 'ltr' } : { writingDirection: 'ltr' },
}));
