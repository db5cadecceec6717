import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useCallback, useRef } from 'react';

import { useConfirm } from '@/core/feedback/ConfirmProvider';
import { t } from '@/core/i18n/translate';

export function useConfirmDiscard(): () => Promise<boolean> {
  const requestConfirmation = useConfirm();
  return useCallback(
    () =>
      requestConfirmation({
        title: t('common.discard.title'),
        message: t('common.discard.message'),
        confirmLabel: t('common.discard.confirm'),
        cancelLabel: t('common.discard.cancel'),
        isDestructive: true,
      }),
    [requestConfirmation],
  );
}

/** Asks before a screen with unsaved input closes. Call the returned function after saving. */
export function useDiscardGuard(hasUnsavedInput: boolean): () => void {
  const navigation = useNavigation();
  const confirmDiscard = useConfirmDiscard();
  const isLeavingAllowed = useRef(false);

  usePreventRemove(hasUnsavedInput, async ({ data }) => {
    if (isLeavingAllowed.current || (await confirmDiscard())) navigation.dispatch(data.action);
  });

  return useCallback(() => {
    isLeavingAllowed.current = true;
  }, []);
}
