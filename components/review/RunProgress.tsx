import type { ReactNode } from 'react';

import { t } from '@/core/i18n/translate';
import { isolateLeftToRight } from '@/domain/text';

import { AppText } from '../ui/AppText';
import { EmptyState } from '../ui/EmptyState';
import { ProgressBar } from '../ui/ProgressBar';

export function RunProgress({ percent, periodLabel }: { percent: number; periodLabel: string }): ReactNode {
  const title = t(percent < 100 ? 'review.reconcile.running' : 'review.reconcile.saving');
  return (
    <EmptyState icon="git-compare-outline" title={title} message={periodLabel}>
      <ProgressBar label={title} fraction={percent / 100} />
      <AppText variant="label" color="muted" isCentered>
        {isolateLeftToRight(t('review.reconcile.percent', { percent }))}
      </AppText>
    </EmptyState>
  );
}
