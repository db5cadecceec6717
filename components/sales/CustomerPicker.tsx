import { useCallback, useDeferredValue, useState, type ReactNode, type Ref } from 'react';
import type { TextInput } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Avatar } from '@/components/ui/Avatar';
import { RowGroup } from '@/components/ui/Card';
import { Field } from '@/components/ui/Field';
import { IconTile } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/ListRow';
import { PhoneField } from '@/components/ui/PhoneField';
import { Column } from '@/components/ui/Stack';
import { TextField } from '@/components/ui/TextField';
import { formatInlineAmount, joinCaption } from '@/core/i18n/format';
import { t, type TranslationKey } from '@/core/i18n/translate';
import { searchCustomers } from '@/domain/customers/customerSearch';
import { getCustomerBalance } from '@/domain/ledger/balances';
import { getCustomer } from '@/domain/ledger/customerIdentity';
import { formatPhone, parsePhone } from '@/domain/phones';
import type { SaleFormErrors } from '@/domain/sales/saleForm';
import { isolateLeftToRight, isolateUserText } from '@/domain/text';
import type { SaleForm } from '@/hooks/sales/useSaleForm';
import { useLedgerSelector } from '@/hooks/useLedgerSelector';

const SUGGESTION_COUNT = 4;
/** About three suggestions. */
const SUGGESTION_SPACE = 200;

const ERROR_KEYS: Record<NonNullable<SaleFormErrors['name' | 'phone']>, TranslationKey> = {
  empty: 'customers.name.errors.empty',
  too_long: 'customers.name.errors.too_long',
  ambiguous: 'sales.customer.errors.ambiguous',
  duplicate: 'sales.customer.errors.duplicate',
  invalid: 'customers.phone.invalid',
  not_distinct: 'sales.customer.errors.not_distinct',
};

/** An unfinished number disables Save, so its hint says why before it becomes an error. */
function getPhoneHint(text: string): string | undefined {
  const phone = parsePhone(text);
  if (phone.ok) return undefined;
  return t(phone.error === 'empty' ? 'sales.customer.phoneHint' : 'customers.phone.invalid');
}

interface CustomerOptionProps {
  customerId: string;
  isPicked?: boolean;
  onPress: () => void;
}

function CustomerOption({ customerId, isPicked, onPress }: CustomerOptionProps): ReactNode {
  const { customer, balance } = useLedgerSelector(
    useCallback(
      (ledger) => ({
        customer: getCustomer(ledger, customerId),
        balance: getCustomerBalance(ledger, customerId),
      }),
      [customerId],
    ),
  );
  const name = customer?.name ?? t('common.unknownCustomer');
  const caption = joinCaption(
    balance > 0 && t('sales.customer.owes', { amount: formatInlineAmount(balance) }),
    customer?.phone && isolateLeftToRight(formatPhone(customer.phone).replaceAll(' ', '\u00a0')),
  );
  return (
    <ListRow
      title={name}
      subtitle={caption || undefined}
      leading={<Avatar name={name} />}
      trailing={
        isPicked && (
          <AppText weight="semibold" color="primary">
            {t('sales.customer.change')}
          </AppText>
        )
      }
      onPress={onPress}
    />
  );
}

/** A picked customer, or a name field with suggestions and, for a new customer, a phone field. */
export function CustomerPicker({ form, nameRef }: { form: SaleForm; nameRef: Ref<TextInput> }): ReactNode {
  const { values, errors, customer, updateValues, markVisited } = form;
  const [isChanging, setIsChanging] = useState(false);
  // The first search sorts every customer, so the keystroke paints before the suggestions.
  const name = useDeferredValue(values.name.trim());
  const query = values.customerId === null && !values.isNewCustomer ? name : '';
  const suggestions = useLedgerSelector(
    useCallback(
      (ledger) => (query ? searchCustomers(ledger, query).slice(0, SUGGESTION_COUNT) : []),
      [query],
    ),
  );

  if (values.customerId !== null) {
    return (
      <Field label={t('sales.customer.label')}>
        <RowGroup>
          <CustomerOption
            customerId={values.customerId}
            isPicked
            onPress={() => {
              setIsChanging(true);
              updateValues({ customerId: null });
            }}
          />
        </RowGroup>
      </Field>
    );
  }

  const hasSuggestions = suggestions.length > 0;
  const isUnlisted = name !== '' && !hasSuggestions;
  const newCustomerHint = customer && isUnlisted ? t('sales.customer.isNew') : undefined;
  return (
    <Column gap="sm">
      <TextField
        ref={nameRef}
        label={t('sales.customer.label')}
        placeholder={t('sales.customer.placeholder')}
        icon="person-outline"
        spaceBelow={SUGGESTION_SPACE}
        autoFocus={isChanging}
        autoCorrect={false}
        autoCapitalize="words"
        returnKeyType="done"
        value={values.name}
        hint={customer?.kind === 'existing' ? t('sales.customer.isExisting') : newCustomerHint}
        error={errors.name && t(ERROR_KEYS[errors.name])}
        onChangeText={(text) => updateValues({ name: text, isNewCustomer: false })}
        onBlur={() => markVisited('name')}
      />
      {hasSuggestions && (
        <RowGroup>
          {suggestions.map(({ id }) => (
            <CustomerOption key={id} customerId={id} onPress={() => updateValues({ customerId: id })} />
          ))}
          <ListRow
            title={t('sales.customer.create', { name: isolateUserText(name) })}
            titleColor="primary"
            leading={<IconTile icon="person-add-outline" size={40} />}
            onPress={() => updateValues({ isNewCustomer: true })}
          />
        </RowGroup>
      )}
      {(isUnlisted || values.phone !== '') && (
        <PhoneField
          value={values.phone}
          hint={getPhoneHint(values.phone)}
          error={errors.phone && t(ERROR_KEYS[errors.phone])}
          onChangeText={(phone) => updateValues({ phone })}
          onBlur={() => markVisited('phone')}
        />
      )}
    </Column>
  );
}
