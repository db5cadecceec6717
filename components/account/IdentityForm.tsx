import { useState, type ReactNode } from 'react';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { Column } from '@/components/ui/Stack';
import { TextField, type TextFieldProps } from '@/components/ui/TextField';
import { t } from '@/core/i18n/translate';
import { CONTROL_HEIGHT, SPACING } from '@/core/theme/tokens';
import { getIdentityKind, parseIdentity, type IdentityKind } from '@/domain/sync/identity';
import { isolateLeftToRight } from '@/domain/text';
import { describeSignInError } from '@/hooks/account/signInErrors';
import { useCodeRequest, type SentCode } from '@/hooks/account/useCodeRequest';
import { hasApiErrorCode } from '@/services/api/apiError';

const KINDS = ['phone', 'email'] as const;

const FIELD_PROPS = {
  phone: {
    icon: 'call-outline',
    inputMode: 'tel',
    autoComplete: 'tel',
    placeholder: isolateLeftToRight('059 000 0000'),
  },
  email: { icon: 'mail-outline', inputMode: 'email', autoComplete: 'email', placeholder: 'name@example.com' },
} as const satisfies Record<IdentityKind, TextFieldProps>;

interface IdentityFormProps {
  initialIdentity: string;
  onCodeSent: (sentCode: SentCode) => void;
}

export function IdentityForm({ initialIdentity, onCodeSent }: IdentityFormProps): ReactNode {
  const { requestCode, isRequesting } = useCodeRequest();
  const [kind, setKind] = useState(getIdentityKind(initialIdentity));
  const [texts, setTexts] = useState({ phone: '', email: '', [kind]: initialIdentity });
  const [fieldError, setFieldError] = useState<string | null>(null);
  const [requestError, setRequestError] = useState<unknown>(null);

  function clearErrors(): void {
    setFieldError(null);
    setRequestError(null);
  }

  async function submitIdentity(): Promise<void> {
    if (isRequesting) return;
    clearErrors();
    const identity = parseIdentity(kind, texts[kind]);
    if (!identity.ok) {
      setFieldError(t(`account.signIn.${identity.error}Errors.${kind}`));
      return;
    }
    try {
      onCodeSent(await requestCode(identity.value));
    } catch (error) {
      setRequestError(error);
      if (hasApiErrorCode(error, 'phone_unavailable')) setKind('email');
    }
  }

  return (
    <Column gap="lg">
      <Column>
        <AppText variant="figure" role="heading">
          {t('account.signIn.title')}
        </AppText>
        <AppText color="muted">{t('account.signIn.message')}</AppText>
      </Column>
      <SegmentedControl
        label={t('account.signIn.kindLabel')}
        options={KINDS.map((value) => ({ value, label: t(`account.signIn.kinds.${value}`) }))}
        value={kind}
        onChange={(nextKind) => {
          setKind(nextKind);
          clearErrors();
        }}
      />
      <TextField
        // iOS keeps the previous keyboard unless the input is mounted again.
        key={kind}
        {...FIELD_PROPS[kind]}
        label={t(`account.signIn.fields.${kind}`)}
        value={texts[kind]}
        error={fieldError}
        onChangeText={(text) => {
          setTexts({ ...texts, [kind]: text });
          clearErrors();
        }}
        onSubmitEditing={submitIdentity}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="send"
        inputAccessoryViewButtonLabel={t('account.signIn.sendCode')}
        spaceBelow={SPACING.lg + CONTROL_HEIGHT}
        isLeftToRight
      />
      {requestError !== null && <Notice tone="danger" message={describeSignInError(requestError)} />}
      <Button label={t('account.signIn.sendCode')} isLoading={isRequesting} onPress={submitIdentity} />
    </Column>
  );
}
