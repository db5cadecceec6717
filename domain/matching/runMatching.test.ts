import * as fc from 'fast-check';

import { generateShop } from '@/dev/demo/generateShop';
import { buildShopRecords } from '@/dev/demo/shopRecords';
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
import { measureAccuracy } from '@/dev/testing/matchingAccuracy';
import { applyMatching } from '@/dev/testing/matchingScenario';
import { createTestContext } from '@/dev/testing/testStore';

import { compareStrings, sumBy } from '../collections';
import { addDays, getMonthPeriod } from '../dates';
import { mapChanges } from '../ledger/changes';
import { applyChanges } from '../ledger/ledger';
import { runMatching } from './runMatching';

const MARCH = getMonthPeriod('2026-03');
const ahmad = buildCustomer('أحمد خليل');

describe('a later run', () => {
  test('replaces a suggestion when a better sale is recorded', async () => {
    const ledger = buildLedger({
      customers: [ahmad],
      sales: [buildSale(ahmad, { amount: 25_000 })],
      bankLines: [buildBankLine()],
    });
    await applyMatching(ledger);
    const betterSale = buildSale(ahmad);
    applyChanges(ledger, { sales: [betterSale] });

    await applyMatching(ledger);

    expect(ledger.matches.list()).toMatchObject([{ saleId: betterSale.id, state: 'Confirmed' }]);
  });

  test('removes the suggestion of a line that is now ignored', async () => {
    const line = buildBankLine('AHMAD KHALIL');
    const ledger = buildLedger({ customers: [ahmad], sales: [buildSale(ahmad)], bankLines: [line] });
    await applyMatching(ledger);
    applyChanges(ledger, { bankLines: [{ ...line, ignored: true }] });

    await applyMatching(ledger);

    expect(ledger.matches.list()).toEqual([]);
  });

  test.each([
    ['leaves a sale to another month’s suggestion', '2026-04-20', 0],
    ['takes a sale from another month’s suggestion to confirm it', '2026-04-01', 1],
  ])('%s', async (_, aprilDate, expectedIndex) => {
    const bankLines = [
      buildBankLine('رامي خليل', { date: '2026-03-30' }),
      buildBankLine('أحمد خليل', { date: aprilDate }),
    ];
    const ledger = buildLedger({
      customers: [ahmad],
      sales: [buildSale(ahmad, { date: '2026-03-30' })],
      bankLines,
    });
    await applyMatching(ledger, '2026-03');

    await applyMatching(ledger, '2026-04');

    expect(ledger.matches.list()).toMatchObject([{ bankLineId: bankLines[expectedIndex].id }]);
  });
});

describe('a generated month', () => {
  const shop = generateShop({ seed: 7, period: MARCH, customerCount: 150, saleCount: 500 });
  const records = buildShopRecords(shop, MARCH.startDate);

  test('has no transfer confirmed for the wrong customer', async () => {
    expect((await measureAccuracy(shop)).wrongConfirmations).toBe(0);
  });

  test('has nearly every payment confirmed or suggested', async () => {
    expect((await measureAccuracy(shop)).confirmedOrSuggestedCorrectly).toBeGreaterThan(97);
  });

  test('reports rising progress that ends at 1', async () => {
    const fractions = [];

    await runMatching(buildLedger(records), MARCH, createTestContext(), (fraction) =>
      fractions.push(fraction),
    );

    expect(fractions.length).toBeGreaterThan(20);
    expect(fractions).toEqual([...fractions].sort((first, second) => first - second));
    expect(fractions.at(-1)).toBe(1);
  });
});

const CUSTOMER_NAMES = ['أحمد خليل', 'أحمد سعيد خليل', 'هبة منصور', 'سامي', 'أم رامي النابلسي'];
const DESCRIPTIONS = [
  'حوالة من أحمد سعيد حسن خليل',
  'حوالة من أحمد عمر حسن خليل',
  'حوالة من هبة منصور',
  'HEBA MANSOUR',
  'SAMI YOUSEF',
  'اشعار لحظي ليلى النابلسي',
  'اشعار لحظي باسل الخطيب',
  'حوالة من 0599000002',
  'إيداع نقدي',
];

