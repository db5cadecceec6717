import type { ReactNode } from 'react';

import { Notice } from '@/components/ui/Notice';
import { t } from '@/core/i18n/translate';
import type { Refusal } from '@/domain/import/refusals';

export function RefusalNotice({ refusal, children }: { refusal: Refusal; children?: ReactNode }): ReactNode {
  const hasRemedyOnScreen = refusal === 'mapping_required' || refusal === 'invalid_encoding';
  return (
    <Notice
      tone={hasRemedyOnScreen ? 'warning' : 'danger'}
      title={t(`imports.refusals.${refusal}.title`)}
      message={t(`imports.refusals.${refusal}.message`)}
    >
      {children}
    </Notice>
  );
}
