import {useState, type ReactElement} from 'react';
import {useFormat} from '../i18n/FormatContext';
import type {FieldProps} from './Field';
import {parseCents, writeCents} from './numberText';
import {TextField} from './TextField';

type Props = FieldProps & {
  /** Whole cents, or null while the field is empty. */
  value: number | null | undefined;
  onChange(cents: number | null): void;
  disabled?: boolean;
};

export function MoneyField({value = null, onChange, ...rest}: Props): ReactElement {
  const {currencySymbol, decimalMark} = useFormat();
  const [typed, setTyped] = useState<string | null>(null);
  const written = value === null ? '' : writeCents(value, decimalMark);
  // "12," stays as typed for as long as it means the value that the form holds.
  const isTyping = typed !== null && (parseCents(typed) ?? 0) === (value ?? 0);

  function type(text: string): void {
    const cents = parseCents(text);
    if (cents === undefined) return;
    setTyped(text);
    onChange(cents);
  }

  return (
    <TextField
      {...rest}
      value={isTyping ? typed : written}
      onChange={type}
      onBlur={() => setTyped(null)}
      prefix={currencySymbol}
      placeholder={writeCents(0, decimalMark)}
      inputMode="decimal"
      selectTextOnFocus
    />
  );
}
