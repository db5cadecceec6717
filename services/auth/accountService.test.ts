import { MemoryServer } from '@/dev/server/memoryServer';
import { buildCustomer } from '@/dev/testing/builders';
import { TEST_IDENTITY, TestPhone } from '@/dev/testing/testPhone';

import { getAccountMode } from './accountMode';

const OTHER_IDENTITY = 'other@example.com';

const getMode = (phone) => getAccountMode(phone.store.state.getState());
const getDeletionStatus = (phone) => phone.service.state.getState().deletionStatus;
const listNames = (phone) =>
  phone.ledger.customers
    .list()
    .map(({ name }) => name)
    .sort();
const listBackedUpNames = async (identity) => listNames(await TestPhone.openSignedIn(server, identity));

let server;

async function openPhoneWithCustomer(name) {
  const phone = await TestPhone.open(server);
  await phone.save({ customers: [buildCustomer(name)] });
  return phone;
}

async function openSyncedPhone(name = 'سامي') {
  const phone = await openPhoneWithCustomer(name);
  await phone.signIn();
  return phone;
}

async function deleteDataAndWait(phone) {
  await phone.service.deleteData();
  await phone.service.resume();
}

beforeEach(() => {
  server = new MemoryServer();
});

describe('launch', () => {
  test('is signed out at first', async () => {
    expect(getMode(await TestPhone.open(server))).toBe('signedOut');
  });

  test('remembers "use without account"', async () => {
    const phone = await TestPhone.open(server);
    await phone.service.skipSignIn();
    expect(getMode(await phone.restart())).toBe('local');
  });

  test('sends nothing without an account', async () => {
    const phone = await openPhoneWithCustomer('سامي');
    await phone.service.resume();
    expect(phone.requestPaths).toEqual([]);
  });

  test('discards a token that outlived an uninstall', async () => {
    const { keychain } = await openSyncedPhone();
    const phone = await TestPhone.open(server, { keychain });
    phone.service.start()();
    await phone.service.resume();
    expect([getMode(phone), keychain.size, phone.requestPaths]).toEqual(['signedOut', 0, []]);
  });

  test('asks for sign-in, and keeps the data, when the keychain has lost the token', async () => {
    const { storage } = await openSyncedPhone();
    const phone = await TestPhone.open(server, { storage });
    await phone.sync();
    expect([phone.backupStatus, listNames(phone)]).toEqual(['unauthorized', ['سامي']]);
  });

  test('keeps the token out of storage', async () => {
    const phone = await TestPhone.open(server);
    const session = await phone.verifyIdentity();
    await phone.service.completeSignIn(session, 'keep');
    expect([...phone.storage.values.values()].join()).not.toContain(session.token);
  });
});

describe('sign-in', () => {
  test('backs up local data to an empty account without a question', async () => {
    const phone = await openPhoneWithCustomer('سامي');
    expect(await phone.signIn()).toBe('keep');
    expect(await listBackedUpNames()).toEqual(['سامي']);
  });

  test('asks before merging local data into an account that has data', async () => {
    await openSyncedPhone('رامي');
    const phone = await openPhoneWithCustomer('سامي');
    expect(await phone.signIn()).toBe('merge');
    expect(listNames(phone)).toEqual(['رامي', 'سامي']);
  });

  test("asks before replacing another account's data, and pushes none of it", async () => {
    const phone = await openSyncedPhone();
    await phone.save({ customers: [buildCustomer('رامي')] });
    expect(await phone.signIn(OTHER_IDENTITY)).toBe('replace');
    expect([listNames(phone), await listBackedUpNames(OTHER_IDENTITY)]).toEqual([[], []]);
  });

  test("never syncs with another account's token", async () => {
    const { storage } = await openSyncedPhone();
    const { keychain } = await TestPhone.openSignedIn(server, OTHER_IDENTITY);
    const phone = await TestPhone.open(server, { storage, keychain });
    await phone.sync();
    expect(phone.requestPaths).toEqual([]);
  });

  test('uploads everything to a database that has lost the account', async () => {
    const restoreBackup = server.createBackup();
    const phone = await openSyncedPhone();
    restoreBackup();
    await phone.sync();
    expect(phone.backupStatus).toBe('unauthorized');
    await phone.signIn();
    expect(await listBackedUpNames()).toEqual(['سامي']);
  });

  test('does not upload the data of an account that was deleted meanwhile', async () => {
    const phone = await openSyncedPhone();
    await deleteDataAndWait(await TestPhone.openSignedIn(server));
    expect(await phone.signIn()).toBe('discard');
    expect(await listBackedUpNames()).toEqual([]);
  });
});

