import type { ReactNode } from 'react';

import { t } from '@/core/i18n/translate';
import {
  canSwitchPhonePrefix,
  formatPhone,
  getPhonePrefix,
  parsePhone,
  setPhonePrefix,
  type PhonePrefix,
} from '@/domain/phones';
import { isolateLeftToRight } from '@/domain/text';

import { Field } from './Field';
import { SegmentedControl } from './SegmentedControl';
import { Column } from './Stack';
import { TextField, type TextFieldProps } from './TextField';

const PREFIXES: PhonePrefix[] = ['+970', '+972'];
const PREFIX_OPTIONS = PREFIXES.map((prefix) => ({ value: prefix, label: isolateLeftToRight(prefix) }));

interface PhoneFieldProps extends TextFieldProps {
  value: string;
  /** The prefix switch also calls it, with the number rewritten, so `parsePhone(value)` is the result. */
  onChangeText: (text: string) => void;
}

/** A phone number, with the +970 and +972 switch once it is valid under both. */
export function PhoneField(props: PhoneFieldProps): ReactNode {
  const phone = parsePhone(props.value);
  return (
    <Column gap="sm">
      <TextField
        label={t('common.fields.phone')}
        placeholder={isolateLeftToRight(t('customers.phone.placeholder'))}
        icon="call-outline"
        keyboardType="phone-pad"
        autoComplete="off"
        isLeftToRight
        {...props}
      />
      {phone.ok && canSwitchPhonePrefix(phone.value) && (
        <Field hint={t('customers.phone.prefixHint')}>
          <SegmentedControl
            label={t('customers.phone.prefix')}
            options={PREFIX_OPTIONS}
            value={getPhonePrefix(phone.value)}
            onChange={(prefix) => props.onChangeText(formatPhone(setPhonePrefix(phone.value, prefix)))}
          />
        </Field>
      )}
    </Column>
  );
}
