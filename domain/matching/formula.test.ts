import {
  buildBankLine,
  buildCustomer,
  buildLedger,
  buildMatch,
  buildPayerAlias,
  buildPayment,
  buildSale,
  buildSettings,
} from '@/dev/testing/builders';
import { applyMatching, listMatchesAfterRun } from '@/dev/testing/matchingScenario';

import { getSaleStatus } from '../ledger/balances';
import { isStrongSuggestion } from './reasons';

const ahmad = buildCustomer('أحمد خليل', { phone: '+970599000001' });

/** One sale of the first customer, and one transfer of its amount on the same day. */
function matchPayer(description, customers, otherRecords = {}) {
  const bankLines = [buildBankLine(description, { date: '2026-03-03' })];
  return listMatchesAfterRun({ customers, sales: [buildSale(customers[0])], bankLines }, otherRecords);
}

function matchSales(sales, lineFields = {}, otherRecords = {}) {
  const bankLines = [buildBankLine('حوالة من احمد خليل', lineFields)];
  return listMatchesAfterRun({ customers: [ahmad], sales, bankLines }, otherRecords);
}

describe('a certain payer', () => {
  test('pays the sale of the day before', async () => {
    const sale = buildSale(ahmad, { amount: 20_000 });
    const line = buildBankLine('حوالة من احمد خليل', { amount: 20_000 });
    const ledger = buildLedger({ customers: [ahmad], sales: [sale], bankLines: [line] });

    await applyMatching(ledger);

    expect(ledger.matches.list()).toMatchObject([
      { state: 'Confirmed', matchedBy: 'Auto', score: 99, reasons: ['same_name', 'same_amount'] },
    ]);
    expect(getSaleStatus(ledger, sale)).toBe('Paid');
  });

  test.each([
    ['a four-part name', 'حوالة من أحمد سعيد حسن خليل', 'same_name'],
    ['a phone number under the other country code', 'حوالة من 00972599000001', 'same_phone'],
    ['an alias', 'Transfer from SAMI YOUSEF', 'known_payer'],
  ])('is recognized by %s', async (_, description, reason) => {
    const matches = await matchPayer(description, [ahmad], {
      payerAliases: [buildPayerAlias(ahmad, 'sami yousef')],
    });

    expect(matches).toMatchObject([{ state: 'Confirmed', reasons: expect.arrayContaining([reason]) }]);
  });

  test('is recognized by the name of a customer who was merged away', async () => {
    const duplicate = buildCustomer('أحمد النابلسي', { mergedIntoId: ahmad.id });

    expect(await matchPayer('حوالة من أحمد النابلسي', [ahmad, duplicate])).toMatchObject([
      { state: 'Confirmed' },
    ]);
  });

  test('is told from a namesake by the phone number', async () => {
    const matches = await matchPayer('أحمد خليل 0599000001', [ahmad, buildCustomer('أحمد خليل')]);

    expect(matches).toMatchObject([{ state: 'Confirmed' }]);
  });
});

describe('an uncertain payer', () => {
  test.each([
    ['a similar given name', 'حوالة من محمود خليل', ['محمد خليل']],
    ['a similar given name in Latin letters', 'MAHMOUD KHALIL', ['محمد خليل']],
    ['a customer with only a given name', 'حوالة من محمد سعيد حسن خليل', ['محمد']],
    ['a son', 'حوالة من رامي محمد سعيد خليل', ['محمد خليل']],
    [
      'a son whose name holds all of his father’s',
      'حوالة من رامي محمد سعيد حسن خليل',
      ['محمد سعيد حسن خليل'],
    ],
    ['a cousin with another father', 'حوالة من محمد عمر حسن خليل', ['محمد سعيد خليل']],
    ['two customers who fit equally', 'حوالة من محمد خليل', ['محمد سعيد خليل', 'محمد عمر خليل']],
    ['a namesake saved with a label', 'حوالة من محمد خليل', ['محمد خليل', 'محمد خليل نابلس']],
    ['one word that other customers share', 'حوالة من محمد', ['محمد', 'محمد خليل']],
    ['a stranger', 'حوالة من باسل جميل رائد الخطيب', ['محمد خليل']],
    ['the merchant, named like a customer', 'حوالة من باسل الخطيب إلى محمد خليل', ['محمد خليل']],
    ['one of two names in an unknown layout', 'محمد خليل | باسل الخطيب', ['محمد خليل', 'رامي الخطيب']],
    ['a Latin given name', 'SAMI YOUSEF', ['سامي']],
  ])('is neither confirmed nor a strong suggestion: %s', async (_, description, names) => {
    const matches = await matchPayer(
      description,
      names.map((name) => buildCustomer(name)),
    );

    expect(matches.filter((match) => match.state === 'Confirmed' || isStrongSuggestion(match))).toEqual([]);
  });

  test.each([
    ['latin_spelling', 'AHMAD SAID HASAN KHALIL', 84],
    ['similar_name', 'أحمد سعيد حسن خليفل', expect.any(Number)],
  ])('is a strong suggestion for %s', async (reason, description, score) => {
    const [match] = await matchPayer(description, [ahmad]);

    expect(match).toMatchObject({ score, reasons: [reason, 'same_amount', 'same_day'] });
    expect(isStrongSuggestion(match)).toBe(true);
  });

  test.each(['KHALIL, AHMAD', 'FROM KHALIL, AHMAD SAID HASAN', 'حوالة من خليل، أحمد سعيد'])(
    'is suggested by full name when %p puts the family name first',
    async (description) => {
      expect(await matchPayer(description, [ahmad])).toMatchObject([
        {
          state: 'Suggested',
          reasons: expect.arrayContaining([expect.stringMatching(/^(same_name|latin_spelling)$/)]),
        },
      ]);
    },
  );

  test('is only suggested when two customers share its alias', async () => {
    const heba = buildCustomer('هبة منصور');
    const payerAliases = [ahmad, heba].map((customer) => buildPayerAlias(customer, 'sami yousef'));

    const matches = await matchPayer('SAMI YOUSEF', [ahmad, heba], { payerAliases });

    expect(matches).toMatchObject([
      { state: 'Suggested', reasons: expect.arrayContaining(['ambiguous_payer']) },
    ]);
  });

  test('is only suggested when its alias belongs to one customer and its name to another', async () => {
    const payerAliases = [buildPayerAlias(ahmad, 'هبه منصور')];

    const matches = await matchPayer('هبة منصور', [ahmad, buildCustomer('هبة منصور')], { payerAliases });

    expect(matches).toMatchObject([{ state: 'Suggested' }]);
  });
});

