import type {ReactElement} from 'react';
import type {FieldProps} from './Field';
import {parseWhole} from './numberText';
import {TextField} from './TextField';

type Props = FieldProps & {
  /** A whole number, or null while the field is empty. */
  value: number | null | undefined;
  onChange(value: number | null): void;
  placeholder?: string;
};

export function NumberField({value, onChange, ...rest}: Props): ReactElement {
  function type(text: string): void {
    const whole = parseWhole(text);
    if (whole !== undefined) onChange(whole);
  }

  return (
    <TextField
      {...rest}
      value={value?.toString()}
      onChange={type}
      inputMode="numeric"
      selectTextOnFocus
    />
  );
}
