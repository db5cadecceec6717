import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import type { IconName } from '@/components/ui/Icon';
import { IconTile } from '@/components/ui/IconTile';
import { Column, Row } from '@/components/ui/Stack';
import { useAccountIdentity, useAccountService } from '@/core/auth/AuthProvider';
import { formatRelativeDate } from '@/core/i18n/format';
import { t } from '@/core/i18n/translate';
import { useLedgerStore } from '@/core/ledger/LedgerProvider';
import { useBackupStatus } from '@/core/sync/syncStatus';
import { SPACING } from '@/core/theme/tokens';
import { toCalendarDate } from '@/domain/dates';
import type { CalendarDate, Timestamp } from '@/domain/ledger/records';
import { formatIdentity } from '@/domain/sync/identity';
import { useAccountActions } from '@/hooks/account/useAccountActions';
import { useToday } from '@/hooks/useToday';

import { BackupNotice } from './BackupNotice';
import { DeletionNotice } from './DeletionNotice';

function formatLastSync(timestamp: Timestamp, today: CalendarDate): string {
  const dateTime = new Date(timestamp);
  const time = `${dateTime.getHours() % 12 || 12}:${String(dateTime.getMinutes()).padStart(2, '0')}`;
  return t('account.card.lastSync', {
    date: formatRelativeDate(toCalendarDate(timestamp), today),
    time: t(dateTime.getHours() < 12 ? 'account.card.morningTime' : 'account.card.eveningTime', { time }),
  });
}

function CardHeading({
  icon,
  title,
  caption,
}: {
  icon: IconName;
  title: string;
  caption: string;
}): ReactNode {
  return (
    <Row gap="md">
      <IconTile icon={icon} size={44} />
      <Column isFlexible>
        <AppText variant="rowTitle" numberOfLines={2}>
          {title}
        </AppText>
        <AppText variant="caption" color="muted">
          {caption}
        </AppText>
      </Column>
    </Row>
  );
}

/** The account and the state of its backup, with sign-in, sync and sign-out. */
export function AccountCard(): ReactNode {
  const navigation = useNavigation();
  const today = useToday();
  const identity = useAccountIdentity();
  const status = useBackupStatus();
  const lastSyncedAt = useStore(useLedgerStore().state, ({ sync }) => sync.lastSyncedAt);
  const isSyncing = useStore(useAccountService().syncEngine.state, (state) => state.isRunning);
  const { syncNow, signOut } = useAccountActions();
  const signInProps = { label: t('account.card.signIn'), onPress: () => navigation.navigate('SignIn') };

  if (status === 'local' || identity === null) {
    return (
      <Card style={styles.card}>
        <CardHeading
          icon="cloud-upload-outline"
          title={t('account.card.localTitle')}
          caption={t('account.card.localMessage')}
        />
        <DeletionNotice />
        <Button {...signInProps} isCompact />
      </Card>
    );
  }

  return (
    <Card style={styles.card}>
      <CardHeading
        icon="person-outline"
        title={formatIdentity(identity)}
        caption={lastSyncedAt === null ? t('account.card.signedIn') : formatLastSync(lastSyncedAt, today)}
      />
      <BackupNotice status={status} />
      <Row>
        {status === 'unauthorized' ? (
          <Button {...signInProps} isCompact style={styles.action} />
        ) : (
          <Button
            label={t('account.card.syncNow')}
            icon="sync-outline"
            variant="tinted"
            isCompact
            isLoading={isSyncing}
            onPress={syncNow}
            style={styles.action}
          />
        )}
        <Button
          label={t('account.card.signOut')}
          variant="outlined"
          isCompact
          onPress={signOut}
          style={styles.action}
        />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.md },
  action: { flex: 1, alignSelf: 'stretch' },
});
