import { useCallback, useRef, useState, type ReactNode } from 'react';
import type { TextInput } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { PhoneField } from '@/components/ui/PhoneField';
import { Sheet } from '@/components/ui/Sheet';
import { TextField } from '@/components/ui/TextField';
import { t } from '@/core/i18n/translate';
import { updateCustomer } from '@/domain/customers/customerActions';
import { toCustomerFormValues, validateCustomerForm } from '@/domain/customers/customerForm';
import type { Ledger } from '@/domain/ledger/ledger';
import type { Customer } from '@/domain/ledger/records';
import { useMergeCustomers } from '@/hooks/customers/useMergeCustomers';
import { useCommit } from '@/hooks/useCommit';
import { useConfirmDiscard } from '@/hooks/useDiscardGuard';
import { useLedgerSelector } from '@/hooks/useLedgerSelector';

/** A shorter text in the focused field is still being typed, so it is no error yet. */
const LOCAL_PHONE_LENGTH = 10;

interface EditCustomerSheetProps {
  customer: Customer;
  focusesPhone?: boolean;
  onClose: () => void;
}

export function EditCustomerSheet({ customer, focusesPhone, onClose }: EditCustomerSheetProps): ReactNode {
  const commit = useCommit();
  const confirmDiscard = useConfirmDiscard();
  const mergeCustomers = useMergeCustomers();
  const phoneRef = useRef<TextInput>(null);
  const [initialValues] = useState(() => toCustomerFormValues(customer));
  const [values, setValues] = useState(initialValues);
  const [isPhoneFocused, setIsPhoneFocused] = useState(false);
  const { details, nameError, isPhoneInvalid, duplicate } = useLedgerSelector(
    useCallback((ledger: Ledger) => validateCustomerForm(ledger, customer, values), [customer, values]),
  );
  const isTypingPhone = isPhoneFocused && values.phone.length < LOCAL_PHONE_LENGTH;

  async function saveCustomer(): Promise<void> {
    if (!details) return;
    const options = { message: t('customers.edit.saved') };
    if (await commit((ledger) => updateCustomer(ledger, customer.id, details), options)) onClose();
  }

  async function mergeInto(survivor: Customer): Promise<void> {
    if (await mergeCustomers(customer, survivor)) onClose();
  }

  async function requestClose(): Promise<void> {
    const isChanged = values.name !== initialValues.name || values.phone !== initialValues.phone;
    if (!isChanged || (await confirmDiscard())) onClose();
  }

  return (
    <Sheet
      title={t('customers.edit.title')}
      onClose={requestClose}
      footer={<Button label={t('common.save')} isDisabled={!details} onPress={saveCustomer} />}
    >
      <TextField
        label={t('common.fields.customerName')}
        icon="person-outline"
        value={values.name}
        onChangeText={(name) => setValues({ ...values, name })}
        error={nameError && t(`customers.name.errors.${nameError}`)}
        autoCorrect={false}
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => phoneRef.current?.focus()}
      />
      <PhoneField
        ref={phoneRef}
        value={values.phone}
        onChangeText={(phone) => setValues({ ...values, phone })}
        error={isPhoneInvalid && !isTypingPhone ? t('customers.phone.invalid') : null}
        autoFocus={focusesPhone}
        onFocus={() => setIsPhoneFocused(true)}
        onBlur={() => setIsPhoneFocused(false)}
      />
      {duplicate && (
        <Notice tone="warning" message={t('customers.edit.duplicate')}>
          <Button
            label={t('customers.merge.mergeDuplicate')}
            icon="git-merge-outline"
            variant="outlined"
            isCompact
            onPress={() => mergeInto(duplicate)}
          />
        </Notice>
      )}
    </Sheet>
  );
}
