interface Option<Value> {
  value: Value;
  label: string;
}

export interface SelectProps<Value> {
  accessibilityLabel: string;
  options: readonly Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}
