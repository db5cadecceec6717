import { useState, type ReactNode } from 'react';
import { useStore } from 'zustand';

import { DeletionSummary } from '@/components/account/DeletionSummary';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { TextField } from '@/components/ui/TextField';
import { useAccountMode, useAccountService } from '@/core/auth/AuthProvider';
import { useShowToast } from '@/core/feedback/ToastProvider';
import { t } from '@/core/i18n/translate';
import { normalizeName } from '@/domain/names/normalizeName';
import { isolateUserText } from '@/domain/text';
import { useBusinessName } from '@/hooks/useBusinessName';

export function DeleteDataScreen(): ReactNode {
  const service = useAccountService();
  const showToast = useShowToast();
  const businessName = useBusinessName();
  const hasAccount = useAccountMode() === 'signedIn';
  const isOnline = useStore(service.state, (state) => state.isOnline);
  const [typedName, setTypedName] = useState('');
  const isConfirmed = typedName.trim() !== '' && normalizeName(typedName) === normalizeName(businessName);

  // On success the navigator switches to Sign-in, which reports the outcome.
  function deleteData(): Promise<void> {
    showToast(null);
    return service
      .deleteData()
      .catch(() => showToast({ message: t('account.deletion.failed'), isError: true }));
  }

  return (
    <Screen
      title={t('account.deletion.title')}
      footer={
        <Button
          label={t('account.deletion.confirm')}
          icon="trash-outline"
          tone="danger"
          isDisabled={!isConfirmed}
          onPress={deleteData}
        />
      }
    >
      <Notice
        tone="danger"
        icon="warning-outline"
        title={t('account.deletion.warningTitle')}
        message={t(hasAccount ? 'account.deletion.accountWarning' : 'account.deletion.localWarning')}
      />
      <TextField
        label={t('settings.businessName.title')}
        hint={t('account.deletion.nameHint', { name: isolateUserText(businessName) })}
        value={typedName}
        onChangeText={setTypedName}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="done"
      />
      {hasAccount && !isOnline && (
        <Notice tone="warning" icon="cloud-offline-outline" message={t('account.deletion.offline')} />
      )}
      <DeletionSummary />
    </Screen>
  );
}
