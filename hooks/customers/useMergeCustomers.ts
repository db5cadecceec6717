import { useConfirm } from '@/core/feedback/ConfirmProvider';
import { formatInlineAmount } from '@/core/i18n/format';
import { t } from '@/core/i18n/translate';
import { useLedgerStore } from '@/core/ledger/LedgerProvider';
import { mergeCustomers } from '@/domain/customers/customerActions';
import { getCustomerBalance } from '@/domain/ledger/balances';
import type { Customer } from '@/domain/ledger/records';
import { formatPhone } from '@/domain/phones';
import { isolateLeftToRight, isolateUserText } from '@/domain/text';
import { useCommit } from '@/hooks/useCommit';

/** Asks first, and resolves to true once the merge is stored. */
export function useMergeCustomers(): (duplicate: Customer, survivor: Customer) => Promise<boolean> {
  const store = useLedgerStore();
  const requestConfirmation = useConfirm();
  const commit = useCommit();

  return async (duplicate, survivor) => {
    const balance =
      getCustomerBalance(store.ledger, duplicate.id) + getCustomerBalance(store.ledger, survivor.id);
    const survivorName = isolateUserText(survivor.name);
    const sentences = [
      t('customers.merge.confirmMessage', {
        duplicate: isolateUserText(duplicate.name),
        survivor: survivorName,
        amount: formatInlineAmount(balance),
      }),
    ];
    if (survivor.phone && duplicate.phone && survivor.phone !== duplicate.phone) {
      sentences.push(
        t('customers.merge.keptPhone', { phone: isolateLeftToRight(formatPhone(survivor.phone)) }),
      );
    }
    const isConfirmed = await requestConfirmation({
      title: t('customers.merge.confirmTitle'),
      message: sentences.join(' '),
      confirmLabel: t('customers.merge.confirm'),
    });
    if (!isConfirmed) return false;

    const result = await commit(
      (ledger) => mergeCustomers(ledger, { duplicateId: duplicate.id, survivorId: survivor.id }),
      {
        message: t('customers.merge.done', { name: survivorName }),
        canUndo: true,
      },
    );
    return result !== null;
  };
}
