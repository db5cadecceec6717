import type { ReactNode } from 'react';

import { AppText } from '@/components/ui/AppText';
import { RowGroup } from '@/components/ui/Card';
import type { IconName } from '@/components/ui/Icon';
import { IconTile } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/ListRow';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { useAccountIdentity } from '@/core/auth/AuthProvider';
import { t, type TranslationKey } from '@/core/i18n/translate';
import { listCustomers } from '@/domain/ledger/customerIdentity';
import type { Ledger } from '@/domain/ledger/ledger';
import { formatIdentity } from '@/domain/sync/identity';
import { formatCount } from '@/domain/text';
import { useLedgerSelector } from '@/hooks/useLedgerSelector';

function listRecordCounts(ledger: Ledger): { titleKey: TranslationKey; icon: IconName; count: number }[] {
  return [
    { titleKey: 'account.deletion.sales', icon: 'receipt-outline', count: ledger.sales.list().length },
    { titleKey: 'account.deletion.customers', icon: 'people-outline', count: listCustomers(ledger).length },
    {
      titleKey: 'account.deletion.transfers',
      icon: 'business-outline',
      count: ledger.bankLines.list().length,
    },
  ];
}

/** What "delete my data" removes. */
export function DeletionSummary(): ReactNode {
  const identity = useAccountIdentity();
  const recordCounts = useLedgerSelector(listRecordCounts);
  return (
    <>
      <SectionTitle title={t('account.deletion.listTitle')} />
      <RowGroup>
        {recordCounts.map(({ titleKey, icon, count }) => (
          <ListRow
            key={titleKey}
            title={t(titleKey)}
            leading={<IconTile icon={icon} tone="neutral" />}
            trailing={<AppText variant="heading">{formatCount(count)}</AppText>}
          />
        ))}
        {identity !== null && (
          <ListRow
            title={t('account.deletion.accountRow')}
            subtitle={formatIdentity(identity)}
            leading={<IconTile icon="cloud-outline" tone="neutral" />}
          />
        )}
      </RowGroup>
    </>
  );
}
