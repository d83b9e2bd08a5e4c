import type { FieldProps } from '../../hooks/useForm';
import type { Option } from '../Option';
import { useOptionSheet } from '../sheets/useOptionSheet';
import type { FieldLabelProps } from './FieldFrame';
import { PickerField } from './PickerField';

interface SelectFieldProps<Value> extends FieldProps<Value | null>, FieldLabelProps {
  options: readonly Option<Value>[];
}

export function SelectField<Value>({
  options,
  value,
  onChange,
  ...frame
}: SelectFieldProps<Value>) {
  const chooseOption = useOptionSheet();

  async function chooseValue() {
    const chosenValue = await chooseOption<Value | null>({
      title: frame.label,
      options,
      selectedValue: value,
    });
    if (chosenValue !== undefined) onChange(chosenValue);
  }

  return (
    <PickerField
      valueText={options.find((option) => option.value === value)?.label}
      onPress={chooseValue}
      onClear={() => onChange(null)}
      {...frame}
    />
  );
}
