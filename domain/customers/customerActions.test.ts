import { buildCustomer, buildLedger, buildSale } from '@/dev/testing/builders';
import { createTestContext } from '@/dev/testing/testStore';

import { getCustomerBalance } from '../ledger/balances';
import { getCustomer } from '../ledger/customerIdentity';
import { applyChanges } from '../ledger/ledger';
import { createCustomer, listDuplicateCustomers, mergeCustomers, updateCustomer } from './customerActions';

const PHONE = '+970599000001';
const OTHER_PHONE = '+970599000002';

test('a new customer has a normalized name', () => {
  expect(createCustomer({ name: 'أسامة', phone: null }, createTestContext()).normalizedName).toBe('اسامه');
});

describe('updateCustomer', () => {
  const customer = buildCustomer('سامي');
  const ledger = buildLedger({ customers: [customer] });

  test('renaming updates the normalized name', () => {
    expect(updateCustomer(ledger, customer.id, { name: 'أسامة', phone: PHONE }).customers).toMatchObject([
      { id: customer.id, name: 'أسامة', normalizedName: 'اسامه', phone: PHONE },
    ]);
  });

  test('unchanged details write nothing', () => {
    expect(updateCustomer(ledger, customer.id, customer)).toEqual({});
  });
});

describe('listDuplicateCustomers', () => {
  const customer = buildCustomer('أحمد خليل', { phone: PHONE });
  const ledger = buildLedger({
    customers: [customer, buildCustomer('Ahmad', { mergedIntoId: customer.id })],
  });

  test.each([null, PHONE, '+972599000001'])('the same name with the phone %s is a duplicate', (phone) => {
    expect(listDuplicateCustomers(ledger, { name: 'احمد خليل', phone })).toEqual([customer]);
  });

  test('the same name with another phone is another person', () => {
    expect(listDuplicateCustomers(ledger, { name: 'أحمد خليل', phone: OTHER_PHONE })).toEqual([]);
  });

  test('a name that was merged away leads to the survivor', () => {
    expect(listDuplicateCustomers(ledger, { name: 'ahmad', phone: null })).toEqual([customer]);
  });
});

describe('mergeCustomers', () => {
  function mergePair(survivorPhone: string | null) {
    const survivor = buildCustomer('محمد', { phone: survivorPhone });
    const duplicate = buildCustomer('Mohammad', { phone: OTHER_PHONE });
    const ledger = buildLedger({
      customers: [survivor, duplicate],
      sales: [buildSale(survivor), buildSale(duplicate)],
    });
    applyChanges(ledger, mergeCustomers(ledger, { duplicateId: duplicate.id, survivorId: survivor.id }));
    return { ledger, survivor, duplicate };
  }

  test('the survivor owes both balances', () => {
    const { ledger, survivor } = mergePair(null);
    expect(getCustomerBalance(ledger, survivor.id)).toBe(20_000);
  });

  test('a survivor with no phone takes the phone of the duplicate', () => {
    const { ledger, survivor } = mergePair(null);
    expect(getCustomer(ledger, survivor.id).phone).toBe(OTHER_PHONE);
  });

  test('a survivor with a phone keeps it', () => {
    const { ledger, survivor } = mergePair(PHONE);
    expect(getCustomer(ledger, survivor.id).phone).toBe(PHONE);
  });

  test('merging the same pair in reverse writes nothing', () => {
    const { ledger, survivor, duplicate } = mergePair(null);
    expect(mergeCustomers(ledger, { duplicateId: survivor.id, survivorId: duplicate.id })).toEqual({});
  });
});
