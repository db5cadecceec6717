import { useCallback, type ReactNode } from 'react';
import { FlatList } from 'react-native';

import { RowGroup, RowGroupItem } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { IconButton } from '@/components/ui/IconButton';
import { IconTile } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/ListRow';
import { LIST_PROPS } from '@/components/ui/Screen';
import { Sheet } from '@/components/ui/Sheet';
import { t } from '@/core/i18n/translate';
import type { Ledger } from '@/domain/ledger/ledger';
import type { PayerAlias } from '@/domain/ledger/records';
import { formatPayerAlias, listCustomerAliases } from '@/domain/matching/linePayer';
import { removePayerAlias } from '@/domain/review/payerAliases';
import { useCommit } from '@/hooks/useCommit';
import { useLedgerSelector } from '@/hooks/useLedgerSelector';

/** A longer list gets a full-height sheet and is virtualized. */
const SHORT_LIST_LENGTH = 8;

/** Two phones can each learn the same payer. */
function listDistinctAliases(ledger: Ledger, customerId: string): PayerAlias[] {
  return [
    ...new Map(
      listCustomerAliases(ledger, customerId).map((alias) => [alias.normalizedPayer, alias]),
    ).values(),
  ];
}

/** The payers that matching has learned for a customer, each with a button that removes it. */
export function PayersSheet({ customerId, onClose }: { customerId: string; onClose: () => void }): ReactNode {
  const commit = useCommit();
  const aliases = useLedgerSelector(
    useCallback((ledger: Ledger) => listDistinctAliases(ledger, customerId), [customerId]),
  );

  const isLongList = aliases.length > SHORT_LIST_LENGTH;

  function removeAlias({ id }: PayerAlias): Promise<unknown> {
    return commit((ledger) => removePayerAlias(ledger, id), {
      message: t('customers.payers.removed'),
      canUndo: true,
    });
  }

  function renderAlias(alias: PayerAlias): ReactNode {
    const name = formatPayerAlias(alias);
    return (
      <ListRow
        key={alias.id}
        title={name}
        leading={<IconTile icon="business-outline" />}
        trailing={
          <IconButton
            icon="trash-outline"
            color="danger"
            size={20}
            label={t('customers.payers.remove', { name })}
            onPress={() => removeAlias(alias)}
          />
        }
      />
    );
  }

  if (aliases.length === 0) {
    return (
      <Sheet title={t('customers.payers.title')} onClose={onClose}>
        <EmptyState
          icon="people-outline"
          title={t('customers.payers.emptyTitle')}
          message={t('customers.payers.empty')}
        />
      </Sheet>
    );
  }

  return (
    <Sheet
      title={t('customers.payers.title')}
      subtitle={t('customers.payers.subtitle')}
      onClose={onClose}
      hasList={isLongList}
    >
      {isLongList ? (
        <FlatList
          {...LIST_PROPS}
          contentContainerStyle={undefined}
          data={aliases}
          keyExtractor={({ id }) => id}
          renderItem={({ item, index }) => (
            <RowGroupItem isFirst={index === 0} isLast={index === aliases.length - 1}>
              {renderAlias(item)}
            </RowGroupItem>
          )}
        />
      ) : (
        <RowGroup>{aliases.map(renderAlias)}</RowGroup>
      )}
    </Sheet>
  );
}
