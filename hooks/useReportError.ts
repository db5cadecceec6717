import { useCallback } from 'react';

import { useShowToast } from '@/core/feedback/ToastProvider';
import { t } from '@/core/i18n/translate';
import { StorageError } from '@/services/storage/storageError';

/** Returns a function that tells the merchant that an action failed. */
export function useReportError(): (error: unknown) => void {
  const showToast = useShowToast();
  return useCallback(
    (error) => {
      const isStorageError = error instanceof StorageError;
      if (!isStorageError) console.error(error);
      showToast({
        message: t(isStorageError ? 'common.errors.writeFailed' : 'common.errors.unexpected'),
        isError: true,
      });
    },
    [showToast],
  );
}