describe('the formula', () => {
  test.each([
    ['2026-03-10', 'Confirmed'],
    ['2026-03-11', 'Suggested'],
  ])('leaves a transfer of %s for a sale of 3 March %s', async (date, state) => {
    expect(await matchSales([buildSale(ahmad)], { date })).toMatchObject([{ state }]);
  });

  test('awards the date points in a window of 0', async () => {
    const matches = await matchSales(
      [buildSale(ahmad)],
      { date: '2026-03-03' },
      buildSettings({ dateWindowDays: 0 }),
    );

    expect(matches).toMatchObject([{ state: 'Confirmed', score: 100 }]);
  });

  test('takes a sale of the previous month', async () => {
    const matches = await matchSales([buildSale(ahmad, { date: '2026-02-27' })], { date: '2026-03-02' });

    expect(matches).toMatchObject([{ state: 'Confirmed' }]);
  });

  test('prefers the nearer sale', async () => {
    const sales = [buildSale(ahmad, { date: '2026-03-01' }), buildSale(ahmad, { date: '2026-03-04' })];

    expect(await matchSales(sales)).toMatchObject([{ saleId: sales[1].id }]);
  });

  test('gives a tie to the older sale', async () => {
    const sales = [buildSale(ahmad, { date: '2026-03-05' }), buildSale(ahmad, { date: '2026-03-03' })];

    expect(await matchSales(sales)).toMatchObject([{ saleId: sales[1].id }]);
  });

  test('gives a tie among many sales of one day to the first recorded', async () => {
    const sales = Array.from({ length: 20 }, (_, createdAt) => buildSale(ahmad, { createdAt }));

    expect(await matchSales(sales)).toMatchObject([{ saleId: sales[0].id }]);
  });

  test('gives a sale to the nearer of two transfers', async () => {
    const nearLine = buildBankLine('حوالة من احمد خليل', { date: '2026-03-03' });

    expect(await matchSales([buildSale(ahmad)], {}, { bankLines: [nearLine] })).toMatchObject([
      { bankLineId: nearLine.id },
    ]);
  });

  test('compares the remaining amount', async () => {
    const sale = buildSale(ahmad, { amount: 15_000 });

    const matches = await matchSales([sale], {}, { payments: [buildPayment(sale, { amount: 5000 })] });

    expect(matches).toMatchObject([{ state: 'Confirmed', allocatedAmount: 10_000 }]);
  });

  test('only suggests an amount within the tolerance', async () => {
    const matches = await matchSales(
      [buildSale(ahmad)],
      { amount: 9900 },
      buildSettings({ amountTolerance: 200 }),
    );

    expect(matches).toMatchObject([
      { state: 'Suggested', score: 69, allocatedAmount: 9900, writeOffAmount: 100 },
    ]);
  });

  test.each([
    ['a Cash sale', { method: 'Cash' }, {}],
    ['a cancelled sale', { cancelled: true }, {}],
    ['an ignored line', {}, { ignored: true }],
    ['a line outside the period', { date: '2026-03-31' }, { date: '2026-04-01' }],
  ])('skips %s', async (_, saleFields, lineFields) => {
    expect(await matchSales([buildSale(ahmad, saleFields)], lineFields)).toEqual([]);
  });
});

describe('after a rejection', () => {
  const sale = buildSale(ahmad);
  const line = buildBankLine();
  const records = {
    customers: [ahmad],
    sales: [sale],
    bankLines: [line],
    matches: [buildMatch(sale, line, { state: 'Rejected', allocatedAmount: 0 })],
  };

  test('the pair does not return', async () => {
    expect(await listMatchesAfterRun(records)).toEqual([]);
  });

  test('the customer’s other sale is only suggested for the line', async () => {
    const otherSale = buildSale(ahmad);

    const matches = await listMatchesAfterRun(records, { sales: [otherSale] });

    expect(matches).toMatchObject([{ saleId: otherSale.id, state: 'Suggested' }]);
  });
});
