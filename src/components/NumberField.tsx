import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {FieldProps} from './Field';
import {parseWhole} from './numberText';
import {TextField} from './TextField';
import {useTypedNumber, type Reading} from './useTypedNumber';

type Props = FieldProps & {
  /** A whole number, or null while the field is empty. */
  value: number | null | undefined;
  onChange(value: number | null): void;
  placeholder?: string;
};

export function NumberField({label, value = null, onChange, error, ...rest}: Props): ReactElement {
  const {t} = useTranslation();
  const typed = useTypedNumber({label, value, onChange, read});

  function read(text: string): Reading<number | null> {
    const whole = parseWhole(text);
    return whole === undefined ? {error: t('kit.typos.whole')} : {value: whole};
  }

  return (
    <TextField
      {...rest}
      label={label}
      error={typed.error ?? error}
      value={typed.text ?? value?.toString()}
      onChange={typed.type}
      onBlur={typed.leave}
      inputMode="numeric"
      selectTextOnFocus
    />
  );
}
