import { startRealServer, type RealServer } from '@/dev/server/realServer';
import { toCalendarDate } from '@/domain/dates';
import type { ChangeSet } from '@/domain/ledger/ledger';

import { expect, Phone, test as base } from './phone';

/** Chromium logs each failed request, and Metro its lost connection. Offline tests cause both. */
const NETWORK_MESSAGE = /^Failed to load resource|^WebSocket connection|^Disconnected from Metro/;

function ignoreNetworkMessages({ consoleProblems }: Phone) {
  const otherProblems = consoleProblems.filter((message) => !NETWORK_MESSAGE.test(message));
  consoleProblems.splice(0, Infinity, ...otherProblems);
}

export function openFirstLaunch(phone: Phone, server: RealServer, records?: ChangeSet) {
  const today = toCalendarDate(Date.now());
  return phone.open({ records, isFirstLaunch: true, today, controls: { serverUrl: server.url } });
}

export async function requestCode(phone: Phone, identity: string) {
  const isEmail = identity.includes('@');
  await phone.page.getByRole('radio', { name: isEmail ? 'البريد' : 'الجوال' }).click();
  await phone.getField(isEmail ? 'البريد الإلكتروني' : 'رقم الجوال').fill(identity);
  await phone.tap('أرسل رمز الدخول');
}

export async function signIn(phone: Phone, server: RealServer, identity: string) {
  await requestCode(phone, identity);
  await phone.getField('رمز الدخول').fill(await server.readCode(identity));
}

export async function expectBackupStatus(phone: Phone, status: string, timeout?: number) {
  await expect(phone.getButton(`النسخ الاحتياطي: ${status}`)).toBeVisible({ timeout });
}

/** Adds the real server, on its own port and database, and a second phone with separate storage. */
export const test = base.extend<{ secondPhone: Phone }, { server: RealServer }>({
  server: [
    // eslint-disable-next-line no-empty-pattern -- Playwright requires a destructured first parameter.
    async ({}, provide) => {
      const server = await startRealServer();
      await provide(server);
      await server.stop();
    },
    { scope: 'worker', timeout: 120_000 },
  ],
  phone: async ({ phone }, provide) => {
    await provide(phone);
    ignoreNetworkMessages(phone);
  },
  secondPhone: async ({ browser }, provide) => {
    const context = await browser.newContext();
    const phone = new Phone(await context.newPage());
    await provide(phone);
    await context.close();
    ignoreNetworkMessages(phone);
    expect(phone.consoleProblems).toEqual([]);
  },
});
