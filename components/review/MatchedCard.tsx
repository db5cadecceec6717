import { memo, useCallback, type ReactNode } from 'react';

import { formatInlineAmount } from '@/core/i18n/format';
import { t } from '@/core/i18n/translate';
import { sumBy } from '@/domain/collections';
import { sumRemainingAmounts } from '@/domain/ledger/balances';
import type { Ledger } from '@/domain/ledger/ledger';
import type { BankLine } from '@/domain/ledger/records';
import { getLeftoverAmount, listLinkedSales } from '@/domain/review/results';
import { useLedgerSelector } from '@/hooks/useLedgerSelector';

import { Badge } from '../ui/Badge';
import { listMatchedLineActions } from './lineActions';
import { LineRow, SalesRow } from './PartyRows';
import { ReasonTags, TagRow } from './ReasonTags';
import { ReviewCard } from './ReviewCard';
import { getSalesSheet, type ReviewHandlers } from './reviewHandlers';

export const MatchedCard = memo(function MatchedCard({
  line,
  actions,
  showSheet,
}: ReviewHandlers & { line: BankLine }): ReactNode {
  const { match, sales, writeOffAmount, owedAmount, leftoverAmount } = useLedgerSelector(
    useCallback(
      (ledger: Ledger) => {
        const linkedSales = listLinkedSales(ledger, line.id);
        const paidSales = linkedSales.map(({ sale }) => sale);
        return {
          match: linkedSales[0]?.match,
          sales: paidSales,
          writeOffAmount: sumBy(linkedSales, (linkedSale) => linkedSale.writeOffAmount),
          owedAmount: sumRemainingAmounts(ledger, paidSales),
          leftoverAmount: getLeftoverAmount(ledger, line),
        };
      },
      [line],
    ),
  );

  return (
    <ReviewCard tone="success" actions={listMatchedLineActions(line, leftoverAmount > 0, actions)}>
      <SalesRow
        sales={sales}
        amount={sumBy(sales, (sale) => sale.amount)}
        onPress={() => showSheet(getSalesSheet(line, sales))}
      />
      <LineRow line={line} amount={line.amount} isShaded onPress={() => showSheet({ kind: 'line', line })} />
      {match && (
        <TagRow>
          <Badge tone="success" label={t('review.card.score', { score: match.score })} />
          <Badge
            tone="neutral"
            label={t(match.matchedBy === 'Auto' ? 'review.card.automatic' : 'review.card.manual')}
          />
          <ReasonTags reasons={match.reasons} line={line} sales={sales} />
          {writeOffAmount > 0 && (
            <Badge label={t('review.card.writeOff', { amount: formatInlineAmount(writeOffAmount) })} />
          )}
          {owedAmount > 0 && (
            <Badge
              tone="warning"
              label={t('review.card.stillOwed', { amount: formatInlineAmount(owedAmount) })}
            />
          )}
          {leftoverAmount > 0 && (
            <Badge
              tone="warning"
              label={t('review.card.leftover', { amount: formatInlineAmount(leftoverAmount) })}
            />
          )}
        </TagRow>
      )}
    </ReviewCard>
  );
});
