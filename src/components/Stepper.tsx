import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, useWindowDimensions} from 'react-native';
import {fonts, size} from '../theme';
import {Field, type FieldProps} from './Field';
import {IconButton} from './IconButton';
import {Input} from './Input';
import {InputBox} from './InputBox';
import {parseWhole} from './numberText';
import {useTypedNumber, type Reading} from './useTypedNumber';

type Props = FieldProps & {
  value: number;
  /** An emptied field counts as 0. */
  onChange(value: number): void;
  min?: number;
  max?: number;
  /** Offered in place of the minus once the number can go no lower. */
  onRemove?(): void;
  /** What the minus does once the number can go no lower, such as breaking a case. */
  onBorrow?(): void;
  /** As narrow as its number and without a visible label, for the end of a row. */
  compact?: boolean;
  /** What the number belongs to, where a page has several alike. Screen readers say it first. */
  subject?: string;
};

const digitWidth = 13;
/** Longer than any quantity, so that a text which is cut off here is an error already. */
const LONGEST_TEXT = 9;

export function Stepper({
  label: shownLabel,
  subject,
  error,
  hint,
  value,
  onChange,
  min = 0,
  max = 999_999,
  onRemove,
  onBorrow,
  compact = false,
}: Props): ReactElement {
  const {t} = useTranslation();
  const {fontScale} = useWindowDimensions();
  const [isFocused, setFocused] = useState(false);
  const label = subject ? `${subject}, ${shownLabel}` : shownLabel;
  const typed = useTypedNumber({label, value, onChange, read});
  const text = typed.text ?? String(value);
  const isBeingRetyped = isFocused && text === '';
  const shownError = isBeingRetyped ? error : (typed.error ?? error);
  const numberWidth = Math.max(size.touch, text.length * digitWidth * fontScale);

  function read(entered: string): Reading<number> {
    const whole = parseWhole(entered);
    if (whole === undefined) return {error: t('kit.typos.whole')};
    const qty = whole ?? 0;
    if (qty < min) return {error: t('kit.typos.atLeast', {min})};
    if (qty > max) return {error: t('kit.typos.atMost', {max})};
    return {value: qty};
  }

  function change(next: number): void {
    onChange(Math.min(max, Math.max(min, next)));
  }

  return (
    <Field
      label={compact ? undefined : shownLabel}
      error={shownError}
      hint={hint}
      width={compact ? numberWidth + 2 * (size.touch + 1) : undefined}>
      <InputBox focused={isFocused} invalid={!!shownError} style={styles.box}>
        {onRemove && value <= min ? (
          <IconButton
            icon="trash-can-outline"
            tone="bad"
            label={t('kit.remove', {label})}
            onPress={onRemove}
          />
        ) : (
          <IconButton
            icon="minus"
            label={t('kit.less', {label})}
            disabled={value <= min && !onBorrow}
            onPress={() => (value > min ? change(value - 1) : onBorrow?.())}
          />
        )}
        <Input
          aria-label={label}
          value={text}
          onChangeText={typed.type}
          onFocus={() => setFocused(true)}
          onBlur={() => {
            setFocused(false);
            typed.leave();
          }}
          maxLength={LONGEST_TEXT}
          inputMode="numeric"
          selectTextOnFocus
          style={styles.number}
        />
        <IconButton
          icon="plus"
          label={t('kit.more', {label})}
          disabled={value >= max}
          onPress={() => change(value + 1)}
        />
      </InputBox>
    </Field>
  );
}

const styles = StyleSheet.create({
  box: {gap: 0, paddingHorizontal: 0},
  number: {fontFamily: fonts.bold, fontSize: 19, textAlign: 'center'},
});
