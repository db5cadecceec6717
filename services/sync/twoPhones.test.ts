import { MemoryServer } from '@/dev/server/memoryServer';
import { buildBankLine, buildCustomer, buildSale } from '@/dev/testing/builders';
import { buildTextFile, importBytes } from '@/dev/testing/importFiles';
import { linkLine } from '@/dev/testing/reviewSteps';
import { syncPhones, TestPhone } from '@/dev/testing/testPhone';
import { getMonthPeriod } from '@/domain/dates';
import { listImportBatches, undoImport } from '@/domain/import/history';
import { getSaleStatus } from '@/domain/ledger/balances';
import { runMatching } from '@/domain/matching/runMatching';

const SALES_FILE = buildTextFile('الاسم,المبلغ,التاريخ', 'منى عودة,100,03/03/2026');
const BANK_FILE = buildTextFile('التاريخ,البيان,دائن', '04/03/2026,منى عودة,100');

function listSaleStatuses({ ledger }) {
  return ledger.sales.list().map((sale) => getSaleStatus(ledger, sale));
}

async function importAndMatch({ store }) {
  await importBytes(store, SALES_FILE, 'Sales');
  await importBytes(store, BANK_FILE);
  await store.commit(
    (ledger, context) => runMatching(ledger, getMonthPeriod('2026-03'), context),
    'automatic',
  );
}

async function undoImports({ store }) {
  for (const { id } of listImportBatches(store.ledger)) {
    await store.commit((ledger, context) => undoImport(ledger, id, context));
  }
}

let server;
let phone;

beforeEach(async () => {
  server = new MemoryServer();
  phone = await TestPhone.openSignedIn(server);
});

test("keeps a link that another phone's later link only suggests", async () => {
  const customer = buildCustomer();
  const sales = [buildSale(customer), buildSale(customer, { amount: 7000 })];
  const bankLines = [buildBankLine('رامي النجار'), buildBankLine('رامي النجار', { amount: 7000 })];
  await phone.save({ customers: [customer], sales, bankLines }, 'automatic');
  await phone.sync();
  const otherPhone = await TestPhone.openSignedIn(server);
  otherPhone.clockError = 1000;

  await linkLine(phone.store, bankLines[0], sales[0]);
  await linkLine(otherPhone.store, bankLines[1], sales[1]);
  await syncPhones(phone, otherPhone);

  expect(listSaleStatuses(phone)).toEqual(['Paid', 'Paid']);
});

describe('imports that were undone before the first sign-in', () => {
  let newPhone;

  beforeEach(async () => {
    newPhone = await TestPhone.open(server);
    newPhone.clockError = 1000;
    await importAndMatch(newPhone);
    await undoImports(newPhone);
  });

  test("leave the account's copy of those rows and their matches", async () => {
    await importAndMatch(phone);
    await phone.sync();

    await newPhone.signIn();
    await syncPhones(phone, newPhone);

    expect([phone, newPhone].map(listSaleStatuses)).toEqual([['Paid'], ['Paid']]);
  });

  test('stay undone if the account lacks those rows', async () => {
    await phone.save({ customers: [buildCustomer()] });
    await phone.sync();

    await newPhone.signIn();
    await syncPhones(phone, newPhone);

    expect([phone, newPhone].map(listSaleStatuses)).toEqual([[], []]);
  });
});
