import DateTimePicker from '@react-native-community/datetimepicker';
import type { ReactNode } from 'react';
import { Platform, StyleSheet } from 'react-native';

import { toCalendarDate, toLocalDate } from '@/domain/dates';

import type { DatePicker, DatePickerProps } from './types';

function DeviceDatePicker(props: DatePickerProps): ReactNode {
  return (
    <DateTimePicker
      mode="date"
      display={Platform.OS === 'ios' ? 'inline' : 'default'}
      locale="ar-PS@numbers=latn"
      themeVariant={props.colorScheme}
      accentColor={props.accentColor}
      value={toLocalDate(props.value)}
      minimumDate={toLocalDate(props.minimumDate)}
      maximumDate={toLocalDate(props.maximumDate)}
      onValueChange={(_event, date) => props.onSelect(toCalendarDate(date.getTime()))}
      onDismiss={props.onDismiss}
      style={styles.picker}
    />
  );
}

const styles = StyleSheet.create({ picker: { alignSelf: 'center' } });

export const deviceDatePicker: DatePicker = {
  presentation: Platform.OS === 'ios' ? 'inline' : 'dialog',
  Component: DeviceDatePicker,
};
