import type { ComponentProps, ReactNode } from 'react';

import { AmountText } from '@/components/ui/AmountText';
import { AppText } from '@/components/ui/AppText';
import { Badge } from '@/components/ui/Badge';
import { ListRow } from '@/components/ui/ListRow';
import { formatDate, joinCaption } from '@/core/i18n/format';
import { t } from '@/core/i18n/translate';
import type { ListedRow } from '@/domain/import/review';
import { isRoutineSkip } from '@/domain/import/rows/parsedRows';
import { isolateUserText, truncateText } from '@/domain/text';

const MAXIMUM_NAME_LENGTH = 200;
const MAXIMUM_CELL_LENGTH = 18;

interface ImportRowProps extends Omit<ComponentProps<typeof ListRow>, 'title'> {
  row: ListedRow;
}

/** One row of a file: its parsed values or, where a cell could not be read, the cell's own text. */
export function ImportRow({ row, ...rowProps }: ImportRowProps): ReactNode {
  const { rowNumber, name, amount, date, dateText, reason } = row;
  const dateCaption = date
    ? formatDate(date)
    : dateText && isolateUserText(truncateText(dateText, MAXIMUM_CELL_LENGTH));
  const color = reason ? 'muted' : 'text';
  return (
    <ListRow
      {...rowProps}
      title={
        name === ''
          ? t('imports.review.noDescription')
          : isolateUserText(truncateText(name, MAXIMUM_NAME_LENGTH))
      }
      titleColor={color}
      subtitle={joinCaption(dateCaption, t('imports.rowNumber', { number: rowNumber }))}
      trailing={
        <>
          {typeof amount === 'number' ? (
            <AmountText amount={reason === 'debit' ? Math.abs(amount) : amount} color={color} />
          ) : (
            amount !== '' && (
              <AppText color={color}>{isolateUserText(truncateText(amount, MAXIMUM_CELL_LENGTH))}</AppText>
            )
          )}
          {reason && (
            <Badge
              label={t(`imports.reasons.${reason}`)}
              tone={isRoutineSkip(reason) ? 'neutral' : 'warning'}
            />
          )}
        </>
      }
    />
  );
}
