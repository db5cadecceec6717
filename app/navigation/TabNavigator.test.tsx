import { act, fireEvent, screen } from '@testing-library/react-native';

import { buildCustomer, buildSale } from '@/dev/testing/builders';
import { renderApp } from '@/dev/testing/renderApp';

const customer = buildCustomer('أحمد خليل');
const RECORDS = { customers: [customer], sales: [buildSale(customer)] };

const countMountedRows = () => screen.queryAllByText('أحمد خليل', { includeHiddenElements: true }).length;

async function runIdleCallback() {
  const [callback] = jest.mocked(requestIdleCallback).mock.lastCall;
  await act(async () => callback({ didTimeout: false, timeRemaining: () => 50 }));
}

test('the launch mounts no list', async () => {
  await renderApp({ records: RECORDS });
  expect(countMountedRows()).toBe(0);
});

test('each idle period mounts one more tab', async () => {
  await renderApp({ records: RECORDS });
  await runIdleCallback();
  expect(countMountedRows()).toBe(1);
  await runIdleCallback();
  expect(countMountedRows()).toBe(2);
});

test('a preloaded tab lists a sale that was saved while it was hidden', async () => {
  await renderApp({ records: RECORDS });
  await runIdleCallback();
  fireEvent.press(screen.getByRole('button', { name: 'بيع جديد' }));
  fireEvent.changeText(await screen.findByLabelText('المبلغ'), '50');
  fireEvent.changeText(screen.getByLabelText('الزبون'), 'هبة منصور');
  fireEvent.press(screen.getByRole('button', { name: 'حفظ' }));
  await screen.findByRole('button', { name: 'بيع جديد' });
  fireEvent.press(screen.getByLabelText('المبيعات'));
  expect(await screen.findByText('هبة منصور')).toBeOnTheScreen();
});
