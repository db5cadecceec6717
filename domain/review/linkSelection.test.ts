import { buildBankLine, buildCustomer, buildLedger, buildSale, buildSettings } from '@/dev/testing/builders';

import { previewLink } from './linkSelection';

const customer = buildCustomer();
const sales = [buildSale(customer, { date: '2026-03-01' }), buildSale(customer)];
const saleIds = sales.map(({ id }) => id);

function buildLedgerWithLines(bankLines) {
  return buildLedger({ customers: [customer], sales, bankLines }, buildSettings({ amountTolerance: 100 }));
}

describe('previewLink', () => {
  test.each([
    [20_000, 'exact', 0],
    [19_900, 'writeOff', 100],
    [19_899, 'partPayment', 101],
    [25_000, 'leftover', 5_000],
  ])('rates a line of %i agorot against 20000 as %s', (amount, outcome, differenceAmount) => {
    const line = buildBankLine('x', { amount });
    const preview = previewLink(buildLedgerWithLines([line]), { kind: 'line', id: line.id }, saleIds);
    expect(preview).toMatchObject({
      sourceAmount: amount,
      selectedAmount: 20_000,
      outcome,
      differenceAmount,
    });
  });

  test('names the newer sale when the line covers only the older', () => {
    const line = buildBankLine();
    expect(
      previewLink(buildLedgerWithLines([line]), { kind: 'line', id: line.id }, saleIds).unusedIds,
    ).toEqual([saleIds[1]]);
  });

  test('pays a sale from the oldest selected line first', () => {
    const lines = [buildBankLine('x', { date: '2026-03-09' }), buildBankLine('x')];
    const preview = previewLink(
      buildLedgerWithLines(lines),
      { kind: 'sale', id: saleIds[0] },
      lines.map(({ id }) => id),
    );
    expect(preview.unusedIds).toEqual([lines[0].id]);
  });
});
