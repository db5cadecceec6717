import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { MemoryServer } from '@/dev/server/memoryServer';
import { enterSentCode, getPhoneAdapters, requestEmailCode } from '@/dev/testing/accountSteps';
import { buildCustomer } from '@/dev/testing/builders';
import { renderApp } from '@/dev/testing/renderApp';
import { pressButton } from '@/dev/testing/screenSteps';
import { TEST_IDENTITY, TestPhone } from '@/dev/testing/testPhone';

const SYNCED_BADGE = 'النسخ الاحتياطي: محفوظ';

let server;
let phone;

const renderFirstLaunch = (adapters = {}) =>
  renderApp({ isFirstLaunch: true, adapters: { ...getPhoneAdapters(phone), ...adapters } });

function failRequests(status, body) {
  phone.interceptRequest = async () => new Response(JSON.stringify({ message: '', ...body }), { status });
}

beforeEach(async () => {
  server = new MemoryServer();
  phone = await TestPhone.open(server);
});

test('"use without account" opens Home', async () => {
  await renderFirstLaunch();
  await pressButton('استخدم التطبيق دون حساب');
  expect(await screen.findByLabelText('النسخ الاحتياطي: على الجوال فقط')).toBeOnTheScreen();
});

test('the code within a pasted message signs in', async () => {
  await renderFirstLaunch();
  await requestEmailCode();
  const field = await screen.findByLabelText('رمز الدخول');
  fireEvent.changeText(field, `رمز الدخول ${await server.readCode(TEST_IDENTITY)}، صالح 10 دقائق`);
  expect(await screen.findByLabelText(SYNCED_BADGE)).toBeOnTheScreen();
});

test('an incomplete phone number shows an error and sends nothing', async () => {
  await renderFirstLaunch();
  fireEvent.changeText(screen.getByLabelText('رقم الجوال'), '0599');
  await pressButton('أرسل رمز الدخول');
  expect(await screen.findByText(/اكتب رقم جوال من 10 أرقام/)).toBeOnTheScreen();
  expect(phone.requestPaths).toEqual([]);
});

test.each([
  [429, { code: 'rate_limited', retryAfterSeconds: 200 }, /حاول بعد 4 دقائق/],
  [429, { code: 'rate_limited', retryAfterSeconds: 7000 }, /حاول بعد ساعتين/],
  [503, { code: 'delivery_failed' }, /تعذّر إرسال الرمز/],
  [503, { code: 'database_unavailable' }, /الخدمة متوقفة مؤقتًا/],
  [422, { code: 'invalid_identity' }, /لا يمكن إرسال الرمز/],
])('a %i with %j is explained', async (status, body, expected) => {
  failRequests(status, body);
  await renderFirstLaunch();
  await requestEmailCode();
  expect(await screen.findByText(expected)).toBeOnTheScreen();
});

test('a server without an SMS gateway switches the form to e-mail', async () => {
  failRequests(422, { code: 'phone_unavailable' });
  await renderFirstLaunch();
  fireEvent.changeText(screen.getByLabelText('رقم الجوال'), '0599000001');
  await pressButton('أرسل رمز الدخول');
  expect(await screen.findByText(/ادخل ببريدك/)).toBeOnTheScreen();
  expect(screen.getByLabelText('البريد الإلكتروني')).toBeOnTheScreen();
});

test('a code that was sent moments ago can still be entered', async () => {
  failRequests(429, { code: 'resend_too_soon', retryAfterSeconds: 40 });
  await renderFirstLaunch();
  await requestEmailCode();
  expect(await screen.findByRole('button', { name: /رمز جديد بعد 0:[34]\d/ })).toBeDisabled();
});

test('a new code can be requested once the countdown has ended', async () => {
  await renderFirstLaunch();
  await requestEmailCode();
  await screen.findByLabelText('رمز الدخول');
  phone.clockError = 60_000;
  fireEvent.press(await screen.findByRole('button', { name: 'أرسل رمزًا جديدًا' }, { timeout: 5000 }));
  expect(await screen.findByText('أرسلنا رمزًا جديدًا')).toBeOnTheScreen();
});

test.each([
  ['invalid_code', /الرمز غير صحيح/],
  ['code_expired', /انتهت صلاحية الرمز/],
  ['too_many_attempts', /محاولات خاطئة كثيرة/],
])('%s is explained and clears the field', async (code, expected) => {
  await renderFirstLaunch();
  await requestEmailCode();
  await screen.findByLabelText('رمز الدخول');
  failRequests(400, { code });
  await enterSentCode(server);
  expect(await screen.findByText(expected)).toBeOnTheScreen();
  expect(screen.getByLabelText('رمز الدخول')).toHaveDisplayValue('');
});

test('a sign-in that could not be stored can be retried without a new code', async () => {
  await renderFirstLaunch();
  await requestEmailCode();
  phone.storage.writeLimit = 0;
  await enterSentCode(server);
  await screen.findByText(/تعذّر حفظ الدخول/);
  phone.storage.writeLimit = Infinity;
  await pressButton('دخول');
  expect(await screen.findByLabelText(SYNCED_BADGE)).toBeOnTheScreen();
});

describe('with data on the phone and in the account', () => {
  async function signInWithLocalData() {
    const otherPhone = await TestPhone.openSignedIn(server);
    await otherPhone.save({ customers: [buildCustomer('رامي')] });
    await otherPhone.sync();
    const records = { customers: [buildCustomer('سامي')] };
    const app = await renderApp({ records, route: { name: 'SignIn' }, adapters: getPhoneAdapters(phone) });
    await requestEmailCode();
    await enterSentCode(server);
    return app;
  }

  test('agreeing merges both and closes the screen', async () => {
    const app = await signInWithLocalData();
    await pressButton('ادمج وادخل');
    await screen.findByLabelText(SYNCED_BADGE);
    await waitFor(() => expect(screen.queryByLabelText('رمز الدخول')).toBeNull());
    expect((await app.readStoredLedger()).customers.list()).toHaveLength(2);
  });

  test('declining sends nothing', async () => {
    await signInWithLocalData();
    await pressButton('إلغاء');
    await screen.findByLabelText('البريد الإلكتروني');
    expect(phone.requestPaths).toEqual(['/auth/request-code', '/auth/verify-code']);
  });
});
