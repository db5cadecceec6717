import { t } from '@/core/i18n/translate';
import type { Customer } from '@/domain/ledger/records';
import { formatPhone } from '@/domain/phones';
import { isolateLeftToRight } from '@/domain/text';

export function describePhone({ phone }: Customer): string {
  return phone ? isolateLeftToRight(formatPhone(phone)) : t('customers.phone.missing');
}
