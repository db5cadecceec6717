import { t } from '@/core/i18n/translate';
import { getCustomerLists } from '@/domain/customers/customerSummaries';
import { compareSalesByAge, getRemainingAmount, getSaleStatus } from '@/domain/ledger/balances';
import { getCustomer } from '@/domain/ledger/customerIdentity';
import type { Ledger } from '@/domain/ledger/ledger';
import { toAmountCell, toDateCell } from '@/services/spreadsheet/outputCells';
import type { OutputSheet } from '@/services/spreadsheet/writeWorkbook';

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

function buildSalesSheet(ledger: Ledger): OutputSheet {
  const statusNames = {
    Open: t('common.saleStatuses.Open'),
    Paid: t('common.saleStatuses.Paid'),
    Cancelled: t('common.saleStatuses.Cancelled'),
  };
  const methodNames = {
    Cash: t('common.methods.Cash'),
    Bank: t('common.methods.Bank'),
    Wallet: t('common.methods.Wallet'),
  };
  const rows = ledger.sales
    .list()
    .sort(compareSalesByAge)
    .map((sale) => {
      const customer = getCustomer(ledger, sale.customerId);
      return [
        toDateCell(sale.date),
        customer?.name ?? null,
        customer?.phone ?? null,
        toAmountCell(sale.amount),
        toAmountCell(getRemainingAmount(ledger, sale.id)),
        statusNames[getSaleStatus(ledger, sale)],
        methodNames[sale.method],
        sale.reference,
        sale.note,
      ];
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

/** Every sale, and every customer's balance. */
export function buildExportSheets(ledger: Ledger): OutputSheet[] {
  return [buildSalesSheet(ledger), buildBalancesSheet(ledger)];
}
