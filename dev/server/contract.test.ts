import { randomUUID } from 'node:crypto';

import { buildCustomer, buildSale } from '@/dev/testing/builders';
import { toTombstone } from '@/domain/sync/purge';
import { ApiClient } from '@/services/api/apiClient';

import { MemoryServer } from './memoryServer';
import { startRealServer } from './realServer';

const omitSyncState = ({ syncState, ...record }) => record;
const buildApiCustomer = (overrides = {}) => omitSyncState(buildCustomer('سامي', { updatedAt: 1000, ...overrides }));
const createIdentity = () => `${randomUUID()}@example.com`;
const changeCode = (code) => (code === '000000' ? '000001' : '000000');

describe.each([
  ['the in-memory server', async () => new MemoryServer()],
  ['the real server', startRealServer],
])('%s', (_, startServer) => {
  let server;
  let api;

  beforeAll(async () => {
    server = await startServer();
    api = new ApiClient(server.url, server.fetch);
  });
  afterAll(() => server?.stop?.());

  async function requestCode(identity) {
    await api.requestCode(identity);
    return server.readCode(identity);
  }

  async function signIn(identity = createIdentity()) {
    const session = await api.verifyCode(identity, await requestCode(identity));
    return {
      ...session,
      push: (records, since = null) => api.pushRecords(session.token, { since, records }),
      pull: (since = null, limit = 500) => api.pullRecords(session.token, since, limit),
    };
  }

  describe('sign-in', () => {
    test('treats the +970 and +972 forms of a number as one identity', async () => {
      await api.requestCode('+972599000001');
      const session = await api.verifyCode('0599000001', await server.readCode('+970599000001'));
      expect(session.identity).toBe('+970599000001');
    });

    test('refuses an identity that is neither an address nor a mobile number', async () => {
      await expect(api.requestCode('022345678')).rejects.toMatchObject({ code: 'invalid_identity' });
    });

    test('accepts a code only once', async () => {
      const identity = createIdentity();
      const code = await requestCode(identity);
      await api.verifyCode(identity, code);
      await expect(api.verifyCode(identity, code)).rejects.toMatchObject({ code: 'code_expired' });
    });

    test('refuses the correct code after five wrong ones', async () => {
      const identity = createIdentity();
      const code = await requestCode(identity);
      for (let attempt = 0; attempt < 5; attempt += 1) {
        await expect(api.verifyCode(identity, changeCode(code))).rejects.toMatchObject({ code: 'invalid_code' });
      }
      await expect(api.verifyCode(identity, code)).rejects.toMatchObject({ code: 'too_many_attempts' });
    });

    test('reports whether the account has data', async () => {
      const first = await signIn();
      await first.push({ customers: [buildApiCustomer()] });
      const second = await signIn(first.identity);
      expect([first.hasData, second.hasData, second.merchantId]).toEqual([false, true, first.merchantId]);
    });

    test('refuses an unknown token', async () => {
      await expect(api.pullRecords('unknown', null, 1)).rejects.toMatchObject({ code: 'unauthorized' });
    });
  });

  describe('push', () => {
    test('stores records exactly', async () => {
      const account = await signIn();
      const sale = omitSyncState(buildSale(buildCustomer(), { note: 'طلب 7', deleted: true, importUndone: true }));
      const records = { customers: [buildApiCustomer()], sales: [sale] };
      await account.push(records);
      expect((await account.pull()).records).toEqual(records);
    });

    test('accepts a repeated push and stores nothing new', async () => {
      const account = await signIn();
      const records = { customers: [buildApiCustomer()] };
      const { cursor } = await account.push(records);
      expect(await account.push(records, cursor)).toMatchObject({ results: [{ status: 'accepted' }], cursor });
    });

    test.each([
      ['a later version', { updatedAt: 1000 }, { updatedAt: 1001 }, 'accepted'],
      ['an earlier version', { updatedAt: 1000 }, { updatedAt: 999 }, 'superseded'],
      ['a tie', { updatedAt: 1000 }, { updatedAt: 1000 }, 'superseded'],
      ['an earlier edit', { edited: false }, { edited: true, updatedAt: 1 }, 'accepted'],
      ['a later unedited version', { edited: true }, { edited: false, updatedAt: 2000 }, 'superseded'],
    ])('ranks %s', async (_, storedFields, pushedFields, status) => {
      const account = await signIn();
      const stored = buildApiCustomer(storedFields);
      await account.push({ customers: [stored] });
      const response = await account.push({ customers: [{ ...stored, name: 'رامي', ...pushedFields }] });
      expect(response.results).toEqual([{ table: 'customers', id: stored.id, status }]);
      expect(response.records).toEqual(status === 'superseded' ? { customers: [stored] } : {});
    });

    test('ranks a tombstone above the deletion that it came from', async () => {
      const account = await signIn();
      const customer = buildApiCustomer({ deleted: true });
      const tombstone = omitSyncState(toTombstone(customer));
      await account.push({ customers: [customer] });
      await account.push({ customers: [tombstone] });
      expect((await account.pull()).records).toEqual({ customers: [tombstone] });
    });

    test('clamps a time in the future', async () => {
      const account = await signIn();
      const response = await account.push({ customers: [buildApiCustomer({ updatedAt: Date.now() + 3_600_000 })] });
      expect(response.results[0].status).toBe('clamped');
      expect(response.records.customers[0].updatedAt).toBeLessThanOrEqual(response.serverTime);
    });

    test('rejects an invalid record and stores the others', async () => {
      const account = await signIn();
      const { results } = await account.push({ customers: [buildApiCustomer({ name: '' }), buildApiCustomer()] });
      expect(results).toMatchObject([{ status: 'rejected', invalidFields: ['name'] }, { status: 'accepted' }]);
    });

    test('refuses more than 1,000 records', async () => {
      const account = await signIn();
      const customers = Array.from({ length: 1001 }, () => buildApiCustomer());
      await expect(account.push({ customers })).rejects.toMatchObject({ code: 'request_too_large' });
    });
  });

  describe('pull', () => {
    test('returns pages in the order of storing', async () => {
      const account = await signIn();
      const customers = [buildApiCustomer(), buildApiCustomer(), buildApiCustomer()];
      await account.push({ customers });
      const firstPage = await account.pull(null, 2);
      const secondPage = await account.pull(firstPage.cursor, 2);
      expect(firstPage).toMatchObject({ records: { customers: customers.slice(0, 2) }, hasMore: true });
      expect(secondPage).toMatchObject({ records: { customers: customers.slice(2) }, hasMore: false });
    });

    test("omits an up-to-date phone's own push", async () => {
      const account = await signIn();
      const { cursor } = await account.push({ customers: [buildApiCustomer()] });
      expect((await account.pull(cursor)).records).toEqual({});
    });

    test("keeps another phone's earlier push ahead of the cursor", async () => {
      const account = await signIn();
      const otherCustomer = buildApiCustomer();
      await account.push({ customers: [otherCustomer] });
      const { cursor } = await account.push({ customers: [buildApiCustomer()] }, null);
      expect((await account.pull(cursor)).records.customers).toContainEqual(otherCustomer);
    });

    test("omits another merchant's records", async () => {
      await (await signIn()).push({ customers: [buildApiCustomer()] });
      expect((await (await signIn()).pull()).records).toEqual({});
    });

    test("does not know another account's cursor", async () => {
      const { cursor } = await (await signIn()).push({ customers: [buildApiCustomer()] });
      await expect((await signIn()).pull(cursor)).rejects.toMatchObject({ code: 'unknown_cursor' });
    });
  });

  describe('deletion', () => {
    test("answers the account's tokens with account_deleted", async () => {
      const account = await signIn();
      await api.deleteAccount(account.token);
      await expect(account.push({})).rejects.toMatchObject({ code: 'account_deleted' });
    });

    test('can be repeated', async () => {
      const { token } = await signIn();
      await api.deleteAccount(token);
      await expect(api.deleteAccount(token)).resolves.toBeUndefined();
    });

    test('gives the identity a new, empty account', async () => {
      const deleted = await signIn();
      await deleted.push({ customers: [buildApiCustomer()] });
      await api.deleteAccount(deleted.token);
      const account = await signIn(deleted.identity);
      expect(account.merchantId).not.toBe(deleted.merchantId);
      expect(account.hasData).toBe(false);
    });
  });
});
