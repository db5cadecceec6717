import { useNavigation } from '@react-navigation/native';
import { useCallback, type ReactNode } from 'react';

import { formatInlineAmount, joinCaption } from '@/core/i18n/format';
import { t } from '@/core/i18n/translate';
import { getRemainingAmount } from '@/domain/ledger/balances';
import { resolveCustomerId } from '@/domain/ledger/customerIdentity';
import type { Ledger } from '@/domain/ledger/ledger';
import type { Sale } from '@/domain/ledger/records';
import type { ClassificationInput } from '@/domain/sales/saleActions';
import { isolateUserText } from '@/domain/text';
import { usePartyName } from '@/hooks/review/usePartyNames';
import { useLedgerSelector } from '@/hooks/useLedgerSelector';
import { useToday } from '@/hooks/useToday';

import { METHOD_ICONS } from '../ui/Icon';
import { OptionSheet, type SheetOption } from '../ui/OptionSheet';
import { formatRecordCaption } from './recordTexts';
import type { ReviewHandlers } from './reviewHandlers';

type SaleSheetProps = ReviewHandlers & { sale: Sale };

type SaleAction = 'link' | 'classify' | 'openCustomer' | 'editSale';

const OPEN_SALE_OPTIONS: SheetOption<SaleAction>[] = [
  {
    value: 'link',
    label: t('review.actions.link'),
    description: t('review.actions.linkSaleHint'),
    icon: 'link-outline',
  },
  {
    value: 'classify',
    label: t('review.actions.classify'),
    description: t('review.actions.classifyHint'),
    icon: 'pricetag-outline',
  },
];

const SALE_OPTIONS: SheetOption<SaleAction>[] = [
  { value: 'openCustomer', label: t('review.actions.openCustomer'), icon: 'person-outline' },
  { value: 'editSale', label: t('sales.form.editTitle'), icon: 'create-outline' },
];

/** What can be done with a sale from any tab. */
export function SaleSheet({ sale, actions, showSheet }: SaleSheetProps): ReactNode {
  const navigation = useNavigation();
  const today = useToday();
  const { isOpen, customerId } = useLedgerSelector(
    useCallback(
      (ledger: Ledger) => ({
        isOpen: getRemainingAmount(ledger, sale.id) > 0,
        customerId: resolveCustomerId(ledger, sale.customerId),
      }),
      [sale],
    ),
  );
  const handlers: Record<SaleAction, () => void> = {
    link: () => actions.openLink({ kind: 'sale', id: sale.id }),
    classify: () => showSheet({ kind: 'classify', sale }),
    openCustomer: () => navigation.navigate('Customer', { customerId }),
    editSale: () => navigation.navigate('SaleForm', { saleId: sale.id }),
  };
  return (
    <OptionSheet
      title={usePartyName(sale)}
      subtitle={joinCaption(formatRecordCaption(sale, today), formatInlineAmount(sale.amount))}
      options={isOpen ? [...OPEN_SALE_OPTIONS, ...SALE_OPTIONS] : SALE_OPTIONS}
      onSelect={(action) => handlers[action]()}
      onClose={() => showSheet(null)}
    />
  );
}

/** Each choice answers whether the money was received, so that classifying takes one tap. */
const CLASSIFICATIONS = {
  cashReceived: { method: 'Cash', isReceived: true },
  walletReceived: { method: 'Wallet', isReceived: true },
  cashOwed: { method: 'Cash', isReceived: false },
  walletOwed: { method: 'Wallet', isReceived: false },
} as const satisfies Record<string, Omit<ClassificationInput, 'saleId'>>;

type Classification = keyof typeof CLASSIFICATIONS;

function buildClassificationOption(value: Classification): SheetOption<Classification> {
  const { method, isReceived } = CLASSIFICATIONS[value];
  const answer = isReceived ? 'received' : 'notReceived';
  return {
    value,
    label: t(`review.classify.${answer}`, { method: t(`common.methods.${method}`) }),
    description: t(`review.classify.${answer}Hint`),
    icon: METHOD_ICONS[method],
    tone: isReceived ? 'success' : 'warning',
  };
}

const CLASSIFY_OPTIONS: SheetOption<Classification | 'cancelled'>[] = [
  ...(Object.keys(CLASSIFICATIONS) as Classification[]).map(buildClassificationOption),
  {
    value: 'cancelled',
    label: t('common.saleStatuses.Cancelled'),
    description: t('review.classify.cancelledHint'),
    icon: 'close-circle-outline',
    tone: 'danger',
  },
];

export function ClassifySheet({ sale, actions, showSheet }: SaleSheetProps): ReactNode {
  const name = usePartyName(sale);
  const remainingAmount = useLedgerSelector(
    useCallback((ledger: Ledger) => getRemainingAmount(ledger, sale.id), [sale]),
  );
  return (
    <OptionSheet
      title={t('review.classify.title')}
      subtitle={joinCaption(isolateUserText(name), formatInlineAmount(remainingAmount))}
      options={CLASSIFY_OPTIONS}
      onSelect={(value) =>
        value === 'cancelled'
          ? actions.cancelSale(sale)
          : actions.classifySale({ saleId: sale.id, ...CLASSIFICATIONS[value] })
      }
      onClose={() => showSheet(null)}
    />
  );
}
