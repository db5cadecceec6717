import { buildBankLine, buildCustomer, buildMatch, buildPayment, buildSale } from '@/dev/testing/builders';
import { createTestContext } from '@/dev/testing/testStore';
import { addDays } from '@/domain/dates';
import { createLedger } from '@/domain/ledger/ledger';
import { updateSettings } from '@/domain/ledger/merchant';

import { test } from '../support/phone';
import { shareStatement } from '../support/statement';

const LONG_NAME = 'شركة عبد الرحمن محمد عبد الكريم أبو سرحان وأولاده للتجارة العامة وتوزيع الأغذية';

const CASES = [
  {
    name: 'one-page',
    customerName: 'أحمد خليل',
    businessName: 'متجر الياسمين',
    saleCount: 4,
    amount: 20_000,
  },
  {
    name: 'several-pages',
    customerName: LONG_NAME,
    businessName: LONG_NAME,
    saleCount: 28,
    amount: 99_000_000,
  },
  { name: 'markup', customerName: 'سامي <b>&"', businessName: 'Al Noor <b>&"', saleCount: 1, amount: 7_550 },
];

for (const { name, customerName, businessName, saleCount, amount } of CASES) {
  test(`printed statement: ${name}`, async ({ phone }) => {
    const customer = buildCustomer(customerName, { phone: '+970599000001' });
    const sales = Array.from({ length: saleCount }, (_, index) =>
      buildSale(customer, {
        amount: amount + index * 2_550,
        date: addDays('2026-03-01', index),
        reference: `${1042 + index}`,
      }),
    );
    const paidSales = sales.slice(0, Math.floor(saleCount / 2));
    const bankLines = paidSales.map((sale) =>
      buildBankLine(undefined, { amount: sale.amount, date: addDays(sale.date, 1) }),
    );
    await phone.open({
      records: {
        ...updateSettings(createLedger(), { businessName }, createTestContext()),
        customers: [customer],
        sales,
        bankLines,
        matches: paidSales.map((sale, index) => buildMatch(sale, bankLines[index])),
        payments: [buildPayment(sales.at(-1), { amount: 5_000 })],
      },
    });
    await phone.openTab('الزبائن');
    await phone.getText(customerName).click();
    const { statementPage } = await shareStatement(phone);
    await statementPage.pdf({ path: `screenshots/statement-${name}.pdf`, format: 'A4' });
  });
}
