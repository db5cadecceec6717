import { buildBankLine, buildCustomer, buildPayment, buildSale } from '@/dev/testing/builders';
import { listMatchesAfterRun } from '@/dev/testing/matchingScenario';

import { isStrongSuggestion } from './reasons';

const ahmad = buildCustomer('أحمد خليل');
const paidSale = buildSale(ahmad, { date: '2026-02-27' });

/** The match of a ₪100 transfer on 4 March, when `paidSale` was paid by hand and another sale is Open. */
async function matchAfterPayments(payments, openSale = buildSale(ahmad)) {
  const records = { customers: [ahmad], sales: [paidSale, openSale], bankLines: [buildBankLine()], payments };
  const [match] = await listMatchesAfterRun(records);
  return match;
}

test.each(['Bank', 'Wallet'])(
  'only suggests a transfer that repeats a recorded %s payment',
  async (method) => {
    const match = await matchAfterPayments([buildPayment(paidSale, { method })]);
    expect(match).toMatchObject({
      state: 'Suggested',
      reasons: expect.arrayContaining(['recorded_payment']),
    });
  },
);

test('leaves such a transfer out of the strong suggestions', async () => {
  const largerSale = buildSale(ahmad, { amount: 25_000 });
  const match = await matchAfterPayments([buildPayment(paidSale, { method: 'Bank' })], largerSale);
  expect(isStrongSuggestion(match)).toBe(false);
});

test('compares the sum of a payment that was split over sales', async () => {
  const openSale = buildSale(ahmad, { amount: 14_000 });
  const payments = [
    buildPayment(paidSale, { method: 'Bank', amount: 6000, date: '2026-03-04' }),
    buildPayment(openSale, { method: 'Bank', amount: 4000, date: '2026-03-04' }),
  ];
  expect((await matchAfterPayments(payments, openSale)).state).toBe('Suggested');
});

test.each([
  ['in cash', { method: 'Cash' }],
  ['outside the window', { method: 'Bank', date: '2026-02-20' }],
  ['of another amount', { method: 'Bank', amount: 9000 }],
])('confirms despite a payment %s', async (_, overrides) => {
  expect((await matchAfterPayments([buildPayment(paidSale, overrides)])).state).toBe('Confirmed');
});
