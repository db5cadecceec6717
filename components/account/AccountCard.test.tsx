import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { AppState } from 'react-native';

import { MemoryServer } from '@/dev/server/memoryServer';
import { enterSentCode, getPhoneAdapters } from '@/dev/testing/accountSteps';
import { buildCustomer } from '@/dev/testing/builders';
import { renderApp } from '@/dev/testing/renderApp';
import { pressButton } from '@/dev/testing/screenSteps';
import { TestPhone } from '@/dev/testing/testPhone';

const SYNCED_TITLE = 'كل بياناتك محفوظة';

let server;
let phone;

const renderSettings = () => renderApp({ route: { name: 'Settings' }, adapters: getPhoneAdapters(phone) });

async function renderWithServerDown() {
  phone.interceptRequest = async () => new Response('', { status: 502 });
  await renderSettings();
  await screen.findByText(/النسخ الاحتياطي متوقف مؤقتًا/);
  phone.interceptRequest = (_, send) => send();
}

beforeEach(async () => {
  jest.mocked(AppState.addEventListener).mockClear();
  server = new MemoryServer();
  phone = await TestPhone.openSignedIn(server);
  await phone.save({ customers: [buildCustomer()] });
});

test('"sync now" sends the pending changes', async () => {
  await renderWithServerDown();
  fireEvent.press(screen.getByRole('button', { name: 'زامن الآن' }));
  expect(await screen.findByText('اكتملت المزامنة')).toBeOnTheScreen();
  expect(screen.getByText(SYNCED_TITLE)).toBeOnTheScreen();
});

test('returning to the foreground pulls changes', async () => {
  await renderSettings();
  await screen.findByText(SYNCED_TITLE);
  phone.requestPaths.length = 0;
  for (const [, listener] of jest.mocked(AppState.addEventListener).mock.calls) listener('active');
  await waitFor(() => expect(phone.requestPaths).toEqual(['/sync/pull']));
});

test('sign-out warns about pending changes', async () => {
  phone.setOnline(false);
  await renderSettings();
  await pressButton('تسجيل الخروج');
  expect(await screen.findByText(/تغيير واحد على هذا الجوال فقط/)).toBeOnTheScreen();
});

test('sign-out returns to Sign-in', async () => {
  await renderSettings();
  await screen.findByText(SYNCED_TITLE);
  await pressButton('تسجيل الخروج');
  await pressButton('اخرج من الحساب');
  expect(await screen.findByRole('button', { name: 'أرسل رمز الدخول' })).toBeOnTheScreen();
});

test('a refused record is shown as outside the backup', async () => {
  await phone.save({ customers: [buildCustomer('')] });
  await renderSettings();
  expect(await screen.findByText('تغيير واحد خارج النسخة الاحتياطية')).toBeOnTheScreen();
});

test('an expired session is renewed with the same identity, and the backup completes', async () => {
  server.expireTokens();
  await renderSettings();
  await screen.findByText('توقف النسخ الاحتياطي');
  fireEvent.press(screen.getAllByRole('button', { name: 'سجّل الدخول' }).at(-1));
  await pressButton('أرسل رمز الدخول');
  await enterSentCode(server);
  expect(await screen.findByText(SYNCED_TITLE)).toBeOnTheScreen();
});
