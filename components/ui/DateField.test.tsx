import { fireEvent, screen } from '@testing-library/react-native';

import { renderComponent } from '@/dev/testing/renderComponent';
import { createTestAdapters } from '@/dev/testing/testAdapters';

import { DateField } from './DateField';

describe('with an inline picker', () => {
  async function changePickerDate(date) {
    const onChange = jest.fn();
    const datePicker = { ...createTestAdapters().datePicker, presentation: 'inline' };
    await renderComponent(<DateField label="date" value="2026-03-03" onChange={onChange} />, { datePicker });
    fireEvent.press(screen.getByRole('button'));
    fireEvent.changeText(screen.getByTestId('date-picker'), date);
    return onChange;
  }

  test('a change of month keeps the picker open', async () => {
    await changePickerDate('2026-01-03');
    expect(screen.getByTestId('date-picker')).toHaveDisplayValue('2026-01-03');
  });

  test('the done button confirms the date', async () => {
    const onChange = await changePickerDate('2026-01-15');
    fireEvent.press(screen.getByRole('button', { name: 'تم' }));
    expect(onChange).toHaveBeenCalledWith('2026-01-15');
  });

  test('closing the sheet keeps the old date', async () => {
    const onChange = await changePickerDate('2026-01-15');
    fireEvent.press(screen.getByRole('button', { name: 'إغلاق' }));
    expect(onChange).not.toHaveBeenCalled();
  });
});
