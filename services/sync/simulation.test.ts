import * as fc from 'fast-check';

import { MemoryServer } from '@/dev/server/memoryServer';
import { buildTextFile, importBytes } from '@/dev/testing/importFiles';
import { applyStep, getStepOrigin, NAMES, steps } from '@/dev/testing/randomSteps';
import { syncPhones, TestPhone } from '@/dev/testing/testPhone';
import { sumBy } from '@/domain/collections';
import { MILLISECONDS_PER_DAY } from '@/domain/dates';
import { listImportBatches, undoImport } from '@/domain/import/history';
import { getRemainingAmount, getUnallocatedAmount } from '@/domain/ledger/balances';
import { listSettlements } from '@/domain/ledger/settlements';

const RUN_COUNT = Number(process.env.SIMULATION_RUNS ?? 60);
const PHONE_COUNT = 3;
const START_TIME = Date.parse('2026-03-28T10:00:00Z');

/** The first `rowCount` rows of one growing file, so that phones import overlapping rows. */
function buildCsv(kind, rowCount) {
  const header = kind === 'Sales' ? 'التاريخ,الزبون,المبلغ' : 'التاريخ,الإيضاحات,مبالغ مستلمة';
  const rows = Array.from(
    { length: rowCount },
    (_, index) => `2026-03-0${1 + (index % 5)},${NAMES[index % NAMES.length]},${100 + 50 * (index % 3)}`,
  );
  return buildTextFile(header, ...rows);
}

const createEvents = (type, weight, fields = {}) => ({
  weight,
  arbitrary: fc.record({ type: fc.constant(type), phoneIndex: fc.nat(PHONE_COUNT - 1), ...fields }),
});

const events = fc.oneof(
  createEvents('runAction', 20, { step: steps }),
  createEvents('runAction', 4, { step: steps.map((step) => ({ ...step, name: 'match' })) }),
  createEvents('importFile', 4, {
    kind: fc.constantFrom('Sales', 'Bank'),
    rowCount: fc.integer({ min: 2, max: 12 }),
  }),
  createEvents('undoLastImport', 1),
  createEvents('sync', 8),
  createEvents('loseRequest', 2, { requestIndex: fc.nat(1) }),
  createEvents('loseResponse', 3, { requestIndex: fc.nat(1) }),
  createEvents('runActionDuringRequest', 4, {
    path: fc.constantFrom('/sync/push', '/sync/pull'),
    step: steps,
  }),
  createEvents('killDuringSync', 2, { writeCount: fc.nat(6) }),
  createEvents('setClock', 2, { dayCount: fc.constantFrom(-400, -1, -0.01, 0, 0.0005, 0.01, 1, 400) }),
  createEvents('returnAfterPurge', 1),
  createEvents('backUpDatabase', 1),
  createEvents('restoreDatabase', 1),
);

const formatVersion = (key, { syncState, ...record }) => JSON.stringify([key, Object.entries(record).sort()]);

/** Three phones of one account, with a log of what their merchants wrote. */
class Simulation {
  server = new MemoryServer();
  phones = [];
  writtenRecords = [];
  replacedVersions = new Set();

  async signIn() {
    for (let index = 0; index < PHONE_COUNT; index += 1)
      this.phones.push(await TestPhone.openSignedIn(this.server));
    this.backUpDatabase();
  }

  async logWrites(phone, write) {
    const recordsBefore = phone.getRecords();
    await write();
    for (const [key, record] of Object.entries(phone.getRecords())) {
      if (record === recordsBefore[key]) continue;
      this.writtenRecords.push({ key, record });
      if (recordsBefore[key]) this.replacedVersions.add(formatVersion(key, recordsBefore[key]));
    }
  }

  async runAction(phone, { step }) {
    const origin = getStepOrigin(step);
    await this.logWrites(phone, async () => {
      const commit = await phone.store.commit((ledger, context) => applyStep(ledger, step, context), origin);
      if (step.isUndone && origin === 'edit') await phone.store.undo(commit);
    });
  }

  importFile(phone, { kind, rowCount }) {
    return this.logWrites(phone, () => importBytes(phone.store, buildCsv(kind, rowCount), kind));
  }

  async undoLastImport(phone) {
    const [batch] = listImportBatches(phone.ledger);
    if (batch)
      await this.logWrites(phone, () =>
        phone.store.commit((ledger, context) => undoImport(ledger, batch.id, context)),
      );
  }

