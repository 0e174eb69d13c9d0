import {useState} from 'react';
import {useReportTypo} from './Typos';

export type Reading<Value> = {value: Value} | {error: string};

type Options<Value> = {
  label: string;
  value: Value;
  onChange(value: Value): void;
  read(text: string): Reading<Value>;
};

type Typed<Value> = {label: string; text: string; value: Value; error?: string};

type TypedNumber = {
  /** Undefined when the field should show its value. */
  text: string | undefined;
  error: string | undefined;
  type(text: string): void;
  leave(): void;
};

/**
 * Keeps every keystroke, since dropping one turns "2.5" into 25. Text that is no number stays in
 * the field with its error, and holds up the page's main button.
 */
export function useTypedNumber<Value extends number | null>({
  label,
  value,
  onChange,
  read,
}: Options<Value>): TypedNumber {
  const [last, setLast] = useState<Typed<Value>>();
  // A scan may change the value, and a list may hand this field to another row.
  const isCurrent = last?.label === label && (last.value ?? 0) === (value ?? 0);
  const typed = isCurrent ? last : undefined;
  if (last?.error && !isCurrent) setLast(undefined);
  useReportTypo(label, typed?.error);

  return {
    text: typed?.text,
    error: typed?.error,
    type(text: string): void {
      const reading = read(text);
      setLast({label, text, value, ...reading});
      if ('value' in reading) onChange(reading.value);
    },
    leave(): void {
      if (!typed?.error) setLast(undefined);
    },
  };
}
