export interface Choice<Value extends string> {
  value: Value;
  label: string;
}

/** What every control that picks one of several values takes. */
export interface ChoiceProps<Value extends string> {
  /** The name of the whole control, such as "Period". */
  label: string;
  options: readonly Choice<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}
