import { startTransition, useCallback, useEffect, useState } from 'react';

import { useAdapters } from '@/core/adapters/AdaptersProvider';
import { useShowToast } from '@/core/feedback/ToastProvider';
import { t } from '@/core/i18n/translate';
import { useLedgerStore } from '@/core/ledger/LedgerProvider';
import type { Ledger } from '@/domain/ledger/ledger';
import {
  listQueueItems,
  skipCustomer,
  type QueueItem,
  type ReminderQueue,
} from '@/domain/reminders/reminderQueue';
import { useLedgerSelector } from '@/hooks/useLedgerSelector';
import { readReminderQueue, writeReminderQueue } from '@/services/reminderQueueStorage';

export interface ReminderQueueControls {
  isLoading: boolean;
  /** Null while no batch is under way. */
  items: QueueItem[] | null;
  startQueue: (customerIds: string[]) => Promise<void>;
  skipItem: (customerId: string) => Promise<void>;
  endQueue: () => Promise<void>;
}

/** The batch of reminders. It is stored, because the system may kill the app while WhatsApp is in front. */
export function useReminderQueue(): ReminderQueueControls {
  const { storage } = useAdapters();
  const store = useLedgerStore();
  const showToast = useShowToast();
  const [queue, setQueue] = useState<ReminderQueue | null>();
  const items = useLedgerSelector(
    useCallback((ledger: Ledger) => (queue ? listQueueItems(ledger, queue) : null), [queue]),
  );
  const isFinished = items?.every(({ status }) => status !== 'waiting') ?? false;

  const storeQueue = useCallback(
    (nextQueue: ReminderQueue | null) =>
      writeReminderQueue(storage, nextQueue).catch(() =>
        showToast({ message: t('common.errors.writeFailed'), isError: true }),
      ),
    [showToast, storage],
  );

  useEffect(() => {
    void readReminderQueue(storage).then((storedQueue) => startTransition(() => setQueue(storedQueue)));
  }, [storage]);

  // A finished batch stays on screen as a summary, and must not resume later.
  useEffect(() => {
    if (isFinished) void storeQueue(null);
  }, [isFinished, storeQueue]);

  async function updateQueue(nextQueue: ReminderQueue | null): Promise<void> {
    await storeQueue(nextQueue);
    setQueue(nextQueue);
  }

  return {
    isLoading: queue === undefined,
    items,
    startQueue: (customerIds) =>
      updateQueue({ customerIds, skippedIds: [], startedAt: store.createContext().now }),
    skipItem: (customerId) => updateQueue(queue ? skipCustomer(queue, customerId) : null),
    endQueue: () => updateQueue(null),
  };
}
