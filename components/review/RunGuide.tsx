import type { ReactNode } from 'react';

import { t } from '@/core/i18n/translate';

import { RowGroup } from '../ui/Card';
import { IconTile } from '../ui/IconTile';
import { ListRow } from '../ui/ListRow';
import { SectionTitle } from '../ui/SectionTitle';

/** In the colours of the tabs of Results. */
const OUTCOMES = [
  { name: 'matched', icon: 'checkmark-done-outline', tone: 'success' },
  { name: 'suggested', icon: 'sparkles-outline', tone: 'warning' },
  { name: 'unmatched', icon: 'help-circle-outline', tone: 'danger' },
] as const;

/** The three things that a run can do with a bank line. */
export function RunGuide(): ReactNode {
  return (
    <>
      <SectionTitle title={t('review.reconcile.guide.title')} />
      <RowGroup>
        {OUTCOMES.map(({ name, icon, tone }) => (
          <ListRow
            key={name}
            title={t(`review.reconcile.guide.${name}.title`)}
            subtitle={t(`review.reconcile.guide.${name}.message`)}
            leading={<IconTile icon={icon} tone={tone} />}
          />
        ))}
      </RowGroup>
    </>
  );
}