const amounts = fc.constantFrom(10_000, 10_000, 5000, 15_000, 9900, 23_750);
const dates = fc.integer({ min: 0, max: 16 }).map((dayCount) => addDays('2026-03-20', dayCount));
const indexPairs = fc.array(fc.tuple(fc.nat(), fc.nat()), { maxLength: 3 });

/** Few names, amounts and days, so that transfers compete for sales. */
const recordSets = fc
  .record({
    sales: fc.array(
      fc.record({
        customerIndex: fc.nat(4),
        amount: amounts,
        date: dates,
        method: fc.constantFrom('Bank', 'Bank', 'Wallet'),
      }),
      { minLength: 1, maxLength: 25, size: 'max' },
    ),
    lines: fc.array(fc.record({ text: fc.constantFrom(...DESCRIPTIONS), amount: amounts, date: dates }), {
      minLength: 1,
      maxLength: 25,
      size: 'max',
    }),
    rejections: indexPairs,
    aliases: indexPairs,
    settings: fc.record({
      amountTolerance: fc.constantFrom(0, 200, 6000),
      dateWindowDays: fc.constantFrom(7, 0, 90),
    }),
  })
  .map((input) => {
    const pickItem = (items, index) => items[index % items.length];
    const customers = CUSTOMER_NAMES.map((name, index) =>
      buildCustomer(name, { phone: `+97059900000${index}` }),
    );
    const sales = input.sales.map(({ customerIndex, ...fields }) =>
      buildSale(customers[customerIndex], fields),
    );
    const bankLines = input.lines.map(({ text, ...fields }) => buildBankLine(text, fields));
    return {
      ...buildSettings(input.settings),
      customers,
      sales,
      bankLines,
      payments: [buildPayment(sales[0], { amount: 5000 })],
      matches: input.rejections.map(([saleIndex, lineIndex]) =>
        buildMatch(pickItem(sales, saleIndex), pickItem(bankLines, lineIndex), {
          state: 'Rejected',
          allocatedAmount: 0,
        }),
      ),
      payerAliases: input.aliases.map(([customerIndex, keyIndex]) =>
        buildPayerAlias(
          pickItem(customers, customerIndex),
          pickItem(['sami yousef', 'heba mansour'], keyIndex),
        ),
      ),
    };
  });

async function reconcileBothMonths(records) {
  const ledger = buildLedger(records);
  await applyMatching(ledger, '2026-04');
  await applyMatching(ledger, '2026-03');
  return ledger;
}

function listComparableMatches(ledger) {
  return ledger.matches
    .list()
    .map((match) => ({ ...match, createdAt: 0 }))
    .sort((first, second) => compareStrings(first.id, second.id));
}

function checkProperty(check) {
  return fc.assert(fc.asyncProperty(recordSets, check), { numRuns: 200 });
}

describe('for any ledger', () => {
  test('a second run changes nothing', () =>
    checkProperty(async (records) => {
      expect(await applyMatching(await reconcileBothMonths(records))).toEqual({});
    }));

  test('the order of the records does not matter', () =>
    checkProperty(async (records) => {
      const reversedRecords = mapChanges(records, (rows) => [...rows].reverse());

      expect(listComparableMatches(await reconcileBothMonths(reversedRecords))).toEqual(
        listComparableMatches(await reconcileBothMonths(records)),
      );
    }));

  test('confirmations and suggestions together never exceed a sale or a line', () =>
    checkProperty(async (records) => {
      const { matches, payments } = await reconcileBothMonths(records);

      for (const { id, amount } of records.sales) {
        const matchedAmount = sumBy(
          matches.listBy('saleId', id),
          (match) => match.allocatedAmount + match.writeOffAmount,
        );
        expect(
          matchedAmount + sumBy(payments.listBy('saleId', id), (payment) => payment.amount),
        ).toBeLessThanOrEqual(amount);
      }
      for (const { id, amount } of records.bankLines) {
        expect(sumBy(matches.listBy('bankLineId', id), (match) => match.allocatedAmount)).toBeLessThanOrEqual(
          amount,
        );
      }
    }));

  test('rejected pairs stay rejected', () =>
    checkProperty(async (records) => {
      const { matches } = await reconcileBothMonths(records);

      expect(records.matches.map(({ id }) => matches.get(id))).toEqual(records.matches);
    }));
});
