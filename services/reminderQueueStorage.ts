import * as struct from 'superstruct';

import type { ReminderQueue } from '@/domain/reminders/reminderQueue';
import type { KeyValueStorage } from '@/services/adapters/types';
import { ACCOUNT_KEY_PREFIX } from '@/services/storage/accountKeys';

const QUEUE_KEY = `${ACCOUNT_KEY_PREFIX}reminderQueue`;
const FORMAT_VERSION = 1;

const storedQueueSchema = struct.object({
  version: struct.literal(FORMAT_VERSION),
  queue: struct.object({
    customerIds: struct.array(struct.string()),
    skippedIds: struct.array(struct.string()),
    startedAt: struct.number(),
  }),
});

/** An unreadable queue counts as none: it holds only a selection, and sent reminders are in the ledger. */
export async function readReminderQueue(storage: KeyValueStorage): Promise<ReminderQueue | null> {
  try {
    const [entry] = await storage.multiGet([QUEUE_KEY]);
    return entry?.[1] ? struct.create(JSON.parse(entry[1]), storedQueueSchema).queue : null;
  } catch {
    return null;
  }
}

/** Null removes the stored queue. */
export function writeReminderQueue(storage: KeyValueStorage, queue: ReminderQueue | null): Promise<void> {
  if (!queue) return storage.multiRemove([QUEUE_KEY]);
  return storage.multiSet([[QUEUE_KEY, JSON.stringify({ version: FORMAT_VERSION, queue })]]);
}
