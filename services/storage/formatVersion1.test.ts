import { MemoryStorage } from '@/dev/standIns/memoryStorage';
import { openTestStore } from '@/dev/testing/testStore';
import { getCustomerBalance } from '@/domain/ledger/balances';
import { TABLE_NAMES } from '@/domain/ledger/records';

// Storage as release 1.0 writes it. Phones hold such data, so the file must never change.
import storedValues from './formatVersion1.json';

async function openLedger() {
  const entries = Object.entries(storedValues).map(([key, value]) => [key, JSON.stringify(value)]);
  return (await openTestStore({ storage: new MemoryStorage(new Map(entries)) })).ledger;
}

test.each(TABLE_NAMES)('the stored %s open', async (tableName) => {
  expect((await openLedger())[tableName].list()).toHaveLength(1);
});

test('the stored balance is unchanged', async () => {
  const ledger = await openLedger();
  expect(getCustomerBalance(ledger, ledger.customers.list()[0].id)).toBe(14_900);
});
