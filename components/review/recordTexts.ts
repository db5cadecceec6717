import { formatDate, joinCaption } from '@/core/i18n/format';
import { t } from '@/core/i18n/translate';
import { getBankName } from '@/domain/banks/banks';
import type { Agorot, BankLine, CalendarDate, Sale } from '@/domain/ledger/records';
import { formatAmount } from '@/domain/money';
import { isolateUserText } from '@/domain/text';

/** What a screen reader says for a sale or a bank line. */
export function formatRecordLabel(
  kind: 'sale' | 'line',
  name: string,
  amount: Agorot,
  caption: string,
): string {
  return t(`review.card.${kind}Label`, { name, amount: formatAmount(amount), caption });
}

/** The date, the method or bank, and the reference. */
export function formatRecordCaption(record: Sale | BankLine, today: CalendarDate): string {
  const channel = 'method' in record ? t(`common.methods.${record.method}`) : getBankName(record);
  return joinCaption(
    formatDate(record.date, today),
    channel && isolateUserText(channel),
    record.reference && t('review.reference', { reference: isolateUserText(record.reference) }),
  );
}
