import { isInPeriod, listPeriodMonths, type Period } from '../dates';
import type { CalendarDate, RecordMetadata } from './records';
import type { Table } from './table';

/** The sales or bank lines dated in `period`, unordered. */
export function listInPeriod<Row extends RecordMetadata & { date: CalendarDate }>(
  table: Pick<Table<Row, 'month'>, 'listBy'>,
  period: Period,
): Row[] {
  return listPeriodMonths(period)
    .flatMap((month) => table.listBy('month', month))
    .filter((row) => isInPeriod(row.date, period));
}
