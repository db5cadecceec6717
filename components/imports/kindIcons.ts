import type { IconName } from '@/components/ui/Icon';
import type { ImportKind } from '@/domain/ledger/records';

export const KIND_ICONS: Record<ImportKind, IconName> = {
  Sales: 'receipt-outline',
  Bank: 'business-outline',
};
