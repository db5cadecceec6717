import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent, type ReactNode } from 'react';
import { Platform, StyleSheet } from 'react-native';

import { toCalendarDate, toLocalDate } from '@/domain/dates';

import type { DatePicker, DatePickerProps } from './types';

interface PickerOptions {
  mode: 'date';
  value: Date;
  minimumDate: Date;
  maximumDate: Date;
  onValueChange: (event: unknown, date: Date) => void;
}

function toPickerOptions({ value, minimumDate, maximumDate, onSelect }: DatePickerProps): PickerOptions {
  return {
    mode: 'date',
    value: toLocalDate(value),
    minimumDate: toLocalDate(minimumDate),
    maximumDate: toLocalDate(maximumDate),
    onValueChange: (_event, date) => onSelect(toCalendarDate(date.getTime())),
  };
}

/** The library's own component opens again whenever a callback changes, which resets the tapped day. */
function AndroidDatePicker(props: DatePickerProps): null {
  const onSelect = useEffectEvent(props.onSelect);
  const onDismiss = useEffectEvent(props.onDismiss);
  const openDialog = useEffectEvent(() =>
    DateTimePickerAndroid.open({
      ...toPickerOptions({ ...props, onSelect: (date) => onSelect(date) }),
      onDismiss: () => onDismiss(),
      onError: () => onDismiss(),
    }),
  );
  useEffect(() => {
    openDialog();
    return () => void DateTimePickerAndroid.dismiss('date');
  }, []);
  return null;
}

function IosDatePicker(props: DatePickerProps): ReactNode {
  return (
    <DateTimePicker
      {...toPickerOptions(props)}
      display="inline"
      locale="ar-PS@numbers=latn"
      themeVariant={props.colorScheme}
      accentColor={props.accentColor}
      style={styles.picker}
    />
  );
}

const styles = StyleSheet.create({ picker: { alignSelf: 'center' } });

export function createDeviceDatePicker(): DatePicker {
  return Platform.OS === 'android'
    ? { presentation: 'dialog', Component: AndroidDatePicker }
    : { presentation: 'inline', Component: IosDatePicker };
}
