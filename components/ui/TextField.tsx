import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING, TOUCH_TARGET } from '@/core/theme/tokens';

import { AppTextInput, type AppTextInputProps } from './AppTextInput';
import { Field, useFieldBoxStyles, type FieldProps } from './Field';
import { Icon, type IconName } from './Icon';

export interface TextFieldProps extends AppTextInputProps, FieldProps {
  icon?: IconName;
  trailing?: ReactNode;
  /** In points: room for suggestions or a button between the field and the keyboard. */
  spaceBelow?: number;
}

export function TextField({
  label,
  hint,
  error,
  icon,
  trailing,
  spaceBelow,
  onFocus,
  onBlur,
  style,
  ...inputProps
}: TextFieldProps): ReactNode {
  const boxStyles = useFieldBoxStyles();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <Field label={label} hint={hint} error={error} isFocused={isFocused} spaceBelow={spaceBelow}>
      <View style={[boxStyles.box, isFocused && boxStyles.focused, Boolean(error) && boxStyles.invalid]}>
        {icon && <Icon name={icon} />}
        <AppTextInput
          aria-label={label}
          {...inputProps}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={[styles.input, inputProps.multiline && styles.multiline, style]}
        />
        {trailing}
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  input: { flex: 1, minHeight: TOUCH_TARGET },
  multiline: { minHeight: 168, paddingVertical: SPACING.md, lineHeight: 24, textAlignVertical: 'top' },
});
