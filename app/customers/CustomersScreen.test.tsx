import { fireEvent, screen } from '@testing-library/react-native';

import { buildCustomer, buildPayment, buildSale } from '@/dev/testing/builders';
import { renderApp } from '@/dev/testing/renderApp';

const route = { name: 'Tabs', params: { screen: 'Customers' } };
const customers = ['أحمد خليل', 'خالد عمر', 'لينا حسن'].map((name) => buildCustomer(name));
const [ahmad, khaled, lina] = customers;
const paidSale = buildSale(lina);
const records = {
  customers,
  sales: [buildSale(ahmad, { date: '2026-03-16' }), buildSale(khaled, { amount: 90_000 }), paidSale],
  payments: [buildPayment(paidSale)],
};

function listNames() {
  return screen.queryAllByText(/^(أحمد خليل|خالد عمر|لينا حسن)$/).map(({ props }) => props.children);
}

function searchCustomers(query) {
  fireEvent.changeText(screen.getByPlaceholderText('ابحث بالاسم أو الرقم'), query);
}

test('opens on those who have not paid, highest balance first', async () => {
  await renderApp({ records, route });
  expect(listNames()).toEqual(['خالد عمر', 'أحمد خليل']);
});

test('a row shows the age of the oldest Open sale', async () => {
  await renderApp({ records, route });
  expect(screen.getByRole('button', { name: /أحمد خليل/ })).toHaveTextContent(/منذ 12 يومًا/);
});

test('the paid filter lists those with no balance', async () => {
  await renderApp({ records, route });
  fireEvent.press(screen.getByRole('button', { name: 'دفعوا 1' }));
  expect(listNames()).toEqual(['لينا حسن']);
});

test('a search also finds a customer who has paid', async () => {
  await renderApp({ records, route });
  searchCustomers('لينا');
  expect(listNames()).toEqual(['لينا حسن']);
});

test('a search that a chosen filter hides offers the other results', async () => {
  await renderApp({ records, route });
  fireEvent.press(screen.getByRole('button', { name: 'دفعوا 1' }));
  searchCustomers('احمد');
  fireEvent.press(screen.getByRole('button', { name: 'اعرض كل النتائج (1)' }));
  expect(listNames()).toEqual(['أحمد خليل']);
});

test('first use offers a new sale', async () => {
  await renderApp({ route });
  expect(screen.getByRole('button', { name: 'بيع جديد' })).toBeOnTheScreen();
});
