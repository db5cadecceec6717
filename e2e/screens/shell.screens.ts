import { MemoryStorage } from '@/dev/standIns/memoryStorage';
import { INDEX_KEY } from '@/services/storage/storageIndex';

import { captureScreen } from '../support/capture';
import { expect, test } from '../support/phone';

test('unreadable storage', async ({ phone }) => {
  await phone.open({ storage: new MemoryStorage(new Map([[INDEX_KEY, '{']])) });
  await expect(phone.getText('تعذّر فتح بياناتك')).toBeVisible();
  await captureScreen(phone, 'shell-storage-error');
});
