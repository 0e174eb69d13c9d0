import {toCents} from '@draybook/domain';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useFormat} from '../i18n/FormatContext';
import type {FieldProps} from './Field';
import {parseCents} from './numberText';
import {TextField} from './TextField';
import {useTypedNumber, type Reading} from './useTypedNumber';

type Props = FieldProps & {
  /** Whole cents, or null while the field is empty. */
  value: number | null | undefined;
  onChange(cents: number | null): void;
  disabled?: boolean;
};

export function MoneyField({label, value = null, onChange, error, ...rest}: Props): ReactElement {
  const {t} = useTranslation();
  const format = useFormat();
  const typed = useTypedNumber({label, value, onChange, read});

  function read(text: string): Reading<number | null> {
    const cents = parseCents(text, format);
    if (cents !== undefined) return {value: cents};
    const example = format.bareMoney(toCents(1250, format.decimals));
    return {error: t('kit.typos.amount', {example})};
  }

  return (
    <TextField
      {...rest}
      label={label}
      error={typed.error ?? error}
      value={typed.text ?? (value === null ? '' : format.bareMoney(value))}
      onChange={typed.type}
      onBlur={typed.leave}
      prefix={format.currencySymbol}
      placeholder={format.bareMoney(0)}
      inputMode={format.decimals > 0 ? 'decimal' : 'numeric'}
      selectTextOnFocus
    />
  );
}
