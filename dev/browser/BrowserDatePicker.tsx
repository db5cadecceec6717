import type { ReactNode } from 'react';

import type { DatePickerProps } from '@/services/adapters/types';

export function BrowserDatePicker({
  value,
  minimumDate,
  maximumDate,
  colorScheme,
  onSelect,
}: DatePickerProps): ReactNode {
  return (
    <input
      type="date"
      defaultValue={value}
      min={minimumDate}
      max={maximumDate}
      style={{ colorScheme, fontSize: 18, padding: 12, borderRadius: 10, border: '1px solid GrayText' }}
      onChange={({ target }) => {
        if (target.value && target.validity.valid) onSelect(target.value);
      }}
    />
  );
}
