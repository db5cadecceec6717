import {
  buildBankLine,
  buildCustomer,
  buildLedger,
  buildMatch,
  buildSale,
  buildSettings,
  buildSuggestedMatch,
} from '@/dev/testing/builders';

import { getMonthPeriod } from '../dates';
import { applyChanges } from '../ledger/ledger';
import { ignoreBankLines, restoreBankLine } from './ignoreActions';
import { countSuggestionsInOtherMonths, getResults } from './results';
import { searchResults } from './reviewSearch';

const MARCH = getMonthPeriod('2026-03');
const ahmad = buildCustomer('أحمد خليل');
const sami = buildCustomer('سامي يوسف', { phone: '+970599000001' });
const paidSale = buildSale(ahmad, { date: '2026-02-27' });
const suggestedSale = buildSale(sami);
const openSale = buildSale(sami, { amount: 15_050, reference: 'A-1042' });
const matchedLine = buildBankLine('MONA DARWISH', { amount: 10_200 });
const suggestedLine = buildBankLine('SAMI YOUSEF');
const unmatchedLine = buildBankLine('إيداع نقدي 0599150777', { amount: 4_000 });

function buildMonth(...changeSets) {
  return buildLedger(
    {
      customers: [ahmad, sami],
      sales: [
        paidSale,
        suggestedSale,
        openSale,
        buildSale(sami, { method: 'Cash' }),
        buildSale(sami, { cancelled: true }),
      ],
      bankLines: [matchedLine, suggestedLine, unmatchedLine, buildBankLine('x', { date: '2026-04-01' })],
      matches: [buildMatch(paidSale, matchedLine), buildSuggestedMatch(suggestedSale, suggestedLine)],
    },
    ...changeSets,
  );
}

describe('getResults', () => {
  test("puts each of the period's lines and open Bank sales in one tab", () => {
    expect(getResults(buildMonth(), MARCH)).toMatchObject({
      matched: [matchedLine],
      suggested: [{ line: suggestedLine, sales: [suggestedSale] }],
      unmatchedSales: [openSale],
      unmatchedLines: [unmatchedLine],
    });
  });

  test('orders suggestions by score', () => {
    const ledger = buildMonth({ matches: [buildSuggestedMatch(openSale, unmatchedLine, { score: 84 })] });
    expect(getResults(ledger, MARCH).suggested.map(({ line }) => line)).toEqual([
      unmatchedLine,
      suggestedLine,
    ]);
  });

  test.each([
    [199, [matchedLine]],
    [200, []],
  ])('lists a leftover of 200 agorot only beyond the tolerance of %i', (amountTolerance, expected) => {
    const ledger = buildMonth(buildSettings({ amountTolerance }));
    expect(getResults(ledger, MARCH).leftoverLines).toEqual(expected);
  });

  test('counts the suggestions that wait in other months', () => {
    expect(countSuggestionsInOtherMonths(buildMonth(), getMonthPeriod('2026-04'))).toEqual([
      { month: '2026-03', count: 1 },
    ]);
  });
});

describe('ignoring a line', () => {
  test('moves it to the ignored lines', () => {
    const ledger = buildMonth();
    applyChanges(ledger, ignoreBankLines(ledger, [unmatchedLine.id]));
    expect(getResults(ledger, MARCH)).toMatchObject({
      unmatchedLines: [],
      ignoredLines: [{ id: unmatchedLine.id }],
    });
  });

  test('is reverted by restoring it', () => {
    const ledger = buildMonth({ bankLines: [{ ...unmatchedLine, ignored: true }] });
    applyChanges(ledger, restoreBankLine(ledger, unmatchedLine.id));
    expect(getResults(ledger, MARCH).unmatchedLines).toEqual([unmatchedLine]);
  });

  test('does not apply to a matched line', () => {
    expect(ignoreBankLines(buildMonth(), [matchedLine.id])).toEqual({ bankLines: [] });
  });
});

describe('searchResults', () => {
  const ledger = buildMonth();
  const searchMonth = (query) => searchResults(ledger, getResults(ledger, MARCH), query);

  test.each(['احمد', 'mona', 'darwish mona'])('finds a match by either side: %s', (query) => {
    expect(searchMonth(query)).toMatchObject({ matched: [matchedLine], suggested: [] });
  });

  test.each(['15', '١٥٠', '150.5', '150.50', 'a-1042', '0599000001'])('finds a sale by %s', (query) => {
    expect(searchMonth(query).unmatchedSales).toEqual([openSale]);
  });

  test("does not look for a short number in a description's account numbers", () => {
    expect(searchMonth('150').unmatchedLines).toEqual([]);
  });

  test('finds a line by a phone number in its description', () => {
    expect(searchMonth('0599150').unmatchedLines).toEqual([unmatchedLine]);
  });
});
