import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { AppTextInput } from '@/components/ui/AppTextInput';
import { useFieldBoxStyles } from '@/components/ui/Field';
import { useVisibleWhileFocused } from '@/components/ui/FormScrollView';
import { t } from '@/core/i18n/translate';
import { SPACING } from '@/core/theme/tokens';
import { CODE_LENGTH, extractCode } from '@/domain/sync/identity';

/** Room for the notice that a wrong code shows below the digits. */
const ERROR_SPACE = 72;

interface CodeInputProps {
  code: string;
  isInvalid: boolean;
  onChange: (code: string) => void;
}

/** One box for each digit, under a single invisible input that takes typing, paste and autofill. */
export function CodeInput({ code, isInvalid, onChange }: CodeInputProps): ReactNode {
  const boxStyles = useFieldBoxStyles();
  const [isFocused, setIsFocused] = useState(false);
  const viewRef = useVisibleWhileFocused(isFocused, ERROR_SPACE);
  return (
    <View ref={viewRef}>
      <View aria-hidden style={styles.digits}>
        {Array.from({ length: CODE_LENGTH }, (_, index) => (
          <View
            key={index}
            style={[
              boxStyles.box,
              styles.digit,
              isFocused && index === code.length && [boxStyles.focused, styles.activeDigit],
              isInvalid && boxStyles.invalid,
            ]}
          >
            <AppText variant="title">{code[index]}</AppText>
          </View>
        ))}
      </View>
      <AppTextInput
        aria-label={t('account.signIn.codeField')}
        value={code}
        onChangeText={(text) => onChange(extractCode(text))}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        autoFocus
        autoComplete="one-time-code"
        inputMode="numeric"
        caretHidden
        isLeftToRight
        style={styles.input}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  // The layout is right to left, and a number reads left to right.
  digits: { flexDirection: 'row-reverse', gap: SPACING.sm },
  digit: { flex: 1, minHeight: 56, justifyContent: 'center', paddingHorizontal: 0 },
  activeDigit: { borderWidth: 2 },
  // iOS sends no touches to a view whose opacity is under 0.01, and a long press must offer paste.
  input: { ...StyleSheet.absoluteFill, opacity: 0.02, color: 'transparent' },
});
