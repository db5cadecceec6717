import { buildBankLine, buildCustomer, buildLedger, buildMatch, buildSale } from '@/dev/testing/builders';
import { createTestContext } from '@/dev/testing/testStore';

import { suggestForPayer } from './suggestForPayer';

const PAYER = 'حوالة من باسل الخطيب';
const ahmad = buildCustomer('أحمد خليل');
const confirmedSale = buildSale(ahmad);
const confirmedLine = buildBankLine(PAYER);

async function suggestAfterConfirmation(records) {
  const ledger = buildLedger(
    { customers: [ahmad], sales: [confirmedSale], bankLines: [confirmedLine] },
    records,
  );
  const confirmation = { matches: [buildMatch(confirmedSale, confirmedLine)] };
  return (await suggestForPayer(ledger, confirmation, createTestContext())).matches ?? [];
}

describe('suggestForPayer', () => {
  test('suggests, and does not confirm, the payer’s line of the next month', async () => {
    const sale = buildSale(ahmad, { date: '2026-04-02' });
    const line = buildBankLine(PAYER, { date: '2026-04-02' });

    expect(await suggestAfterConfirmation({ sales: [sale], bankLines: [line] })).toMatchObject([
      {
        saleId: sale.id,
        bankLineId: line.id,
        state: 'Suggested',
        reasons: ['known_payer', 'same_amount', 'same_day'],
      },
    ]);
  });

  test('suggests a part payment', async () => {
    const records = { sales: [buildSale(ahmad, { amount: 30_000 })], bankLines: [buildBankLine(PAYER)] };

    expect(await suggestAfterConfirmation(records)).toMatchObject([
      { reasons: ['known_payer', 'part_payment'] },
    ]);
  });

  test('does not offer the sale that the confirmation settles', async () => {
    expect(await suggestAfterConfirmation({ bankLines: [buildBankLine(PAYER)] })).toEqual([]);
  });

  test('does not offer a sale that another line’s suggestion holds', async () => {
    const sale = buildSale(ahmad);
    const otherLine = buildBankLine('AHMAD KHALIL');
    const matches = [buildMatch(sale, otherLine, { state: 'Suggested' })];

    expect(
      await suggestAfterConfirmation({
        sales: [sale],
        bankLines: [otherLine, buildBankLine(PAYER)],
        matches,
      }),
    ).toEqual([]);
  });

  test('suggests nothing for another payer’s line', async () => {
    const records = { sales: [buildSale(ahmad)], bankLines: [buildBankLine('حوالة من هبة منصور')] };

    expect(await suggestAfterConfirmation(records)).toEqual([]);
  });
});
