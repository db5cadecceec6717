import { fireEvent, screen } from '@testing-library/react-native';

import { buildBankLine, buildCustomer, buildMatch, buildPayment, buildSale } from '@/dev/testing/builders';
import { renderApp } from '@/dev/testing/renderApp';

const customer = buildCustomer();
const sale = buildSale(customer);
const januarySale = buildSale(customer, { date: '2026-01-10', amount: 2500 });
const line = buildBankLine();

function renderHome(records) {
  return renderApp({ records: { customers: [customer], sales: [sale], ...records } });
}

const getButton = (name) => screen.getByRole('button', { name });

test('the first launch lists the three actions in the order of the job', async () => {
  await renderApp();
  const buttons = screen.getAllByRole('button', { name: /^(بيع جديد|استيراد|طابِق)$/ });
  expect(buttons.map(({ props }) => props.accessibilityLabel)).toEqual(['بيع جديد', 'استيراد', 'طابِق']);
});

test("shows the month's totals", async () => {
  await renderHome({ bankLines: [line], payments: [buildPayment(sale, { amount: 3000 })] });
  expect(getButton(/^المبيعات:/)).toHaveTextContent(/100\.00/);
  expect(getButton(/^المحصَّل:/)).toHaveTextContent(/30\.00/);
  expect(getButton(/^المتبقي:/)).toHaveTextContent(/70\.00/);
  expect(getButton('حوالات معلّقة: 1')).toBeOnTheScreen();
});

test('shows the totals of a chosen month', async () => {
  await renderHome({ sales: [sale, januarySale] });
  fireEvent.press(getButton('الشهر السابق'));
  fireEvent.press(getButton('الشهر السابق'));
  expect(getButton(/^المبيعات:/)).toHaveTextContent(/25\.00/);
});

test('shows the latest month with records while the current month is empty', async () => {
  await renderHome({ sales: [januarySale] });
  expect(screen.getByText('كانون الثاني (1) 2026')).toBeOnTheScreen();
  expect(screen.getByText(/لا حركة بعد في آذار/)).toBeOnTheScreen();
});

test('shows what is outstanding from every month', async () => {
  await renderHome({ sales: [sale, januarySale] });
  expect(getButton(/لك عند زبون واحد/)).toHaveTextContent(/125\.00/);
});

test('offers no reminder when everything is paid', async () => {
  await renderHome({ payments: [buildPayment(sale)] });
  expect(getButton(/لا متبقي على أحد/)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'تذكير' })).toBeNull();
});

test('the outstanding tile opens the Open sales of its month', async () => {
  await renderHome({ sales: [januarySale] });
  fireEvent.press(getButton(/^المتبقي:/));
  expect(await screen.findByRole('button', { name: 'غير مدفوعة 1' })).toBeSelected();
});

test('a waiting suggestion opens in the results, whichever month it is in', async () => {
  const januaryLine = buildBankLine('AHMAD KHALIL', { date: '2026-01-11', amount: 2500 });
  await renderHome({
    sales: [sale, januarySale],
    bankLines: [januaryLine],
    matches: [buildMatch(januarySale, januaryLine, { state: 'Suggested', score: 70 })],
  });
  fireEvent.press(getButton(/اقتراح واحد بانتظارك/));
  expect(await screen.findByText(/AHMAD KHALIL/)).toBeOnTheScreen();
});

test('reports a sale that two phones settled', async () => {
  await renderHome({ bankLines: [line], matches: [buildMatch(sale, line)], payments: [buildPayment(sale)] });
  expect(getButton(/سُجّلت مرتين/)).toBeOnTheScreen();
});

test('asks for a bank statement while none is imported', async () => {
  await renderHome({});
  expect(getButton(/استورد كشف البنك/)).toBeOnTheScreen();
});

test('a payment that another phone also recorded can be moved to the customer’s other sale', async () => {
  const payments = [buildPayment(januarySale), buildPayment(januarySale)];
  await renderHome({ sales: [sale, januarySale], payments });
  fireEvent.press(getButton('اخصمها من فواتيره الأخرى'));
  await screen.findByText('خُصمت الدفعة من حساب الزبون');
  expect(getButton(/^المتبقي:/)).toHaveTextContent(/75\.00/);
});
