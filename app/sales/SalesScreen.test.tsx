import { act, fireEvent, screen } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { buildCustomer, buildPayment, buildSale } from '@/dev/testing/builders';
import { renderApp } from '@/dev/testing/renderApp';

const ahmad = buildCustomer('أحمد خليل');
const hiba = buildCustomer('هبة منصور');
const sami = buildCustomer('سامي يوسف');
const openSale = buildSale(ahmad, { date: '2026-03-28' });
const paidSale = buildSale(hiba, { method: 'Cash' });
const januarySale = buildSale(sami, { date: '2026-01-10' });
const RECORDS = {
  customers: [ahmad, hiba, sami],
  sales: [paidSale, openSale, januarySale],
  payments: [buildPayment(paidSale)],
};

function renderSales(records = RECORDS) {
  return renderApp({ records, route: { name: 'Tabs', params: { screen: 'Sales' } } });
}

const pressButton = (name) => fireEvent.press(screen.getByRole('button', { name }));
const search = (query) => fireEvent.changeText(screen.getByPlaceholderText(/ابحث/), query);

function listNames() {
  return screen.queryAllByText(/^(أحمد خليل|هبة منصور|سامي يوسف)$/).map(({ props }) => props.children);
}

async function swipeFirstRow(translationX) {
  await act(async () =>
    fireGestureHandler(getByGestureTestId('swipe-0'), [
      { state: State.BEGAN, translationX: 0 },
      { state: State.ACTIVE, translationX },
      { state: State.END, translationX },
    ]),
  );
}

test("lists the month's sales under their days, newest first", async () => {
  await renderSales();
  expect(listNames()).toEqual(['أحمد خليل', 'هبة منصور']);
  expect(screen.getByRole('heading', { name: 'اليوم' })).toBeOnTheScreen();
});

test('opens on the latest month that has sales', async () => {
  await renderSales({ customers: [sami], sales: [januarySale] });
  expect(listNames()).toEqual(['سامي يوسف']);
});

test('filters by status', async () => {
  await renderSales();
  pressButton('مدفوعة 1');
  expect(listNames()).toEqual(['هبة منصور']);
});

test('filters by method', async () => {
  await renderSales();
  pressButton('كل طرق الدفع');
  pressButton('بنك');
  expect(listNames()).toEqual(['أحمد خليل']);
});

test('searches in any spelling', async () => {
  await renderSales();
  search('هبه');
  expect(listNames()).toEqual(['هبة منصور']);
});

test('leads to the month in which a search has results', async () => {
  await renderSales();
  search('سامي');
  pressButton(/اعرض نتائج كانون الثاني/);
  expect(listNames()).toEqual(['سامي يوسف']);
});

test('shows what remains of a part-paid sale', async () => {
  await renderSales({ ...RECORDS, payments: [buildPayment(openSale, { amount: 4000 })] });
  expect(screen.getByText(/بقي.*60\.00/)).toBeOnTheScreen();
});

test('claims no pending sync without an account', async () => {
  await renderSales();
  expect(screen.queryByText('بانتظار المزامنة')).toBeNull();
});

test('offers a new sale and an import in an empty month', async () => {
  await renderSales({});
  expect(screen.getAllByRole('button', { name: /بيع جديد|استورد ملف المبيعات/ })).toHaveLength(2);
});

test('mounts only the first rows of a long month', async () => {
  await renderSales({ customers: [ahmad], sales: Array.from({ length: 2000 }, () => buildSale(ahmad)) });
  expect(listNames().length).toBeLessThan(50);
});

test('a swipe opens the sale', async () => {
  await renderSales();
  await swipeFirstRow(80);
  expect(await screen.findByText('تعديل الفاتورة')).toBeOnTheScreen();
});

test('a swipe on a row that a filter reused opens the sale that it now shows', async () => {
  await renderSales();
  pressButton('مدفوعة 1');
  await swipeFirstRow(80);
  await screen.findByText('تعديل الفاتورة');
  expect(screen.getByText('هبة منصور')).toBeOnTheScreen();
});

test('a short swipe opens nothing', async () => {
  await renderSales();
  await swipeFirstRow(20);
  expect(screen.queryByText('تعديل الفاتورة')).toBeNull();
});

test('keeps the search after a listed sale is edited', async () => {
  await renderSales();
  search('احمد');
  pressButton(/أحمد خليل/);
  pressButton('حفظ');
  await screen.findByText('تم حفظ الفاتورة');
  expect(listNames()).toEqual(['أحمد خليل']);
});

test('clears a filter that would hide a saved sale', async () => {
  await renderSales();
  pressButton('مدفوعة 1');
  pressButton('بيع جديد');
  fireEvent.changeText(screen.getByLabelText('المبلغ'), '50');
  fireEvent.changeText(screen.getByLabelText('الزبون'), 'سامي يوسف');
  pressButton('حفظ');
  await screen.findByRole('button', { name: 'الكل 3', selected: true });
  expect(listNames()).toEqual(['سامي يوسف', 'أحمد خليل', 'هبة منصور']);
});
