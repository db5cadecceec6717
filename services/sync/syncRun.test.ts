import { MemoryServer } from '@/dev/server/memoryServer';
import { buildBankLine, buildCustomer, buildMatch, buildSale } from '@/dev/testing/builders';
import { syncPhones, TestPhone } from '@/dev/testing/testPhone';
import { MILLISECONDS_PER_DAY } from '@/domain/dates';
import { getBankLineStatus, getSaleStatus } from '@/domain/ledger/balances';

const customer = buildCustomer('سامي');
const renameCustomer = (phone, name) => phone.save({ customers: [{ ...customer, name }] });
const getName = (phone) => phone.ledger.customers.get(customer.id)?.name;
const buildSales = (count) => Array.from({ length: count }, () => buildSale(customer));
const advanceTime = (milliseconds) => jest.setSystemTime(Date.now() + milliseconds);

let server;
let phone;
let otherPhone;

beforeEach(async () => {
  jest.useFakeTimers({ advanceTimers: true });
  server = new MemoryServer();
  phone = await TestPhone.openSignedIn(server);
  otherPhone = await TestPhone.openSignedIn(server);
  await phone.save({ customers: [customer] });
  await syncPhones(phone, otherPhone);
});
afterEach(() => jest.useRealTimers());

describe('batches and pages', () => {
  test('carries more records than one request holds', async () => {
    await phone.save({ sales: buildSales(1200) });
    await syncPhones(phone, otherPhone);
    expect(phone.ledger.pendingCount).toBe(0);
    expect(otherPhone.getRecords()).toEqual(phone.getRecords());
  });

  test('keeps the ledger revision when there is nothing new', async () => {
    const { revision } = phone.ledger;
    await phone.sync();
    expect(phone.ledger.revision).toBe(revision);
  });

  test('completes a push whose response was lost', async () => {
    await renameCustomer(phone, 'رامي');
    phone.runDuringRequest('/sync/push', () => Promise.reject(new TypeError('Network request failed')));
    await phone.sync();
    expect(phone.ledger.pendingCount).toBe(1);
    await phone.sync();
    expect(phone.ledger.customers.list()).toMatchObject([{ name: 'رامي', syncState: 'Synced' }]);
  });

  test('stores a page and its cursor together, whichever write fails', async () => {
    await otherPhone.save({ customers: [{ ...customer, name: 'رامي' }], sales: buildSales(450) });
    await otherPhone.sync();
    const getStoredState = (target) => [target.store.state.getState().sync.cursor, target.getRecords()];
    const outcomes = [getStoredState(phone), getStoredState(otherPhone)];
    const outcomeIndexes = [];

    for (let writeLimit = 0; writeLimit <= 6; writeLimit += 1) {
      const failingPhone = await phone.restart();
      failingPhone.storage.writeLimit = writeLimit;
      await failingPhone.sync();
      const restartedPhone = await failingPhone.restart();
      const outcomeIndex = restartedPhone.ledger.sales.stored.length === 0 ? 0 : 1;
      outcomeIndexes.push(outcomeIndex);
      expect(getStoredState(restartedPhone)).toEqual(outcomes[outcomeIndex]);
      expect(getStoredState(failingPhone)).toEqual(outcomes[outcomeIndex]);
    }
    // Four shards, then the index, then the removal of the replaced shard.
    expect(outcomeIndexes).toEqual([0, 0, 0, 0, 0, 1, 1]);
  });
});

describe('conflicts', () => {
  test('keeps the later of two edits, whichever phone syncs first', async () => {
    await renameCustomer(otherPhone, 'الأقدم');
    advanceTime(1000);
    await renameCustomer(phone, 'الأحدث');
    await syncPhones(phone, otherPhone);
    expect([getName(phone), getName(otherPhone)]).toEqual(['الأحدث', 'الأحدث']);
  });

  test('gives a tie to the version that reached the server first', async () => {
    const tiedVersion = { ...customer, edited: true, updatedAt: Date.now() + 10 };
    await phone.store.commitUnstamped(() => ({
      changes: { customers: [{ ...tiedVersion, name: 'الأول' }] },
    }));
    await otherPhone.store.commitUnstamped(() => ({
      changes: { customers: [{ ...tiedVersion, name: 'الثاني' }] },
    }));
    await syncPhones(phone, otherPhone);
    expect([getName(phone), getName(otherPhone)]).toEqual(['الأول', 'الأول']);
  });

  test('keeps an edit over a later import of the same row', async () => {
    const sale = buildSale(customer);
    await phone.save({ sales: [{ ...sale, note: 'ملاحظة' }] });
    advanceTime(1000);
    await otherPhone.save({ sales: [sale] }, 'automatic');
    await syncPhones(otherPhone, phone);
    expect(otherPhone.ledger.sales.list()).toMatchObject([{ note: 'ملاحظة' }]);
  });

  test('pays a sale once, by the manual match, when two phones match it differently', async () => {
    const sale = buildSale(customer);
    const [manualLine, automaticLine] = [buildBankLine(), buildBankLine()];
    await phone.save({ sales: [sale], bankLines: [manualLine, automaticLine] });
    await syncPhones(phone, otherPhone);
    await phone.save({ matches: [buildMatch(sale, manualLine, { matchedBy: 'Manual' })] });
    await otherPhone.save({ matches: [buildMatch(sale, automaticLine, { createdAt: 1 })] }, 'automatic');
    await syncPhones(phone, otherPhone);
    for (const { ledger } of [phone, otherPhone]) {
      const lineStatuses = [manualLine, automaticLine].map((line) => getBankLineStatus(ledger, line));
      expect([getSaleStatus(ledger, sale), ...lineStatuses]).toEqual(['Paid', 'Matched', 'Unmatched']);
    }
  });
});

