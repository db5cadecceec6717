import { useState, type ReactNode } from 'react';
import { Keyboard } from 'react-native';

import { useAdapters } from '@/core/adapters/AdaptersProvider';
import { formatRelativeDate } from '@/core/i18n/format';
import { t } from '@/core/i18n/translate';
import { useTheme } from '@/core/theme/ThemeProvider';
import { LIMITS } from '@/domain/ledger/limits';
import type { CalendarDate } from '@/domain/ledger/records';
import { useToday } from '@/hooks/useToday';

import { Button } from './Button';
import { SelectField } from './SelectField';
import { Sheet } from './Sheet';

interface DateFieldProps {
  label: string;
  value: CalendarDate;
  onChange: (date: CalendarDate) => void;
  maximumDate?: CalendarDate;
}

/** Opens the phone's own date picker. */
export function DateField({
  label,
  value,
  onChange,
  maximumDate = LIMITS.maximumDate,
}: DateFieldProps): ReactNode {
  const { datePicker } = useAdapters();
  const { colorScheme, colors } = useTheme();
  const today = useToday();
  /** The date that the open picker shows, or null while it is closed. */
  const [draftDate, setDraftDate] = useState<CalendarDate | null>(null);
  const isInline = datePicker.presentation === 'inline';

  function openPicker(): void {
    Keyboard.dismiss();
    setDraftDate(value);
  }

  function closePicker(): void {
    setDraftDate(null);
  }

  function confirmDate(date: CalendarDate): void {
    closePicker();
    onChange(date);
  }

  const picker = draftDate && (
    <datePicker.Component
      value={draftDate}
      minimumDate={LIMITS.minimumDate}
      maximumDate={maximumDate}
      colorScheme={colorScheme}
      accentColor={colors.primary}
      onSelect={isInline ? setDraftDate : confirmDate}
      onDismiss={closePicker}
    />
  );

  return (
    <>
      <SelectField
        label={label}
        valueText={formatRelativeDate(value, today)}
        icon="calendar-outline"
        onPress={openPicker}
      />
      {!isInline && picker}
      {isInline && draftDate && (
        <Sheet
          title={label}
          onClose={closePicker}
          footer={<Button label={t('common.done')} onPress={() => confirmDate(draftDate)} />}
        >
          {picker}
        </Sheet>
      )}
    </>
  );
}
