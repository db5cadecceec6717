import { useRef, useState, type ReactNode } from 'react';
import { Pressable, View, type TextInput } from 'react-native';

import { t } from '@/core/i18n/translate';
import { createStyles } from '@/core/theme/createStyles';
import { RADII, SPACING, TYPOGRAPHY } from '@/core/theme/tokens';

import { AppText } from './AppText';
import { AppTextInput, type AppTextInputProps } from './AppTextInput';
import { Field, useFieldBoxStyles, type FieldProps } from './Field';
import { Row } from './Stack';

/** Room for the largest amount with its separators: `1,000,000.00`. */
const MAXIMUM_LENGTH = 12;
const PLACEHOLDER = '0.00';

interface AmountInputProps extends Omit<AppTextInputProps, 'ref' | 'style' | 'onFocus'>, FieldProps {
  label: string;
  value: string;
}

/** The large amount field at the top of a form. Parse its text with `parseAmountInput`. */
export function AmountInput({ label, hint, error, onBlur, ...inputProps }: AmountInputProps): ReactNode {
  const styles = useStyles();
  const boxStyles = useFieldBoxStyles();
  const inputRef = useRef<TextInput>(null);
  const [isFocused, setIsFocused] = useState(false);
  return (
    <Field hint={hint} error={error} isFocused={isFocused}>
      <Pressable
        accessible={false}
        tabIndex={-1}
        onPress={() => inputRef.current?.focus()}
        style={[styles.box, isFocused && boxStyles.focused, Boolean(error) && boxStyles.invalid]}
      >
        <AppText variant="caption" color="muted" aria-hidden>
          {label}
        </AppText>
        <Row gap="xs">
          {/* The hidden copy of the text sizes the input, which keeps the currency sign beside the digits. */}
          <View style={styles.inputFrame}>
            <AppText variant="hero" numberOfLines={1} aria-hidden style={styles.sizer}>
              {inputProps.value || PLACEHOLDER}
            </AppText>
            <AppTextInput
              ref={inputRef}
              aria-label={label}
              isLeftToRight
              inputMode="decimal"
              placeholder={PLACEHOLDER}
              maxLength={MAXIMUM_LENGTH}
              {...inputProps}
              onFocus={() => setIsFocused(true)}
              onBlur={(event) => {
                setIsFocused(false);
                onBlur?.(event);
              }}
              style={styles.input}
            />
          </View>
          <AppText variant="hero" color={inputProps.value ? 'text' : 'muted'} aria-hidden>
            {t('common.currencySign')}
          </AppText>
        </Row>
      </Pressable>
    </Field>
  );
}

const useStyles = createStyles(({ colors }) => ({
  box: {
    alignItems: 'center',
    padding: SPACING.md,
    borderRadius: RADII.card,
    borderWidth: 2,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  inputFrame: { flexShrink: 1 },
  sizer: { opacity: 0, paddingHorizontal: SPACING.xs },
  input: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    // Wider than its frame, so that a new digit does not scroll the text before the frame has grown.
    start: -SPACING.xl,
    end: -SPACING.xl,
    fontFamily: TYPOGRAPHY.hero.fontFamily,
    fontSize: TYPOGRAPHY.hero.fontSize,
    textAlign: 'center',
  },
}));
