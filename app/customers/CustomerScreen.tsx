import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import { useCallback, type ReactNode } from 'react';

import { AccountList } from '@/components/customers/AccountList';
import { BalanceCard } from '@/components/customers/BalanceCard';
import { CustomerActions } from '@/components/customers/CustomerActions';
import { CustomerMenu } from '@/components/customers/CustomerMenu';
import { describePhone } from '@/components/customers/describePhone';
import { WaitingTransferNotice } from '@/components/customers/WaitingTransferNotice';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { t } from '@/core/i18n/translate';
import type { RootStackParamList } from '@/core/routes';
import { getCustomerSummary } from '@/domain/customers/customerSummaries';
import type { Ledger } from '@/domain/ledger/ledger';
import { useCustomerAccount } from '@/hooks/statement/useCustomerAccount';
import { useLedgerSelector } from '@/hooks/useLedgerSelector';

/** The header may cut off a longer name, so the card repeats it in full. */
const HEADER_NAME_LENGTH = 18;

export function CustomerScreen({
  navigation,
  route,
}: NativeStackScreenProps<RootStackParamList, 'Customer'>): ReactNode {
  const { customerId } = route.params;
  const summary = useLedgerSelector(
    useCallback((ledger: Ledger) => getCustomerSummary(ledger, customerId), [customerId]),
  );
  const { account, setPeriod } = useCustomerAccount(customerId);

  if (!summary) {
    return (
      <Screen title={t('statement.title')}>
        <EmptyState
          icon="person-outline"
          tone="neutral"
          title={t('customers.detail.missingTitle')}
          message={t('customers.detail.missing')}
        >
          <Button
            label={t('customers.empty.showAll')}
            variant="outlined"
            onPress={() => navigation.popTo('Tabs', { screen: 'Customers' })}
          />
        </EmptyState>
      </Screen>
    );
  }

  const { customer } = summary;
  return (
    <Screen
      title={customer.name}
      subtitle={describePhone(customer)}
      actions={<CustomerMenu summary={summary} />}
      hasList
    >
      <AccountList account={account} onChangePeriod={setPeriod}>
        <WaitingTransferNotice customerId={customer.id} />
        <BalanceCard summary={summary} showsName={customer.name.length > HEADER_NAME_LENGTH}>
          <CustomerActions summary={summary} statement={account?.statement} />
        </BalanceCard>
      </AccountList>
    </Screen>
  );
}
