import { getNationalNumber } from '@/domain/phones';
import { toAmountCell, toDateCell } from '@/services/spreadsheet/outputCells';
import { writeWorkbook, type OutputCell } from '@/services/spreadsheet/writeWorkbook';

import { SHOP_NAME, type Shop } from './generateShop';

const METHOD_NAMES = { Bank: 'بنك', Cash: 'نقدي', Wallet: 'محفظة' };
const OPENING_BALANCE = 500_000;
const TRANSFERS_PER_DEBIT = 9;

export function buildSalesWorkbook({ sales }: Shop): Uint8Array {
  const rows = sales.map(({ reference, date, customer, amount, method }) => [
    reference,
    toDateCell(date),
    customer.name,
    customer.phone && `0${getNationalNumber(customer.phone)}`,
    toAmountCell(amount),
    METHOD_NAMES[method],
  ]);
  const header = ['رقم الفاتورة', 'التاريخ', 'اسم الزبون', 'الجوال', 'المبلغ', 'طريقة الدفع'];
  return writeWorkbook([
    { name: 'المبيعات', rows: [header, ...rows], columnWidths: [12, 12, 26, 14, 12, 12] },
  ]);
}

/** A statement with title rows, debits and a running balance, as banks export them. */
export function buildBankWorkbook({ transfers, period }: Shop): Uint8Array {
  const rows: OutputCell[][] = [
    ['بنك فلسطين'],
    [`كشف حساب: ${SHOP_NAME}`],
    [],
    ['التاريخ', 'الإيضاحات', 'مبالغ مدفوعة', 'مبالغ مستلمة', 'الرصيد (شيكل)'],
    [toDateCell(period.startDate), 'رصيد سابق', null, null, toAmountCell(OPENING_BALANCE)],
  ];
  let balance = OPENING_BALANCE;
  transfers.forEach(({ date, description, amount }, index) => {
    balance += amount;
    rows.push([toDateCell(date), description, null, toAmountCell(amount), toAmountCell(balance)]);
    if ((index + 1) % TRANSFERS_PER_DEBIT > 0) return;
    balance -= amount * 4;
    rows.push([toDateCell(date), 'دفعة لمورد', toAmountCell(amount * 4), null, toAmountCell(balance)]);
  });
  return writeWorkbook([{ name: 'كشف الحساب', rows, columnWidths: [12, 52, 14, 14, 14] }]);
}