describe('sign-out', () => {
  test('empties the phone and keeps the backup', async () => {
    const phone = await openSyncedPhone();
    await phone.service.signOut();
    expect([getMode(phone), phone.keychain.size, await listBackedUpNames()]).toEqual([
      'signedOut',
      0,
      ['سامي'],
    ]);
  });
});

describe('delete my data', () => {
  test('removes the ledger and the account keys, and keeps other keys', async () => {
    const phone = await openPhoneWithCustomer('سامي');
    await phone.storage.multiSet([
      ['wislat/account/reminderBatch', '[]'],
      ['wislat/theme', 'dark'],
    ]);
    await phone.service.deleteData();
    expect((await phone.storage.getAllKeys()).sort()).toEqual(['wislat/ledger/index', 'wislat/theme']);
    expect(getMode(phone)).toBe('signedOut');
  });

  test('deletes the account and leaves no token', async () => {
    const phone = await openSyncedPhone();
    await deleteDataAndWait(phone);
    expect([server.hasAccount(TEST_IDENTITY), phone.keychain.size]).toEqual([false, 0]);
    expect(getDeletionStatus(phone)).toBe('completed');
  });

  test('wipes the phone at once when offline, and says that the request is pending', async () => {
    const phone = await openSyncedPhone();
    phone.setOnline(false);
    await deleteDataAndWait(phone);
    expect([listNames(phone), getDeletionStatus(phone)]).toEqual([[], 'pending']);
  });

  test('finishes after a restart, with an expired token', async () => {
    const phone = await openSyncedPhone();
    phone.setOnline(false);
    await deleteDataAndWait(phone);
    server.expireTokens();
    await (await phone.restart()).service.resume();
    expect(server.hasAccount(TEST_IDENTITY)).toBe(false);
  });

  test('keeps the pending request through a second deletion without an account', async () => {
    const phone = await openSyncedPhone();
    phone.setOnline(false);
    await deleteDataAndWait(phone);
    await phone.service.skipSignIn();
    await deleteDataAndWait(phone);
    phone.setOnline(true);
    await phone.service.resume();
    expect(server.hasAccount(TEST_IDENTITY)).toBe(false);
  });

  test('allows no sign-in until the server has deleted the account', async () => {
    const phone = await openSyncedPhone();
    phone.interceptRequest = async (request, send) =>
      request.method === 'DELETE' ? new Response('', { status: 502 }) : send();
    await deleteDataAndWait(phone);
    await expect(phone.service.requestCode(TEST_IDENTITY)).rejects.toMatchObject({
      code: 'unexpected_response',
    });
  });

  test('finishes at the next launch when the wipe was interrupted', async () => {
    const phone = await openSyncedPhone();
    phone.storage.writeLimit = 0;
    await expect(phone.service.deleteData()).rejects.toMatchObject({ code: 'write_failed' });
    const restartedPhone = await phone.restart();
    await restartedPhone.service.resume();
    expect([listNames(restartedPhone), server.hasAccount(TEST_IDENTITY)]).toEqual([[], false]);
  });

  test('says so when the server does not accept the token', async () => {
    const restoreBackup = server.createBackup();
    const phone = await openSyncedPhone();
    restoreBackup();
    await deleteDataAndWait(phone);
    expect(getDeletionStatus(phone)).toBe('refused');
  });

  test("wipes the account's other phone instead of uploading its copy", async () => {
    const phone = await openSyncedPhone();
    await phone.save({ customers: [buildCustomer('رامي')] });
    await deleteDataAndWait(await TestPhone.openSignedIn(server));
    await phone.sync();
    expect([getMode(phone), getDeletionStatus(phone)]).toEqual(['signedOut', 'deletedElsewhere']);
  });

  test("does not wipe the phone on a 410 without the server's code", async () => {
    const phone = await openSyncedPhone();
    phone.interceptRequest = async () => new Response('<h1>Gone</h1>', { status: 410 });
    await phone.sync();
    expect(listNames(phone)).toEqual(['سامي']);
  });
});
