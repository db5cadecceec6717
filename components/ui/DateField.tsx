import { useState, type ReactNode } from 'react';
import { Keyboard } from 'react-native';

import { useAdapters } from '@/core/adapters/AdaptersProvider';
import { formatRelativeDate } from '@/core/i18n/format';
import { useTheme } from '@/core/theme/ThemeProvider';
import { LIMITS } from '@/domain/ledger/limits';
import type { CalendarDate } from '@/domain/ledger/records';
import { useToday } from '@/hooks/useToday';

import { SelectField } from './SelectField';
import { Sheet } from './Sheet';

interface DateFieldProps {
  label: string;
  value: CalendarDate;
  onChange: (date: CalendarDate) => void;
  minimumDate?: CalendarDate;
  maximumDate?: CalendarDate;
}

/** Opens the phone's own date picker. */
export function DateField({
  label,
  value,
  onChange,
  minimumDate = LIMITS.minimumDate,
  maximumDate = LIMITS.maximumDate,
}: DateFieldProps): ReactNode {
  const { datePicker } = useAdapters();
  const { colorScheme, colors } = useTheme();
  const today = useToday();
  const [isOpen, setIsOpen] = useState(false);

  function openPicker(): void {
    Keyboard.dismiss();
    setIsOpen(true);
  }

  const picker = (
    <datePicker.Component
      value={value}
      minimumDate={minimumDate}
      maximumDate={maximumDate}
      colorScheme={colorScheme}
      accentColor={colors.primary}
      onSelect={(date) => {
        setIsOpen(false);
        onChange(date);
      }}
      onDismiss={() => setIsOpen(false)}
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
      {isOpen && datePicker.presentation === 'dialog' && picker}
      {isOpen && datePicker.presentation === 'inline' && (
        <Sheet title={label} onClose={() => setIsOpen(false)}>
          {picker}
        </Sheet>
      )}
    </>
  );
}
