import { buildTextFile, importBytes } from '@/dev/testing/importFiles';
import { openTestStore } from '@/dev/testing/testStore';

const AMOUNTS = [50, 120, 75, 300, 40, 90];

let store;
beforeEach(async () => {
  store = await openTestStore();
});

async function countImportedRows(kind, ...lines) {
  return (await importBytes(store, buildTextFile(...lines), kind)).importedRows.length;
}

function importStatement(title, description, amounts = AMOUNTS) {
  const rows = amounts.map((amount, index) => `1${index % 2}/04/2026,${description} ${index},${amount}`);
  return countImportedRows('Bank', title, 'التاريخ,البيان,دائن', ...rows);
}

function importSales(...rows) {
  return countImportedRows('Sales', 'الاسم,المبلغ,التاريخ', ...rows);
}

describe('a statement', () => {
  beforeEach(() => importStatement('بنك فلسطين', 'حوالة واردة'));

  test('exported again in another language adds no transfer', async () => {
    expect(await importStatement('Bank of Palestine', 'Incoming transfer')).toBe(0);
  });

  test('imported again under another bank adds no transfer', async () => {
    expect(await importStatement('بنك القدس', 'حوالة واردة')).toBe(0);
  });

  test('of a second account is imported whole, although some dates and amounts agree', async () => {
    expect(await importStatement('بنك فلسطين', 'تحويل', [50, 120, 75, 10, 20, 30])).toBe(6);
  });

  test('of a larger account is imported whole, although it has every date and amount', async () => {
    expect(await importStatement('بنك فلسطين', 'تحويل', [...AMOUNTS, ...AMOUNTS])).toBe(12);
  });
});

test('two statements of one price are both imported', async () => {
  const amounts = AMOUNTS.map(() => 50);
  await importStatement('بنك فلسطين', 'اشتراك', amounts);
  expect(await importStatement('بنك القدس', 'تحويل', amounts)).toBe(6);
});

describe('a sales sheet without references', () => {
  const KEPT_ROWS = ['سامي يوسف,70,02/03/2026', 'هبة منصور,30,04/03/2026'];

  beforeEach(() => importSales(...KEPT_ROWS, 'منى عودة,100,03/03/2026'));

  test('adds no sale for a corrected amount', async () => {
    expect(await importSales(...KEPT_ROWS, 'منى عودة,120,03/03/2026')).toBe(0);
  });

  test('adds no sale for a corrected name', async () => {
    expect(await importSales(...KEPT_ROWS, 'منى خالد عودة,100,03/03/2026')).toBe(0);
  });

  test("adds a customer's second sale of the day", async () => {
    expect(await importSales(...KEPT_ROWS, 'منى عودة,100,03/03/2026', 'منى عودة,120,03/03/2026')).toBe(1);
  });

  test('adds a later sale of a customer whose paid row was removed', async () => {
    expect(await importSales(...KEPT_ROWS, 'منى عودة,100,10/03/2026')).toBe(1);
  });

  test('is not compared in that way with another sheet', async () => {
    expect(await importSales('منى عودة,120,03/03/2026')).toBe(1);
  });
});
