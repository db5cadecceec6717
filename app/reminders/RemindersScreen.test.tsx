import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { MemoryStorage } from '@/dev/standIns/memoryStorage';
import { buildBankLine, buildCustomer, buildMatch, buildPayment, buildSale } from '@/dev/testing/builders';
import { renderApp } from '@/dev/testing/renderApp';
import { pressButton } from '@/dev/testing/screenSteps';
import { mergeChanges } from '@/domain/ledger/changes';
import { readReminderQueue, writeReminderQueue } from '@/services/reminderQueueStorage';

const ahmad = buildCustomer('أحمد', { phone: '+970599000001' });
const lina = buildCustomer('لينا', { phone: '+970599000002' });
const ahmadSale = buildSale(ahmad, { amount: 20_000 });
const linaSale = buildSale(lina);

function openReminders(changes = {}, adapters = {}) {
  const records = mergeChanges({ customers: [ahmad, lina], sales: [ahmadSale, linaSale] }, changes);
  return renderApp({ records, adapters, route: { name: 'Reminders' } });
}

async function resumeQueue(changes = {}) {
  const storage = new MemoryStorage();
  await writeReminderQueue(storage, { customerIds: [ahmad.id, lina.id], skippedIds: [], startedAt: 0 });
  return openReminders(changes, { storage });
}

function listOpenedUrls({ linkOpener }) {
  return linkOpener.openUrl.mock.calls.map(([url]) => decodeURIComponent(url));
}

describe('selection', () => {
  const line = buildBankLine();
  const suggestion = { bankLines: [line], matches: [buildMatch(linaSale, line, { state: 'Suggested' })] };

  test('a customer whose transfer awaits confirmation starts unselected, with the reason', async () => {
    await openReminders(suggestion);
    expect(await screen.findByRole('checkbox', { checked: false })).toHaveTextContent(/لينا.*بانتظار تأكيدك/);
  });

  test('selecting all leaves that customer out', async () => {
    await openReminders(suggestion);
    await pressButton('ألغِ التحديد');
    await pressButton('حدّد الكل');
    expect(screen.getByRole('checkbox', { name: /لينا/ })).not.toBeChecked();
  });

  test('a customer is selected once a phone number is added', async () => {
    await openReminders({ customers: [{ ...lina, phone: null }] });
    await pressButton(/أضف رقم الجوال/);
    fireEvent.changeText(screen.getByLabelText('رقم الجوال'), '0599000002');
    await pressButton('حفظ');
    expect(await screen.findByRole('checkbox', { name: /لينا/ })).toBeChecked();
  });

  test('only the selected customers are queued', async () => {
    const { adapters } = await openReminders();
    fireEvent.press(await screen.findByRole('checkbox', { name: /أحمد/ }));
    await pressButton('أرسل التذكيرات (1)');
    await screen.findByText('الزبون 1 من 1');
    expect((await readReminderQueue(adapters.storage)).customerIds).toEqual([lina.id]);
  });
});

describe('queue', () => {
  test('a skipped customer gets no reminder', async () => {
    const { readStoredLedger } = await resumeQueue();
    await pressButton('تخطَّ');
    await screen.findByText('الزبون 2 من 2');
    await pressButton('افتح واتساب');
    await screen.findByText('ذكّرت 1 من 2.');
    expect((await readStoredLedger()).reminders.list()).toMatchObject([
      { customerId: lina.id, amount: 10_000 },
    ]);
  });

  test('payments since the start skip one customer and lower the amount of the next', async () => {
    const payments = [buildPayment(ahmadSale), buildPayment(linaSale, { amount: 2_500 })];
    const { adapters } = await resumeQueue({ payments });
    await pressButton('افتح واتساب');
    await screen.findByText('انتهت التذكيرات');
    expect(listOpenedUrls(adapters)).toEqual([expect.stringMatching(/970599000002.*75\.00/s)]);
  });

  test('the customer stays next when WhatsApp does not open', async () => {
    const { adapters } = await resumeQueue();
    adapters.linkOpener.canOpenUrl.mockResolvedValue(false);
    await pressButton('افتح واتساب');
    await screen.findByText(/تعذّر فتح واتساب/);
    expect(screen.getByText('الزبون 1 من 2')).toBeOnTheScreen();
  });

  test('a finished queue is removed from storage', async () => {
    const { adapters } = await resumeQueue({ payments: [buildPayment(ahmadSale), buildPayment(linaSale)] });
    await screen.findByText('انتهت التذكيرات');
    await waitFor(async () => expect(await readReminderQueue(adapters.storage)).toBeNull());
  });

  test('ending early returns to the selection', async () => {
    await resumeQueue();
    await pressButton('إنهاء');
    await pressButton('أنهِ الآن');
    expect(await screen.findByRole('button', { name: 'أرسل التذكيرات (2)' })).toBeOnTheScreen();
  });
});
