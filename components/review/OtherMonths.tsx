import type { ReactNode } from 'react';

import { formatMonth } from '@/core/i18n/format';
import { t } from '@/core/i18n/translate';
import { sumBy } from '@/domain/collections';
import { getMonthPeriod, type Period } from '@/domain/dates';
import { extendPeriod, type RunPreview } from '@/domain/review/runPreview';

import { Badge } from '../ui/Badge';
import { RowGroup } from '../ui/Card';
import { ListRow } from '../ui/ListRow';
import { SectionTitle } from '../ui/SectionTitle';

/** Older months are covered by the row for all months. */
const LISTED_MONTH_COUNT = 3;

interface OtherMonthsProps {
  period: Period;
  preview: RunPreview;
  onSelect: (period: Period) => void;
}

/** The months outside `period` that have unmatched lines. */
export function OtherMonths({ period, preview, onSelect }: OtherMonthsProps): ReactNode {
  const { otherMonths, unmatchedLineCount } = preview;
  if (otherMonths.length === 0) return null;
  const rows = otherMonths
    .slice(0, LISTED_MONTH_COUNT)
    .map(({ month, count }) => ({ title: formatMonth(month), count, rowPeriod: getMonthPeriod(month) }));
  if (unmatchedLineCount > 0 || otherMonths.length > 1) {
    rows.push({
      title: t('review.reconcile.allMonths'),
      count: unmatchedLineCount + sumBy(otherMonths, ({ count }) => count),
      rowPeriod: extendPeriod(period, otherMonths),
    });
  }
  return (
    <>
      <SectionTitle title={t('review.reconcile.otherMonths')} />
      <RowGroup>
        {rows.map(({ title, count, rowPeriod }) => (
          <ListRow
            key={title}
            title={title}
            trailing={<Badge tone="warning" label={t('common.counts.transfers', { count })} />}
            hasChevron
            onPress={() => onSelect(rowPeriod)}
          />
        ))}
      </RowGroup>
    </>
  );
}
