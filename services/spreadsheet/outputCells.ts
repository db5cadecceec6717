import { toDayNumber, UNIX_EPOCH_SERIAL } from '@/domain/dates';
import type { Agorot, CalendarDate } from '@/domain/ledger/records';

import type { OutputCell } from './writeWorkbook';

export function toDateCell(date: CalendarDate): OutputCell {
  return { value: toDayNumber(date) + UNIX_EPOCH_SERIAL[1900], format: 'dd/mm/yyyy' };
}

export function toAmountCell(amount: Agorot): OutputCell {
  return { value: amount / 100, format: '#,##0.00' };
}
