import { MemoryStorage } from '@/dev/standIns/memoryStorage';

import { readReminderQueue, writeReminderQueue } from './reminderQueueStorage';

const QUEUE = { customerIds: ['a', 'b'], skippedIds: ['a'], startedAt: 5 };

async function storeQueue() {
  const storage = new MemoryStorage();
  await writeReminderQueue(storage, QUEUE);
  return storage;
}

test('reads back a stored queue', async () => {
  expect(await readReminderQueue(await storeQueue())).toEqual(QUEUE);
});

test('stores the queue among the keys that account deletion removes', async () => {
  expect(await (await storeQueue()).getAllKeys()).toEqual([expect.stringMatching(/^wislat\/account\//)]);
});

test('writing null removes the queue', async () => {
  const storage = await storeQueue();
  await writeReminderQueue(storage, null);
  expect(await storage.getAllKeys()).toEqual([]);
});

test.each(['{"version":1,"queue":{"cust', '{"version":2}'])(
  'the stored value %s counts as no queue',
  async (value) => {
    const storage = await storeQueue();
    const [key] = await storage.getAllKeys();
    await storage.multiSet([[key, value]]);
    expect(await readReminderQueue(storage)).toBeNull();
  },
);
