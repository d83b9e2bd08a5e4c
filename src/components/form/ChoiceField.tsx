import type { FieldProps } from '../../hooks/useForm';
import { ChipGroup } from '../ChipGroup';
import type { Option } from '../Option';
import { FieldFrame, type FieldLabelProps } from './FieldFrame';

interface ChoiceFieldProps<Value> extends FieldProps<Value>, FieldLabelProps {
  options: readonly Option<NoInfer<Value>>[];
}

/** For a handful of options. A long list uses `SelectField`. */
export function ChoiceField<Value>({
  options,
  value,
  onChange,
  ...frame
}: ChoiceFieldProps<Value>) {
  return (
    <FieldFrame {...frame}>
      <ChipGroup layout="wrap" options={options} value={value} onChange={onChange} />
    </FieldFrame>
  );
}
