import { useRef, type ReactNode } from 'react';
import { StyleSheet, type TextInput } from 'react-native';

import { AmountInput } from '@/components/ui/AmountInput';
import { DateField } from '@/components/ui/DateField';
import { Field } from '@/components/ui/Field';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { Column, Row } from '@/components/ui/Stack';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { TextField } from '@/components/ui/TextField';
import { formatInlineAmount } from '@/core/i18n/format';
import { t } from '@/core/i18n/translate';
import { LIMITS } from '@/domain/ledger/limits';
import type { SaleFormErrors } from '@/domain/sales/saleForm';
import type { SaleForm } from '@/hooks/sales/useSaleForm';
import { useToday } from '@/hooks/useToday';

import { CustomerPicker } from './CustomerPicker';
import { METHOD_OPTIONS } from './methodOptions';

function describeAmountError(error: NonNullable<SaleFormErrors['amount']>): string {
  return error === 'below_payments'
    ? t('sales.form.belowPayments')
    : t(`common.amountErrors.${error}`, { maximum: formatInlineAmount(LIMITS.saleAmount) });
}

interface SaleFieldsProps {
  form: SaleForm;
  isNew: boolean;
}

/** The amount and the customer: all that a repeat customer's sale needs. */
export function SaleMainFields({ form, isNew }: SaleFieldsProps): ReactNode {
  const nameRef = useRef<TextInput>(null);
  const { values, errors, updateValues, markVisited } = form;
  return (
    <>
      <AmountInput
        label={t('common.fields.amount')}
        autoFocus={isNew}
        returnKeyType={values.customerId === null ? 'next' : 'done'}
        inputAccessoryViewButtonLabel={t(values.customerId === null ? 'sales.form.next' : 'common.done')}
        value={values.amount}
        error={errors.amount && describeAmountError(errors.amount)}
        onChangeText={(amount) => updateValues({ amount })}
        onBlur={() => markVisited('amount')}
        onSubmitEditing={() => nameRef.current?.focus()}
      />
      <CustomerPicker form={form} nameRef={nameRef} />
    </>
  );
}

export function SaleDetailFields({
  form: { values, errors, updateValues },
  isNew,
}: SaleFieldsProps): ReactNode {
  const noteRef = useRef<TextInput>(null);
  const today = useToday();
  return (
    <>
      <Field label={t('common.fields.method')}>
        <SegmentedControl
          label={t('common.fields.method')}
          options={METHOD_OPTIONS}
          value={values.method}
          onChange={(method) => updateValues({ method })}
        />
      </Field>
      {isNew && values.method !== 'Bank' && (
        <SwitchRow
          label={t('sales.form.paidNow')}
          description={t(values.isPaidNow ? 'sales.form.paidNowOn' : 'sales.form.paidNowOff')}
          isOn={values.isPaidNow}
          onChange={(isPaidNow) => updateValues({ isPaidNow })}
        />
      )}
      <Row style={styles.pair}>
        <Column isFlexible>
          <DateField
            label={t('common.fields.date')}
            value={values.date}
            // An imported sale can be dated after today.
            maximumDate={values.date > today ? values.date : today}
            onChange={(date) => updateValues({ date })}
          />
        </Column>
        <Column isFlexible>
          <TextField
            label={t('common.fields.reference')}
            placeholder={t('common.optional')}
            autoCorrect={false}
            autoCapitalize="none"
            returnKeyType="next"
            submitBehavior="submit"
            value={values.reference}
            error={errors.reference && t('sales.form.textTooLong')}
            onChangeText={(reference) => updateValues({ reference })}
            onSubmitEditing={() => noteRef.current?.focus()}
          />
        </Column>
      </Row>
      <TextField
        ref={noteRef}
        label={t('common.fields.note')}
        placeholder={t('common.optional')}
        multiline
        value={values.note}
        error={errors.note && t('sales.form.textTooLong')}
        onChangeText={(note) => updateValues({ note })}
        style={styles.note}
      />
    </>
  );
}

const styles = StyleSheet.create({
  pair: { alignItems: 'flex-start' },
  note: { minHeight: 72 },
});