describe('wrong clocks', () => {
  test("lets a slow phone's later edit win", async () => {
    phone.clockError = -365 * MILLISECONDS_PER_DAY;
    await phone.sync();
    await renameCustomer(otherPhone, 'الأقدم');
    advanceTime(1000);
    await renameCustomer(phone, 'الأحدث');
    await syncPhones(otherPhone, phone);
    expect(getName(otherPhone)).toBe('الأحدث');
  });

  test('lets an edit win over the version that it replaces after the clock is set back', async () => {
    phone.clockError = -365 * MILLISECONDS_PER_DAY;
    await renameCustomer(phone, 'رامي');
    await syncPhones(phone, otherPhone);
    expect(getName(otherPhone)).toBe('رامي');
  });

  test("does not let a fast phone's edit outrank later ones", async () => {
    phone.clockError = 365 * MILLISECONDS_PER_DAY;
    await renameCustomer(phone, 'الأقدم');
    await phone.sync();
    advanceTime(1000);
    await renameCustomer(otherPhone, 'الأحدث');
    await syncPhones(otherPhone, phone);
    expect(getName(phone)).toBe('الأحدث');
  });
});

describe('a change during a request', () => {
  test('stays Pending when the push of its earlier version is accepted', async () => {
    await renameCustomer(phone, 'الأقدم');
    phone.runDuringRequest('/sync/push', () => renameCustomer(phone, 'الأحدث'));
    await phone.sync();
    expect(phone.ledger.customers.list()).toMatchObject([{ name: 'الأحدث', syncState: 'Pending' }]);
  });

  test('is not overwritten by an older pulled version', async () => {
    await renameCustomer(otherPhone, 'الأقدم');
    await otherPhone.sync();
    advanceTime(1000);
    phone.runDuringRequest('/sync/pull', () => renameCustomer(phone, 'الأحدث'));
    await phone.sync();
    expect(phone.ledger.customers.list()).toMatchObject([{ name: 'الأحدث', syncState: 'Pending' }]);
  });
});

describe('a run in flight', () => {
  test.each(['/sync/push', '/sync/pull'])('writes nothing after a wipe during %s', async (path) => {
    await otherPhone.save({ sales: buildSales(1) });
    await otherPhone.sync();
    await renameCustomer(phone, 'رامي');
    phone.runDuringRequest(path, () => phone.service.signOut());
    await phone.sync();
    const restartedPhone = await phone.restart();
    expect(restartedPhone.getRecords()).toEqual({});
    expect(restartedPhone.store.state.getState().sync).toMatchObject({ account: null, cursor: null });
  });

  test('writes nothing into the ledger of an account that signed in meanwhile', async () => {
    await otherPhone.save({ sales: buildSales(1) });
    await otherPhone.sync();
    const session = await phone.verifyIdentity('other@example.com');
    phone.runDuringRequest('/sync/pull', () => phone.service.completeSignIn(session, 'replace'));
    await syncPhones(phone);
    expect(phone.getRecords()).toEqual({});
    expect(phone.backupStatus).toBe('synced');
  });

  test('does not wipe a new account over the deletion of the previous one', async () => {
    await otherPhone.service.deleteData();
    await otherPhone.service.resume();
    const session = await phone.verifyIdentity('other@example.com');
    phone.runDuringRequest('/sync/pull', async () => {
      await phone.service.completeSignIn(session, 'replace');
      await renameCustomer(phone, 'رامي');
    });
    await syncPhones(phone);
    expect(getName(phone)).toBe('رامي');
  });
});

describe('a database restored from a backup', () => {
  test('gets the lost records back, even after another phone has pushed', async () => {
    const restoreBackup = server.createBackup();
    await phone.save({ sales: buildSales(2) });
    await phone.sync();
    restoreBackup();
    await otherPhone.save({ sales: buildSales(3) });
    await syncPhones(otherPhone, phone);
    expect(otherPhone.ledger.sales.list()).toHaveLength(5);
    expect(otherPhone.getRecords()).toEqual(phone.getRecords());
  });

  test('gets them back when the phone is killed at any write of the repeated push', async () => {
    const restoreBackup = server.createBackup();
    await phone.save({ sales: buildSales(1001) });
    await phone.sync();
    for (let writeLimit = 0; writeLimit < 24; writeLimit += 1) {
      restoreBackup();
      const failingPhone = await phone.restart();
      failingPhone.storage.writeLimit = writeLimit;
      await failingPhone.sync();
      await (await failingPhone.restart()).sync();
      expect((await TestPhone.openSignedIn(server)).ledger.sales.list()).toHaveLength(1001);
    }
  });
});
