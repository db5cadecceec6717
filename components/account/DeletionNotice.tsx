import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import { Notice } from '@/components/ui/Notice';
import { useAccountService } from '@/core/auth/AuthProvider';
import { t } from '@/core/i18n/translate';
import type { Tone } from '@/core/theme/tokens';
import type { DeletionStatus } from '@/services/auth/accountService';

const TONES: Record<DeletionStatus, Tone> = {
  completed: 'success',
  pending: 'warning',
  refused: 'danger',
  deletedElsewhere: 'info',
};

/** How far "delete my data" has got, if it was asked for. */
export function DeletionNotice(): ReactNode {
  const status = useStore(useAccountService().state, (state) => state.deletionStatus);
  if (!status) return null;
  return (
    <Notice
      tone={TONES[status]}
      title={t(`account.deletion.notices.${status}.title`)}
      message={t(`account.deletion.notices.${status}.message`)}
    />
  );
}
