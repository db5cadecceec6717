import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { buildBankLine, buildCustomer, buildMatch, buildSale } from '@/dev/testing/builders';
import { getSaleStatus } from '@/domain/ledger/balances';

import { openCommandStore, UsageError } from './command';
import { runCommand } from './link';

const customer = buildCustomer();
const sales = [buildSale(customer), buildSale(customer)];
const line = buildBankLine();
let directory;
let options;

beforeEach(async () => {
  directory = mkdtempSync(join(tmpdir(), 'wislat-link-'));
  options = { store: join(directory, 'store') };
  const records = { customers: [customer], sales, bankLines: [line], matches: [buildMatch(sales[0], line)] };
  await (await openCommandStore(options)).commit(() => records);
});

afterEach(() => rmSync(directory, { recursive: true }));

function runLink(saleIds) {
  const path = join(directory, 'links.json');
  writeFileSync(path, JSON.stringify([{ bankLineId: line.id, saleIds }]));
  return runCommand([path], options);
}

async function readSaleStatuses() {
  const { ledger } = await openCommandStore(options);
  return sales.map((sale) => getSaleStatus(ledger, sale));
}

test('link moves a matched line to the listed sale', async () => {
  expect(await runLink([sales[1].id])).toEqual({ linkedCount: 1 });
  expect(await readSaleStatuses()).toEqual(['Open', 'Paid']);
});

test('link with no sales leaves the line unlinked', async () => {
  expect(await runLink([])).toEqual({ linkedCount: 0 });
  expect(await readSaleStatuses()).toEqual(['Open', 'Open']);
});

test('link with an unknown sale changes nothing', async () => {
  await expect(runLink(['missing'])).rejects.toThrow(UsageError);
  expect(await readSaleStatuses()).toEqual(['Paid', 'Open']);
});
