import { memo, useCallback, useMemo, type ReactNode } from 'react';

import { formatInlineAmount, joinCaption } from '@/core/i18n/format';
import { t } from '@/core/i18n/translate';
import { getRemainingAmount } from '@/domain/ledger/balances';
import type { Ledger } from '@/domain/ledger/ledger';
import type { BankLine, Sale } from '@/domain/ledger/records';
import { isolateUserText } from '@/domain/text';
import { usePartyName } from '@/hooks/review/usePartyNames';
import { useLedgerSelector } from '@/hooks/useLedgerSelector';

import { createLinkAction, listUnmatchedLineActions } from './lineActions';
import { LineRow, SalesRow } from './PartyRows';
import { ReviewCard } from './ReviewCard';
import type { ReviewHandlers } from './reviewHandlers';

export const UnmatchedSaleCard = memo(function UnmatchedSaleCard({
  sale,
  actions,
  showSheet,
}: ReviewHandlers & { sale: Sale }): ReactNode {
  const sales = useMemo(() => [sale], [sale]);
  const remainingAmount = useLedgerSelector(
    useCallback((ledger: Ledger) => getRemainingAmount(ledger, sale.id), [sale]),
  );
  return (
    <ReviewCard
      tone="info"
      actions={[
        createLinkAction(() => actions.openLink({ kind: 'sale', id: sale.id })),
        { label: t('review.actions.classify'), onPress: () => showSheet({ kind: 'classify', sale }) },
      ]}
    >
      <SalesRow
        sales={sales}
        amount={remainingAmount}
        onPress={() => showSheet({ kind: 'sale', sale })}
        note={joinCaption(
          remainingAmount < sale.amount &&
            t('review.card.partlyPaid', { amount: formatInlineAmount(sale.amount) }),
          sale.reference && t('review.reference', { reference: isolateUserText(sale.reference) }),
          sale.note && isolateUserText(sale.note),
        )}
      />
    </ReviewCard>
  );
});

/** An Unmatched or Ignored line. */
export const UnmatchedLineCard = memo(function UnmatchedLineCard({
  line,
  actions,
  showSheet,
}: ReviewHandlers & { line: BankLine }): ReactNode {
  const payerName = usePartyName(line);
  return (
    <ReviewCard tone={line.ignored ? 'neutral' : 'danger'} actions={listUnmatchedLineActions(line, actions)}>
      <LineRow
        line={line}
        amount={line.amount}
        onPress={() => showSheet({ kind: 'line', line })}
        note={payerName === line.payerText ? undefined : isolateUserText(line.payerText)}
      />
    </ReviewCard>
  );
});
