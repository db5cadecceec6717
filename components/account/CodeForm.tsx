import { useState, type ReactNode } from 'react';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { Column } from '@/components/ui/Stack';
import { useShowToast } from '@/core/feedback/ToastProvider';
import { t } from '@/core/i18n/translate';
import { CODE_LENGTH, formatIdentity, getIdentityKind } from '@/domain/sync/identity';
import { describeSignInError } from '@/hooks/account/signInErrors';
import { useCodeRequest, type SentCode } from '@/hooks/account/useCodeRequest';
import { useCodeVerification } from '@/hooks/account/useCodeVerification';
import { useCountdown } from '@/hooks/account/useCountdown';
import { useAndroidBack } from '@/hooks/useAndroidBack';
import { hasApiErrorCode } from '@/services/api/apiError';

import { CodeInput } from './CodeInput';

interface CodeFormProps {
  sentCode: SentCode;
  onResent: (sentCode: SentCode) => void;
  onSignedIn: () => void;
  onCancel: () => void;
}

function formatCountdown(seconds: number): string {
  return `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, '0')}`;
}

function isCodeError(error: unknown): boolean {
  return hasApiErrorCode(error, 'invalid_code', 'code_expired', 'too_many_attempts');
}

export function CodeForm({ sentCode, onResent, onSignedIn, onCancel }: CodeFormProps): ReactNode {
  const { identity } = sentCode;
  const showToast = useShowToast();
  const { verifyCode, isVerifying } = useCodeVerification(identity);
  const { requestCode, isRequesting } = useCodeRequest();
  const resendSeconds = useCountdown(sentCode.resendTime);
  const [code, setCode] = useState('');
  const [error, setError] = useState<unknown>(null);
  useAndroidBack(onCancel);

  async function submitCode(completeCode: string): Promise<void> {
    setError(null);
    try {
      if (await verifyCode(completeCode)) onSignedIn();
      else onCancel();
    } catch (verificationError) {
      setError(verificationError);
      if (isCodeError(verificationError)) setCode('');
    }
  }

  function changeCode(nextCode: string): void {
    if (isVerifying || nextCode === code) return;
    setCode(nextCode);
    setError(null);
    if (nextCode.length === CODE_LENGTH) void submitCode(nextCode);
  }

  async function resendCode(): Promise<void> {
    setError(null);
    try {
      onResent(await requestCode(identity));
      setCode('');
      showToast({ message: t('account.signIn.resent') });
    } catch (requestError) {
      setError(requestError);
    }
  }

  return (
    <Column gap="lg">
      <Column>
        <AppText variant="figure" role="heading">
          {t('account.signIn.codeTitle')}
        </AppText>
        <AppText color="muted">{t('account.signIn.codeMessage')}</AppText>
        <AppText variant="rowTitle">{formatIdentity(identity)}</AppText>
      </Column>
      <CodeInput code={code} isInvalid={isCodeError(error)} onChange={changeCode} />
      {error !== null && <Notice tone="danger" message={describeSignInError(error)} />}
      <Column gap="xs">
        <Button
          label={t('account.signIn.verify')}
          isDisabled={code.length < CODE_LENGTH}
          isLoading={isVerifying}
          onPress={() => submitCode(code)}
        />
        <Button
          label={
            resendSeconds > 0
              ? t('account.signIn.resendCountdown', { time: formatCountdown(resendSeconds) })
              : t('account.signIn.resend')
          }
          variant="text"
          isCompact
          isDisabled={resendSeconds > 0 || isVerifying}
          isLoading={isRequesting}
          onPress={resendCode}
        />
        <Button
          label={t(`account.signIn.changeIdentity.${getIdentityKind(identity)}`)}
          variant="text"
          isCompact
          onPress={onCancel}
        />
      </Column>
    </Column>
  );
}
