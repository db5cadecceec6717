import { buildBankLine, buildCustomer, buildMatch, buildSale } from '@/dev/testing/builders';
import { listMatchesAfterRun } from '@/dev/testing/matchingScenario';

import { sumBy } from '../collections';
import { isStrongSuggestion } from './reasons';

const ahmad = buildCustomer('أحمد خليل');
const heba = buildCustomer('هبة منصور');
const AHMAD = 'حوالة من أحمد سعيد حسن خليل';
const BROTHER = 'حوالة من رامي سعيد حسن خليل';
const STRANGER = 'حوالة من باسل جميل رائد الخطيب';

function listSuggestedMatches(sales, bankLines, otherRecords = {}) {
  return listMatchesAfterRun({ customers: [ahmad, heba], sales, bankLines }, otherRecords);
}

describe('the suggestion pass', () => {
  test.each([
    ['a late payment', { date: '2026-01-20' }, AHMAD, ['same_name', 'same_amount', 'late_payment']],
    ['a part payment', { amount: 25_000 }, AHMAD, ['same_name', 'part_payment']],
    ['an overpayment', { amount: 7000 }, AHMAD, ['same_name', 'overpayment']],
    ['a Wallet sale', { method: 'Wallet' }, AHMAD, ['same_name', 'same_amount', 'wallet_sale']],
    ['a relative', {}, BROTHER, ['same_family', 'same_amount']],
  ])('suggests %s, with a score from 60 to 84', async (_, saleFields, description, reasons) => {
    const [match] = await listSuggestedMatches([buildSale(ahmad, saleFields)], [buildBankLine(description)]);

    expect(match).toMatchObject({ state: 'Suggested', reasons });
    expect(match.score).toBeGreaterThanOrEqual(60);
    expect(match.score).toBeLessThanOrEqual(84);
  });

  test('suggests a customer saved under a given name for a Latin payer', async () => {
    const sami = buildCustomer('سامي');

    const matches = await listSuggestedMatches([buildSale(sami)], [buildBankLine('SAMI YOUSEF')], {
      customers: [sami],
    });

    expect(matches).toMatchObject([{ state: 'Suggested', reasons: ['same_given_name', 'same_amount'] }]);
  });

  test('finds the sales that add up to the transfer', async () => {
    const sales = [3500, 4200, 6500].map((amount) => buildSale(ahmad, { amount }));

    const matches = await listSuggestedMatches(sales, [buildBankLine(AHMAD)]);

    expect(matches.map((match) => match.saleId).sort()).toEqual([sales[0].id, sales[2].id].sort());
  });

  test('finds a transfer that clears the whole account', async () => {
    const sales = Array.from({ length: 12 }, (_, index) => buildSale(ahmad, { amount: 1100 + index * 100 }));

    const matches = await listSuggestedMatches(sales, [
      buildBankLine(AHMAD, { amount: sumBy(sales, (sale) => sale.amount) }),
    ]);

    expect(matches.map((match) => match.reasons)).toEqual(sales.map(() => ['same_name', 'sum_of_sales']));
  });

  test('gives two parts to the sale that they add up to', async () => {
    const sales = [
      buildSale(ahmad, { amount: 17_350, date: '2026-03-01' }),
      buildSale(ahmad, { amount: 90_000, date: '2026-03-01' }),
    ];
    const lines = [buildBankLine(AHMAD), buildBankLine(AHMAD, { amount: 7350, date: '2026-03-15' })];

    expect(await listSuggestedMatches(sales, lines)).toMatchObject([
      { saleId: sales[0].id },
      { saleId: sales[0].id },
    ]);
  });

  test('does not count an overpayment as strong', async () => {
    const [match] = await listSuggestedMatches([buildSale(ahmad, { amount: 7000 })], [buildBankLine(AHMAD)]);

    expect(isStrongSuggestion(match)).toBe(false);
  });

  test('scores the customer’s own name above a relative’s', async () => {
    const sales = [buildSale(ahmad, { method: 'Wallet' })];
    const [ownMatch] = await listSuggestedMatches(sales, [buildBankLine(AHMAD)]);
    const [relativeMatch] = await listSuggestedMatches(sales, [buildBankLine(BROTHER)]);

    expect(ownMatch.score).toBeGreaterThan(relativeMatch.score);
  });

  test('does not suggest a sale made long after the transfer', async () => {
    expect(
      await listSuggestedMatches([buildSale(ahmad, { date: '2026-03-25' })], [buildBankLine(AHMAD)]),
    ).toEqual([]);
  });

  test('does not repeat a rejected guess with the customer’s next sale', async () => {
    const sales = [buildSale(ahmad), buildSale(ahmad)];
    const line = buildBankLine(BROTHER);
    const rejection = buildMatch(sales[0], line, { state: 'Rejected', allocatedAmount: 0 });

    expect(await listSuggestedMatches(sales, [line], { matches: [rejection] })).toEqual([]);
  });
});

describe('a payer with an unrelated name', () => {
  test('is not suggested for a round amount', async () => {
    expect(
      await listSuggestedMatches([buildSale(ahmad)], [buildBankLine(STRANGER, { date: '2026-03-03' })]),
    ).toEqual([]);
  });

  test('is suggested for an amount that is rare', async () => {
    const matches = await listSuggestedMatches(
      [buildSale(ahmad, { amount: 23_750 })],
      [buildBankLine(STRANGER, { amount: 23_750 })],
    );

    expect(matches).toMatchObject([{ state: 'Suggested', reasons: ['different_name', 'same_amount'] }]);
  });

  test('is suggested for a round amount if their other transfer fits the same customer', async () => {
    const rareFields = { amount: 23_750, date: '2026-03-20' };
    const sales = [buildSale(ahmad), buildSale(heba), buildSale(ahmad, rareFields)];

    const matches = await listSuggestedMatches(sales, [
      buildBankLine(STRANGER),
      buildBankLine(STRANGER, rareFields),
    ]);

    expect(matches).toMatchObject([{ saleId: sales[0].id }, { saleId: sales[2].id }]);
  });
});
