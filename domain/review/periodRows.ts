import { compareStrings, groupBy } from '../collections';
import type { Period } from '../dates';
import { listInPeriod } from '../ledger/periods';
import type { BankLine, Sale } from '../ledger/records';
import type { Table } from '../ledger/table';

type DatedTable<Row extends Sale | BankLine> = Pick<Table<Row, 'month'>, 'listBy' | 'revision'>;

/**
 * Returns a function that lists a period's rows oldest first, and rows of one date in the order of
 * their file. It keeps its last list, because most review actions change only matches.
 */
function createDateLister<Row extends Sale | BankLine>(): (
  table: DatedTable<Row>,
  period: Period,
) => readonly Row[] {
  const cache = new WeakMap<DatedTable<Row>, { key: string; rows: Row[] }>();
  return (table, period) => {
    const key = `${table.revision} ${period.startDate} ${period.endDate}`;
    const entry = cache.get(table);
    if (entry?.key === key) return entry.rows;
    const rows = [...groupBy(listInPeriod(table, period), (row) => row.date)]
      .sort(([firstDate], [secondDate]) => compareStrings(firstDate, secondDate))
      .flatMap(([, group]) => group);
    cache.set(table, { key, rows });
    return rows;
  };
}

export const listSalesByDate = createDateLister<Sale>();

export const listLinesByDate = createDateLister<BankLine>();
