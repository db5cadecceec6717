import { t } from '@/core/i18n/translate';
import { getCustomerLists } from '@/domain/customers/customerSummaries';
import { forEachYielding, sortYielding, type Yielder } from '@/domain/iteration';
import { compareSalesByAge, getRemainingAmount, getSaleStatus } from '@/domain/ledger/balances';
import { getCustomer } from '@/domain/ledger/customerIdentity';
import type { Ledger } from '@/domain/ledger/ledger';
import { toAmountCell, toDateCell } from '@/services/spreadsheet/outputCells';
import type { OutputCell, OutputSheet } from '@/services/spreadsheet/writeWorkbook';

const SALE_COLUMNS = [
  'date',
  'customer',
  'phone',
  'amount',
  'remaining',
  'status',
  'method',
  'reference',
  'note',
] as const;
const BALANCE_COLUMNS = ['customer', 'phone', 'remaining', 'openSaleCount', 'oldestOpenDate'] as const;

type ColumnName = (typeof SALE_COLUMNS | typeof BALANCE_COLUMNS)[number];

function createSheet(name: string, columns: readonly ColumnName[], rows: OutputSheet['rows']): OutputSheet {
  return {
    name,
    rows: [columns.map((column) => t(`settings.export.columns.${column}`)), ...rows],
    columnWidths: columns.map((column) => (column === 'customer' || column === 'note' ? 28 : 16)),
  };
}

async function buildSalesSheet(ledger: Ledger, context: Yielder): Promise<OutputSheet> {
  const rows: OutputCell[][] = [];
  const sales = await sortYielding(ledger.sales.list(), compareSalesByAge, context);
  await forEachYielding(sales, context, (sale) => {
    const customer = getCustomer(ledger, sale.customerId);
    rows.push([
      toDateCell(sale.date),
      customer?.name ?? null,
      customer?.phone ?? null,
      toAmountCell(sale.amount),
      toAmountCell(getRemainingAmount(ledger, sale.id)),
      t(`common.saleStatuses.${getSaleStatus(ledger, sale)}`),
      t(`common.methods.${sale.method}`),
      sale.reference,
      sale.note,
    ]);
  });
  return createSheet(t('common.tabs.sales'), SALE_COLUMNS, rows);
}

function buildBalancesSheet(ledger: Ledger): OutputSheet {
  const rows = getCustomerLists(ledger).all.map(({ customer, balance, openSaleCount, oldestOpenDate }) => [
    customer.name,
    customer.phone,
    toAmountCell(balance),
    openSaleCount,
    oldestOpenDate && toDateCell(oldestOpenDate),
  ]);
  return createSheet(t('settings.export.balancesSheet'), BALANCE_COLUMNS, rows);
}

/** Every sale, and every customer's balance. `ledger` must not change until this resolves. */
export async function buildExportSheets(ledger: Ledger, context: Yielder): Promise<OutputSheet[]> {
  const salesSheet = await buildSalesSheet(ledger, context);
  await context.yieldThread();
  return [salesSheet, buildBalancesSheet(ledger)];
}
