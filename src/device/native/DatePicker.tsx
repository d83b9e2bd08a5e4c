import DateTimePicker from '@react-native-community/datetimepicker';
import { formatISO } from 'date-fns/formatISO';
import { parseISO } from 'date-fns/parseISO';
import { useCallback, useLayoutEffect, useRef } from 'react';
import { Platform } from 'react-native';
import type { DatePickerProps } from '../DeviceServices';

export function DatePicker(props: DatePickerProps) {
  const { value, minimumDate, language, colorScheme } = props;

  // The Android dialog resets to `value` whenever a handler changes, so the handlers are stable.
  const latestProps = useRef(props);
  useLayoutEffect(() => {
    latestProps.current = props;
  });
  const handleValueChange = useCallback((_event: unknown, date: Date) => {
    latestProps.current.onSelect(formatISO(date, { representation: 'date' }));
  }, []);
  const handleDismiss = useCallback(() => latestProps.current.onDismiss(), []);

  return (
    <DateTimePicker
      mode="date"
      display={Platform.OS === 'ios' ? 'inline' : 'default'}
      value={parseISO(value)}
      minimumDate={minimumDate ? parseISO(minimumDate) : undefined}
      locale={language}
      themeVariant={colorScheme}
      onValueChange={handleValueChange}
      onDismiss={handleDismiss}
    />
  );
}
