import { useCallback, type ReactNode } from 'react';

import { t } from '@/core/i18n/translate';
import { getBankLineStatus, getRemainingAmount } from '@/domain/ledger/balances';
import type { Ledger } from '@/domain/ledger/ledger';
import type { Agorot, BankLine, Sale } from '@/domain/ledger/records';
import { getLeftoverAmount, listLinkedSales } from '@/domain/review/results';
import { getPendingSuggestion } from '@/domain/review/suggestions';
import { usePartyName } from '@/hooks/review/usePartyNames';
import { useLedgerSelector } from '@/hooks/useLedgerSelector';
import { useToday } from '@/hooks/useToday';

import { AmountText } from '../ui/AmountText';
import { AppText } from '../ui/AppText';
import { Card, RowGroup } from '../ui/Card';
import { IconButton } from '../ui/IconButton';
import { ListRow } from '../ui/ListRow';
import { SectionTitle } from '../ui/SectionTitle';
import { Sheet } from '../ui/Sheet';
import { Column, Row } from '../ui/Stack';
import { listMatchedLineActions, listSuggestionActions, listUnmatchedLineActions } from './lineActions';
import { formatRecordCaption } from './recordTexts';
import { ActionRow, type CardAction } from './ReviewCard';
import type { ReviewHandlers } from './reviewHandlers';

interface SaleItemProps {
  sale: Sale;
  amount: Agorot;
  onUnlink?: () => unknown;
}

function SaleItem({ sale, amount, onUnlink }: SaleItemProps): ReactNode {
  const today = useToday();
  const name = usePartyName(sale);
  return (
    <ListRow
      title={name}
      subtitle={formatRecordCaption(sale, today)}
      trailing={
        <Row gap="xs">
          <AmountText amount={amount} />
          {onUnlink && (
            <IconButton
              icon="unlink-outline"
              size={20}
              color="danger"
              label={t('review.actions.unlinkSale', { name })}
              onPress={onUnlink}
            />
          )}
        </Row>
      }
    />
  );
}

/** The whole description of a bank line, the sales that it pays, and what can be done with it. */
export function LineSheet({ line, actions, showSheet }: ReviewHandlers & { line: BankLine }): ReactNode {
  const today = useToday();
  const payerName = usePartyName(line);
  const { status, leftoverAmount, linkedSales, suggestion, suggestedSales } = useLedgerSelector(
    useCallback(
      (ledger: Ledger) => {
        const pendingSuggestion = getPendingSuggestion(ledger, line.id);
        return {
          status: getBankLineStatus(ledger, line),
          leftoverAmount: getLeftoverAmount(ledger, line),
          linkedSales: listLinkedSales(ledger, line.id),
          suggestion: pendingSuggestion,
          suggestedSales: (pendingSuggestion?.sales ?? []).map((sale) => ({
            sale,
            amount: getRemainingAmount(ledger, sale.id),
          })),
        };
      },
      [line],
    ),
  );

  function closeAndRun(action: () => unknown): unknown {
    showSheet(null);
    return action();
  }

  function listActions(): CardAction[] {
    if (suggestion) return listSuggestionActions(suggestion, actions);
    if (status === 'Matched') return listMatchedLineActions(line, leftoverAmount > 0, actions);
    return listUnmatchedLineActions(line, actions);
  }

  return (
    <Sheet
      title={t('review.line.title')}
      subtitle={formatRecordCaption(line, today)}
      onClose={() => showSheet(null)}
      footer={<ActionRow actions={listActions()} onSelect={({ onPress }) => closeAndRun(onPress)} />}
    >
      <Card>
        <Column gap="xs">
          <Row>
            <Column isFlexible>
              <AppText variant="rowTitle" numberOfLines={3}>
                {payerName}
              </AppText>
            </Column>
            <AmountText amount={line.amount} variant="figure" color="success" />
          </Row>
          <AppText variant="caption" color="muted">
            {t('review.line.description')}
          </AppText>
          <AppText selectable>{line.payerText || t('review.line.noDescription')}</AppText>
        </Column>
      </Card>

      {linkedSales.length > 0 && (
        <>
          <SectionTitle title={t('review.line.linkedSales')} />
          <RowGroup>
            {linkedSales.map(({ sale, match, allocatedAmount }) => (
              <SaleItem
                key={sale.id}
                sale={sale}
                amount={allocatedAmount}
                onUnlink={
                  linkedSales.length > 1 ? () => closeAndRun(() => actions.unlinkMatch(match.id)) : undefined
                }
              />
            ))}
          </RowGroup>
        </>
      )}
      {suggestedSales.length > 0 && (
        <>
          <SectionTitle title={t('review.line.suggestedSales')} />
          <RowGroup>
            {suggestedSales.map(({ sale, amount }) => (
              <SaleItem key={sale.id} sale={sale} amount={amount} />
            ))}
          </RowGroup>
        </>
      )}
    </Sheet>
  );
}
