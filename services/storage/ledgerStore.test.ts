import { MemoryStorage } from '@/dev/standIns/memoryStorage';
import { buildBankLine, buildCustomer, buildMatch, buildSale } from '@/dev/testing/builders';
import { createTestId, openTestStore } from '@/dev/testing/testStore';
import { createMetadata } from '@/domain/ledger/changes';
import { LIMITS } from '@/domain/ledger/limits';

import { RECORDS_PER_SHARD } from './shards';
import { INDEX_KEY } from './storageIndex';

const customer = buildCustomer();

function buildSales(count, overrides) {
  return Array.from({ length: count }, () => buildSale(customer, overrides));
}

async function openStoreWith(changes) {
  const storage = new MemoryStorage();
  const store = await openTestStore({ storage });
  await store.commit(() => changes);
  return { storage, store };
}

function getShardKeys(storage) {
  return [...storage.values.keys()].filter((key) => key !== INDEX_KEY);
}

test('20,000 sales survive a restart', async () => {
  const { storage, store } = await openStoreWith({ sales: buildSales(20_000) });
  expect(JSON.stringify((await openTestStore({ storage })).ledger.sales.stored)).toBe(
    JSON.stringify(store.ledger.sales.stored),
  );
});

test('shards of the longest records stay readable on Android', async () => {
  const widestText = (length) => '\u0001'.repeat(length);
  const buildShard = (buildRecord) => Array.from({ length: RECORDS_PER_SHARD }, buildRecord);
  const { storage } = await openStoreWith({
    bankLines: buildShard(() =>
      buildBankLine(widestText(LIMITS.payerTextLength), {
        normalizedPayer: widestText(LIMITS.normalizedTextLength),
        reference: widestText(LIMITS.referenceLength),
      }),
    ),
    reminders: buildShard(() => ({
      ...createMetadata(createTestId()),
      customerId: customer.id,
      saleIds: Array(LIMITS.reminderSaleCount).fill(customer.id),
    })),
  });
  expect((await openTestStore({ storage })).ledger.bankLines.list()).toHaveLength(RECORDS_PER_SHARD);
});

test('editing one sale rewrites one shard', async () => {
  const sales = buildSales(RECORDS_PER_SHARD * 3);
  const { storage, store } = await openStoreWith({ sales });
  const keysBefore = getShardKeys(storage);
  await store.commit(() => ({ sales: [{ ...sales[250], note: 'edited' }] }));
  expect(getShardKeys(storage).filter((key) => !keysBefore.includes(key))).toHaveLength(1);
});

test('overlapping commits are both stored', async () => {
  const { storage, store } = await openStoreWith({ customers: [customer] });
  await Promise.all(buildSales(2).map((sale) => store.commit(() => ({ sales: [sale] }))));
  expect((await openTestStore({ storage })).ledger.sales.list()).toHaveLength(2);
});

test('a new record that occurs twice in a change set is stored once', async () => {
  const [sale, otherSale] = buildSales(2);
  const { storage } = await openStoreWith({ sales: [sale, otherSale, { ...sale, note: 'later' }] });
  expect((await openTestStore({ storage })).ledger.sales.stored.map(({ note }) => note)).toEqual([
    'later',
    null,
  ]);
});

describe('when a write fails', () => {
  async function failCommit() {
    const { storage, store } = await openStoreWith({ customers: [customer] });
    storage.writeLimit = storage.writeCount + 1;
    const error = await store.commit(() => ({ sales: buildSales(450) })).catch((reason) => reason);
    storage.writeLimit = Infinity;
    return { storage, store, error };
  }

  test('the commit rejects with write_failed', async () => {
    expect((await failCommit()).error.code).toBe('write_failed');
  });

  test('memory is unchanged', async () => {
    expect((await failCommit()).store.ledger.sales.list()).toEqual([]);
  });

  test('the next commit is stored alone', async () => {
    const { storage, store } = await failCommit();
    await store.commit(() => ({ sales: buildSales(1) }));
    expect((await openTestStore({ storage })).ledger.sales.list()).toHaveLength(1);
  });

  test('the next launch removes the leftover shard', async () => {
    const { storage } = await failCommit();
    await openTestStore({ storage });
    expect(getShardKeys(storage)).toHaveLength(1);
  });
});

describe.each([
  ['a missing shard', 'read_failed', (values, shardKey) => values.delete(shardKey)],
  ['a truncated shard', 'read_failed', (values, shardKey) => values.set(shardKey, '[{"id":')],
  ['a missing index', 'read_failed', (values) => values.delete(INDEX_KEY)],
  ['a truncated index', 'read_failed', (values) => values.set(INDEX_KEY, '{"formatVersion":1}')],
  ['a newer format', 'newer_format', (values) => values.set(INDEX_KEY, '{"formatVersion":2}')],
])('%s', (_name, code, damage) => {
  async function openDamagedStorage() {
    const storage = (await openStoreWith({ sales: buildSales(450) })).storage.clone();
    damage(storage.values, getShardKeys(storage)[1]);
    return { storage, error: await openTestStore({ storage }).catch((reason) => reason) };
  }

  test(`fails with ${code}`, async () => {
    expect((await openDamagedStorage()).error.code).toBe(code);
  });

  test('overwrites nothing', async () => {
    expect((await openDamagedStorage()).storage.writeCount).toBe(0);
  });
});

describe('undo', () => {
  const [sale] = buildSales(1);
  const line = buildBankLine();

  test('removes the records that the commit created', async () => {
    const { store } = await openStoreWith({ sales: [sale], bankLines: [line] });
    await store.undo(await store.commit(() => ({ matches: [buildMatch(sale, line)] })));
    expect(store.ledger.matches.list()).toEqual([]);
  });

  test('is refused once a record has changed again', async () => {
    const { store } = await openStoreWith({ sales: [sale] });
    const commit = await store.commit(() => ({ sales: [{ ...sale, note: 'first' }] }));
    await store.commit(() => ({ sales: [{ ...sale, note: 'second' }] }));
    expect(await store.undo(commit)).toBe(false);
  });
});

test('clear leaves no record in storage', async () => {
  const { storage, store } = await openStoreWith({ customers: [customer], sales: buildSales(450) });
  await store.clear();
  expect(getShardKeys(storage)).toEqual([]);
});
