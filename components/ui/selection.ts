export type OptionValue = string | number | boolean;

/** The props of a control that picks one of its options or, with `multiple`, any number. */
export type Selection<Value extends OptionValue> =
  | { multiple?: false; value: Value | null | undefined; onChange: (value: Value) => void }
  | { multiple: true; value: readonly Value[]; onChange: (values: Value[]) => void };

export function isChosen<Value extends OptionValue>(
  selection: Selection<Value>,
  option: Value,
): boolean {
  return selection.multiple ? selection.value.includes(option) : selection.value === option;
}

export function choose<Value extends OptionValue>(
  selection: Selection<Value>,
  option: Value,
): void {
  if (!selection.multiple) return selection.onChange(option);
  const others = selection.value.filter((value) => value !== option);
  selection.onChange(isChosen(selection, option) ? others : [...others, option]);
}
