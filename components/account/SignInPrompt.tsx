import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';

import { useShowToast } from '@/core/feedback/ToastProvider';
import { t } from '@/core/i18n/translate';
import { useBackupStatus } from '@/core/sync/syncStatus';

/** Asks for sign-in, on whichever screen is open, when the server stops accepting the token. */
export function SignInPrompt(): null {
  const navigation = useNavigation();
  const showToast = useShowToast();
  const isUnauthorized = useBackupStatus() === 'unauthorized';

  useEffect(() => {
    if (!isUnauthorized) return;
    showToast({
      message: t('account.backupStopped'),
      isError: true,
      action: { label: t('account.card.signIn'), onPress: () => navigation.navigate('SignIn') },
    });
  }, [isUnauthorized, navigation, showToast]);

  return null;
}
