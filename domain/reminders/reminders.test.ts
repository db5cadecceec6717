import {
  buildBankLine,
  buildCustomer,
  buildLedger,
  buildMatch,
  buildPayment,
  buildSale,
} from '@/dev/testing/builders';
import { createTestContext, TEST_TODAY } from '@/dev/testing/testStore';

import { getCustomerSummary } from '../customers/customerSummaries';
import { MILLISECONDS_PER_DAY } from '../dates';
import { applyChanges, type ChangeSet, type Ledger } from '../ledger/ledger';
import { LIMITS } from '../ledger/limits';
import { listQueueItems, skipCustomer } from './reminderQueue';
import { getLastRemindedAt, getReminderCaution, prepareReminder, recordReminder } from './reminders';

const ahmad = buildCustomer('أحمد', { phone: '+970599000001' });
const lina = buildCustomer('لينا', { phone: '+970599000002' });
const ahmadSale = buildSale(ahmad, { date: '2026-03-16' });

function buildDebts(changes: ChangeSet = {}) {
  return buildLedger({ customers: [ahmad, lina], sales: [ahmadSale, buildSale(lina)] }, changes);
}

function remindAhmad(ledger: Ledger, now: number) {
  const draft = prepareReminder(ledger, ahmad.id, TEST_TODAY).value;
  applyChanges(ledger, recordReminder(draft, createTestContext({ now })));
  return ledger;
}

describe('prepareReminder', () => {
  test('uses the remaining balance and the age of the oldest Open sale', () => {
    const paidSale = buildSale(ahmad, { date: '2026-01-01' });
    const payments = [buildPayment(paidSale), buildPayment(ahmadSale, { amount: 2_500 })];
    expect(
      prepareReminder(buildDebts({ sales: [paidSale], payments }), ahmad.id, TEST_TODAY).value,
    ).toMatchObject({
      amount: 7_500,
      days: 12,
      saleIds: [ahmadSale.id],
    });
  });

  test('limits the sale ids but not the amount', () => {
    const sales = Array.from({ length: LIMITS.reminderSaleCount }, () => buildSale(ahmad));
    const { saleIds, amount } = prepareReminder(buildDebts({ sales }), ahmad.id, TEST_TODAY).value;
    expect([saleIds.length, amount]).toEqual([LIMITS.reminderSaleCount, 1_010_000]);
  });

  test('refuses a customer who has paid', () => {
    const ledger = buildDebts({ payments: [buildPayment(ahmadSale)] });
    expect(prepareReminder(ledger, ahmad.id, TEST_TODAY)).toEqual({ ok: false, error: 'paid' });
  });

  test('refuses a customer with no phone', () => {
    const ledger = buildDebts({ customers: [{ ...ahmad, phone: null }] });
    expect(prepareReminder(ledger, ahmad.id, TEST_TODAY)).toEqual({ ok: false, error: 'no_phone' });
  });
});

test('the last reminder survives a merge', () => {
  const ledger = remindAhmad(remindAhmad(buildDebts(), 900), 500);
  applyChanges(ledger, { customers: [{ ...ahmad, mergedIntoId: lina.id }] });
  expect(getLastRemindedAt(ledger, lina.id)).toBe(900);
});

describe('getReminderCaution', () => {
  function getCaution(ledger: Ledger, now = 0) {
    return getReminderCaution(ledger, getCustomerSummary(ledger, ahmad.id), now);
  }

  test('flags a transfer that awaits confirmation', () => {
    const line = buildBankLine();
    const matches = [buildMatch(ahmadSale, line, { state: 'Suggested' })];
    expect(getCaution(buildDebts({ bankLines: [line], matches }))).toBe('pending_suggestion');
  });

  test.each([
    [25_000, 'leftover_transfer'],
    [10_000, null],
  ])('a transfer of %i agorot that paid an earlier ₪100 sale gives %s', (amount, expected) => {
    const [sale, line] = [buildSale(ahmad), buildBankLine(ahmad.name, { amount })];
    const ledger = buildDebts({ sales: [sale], bankLines: [line], matches: [buildMatch(sale, line)] });
    expect(getCaution(ledger)).toBe(expected);
  });

  test.each([
    [MILLISECONDS_PER_DAY - 1, 'recently_reminded'],
    [MILLISECONDS_PER_DAY, null],
  ])('%i ms after a reminder gives %s', (now, expected) => {
    expect(getCaution(remindAhmad(buildDebts(), 0), now)).toBe(expected);
  });
});

describe('listQueueItems', () => {
  const queue = { customerIds: [ahmad.id, lina.id], skippedIds: [], startedAt: 100 };

  function listStatuses(ledger: Ledger, reminderQueue = queue) {
    return listQueueItems(ledger, reminderQueue).map(({ status }) => status);
  }

  test('a reminder since the start completes the item', () => {
    expect(listStatuses(remindAhmad(buildDebts(), 100))).toEqual(['reminded', 'waiting']);
  });

  test('a reminder before the start leaves the item waiting', () => {
    expect(listStatuses(remindAhmad(buildDebts(), 99))).toEqual(['waiting', 'waiting']);
  });

  test('a customer who has paid meanwhile is passed over', () => {
    expect(listStatuses(buildDebts({ payments: [buildPayment(ahmadSale)] }))).toEqual(['paid', 'waiting']);
  });

  test('a skipped customer is passed over', () => {
    expect(listStatuses(buildDebts(), skipCustomer(queue, ahmad.id))).toEqual(['skipped', 'waiting']);
  });

  test('customers who were merged meanwhile get one reminder for both balances', () => {
    const ledger = buildDebts({ customers: [{ ...lina, mergedIntoId: ahmad.id }] });
    expect(listQueueItems(ledger, queue)).toMatchObject([
      { summary: { balance: 20_000 }, status: 'waiting' },
    ]);
  });
});
