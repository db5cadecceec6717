import { useState, type ReactNode } from 'react';

import { t } from '@/core/i18n/translate';
import { getMonth, getMonthPeriod, type Period } from '@/domain/dates';

import { DateField } from '../ui/DateField';
import { MonthSwitcher } from '../ui/MonthSwitcher';
import { SegmentedControl } from '../ui/SegmentedControl';
import { Column, Row } from '../ui/Stack';

const MODE_OPTIONS = [
  { value: 'month', label: t('review.reconcile.month') },
  { value: 'range', label: t('review.reconcile.range') },
] as const;

interface PeriodPickerProps {
  period: Period;
  onChange: (period: Period) => void;
}

/** A whole month, or two dates. A date that passes the other one takes it along. */
export function PeriodPicker({ period, onChange }: PeriodPickerProps): ReactNode {
  const { startDate, endDate } = period;
  const [isRangeRequested, setIsRangeRequested] = useState(false);
  const monthPeriod = getMonthPeriod(getMonth(endDate));
  const isRange = isRangeRequested || startDate !== monthPeriod.startDate || endDate !== monthPeriod.endDate;

  function selectMode(mode: 'month' | 'range'): void {
    setIsRangeRequested(mode === 'range');
    if (mode === 'month') onChange(monthPeriod);
  }

  return (
    <Column gap="sm">
      <SegmentedControl
        label={t('review.reconcile.period')}
        options={MODE_OPTIONS}
        value={isRange ? 'range' : 'month'}
        onChange={selectMode}
      />
      {isRange ? (
        <Row>
          <Column isFlexible>
            <DateField
              label={t('review.reconcile.startDate')}
              value={startDate}
              onChange={(date) => onChange({ startDate: date, endDate: date > endDate ? date : endDate })}
            />
          </Column>
          <Column isFlexible>
            <DateField
              label={t('review.reconcile.endDate')}
              value={endDate}
              onChange={(date) => onChange({ startDate: date < startDate ? date : startDate, endDate: date })}
            />
          </Column>
        </Row>
      ) : (
        <MonthSwitcher month={getMonth(endDate)} onChange={(month) => onChange(getMonthPeriod(month))} />
      )}
    </Column>
  );
}
