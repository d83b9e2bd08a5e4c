import { format } from 'date-fns/format';
import Calendar from 'lucide-react-native/icons/calendar';
import { useState } from 'react';
import { Keyboard } from 'react-native';
import { useDeviceServices } from '../../device/DeviceServicesContext';
import type { FieldProps } from '../../hooks/useForm';
import { useFormatters } from '../../hooks/useFormatters';
import { useLanguage } from '../../store/hooks';
import { useActiveColorScheme } from '../../theme/ThemeProvider';
import type { FieldLabelProps } from './FieldFrame';
import { PickerField } from './PickerField';

/** Dates are `YYYY-MM-DD`. */
interface DateFieldProps extends FieldProps<string | null>, FieldLabelProps {
  minimumDate?: string;
}

export function DateField({ value, onChange, minimumDate, ...frame }: DateFieldProps) {
  const { DatePicker } = useDeviceServices().components;
  const { formatDate } = useFormatters();
  const language = useLanguage();
  const colorScheme = useActiveColorScheme();
  const [isOpen, setIsOpen] = useState(false);

  function togglePicker() {
    Keyboard.dismiss();
    setIsOpen(!isOpen);
  }

  function selectDate(date: string) {
    setIsOpen(false);
    onChange(date);
  }

  return (
    <PickerField
      icon={Calendar}
      valueText={value ? formatDate(value) : undefined}
      onPress={togglePicker}
      onClear={() => onChange(null)}
      {...frame}
    >
      {isOpen && (
        <DatePicker
          value={value ?? minimumDate ?? format(new Date(), 'yyyy-MM-dd')}
          minimumDate={minimumDate}
          language={language}
          colorScheme={colorScheme}
          onSelect={selectDate}
          onDismiss={() => setIsOpen(false)}
        />
      )}
    </PickerField>
  );
}
