import { MemoryServer } from '@/dev/server/memoryServer';
import { buildCustomer } from '@/dev/testing/builders';
import { TestPhone } from '@/dev/testing/testPhone';
import { REQUEST_TIMEOUT_MILLISECONDS } from '@/services/api/apiClient';

const MINUTE = 60_000;
const invalidCustomer = buildCustomer('');

let server;
let phone;
let stopService;

const saveCustomer = () => phone.save({ customers: [buildCustomer()] });
const countRequests = (path) => phone.requestPaths.filter((requestPath) => requestPath === path).length;
const withholdResponse = () => new Promise(() => {});

beforeEach(async () => {
  jest.useFakeTimers({ doNotFake: ['performance', 'nextTick', 'queueMicrotask'], advanceTimers: true });
  server = new MemoryServer();
  phone = await TestPhone.openSignedIn(server);
  stopService = phone.service.start();
  await jest.advanceTimersByTimeAsync(1000);
  phone.requestPaths.length = 0;
});
afterEach(() => {
  stopService();
  jest.useRealTimers();
});

describe('scheduling', () => {
  test('pushes a series of changes in one request, within a second', async () => {
    await saveCustomer();
    await saveCustomer();
    expect(phone.backupStatus).toBe('pending');
    await jest.advanceTimersByTimeAsync(1000);
    expect([phone.backupStatus, countRequests('/sync/push')]).toEqual(['synced', 1]);
  });

  test('sends no request while nothing changes', async () => {
    await jest.advanceTimersByTimeAsync(10 * MINUTE);
    expect(phone.requestPaths).toEqual([]);
  });

  test('pushes a change that was made during a run', async () => {
    phone.runDuringRequest('/sync/pull', saveCustomer);
    await phone.sync();
    await jest.advanceTimersByTimeAsync(1000);
    expect(phone.ledger.customers.list()).toMatchObject([{ syncState: 'Synced' }]);
  });

  test('starts no second run while one is in flight', async () => {
    phone.interceptRequest = withholdResponse;
    void phone.sync();
    await jest.advanceTimersByTimeAsync(1000);
    void phone.sync();
    await jest.advanceTimersByTimeAsync(1000);
    expect(phone.requestPaths).toHaveLength(1);
  });

  test('saves a change while a request hangs', async () => {
    phone.interceptRequest = withholdResponse;
    void phone.sync();
    await jest.advanceTimersByTimeAsync(1000);
    await saveCustomer();
    expect(phone.service.syncEngine.state.getState().isRunning).toBe(true);
    expect(phone.ledger.customers.list()).toHaveLength(1);
  });
});

describe('failures', () => {
  test('backs off while the server fails', async () => {
    phone.interceptRequest = async () => new Response('Bad Gateway', { status: 502 });
    await saveCustomer();
    await jest.advanceTimersByTimeAsync(10 * MINUTE);
    expect(phone.backupStatus).toBe('server');
    expect(countRequests('/sync/push')).toBeGreaterThanOrEqual(10);
    expect(countRequests('/sync/push')).toBeLessThanOrEqual(16);
  });

  test('syncs at once on reconnecting, however long the backoff has grown', async () => {
    phone.setOnline(false);
    await saveCustomer();
    await jest.advanceTimersByTimeAsync(60 * MINUTE);
    expect(phone.backupStatus).toBe('network');
    phone.setOnline(true);
    await jest.advanceTimersByTimeAsync(100);
    expect(phone.backupStatus).toBe('synced');
  });

  test('times out a request after 15 seconds and keeps its records Pending', async () => {
    phone.interceptRequest = withholdResponse;
    await saveCustomer();
    await jest.advanceTimersByTimeAsync(REQUEST_TIMEOUT_MILLISECONDS + 600);
    expect([phone.backupStatus, phone.ledger.pendingCount]).toEqual(['network', 1]);
  });

  test('sends smaller batches over a connection too slow for full ones', async () => {
    phone.interceptRequest = async (request, send) =>
      (await request.clone().text()).length > 10_000 ? withholdResponse() : send();
    await phone.save({ customers: Array.from({ length: 300 }, () => buildCustomer()) });
    await jest.advanceTimersByTimeAsync(MINUTE);
    expect(phone.backupStatus).toBe('synced');
  });

  test('reports a full disk', async () => {
    await saveCustomer();
    phone.storage.writeLimit = 0;
    await phone.sync();
    expect(phone.backupStatus).toBe('storage');
  });

  test('still shows a complete backup as synced when offline', async () => {
    phone.setOnline(false);
    await phone.sync();
    expect(phone.backupStatus).toBe('synced');
  });
});

describe('an expired token', () => {
  beforeEach(async () => {
    server.expireTokens();
    await saveCustomer();
    await jest.advanceTimersByTimeAsync(10 * MINUTE);
  });

  test('asks for sign-in and is not retried', () => {
    expect([phone.backupStatus, phone.requestPaths]).toEqual(['unauthorized', ['/sync/push']]);
  });

  test('keeps asking when a later run finds no connection', async () => {
    phone.setOnline(false);
    await phone.sync();
    expect(phone.backupStatus).toBe('unauthorized');
  });

  test('leaves the pending records for the next sign-in', async () => {
    await phone.signIn();
    expect(phone.ledger.customers.list()).toMatchObject([{ syncState: 'Synced' }]);
  });
});

describe('a record that the server refuses', () => {
  beforeEach(async () => {
    await phone.save({ customers: [invalidCustomer, buildCustomer()] });
    await jest.advanceTimersByTimeAsync(1000);
  });

  test('does not block the other records', () => {
    expect(phone.ledger.customers.list()).toMatchObject([{ syncState: 'Pending' }, { syncState: 'Synced' }]);
  });

  test('shows in the backup status', () => {
    expect(phone.backupStatus).toBe('rejected');
  });

  test('is not sent again unchanged', async () => {
    await phone.sync();
    await jest.advanceTimersByTimeAsync(10 * MINUTE);
    expect(countRequests('/sync/push')).toBe(1);
  });

  test('is sent again once corrected', async () => {
    await phone.save({ customers: [{ ...invalidCustomer, name: 'سامي' }] });
    await jest.advanceTimersByTimeAsync(1000);
    expect(phone.backupStatus).toBe('synced');
  });
});
