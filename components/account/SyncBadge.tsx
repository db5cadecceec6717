import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Badge } from '@/components/ui/Badge';
import { Icon } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Stack';
import { Touchable } from '@/components/ui/Touchable';
import { t } from '@/core/i18n/translate';
import { useBackupStatus, useRecordSyncStatus } from '@/core/sync/syncStatus';
import { TOUCH_TARGET } from '@/core/theme/tokens';
import type { StoredRecord } from '@/domain/ledger/records';

import { BACKUP_APPEARANCES } from './backupAppearance';

/** The state of the whole backup, for a header. It opens the screen that explains or fixes that state. */
export function SyncBadge(): ReactNode {
  const navigation = useNavigation();
  const status = useBackupStatus();
  const label = t(`account.badges.${status}`);
  return (
    <Touchable
      aria-label={t('account.badgeLabel', { status: label })}
      onPress={() => navigation.navigate(status === 'unauthorized' ? 'SignIn' : 'Settings')}
      style={styles.target}
    >
      <Badge label={label} {...BACKUP_APPEARANCES[status]} />
    </Touchable>
  );
}

/** One record's state, for the caption of a list row. Synced is only an icon, and no account is nothing. */
export function RecordSyncBadge({ record }: { record: StoredRecord }): ReactNode {
  const status = useRecordSyncStatus(record);
  if (!status) return null;
  const label = t(`account.recordStatuses.${status}`);
  const { tone, icon } = BACKUP_APPEARANCES[status];
  const color = status === 'synced' ? 'muted' : tone;
  return (
    <Row gap="xs" accessible role="img" aria-label={label} style={styles.shrinkable}>
      <Icon name={icon} size={14} color={color} />
      {status !== 'synced' && (
        <AppText variant="caption" color={color} numberOfLines={1} style={styles.shrinkable}>
          {label}
        </AppText>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  target: { minHeight: TOUCH_TARGET, justifyContent: 'center' },
  shrinkable: { flexShrink: 1 },
});
