import { useNavigation } from '@react-navigation/native';
import type { NativeStackNavigationProp } from '@react-navigation/native-stack';
import { useState } from 'react';

import { useConfirm } from '@/core/feedback/ConfirmProvider';
import { formatInlineAmount } from '@/core/i18n/format';
import { t, type TranslationKey } from '@/core/i18n/translate';
import { useLedgerStore } from '@/core/ledger/LedgerProvider';
import type { RootStackParamList } from '@/core/routes';
import { sumBy } from '@/domain/collections';
import { getMonth } from '@/domain/dates';
import type { Sale } from '@/domain/ledger/records';
import { listSettlements, type Settlement } from '@/domain/ledger/settlements';
import { cancelSale, deleteSale, restoreSale } from '@/domain/sales/saleActions';
import type { SaleInput } from '@/domain/sales/saleForm';
import { createSale, editSale, isReleasingEdit } from '@/domain/sales/saveSale';
import { useCommit } from '@/hooks/useCommit';
import { useDiscardGuard } from '@/hooks/useDiscardGuard';

const REMOVAL_ACTIONS = { cancel: cancelSale, delete: deleteSale };

interface SaleActions {
  /** `sale` is undefined for a new sale. */
  saveSale: (input: SaleInput, sale: Sale | undefined) => Promise<void>;
  removeSale: (sale: Sale, kind: keyof typeof REMOVAL_ACTIONS) => Promise<void>;
  reopenSale: (sale: Sale) => Promise<unknown>;
  /** True from a confirmed removal until the form has closed. */
  isRemoving: boolean;
}

/** One sentence for the sale's transfers and one for its payments, for those that it has. */
function describeConsequences(settlements: Settlement[], paymentsKey: TranslationKey): string[] {
  const keysByKind = { transfer: 'sales.consequences.transfersReleased', payment: paymentsKey } as const;
  return Object.entries(keysByKind).flatMap(([kind, key]) => {
    const amount = sumBy(settlements, (settlement) => (settlement.kind === kind ? settlement.amount : 0));
    return amount > 0 ? [t(key, { amount: formatInlineAmount(amount) })] : [];
  });
}

/** The sale form's actions, with their confirmations and the navigation that follows them. */
export function useSaleActions(hasUnsavedInput: boolean): SaleActions {
  const navigation = useNavigation<NativeStackNavigationProp<RootStackParamList>>();
  const store = useLedgerStore();
  const commit = useCommit();
  const requestConfirmation = useConfirm();
  const allowLeaving = useDiscardGuard(hasUnsavedInput);
  const [isRemoving, setIsRemoving] = useState(false);

  async function confirmEdit(sale: Sale, input: SaleInput): Promise<boolean> {
    const consequences = describeConsequences(listSettlements(store.ledger, sale), 'sales.edit.paymentsStay');
    if (consequences.length === 0 || !isReleasingEdit(store.ledger, sale, input)) return true;
    return requestConfirmation({
      title: t('sales.edit.title'),
      message: consequences.join('\n'),
      confirmLabel: t('sales.edit.confirm'),
    });
  }

  return {
    isRemoving,

    async saveSale(input, sale) {
      if (sale && !(await confirmEdit(sale, input))) return;
      const saved = await commit(
        (ledger, context) =>
          sale ? editSale(ledger, sale.id, input, context) : createSale(ledger, input, context),
        { message: t('sales.form.saved') },
      );
      if (!saved) return;
      allowLeaving();
      // A form that was opened from a customer or from the results returns there.
      if (navigation.getState().routes.at(-2)?.name !== 'Tabs') return navigation.goBack();
      const params = { month: getMonth(input.date), savedSaleId: saved.changes.sales?.[0]?.id };
      navigation.popTo('Tabs', { screen: 'Sales', params });
    },

    async removeSale(sale, kind) {
      const settlements = listSettlements(store.ledger, sale);
      const consequences = describeConsequences(settlements, 'sales.consequences.paymentsRemoved');
      const isConfirmed = await requestConfirmation({
        title: t(`sales.${kind}.title`),
        message: [t(`sales.${kind}.message`), ...consequences].join('\n'),
        confirmLabel: t(`sales.${kind}.confirm`),
        cancelLabel: t('sales.keep'),
        isDestructive: true,
      });
      if (!isConfirmed) return;
      setIsRemoving(true);
      const options = { message: t(`sales.${kind}.done`), canUndo: true };
      const removal = await commit((ledger) => REMOVAL_ACTIONS[kind](ledger, sale.id), options);
      if (!removal) return setIsRemoving(false);
      allowLeaving();
      navigation.goBack();
    },

    reopenSale: (sale) =>
      commit((ledger) => restoreSale(ledger, sale.id), { message: t('sales.restore.done') }),
  };
}
