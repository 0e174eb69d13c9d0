import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, useWindowDimensions} from 'react-native';
import {fonts, size} from '../theme';
import {Field, type FieldProps} from './Field';
import {IconButton} from './IconButton';
import {Input} from './Input';
import {InputBox} from './InputBox';
import {parseWhole} from './numberText';

type Props = FieldProps & {
  value: number;
  /** An emptied field counts as `min`. */
  onChange(value: number): void;
  min?: number;
  max?: number;
  /** Offered in place of the minus once the number can go no lower. */
  onRemove?(): void;
  /** As narrow as its number and without a visible label, for the end of a row. */
  compact?: boolean;
};

const digitWidth = 13;

export function Stepper({
  label,
  error,
  hint,
  value,
  onChange,
  min = 0,
  max = 999_999,
  onRemove,
  compact = false,
}: Props): ReactElement {
  const {t} = useTranslation();
  const {fontScale} = useWindowDimensions();
  const [isFocused, setFocused] = useState(false);
  // Text below the minimum stays while it is typed, since "1" may be on its way to "12".
  const [unfinished, setUnfinished] = useState<string | null>(null);
  const text = unfinished !== null && value === min ? unfinished : String(value);
  const numberWidth = Math.max(size.touch, text.length * digitWidth * fontScale);

  function change(next: number): void {
    setUnfinished(null);
    onChange(Math.min(max, Math.max(min, next)));
  }

  function type(typed: string): void {
    const whole = parseWhole(typed);
    if (whole === undefined) return;
    change(whole ?? min);
    if (whole === null || whole < min) setUnfinished(typed);
  }

  return (
    <Field label={compact ? undefined : label} error={error} hint={hint}>
      <InputBox
        focused={isFocused}
        invalid={!!error}
        style={[styles.box, compact && {width: numberWidth + 2 * (size.touch + 1)}]}>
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
            disabled={value <= min}
            onPress={() => change(value - 1)}
          />
        )}
        <Input
          aria-label={label}
          value={text}
          onChangeText={type}
          onFocus={() => setFocused(true)}
          onBlur={() => {
            setFocused(false);
            setUnfinished(null);
          }}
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
