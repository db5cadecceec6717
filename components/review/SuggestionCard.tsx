import { memo, useCallback, type ReactNode } from 'react';

import { t } from '@/core/i18n/translate';
import { getUnallocatedAmount, sumRemainingAmounts } from '@/domain/ledger/balances';
import type { Ledger } from '@/domain/ledger/ledger';
import { isStrongSuggestion } from '@/domain/matching/reasons';
import type { Suggestion } from '@/domain/review/suggestions';
import { useLedgerSelector } from '@/hooks/useLedgerSelector';

import { Badge } from '../ui/Badge';
import { listSuggestionActions } from './lineActions';
import { LineRow, SalesRow } from './PartyRows';
import { ReasonTags, TagRow } from './ReasonTags';
import { ReviewCard } from './ReviewCard';
import { getSalesSheet, type ReviewHandlers } from './reviewHandlers';

export const SuggestionCard = memo(function SuggestionCard({
  suggestion,
  actions,
  showSheet,
}: ReviewHandlers & { suggestion: Suggestion }): ReactNode {
  const { line, sales, matches } = suggestion;
  const [{ score, reasons }] = matches;
  const { debtAmount, transferAmount } = useLedgerSelector(
    useCallback(
      (ledger: Ledger) => ({
        debtAmount: sumRemainingAmounts(ledger, sales),
        transferAmount: getUnallocatedAmount(ledger, line.id),
      }),
      [line, sales],
    ),
  );

  return (
    <ReviewCard tone="warning" actions={listSuggestionActions(suggestion, actions)}>
      <SalesRow sales={sales} amount={debtAmount} onPress={() => showSheet(getSalesSheet(line, sales))} />
      <LineRow
        line={line}
        amount={transferAmount}
        isShaded
        onPress={() => showSheet({ kind: 'line', line })}
      />
      <TagRow>
        {matches.every(isStrongSuggestion) ? (
          <Badge tone="success" label={t('review.card.strongScore', { score })} />
        ) : (
          <Badge tone="warning" label={t('review.card.score', { score })} />
        )}
        <ReasonTags
          reasons={reasons}
          line={line}
          sales={sales}
          differenceAmount={Math.abs(debtAmount - transferAmount)}
        />
      </TagRow>
    </ReviewCard>
  );
});
