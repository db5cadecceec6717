import { generateShop } from '@/dev/demo/generateShop';
import { buildSalesWorkbook } from '@/dev/demo/shopWorkbooks';
import { startRealServer } from '@/dev/server/realServer';
import { importBytes } from '@/dev/testing/importFiles';
import { TestPhone } from '@/dev/testing/testPhone';
import { getMonthPeriod } from '@/domain/dates';

const ROW_COUNT = 20_000;

let server;

beforeAll(async () => {
  server = await startRealServer();
});
afterAll(() => server?.stop());

test('a second phone restores a 20,000-row import through the real server', async () => {
  const shop = generateShop({
    seed: 1,
    period: getMonthPeriod('2026-03'),
    saleCount: ROW_COUNT,
    customerCount: 6000,
  });
  const phone = await TestPhone.open(server);
  await importBytes(phone.store, buildSalesWorkbook(shop), 'Sales');
  await phone.signIn();

  const secondPhone = await (await TestPhone.openSignedIn(server)).restart();

  expect(secondPhone.ledger.sales.list()).toHaveLength(ROW_COUNT);
  expect(secondPhone.getRecords()).toEqual(phone.getRecords());
}, 180_000);
