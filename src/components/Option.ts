export interface Option<Value> {
  value: Value;
  label: string;
}

export interface ChoiceProps<Value> {
  options: readonly Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}
