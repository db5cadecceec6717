import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { CodeForm } from '@/components/account/CodeForm';
import { DeletionNotice } from '@/components/account/DeletionNotice';
import { IdentityForm } from '@/components/account/IdentityForm';
import { BrandMark } from '@/components/brand/BrandMark';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Notice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { Column } from '@/components/ui/Stack';
import { useAccountIdentity, useAccountMode, useAccountService } from '@/core/auth/AuthProvider';
import { t } from '@/core/i18n/translate';
import { SPACING } from '@/core/theme/tokens';
import type { SentCode } from '@/hooks/account/useCodeRequest';
import { useKeyboardHeight } from '@/hooks/useKeyboardHeight';

function Brand(): ReactNode {
  return (
    <Column gap="xs" style={styles.brand}>
      <BrandMark size={64} />
      <AppText variant="hero">{t('common.appName')}</AppText>
      <AppText color="muted" isCentered>
        {t('account.signIn.tagline')}
      </AppText>
    </Column>
  );
}

function SkipSignIn(): ReactNode {
  const service = useAccountService();
  return (
    <Column gap="sm">
      <Button label={t('account.signIn.skip')} variant="outlined" onPress={() => service.skipSignIn()} />
      <AppText variant="caption" color="muted" isCentered>
        {t('account.signIn.skipHint')}
      </AppText>
    </Column>
  );
}

/** The first screen while signed out. It also opens above the app, to add or renew an account. */
export function SignInScreen(): ReactNode {
  const navigation = useNavigation();
  const mode = useAccountMode();
  const [identity, setIdentity] = useState(useAccountIdentity() ?? '');
  const [sentCode, setSentCode] = useState<SentCode | null>(null);
  const isKeyboardOpen = useKeyboardHeight() > 0;
  const isFirstScreen = mode === 'signedOut';

  function showCodeForm(nextSentCode: SentCode): void {
    setIdentity(nextSentCode.identity);
    setSentCode(nextSentCode);
  }

  // A sign-in that changes the screen group has removed this screen already.
  function closeScreen(): void {
    if (navigation.isFocused() && navigation.canGoBack()) navigation.goBack();
  }

  return (
    <Screen title={isFirstScreen ? undefined : t('account.signIn.backupTitle')}>
      <Column gap="lg" style={[styles.content, isFirstScreen && styles.centered]}>
        {/* Without the brand, the form and its button fit above the keyboard of a small phone. */}
        {isFirstScreen && !isKeyboardOpen && <Brand />}
        <DeletionNotice />
        <Card style={styles.card}>
          {sentCode ? (
            <CodeForm
              sentCode={sentCode}
              onResent={setSentCode}
              onSignedIn={closeScreen}
              onCancel={() => setSentCode(null)}
            />
          ) : (
            <IdentityForm initialIdentity={identity} onCodeSent={showCodeForm} />
          )}
        </Card>
        {isFirstScreen && !sentCode && <SkipSignIn />}
        {mode === 'local' && (
          <Notice icon="shield-checkmark-outline" message={t('account.signIn.keepsData')} />
        )}
      </Column>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, width: '100%', maxWidth: 440, alignSelf: 'center' },
  centered: { justifyContent: 'center', paddingTop: SPACING.md },
  brand: { alignItems: 'center' },
  card: { padding: SPACING.lg },
});
