import { buildBankLine, buildCustomer, buildLedger, buildMatch, buildSale } from '@/dev/testing/builders';

import { rankLinesForSale, rankSalesForLine } from './ranking';

const customers = ['أحمد خليل', 'رامي خليل', 'هبة منصور'].map((name) => buildCustomer(name));
const [ahmad, rami, heba] = customers;

describe('rankSalesForLine', () => {
  test('orders the Open sales by payer, then amount, then date', () => {
    const sales = [
      buildSale(ahmad),
      buildSale(ahmad, { amount: 7000, date: '2024-05-01', method: 'Cash' }),
      buildSale(rami),
      buildSale(heba),
      buildSale(heba, { amount: 7000, date: '2026-02-10' }),
      buildSale(heba, { amount: 7000, date: '2026-01-10' }),
    ];
    const line = buildBankLine();
    const ledger = buildLedger({ customers, sales: [...sales].reverse(), bankLines: [line] });

    expect(rankSalesForLine(ledger, line).map(({ sale, reasons }) => [sale, reasons])).toEqual([
      [sales[0], ['same_name', 'same_amount']],
      [sales[1], ['same_name']],
      [sales[2], ['same_family', 'same_amount']],
      [sales[3], ['same_amount']],
      [sales[4], []],
      [sales[5], []],
    ]);
  });
});

describe('rankLinesForSale', () => {
  const sale = buildSale(ahmad);

  test('puts the customer’s own transfer first', () => {
    const bankLines = [buildBankLine('هبة منصور'), buildBankLine('AHMAD KHALIL', { date: '2026-04-20' })];
    const ledger = buildLedger({ customers, sales: [sale], bankLines });

    expect(rankLinesForSale(ledger, sale).map(({ line }) => line)).toEqual([bankLines[1], bankLines[0]]);
  });

  test('offers every line that has money left and is not ignored', () => {
    const paidSales = [buildSale(heba), buildSale(heba)];
    const partlyUsedLine = buildBankLine('هبة منصور', { amount: 30_000 });
    const distantLine = buildBankLine('هبة منصور', { amount: 100, date: '2026-12-01' });
    const usedLine = buildBankLine();
    const ledger = buildLedger({
      customers,
      sales: [sale, ...paidSales],
      bankLines: [distantLine, partlyUsedLine, usedLine, buildBankLine('إيداع نقدي', { ignored: true })],
      matches: [buildMatch(paidSales[0], partlyUsedLine), buildMatch(paidSales[1], usedLine)],
    });

    expect(rankLinesForSale(ledger, sale).map(({ line }) => line)).toEqual([partlyUsedLine, distantLine]);
  });
});
