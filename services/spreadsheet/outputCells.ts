import { toDayNumber } from '@/domain/dates';
import type { Agorot, CalendarDate } from '@/domain/ledger/records';

import type { OutputCell } from './writeWorkbook';

const SERIAL_OF_UNIX_EPOCH = 25_569;

export function toDateCell(date: CalendarDate): OutputCell {
  return { value: toDayNumber(date) + SERIAL_OF_UNIX_EPOCH, format: 'dd/mm/yyyy' };
}

export function toAmountCell(amount: Agorot): OutputCell {
  return { value: amount / 100, format: '#,##0.00' };
}
