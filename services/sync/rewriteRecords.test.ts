import { MemoryServer } from '@/dev/server/memoryServer';
import { buildCustomer, buildSale } from '@/dev/testing/builders';
import { syncPhones, TestPhone } from '@/dev/testing/testPhone';
import { MILLISECONDS_PER_DAY } from '@/domain/dates';
import { isTombstone } from '@/domain/ledger/records';

const sale = buildSale(buildCustomer(), { note: 'ملاحظة خاصة' });
const deleteSale = (phone) => phone.save({ sales: [{ ...sale, deleted: true, importUndone: true }] });
const isPurged = (phone) => isTombstone(phone.ledger.sales.getStored(sale.id));

async function resumeAfterDays(phone, dayCount) {
  jest.setSystemTime(Date.now() + dayCount * MILLISECONDS_PER_DAY);
  await phone.service.resume();
}

beforeEach(() => jest.useFakeTimers({ advanceTimers: true }));
afterEach(() => jest.useRealTimers());

describe('the purge', () => {
  test.each([
    [29, false],
    [30, true],
  ])('after %i days without an account: purged is %s', async (dayCount, expected) => {
    const phone = await TestPhone.open(new MemoryServer());
    await deleteSale(phone);
    await resumeAfterDays(phone, dayCount);
    expect(isPurged(phone)).toBe(expected);
  });

  test('removes the content from storage and keeps the metadata', async () => {
    const phone = await TestPhone.openSignedIn(new MemoryServer());
    await deleteSale(phone);
    const { id, updatedAt } = phone.ledger.sales.getStored(sale.id);
    await resumeAfterDays(phone, 30);
    expect([...phone.storage.values.values()].join()).not.toContain(sale.note);
    expect(phone.ledger.sales.stored).toEqual([
      { id, updatedAt, edited: true, deleted: true, purged: true, importUndone: true, syncState: 'Synced' },
    ]);
  });

  test('keeps a record that is not deleted', async () => {
    const phone = await TestPhone.open(new MemoryServer());
    await phone.save({ sales: [sale] });
    await resumeAfterDays(phone, 400);
    expect(isPurged(phone)).toBe(false);
  });

  test('waits until the server has the deletion', async () => {
    const phone = await TestPhone.openSignedIn(new MemoryServer());
    phone.setOnline(false);
    await deleteSale(phone);
    await resumeAfterDays(phone, 60);
    expect(isPurged(phone)).toBe(false);
  });

  test('still delivers the deletion to a phone that returns later', async () => {
    const server = new MemoryServer();
    const latePhone = await TestPhone.openSignedIn(server);
    await latePhone.save({ sales: [sale] }, 'automatic');
    const phone = await TestPhone.open(server);
    await deleteSale(phone);
    await resumeAfterDays(phone, 60);
    await phone.signIn();
    await syncPhones(latePhone, phone);
    expect([isPurged(phone), isPurged(latePhone)]).toEqual([true, true]);
  });
});
