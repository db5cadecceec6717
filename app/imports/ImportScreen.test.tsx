import { fireEvent, screen } from '@testing-library/react-native';

import { MemoryStorage } from '@/dev/standIns/memoryStorage';
import { buildCustomer, buildSale } from '@/dev/testing/builders';
import { buildTextFile, toPickedFile } from '@/dev/testing/importFiles';
import { renderApp } from '@/dev/testing/renderApp';
import { pressButton } from '@/dev/testing/screenSteps';
import { writeWorkbook } from '@/services/spreadsheet/writeWorkbook';

const HEADER = 'التاريخ,البيان,مدين,دائن';
const STATEMENT = buildTextFile(
  'بنك القدس',
  HEADER,
  '04/03/2026,حوالة من منى عودة,,200',
  '05/03/2026,عمولة,5,',
);
const SALES = buildTextFile('الاسم,المبلغ,التاريخ', 'أحمد خليل,100,03/03/2026');
const WAIT_OPTIONS = { timeout: 20_000 };

function findText(text) {
  return screen.findByText(text, {}, WAIT_OPTIONS);
}

async function pressEnabledButton(name) {
  await screen.findByRole('button', { name, disabled: false }, WAIT_OPTIONS);
  await pressButton(name);
}

async function pickFile(kind, bytes, { records, adapters } = {}) {
  const file = { ...toPickedFile(bytes), release: jest.fn() };
  const app = await renderApp({
    records,
    route: { name: 'Import', params: { kind } },
    adapters: { filePicker: { pickSpreadsheet: async () => file }, ...adapters },
  });
  await pressEnabledButton(/^اختر/);
  return { ...app, file };
}

async function confirmImport(label) {
  await pressEnabledButton(label);
  await findText(/^استوردنا/);
}

test('the review shows the bank, the period and the total, and stores nothing', async () => {
  const { readStoredLedger } = await pickFile('Bank', STATEMENT);
  await findText('بنك القدس');
  expect(screen.getByText(/4 – 5 آذار/)).toBeOnTheScreen();
  expect(screen.getAllByText(/200\.00/)).toHaveLength(2);
  expect((await readStoredLedger()).bankLines.list()).toEqual([]);
});

test('the result counts the rows and lists the skipped one with its reason', async () => {
  await pickFile('Bank', STATEMENT);
  await confirmImport('استورد حوالة واحدة');
  expect(screen.getByText('استوردنا 1، وتخطّينا 1')).toBeOnTheScreen();
  expect(screen.getByText(/الصف 4/)).toBeOnTheScreen();
  expect(screen.getByText('صادرة')).toBeOnTheScreen();
});

test('the result offers the sales sheet next when there are no sales', async () => {
  await pickFile('Bank', STATEMENT);
  await confirmImport('استورد حوالة واحدة');
  await pressEnabledButton('استورد ملف المبيعات');
  expect(await findText('اختر ملف المبيعات')).toBeOnTheScreen();
});

test("a refusal names its cause, and the picker's copy is released", async () => {
  const { file } = await pickFile('Bank', buildTextFile('%PDF-1.7'));
  await findText('هذا ملف PDF');
  expect(file.release).toHaveBeenCalledTimes(1);
});

test('a file cannot be imported until its missing column is chosen', async () => {
  const { readStoredLedger } = await pickFile('Bank', buildTextFile('04/03/2026,منى عودة,200,900'));
  await findText('حدّد الأعمدة الناقصة');
  expect(screen.getByRole('button', { name: 'استورد' })).toBeDisabled();
  await pressEnabledButton('المبلغ الوارد: اختر العمود');
  await pressEnabledButton(/العمود C/);
  await confirmImport('استورد حوالة واحدة');
  expect((await readStoredLedger()).bankLines.list()).toMatchObject([{ amount: 20_000 }]);
});

test('the chosen bank is stored with the lines', async () => {
  const { readStoredLedger } = await pickFile('Bank', STATEMENT);
  await pressEnabledButton('تغيير البنك');
  await pressEnabledButton('جوال باي');
  await confirmImport('استورد حوالة واحدة');
  expect((await readStoredLedger()).bankLines.list()).toMatchObject([{ bankCode: 'JawwalPay' }]);
});

test('a sales sheet picked as a statement is read as sales after one tap', async () => {
  await pickFile('Bank', SALES);
  await pressEnabledButton('اقرأه كملف مبيعات');
  expect(await findText('استورد فاتورة واحدة')).toBeOnTheScreen();
});

test('a probable duplicate is imported once it is ticked', async () => {
  const customer = buildCustomer('أحمد خليل');
  const records = { customers: [customer], sales: [buildSale(customer)] };
  const { readStoredLedger } = await pickFile('Sales', SALES, { records });
  await pressEnabledButton('اختر ما يُستورد منها');
  fireEvent.press(await screen.findByRole('checkbox'));
  await pressEnabledButton('تم');
  await confirmImport('استورد فاتورة واحدة');
  expect((await readStoredLedger()).sales.list()).toHaveLength(2);
});

test('rows without a date take the date above them after one tap', async () => {
  await pickFile('Bank', buildTextFile(HEADER, '04/03/2026,منى,,200', ',رامي,,50'));
  await pressEnabledButton('نعم، خذ تاريخ الصف السابق');
  expect(await findText('استورد حوالتين')).toBeOnTheScreen();
});

test("the result offers the workbook's next sheet", async () => {
  const sheets = ['شباط', 'آذار'].map((name, index) => ({
    name,
    rows: [
      ['الاسم', 'المبلغ', 'التاريخ'],
      ['منى', 50, `03/0${index + 2}/2026`],
    ],
  }));
  const { readStoredLedger } = await pickFile('Sales', writeWorkbook(sheets));
  await confirmImport('استورد فاتورة واحدة');
  await pressEnabledButton(/آذار.* أيضًا/);
  await confirmImport('استورد فاتورة واحدة');
  expect((await readStoredLedger()).sales.list()).toHaveLength(2);
});

test('a failed write is reported and leaves the review open', async () => {
  const storage = new MemoryStorage();
  await pickFile('Bank', STATEMENT, { adapters: { storage } });
  await findText('بنك القدس');
  storage.writeLimit = 0;
  await pressEnabledButton('استورد حوالة واحدة');
  await findText(/لم يُحفظ التغيير/);
  expect(
    await screen.findByRole('button', { name: 'استورد حوالة واحدة', disabled: false }),
  ).toBeOnTheScreen();
});