  sync(phone) {
    return phone.sync();
  }

  async syncWithLoss(phone, requestIndex, reachesServer) {
    let requestCount = 0;
    phone.interceptRequest = async (_, send) => {
      if (requestCount++ !== requestIndex) return send();
      if (reachesServer) await send();
      throw new TypeError('Network request failed');
    };
    await phone.sync();
  }

  loseRequest(phone, { requestIndex }) {
    return this.syncWithLoss(phone, requestIndex, false);
  }

  loseResponse(phone, { requestIndex }) {
    return this.syncWithLoss(phone, requestIndex, true);
  }

  async runActionDuringRequest(phone, event) {
    phone.runDuringRequest(event.path, () => this.runAction(phone, event));
    await phone.sync();
  }

  async killDuringSync(phone, { phoneIndex, writeCount }) {
    phone.storage.writeLimit = phone.storage.writeCount + writeCount;
    await phone.sync();
    this.phones[phoneIndex] = await phone.restart();
  }

  setClock(phone, { dayCount }) {
    phone.clockError = dayCount * MILLISECONDS_PER_DAY;
  }

  returnAfterPurge(phone) {
    jest.setSystemTime(Date.now() + 31 * MILLISECONDS_PER_DAY);
    return phone.service.resume();
  }

  backUpDatabase() {
    this.restoreDatabase = this.server.createBackup();
  }

  async applyEvent(event) {
    const phone = this.phones[event.phoneIndex];
    jest.setSystemTime(Date.now() + 1000);
    await this[event.type](phone, event);
    phone.interceptRequest = (_, send) => send();
  }
}

/** Purging is local to each phone, so a deleted record's content is left out. */
function describeLedger(phone) {
  const { ledger } = phone;
  return {
    records: Object.fromEntries(
      Object.entries(phone.getRecords()).map(([key, record]) => [
        key,
        record.deleted ? record.updatedAt : record,
      ]),
    ),
    remainingAmounts: new Map(ledger.sales.list().map(({ id }) => [id, getRemainingAmount(ledger, id)])),
    unallocatedAmounts: new Map(
      ledger.bankLines.list().map(({ id }) => [id, getUnallocatedAmount(ledger, id)]),
    ),
  };
}

function listLostWrites({ phones, writtenRecords, replacedVersions }) {
  const finalRecords = phones[0].getRecords();
  const deletedKeys = new Set(writtenRecords.filter(({ record }) => record.deleted).map(({ key }) => key));
  return writtenRecords.filter(({ key, record }) => {
    const finalRecord = finalRecords[key];
    return (
      !finalRecord ||
      (finalRecord.deleted && !deletedKeys.has(key)) ||
      (record.edited && !finalRecord.edited) ||
      replacedVersions.has(formatVersion(key, finalRecord))
    );
  });
}

function listOverpaidRecords({ ledger }) {
  const sales = ledger.sales.list();
  const transfers = sales
    .flatMap((sale) => listSettlements(ledger, sale))
    .filter(({ kind }) => kind === 'transfer');
  const sumAmounts = (settlements) => sumBy(settlements, ({ amount }) => amount);
  return [
    ...sales.filter((sale) => sumAmounts(listSettlements(ledger, sale)) > sale.amount),
    ...ledger.bankLines
      .list()
      .filter((line) => sumAmounts(transfers.filter(({ bankLine }) => bankLine === line)) > line.amount),
  ];
}

beforeAll(() => jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'] }));
afterAll(() => jest.useRealTimers());

test(
  'three phones converge, with no record lost and no sale paid twice',
  async () => {
    const property = fc.asyncProperty(fc.array(events, { maxLength: 120, size: 'max' }), async (sequence) => {
      jest.setSystemTime(START_TIME);
      const simulation = new Simulation();
      await simulation.signIn();
      for (const event of sequence) await simulation.applyEvent(event);
      await syncPhones(...simulation.phones);

      const emptyPhone = await TestPhone.openSignedIn(simulation.server);
      for (const phone of simulation.phones) {
        expect(phone.backupStatus).toBe('synced');
        expect(describeLedger(phone)).toEqual(describeLedger(emptyPhone));
      }
      expect(listLostWrites(simulation)).toEqual([]);
      expect(listOverpaidRecords(emptyPhone)).toEqual([]);
    });
    await fc.assert(property, { numRuns: RUN_COUNT, includeErrorInReport: true });
  },
  RUN_COUNT * 2000,
);
