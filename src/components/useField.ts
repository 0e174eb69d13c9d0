import {
  useController,
  type Control,
  type FieldPath,
  type FieldPathValue,
  type FieldValues,
} from 'react-hook-form';

export type FieldBinding<Value> = {
  value: Value;
  /** An emptied field is null, whatever the schema will say to that. */
  onChange(value: Value | null): void;
  error: string | undefined;
};

/** Binds any of the kit's inputs to a form: `<TextField {...useField(control, 'name')} />`. */
export function useField<Values extends FieldValues, Name extends FieldPath<Values>, Output>(
  control: Control<Values, unknown, Output>,
  name: Name,
): FieldBinding<FieldPathValue<Values, Name>> {
  const {field, fieldState} = useController({control, name});
  return {value: field.value, onChange: field.onChange, error: fieldState.error?.message};
}
