import type { IconName } from '@/components/ui/Icon';
import type { Tone } from '@/core/theme/tokens';
import type { BackupStatus } from '@/services/sync/backupStatus';

export const BACKUP_APPEARANCES: Record<BackupStatus, { tone: Tone; icon: IconName }> = {
  local: { tone: 'neutral', icon: 'phone-portrait-outline' },
  synced: { tone: 'success', icon: 'cloud-done-outline' },
  pending: { tone: 'warning', icon: 'cloud-upload-outline' },
  restoring: { tone: 'info', icon: 'cloud-download-outline' },
  network: { tone: 'warning', icon: 'cloud-offline-outline' },
  server: { tone: 'warning', icon: 'cloud-offline-outline' },
  storage: { tone: 'danger', icon: 'alert-circle-outline' },
  unauthorized: { tone: 'danger', icon: 'key-outline' },
  rejected: { tone: 'danger', icon: 'alert-circle-outline' },
};
