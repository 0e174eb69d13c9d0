import {useState, type ReactElement, type Ref} from 'react';
import {StyleSheet, TextInput, type TextInputProps} from 'react-native';
import {space} from '../theme';
import type {Action} from './Button';
import {Field, type FieldProps} from './Field';
import type {IconName} from './Icon';
import {IconButton} from './IconButton';
import {Input} from './Input';
import {InputBox} from './InputBox';
import {Text} from './Text';

type Props = FieldProps &
  Omit<TextInputProps, 'value' | 'onChange' | 'onChangeText' | 'onFocus' | 'onBlur' | 'style'> & {
    value: string | null | undefined;
    onChange(value: string): void;
    onBlur?(): void;
    icon?: IconName;
    /** A unit before the text, such as a currency's symbol. */
    prefix?: string;
    trailing?: Required<Action>;
    disabled?: boolean;
    ref?: Ref<TextInput>;
  };

export function TextField({
  label,
  error,
  hint,
  value,
  onChange,
  onBlur,
  icon,
  prefix,
  trailing,
  disabled = false,
  ...rest
}: Props): ReactElement {
  const [isFocused, setFocused] = useState(false);

  function leave(): void {
    setFocused(false);
    onBlur?.();
  }

  return (
    <Field label={label} error={error} hint={hint}>
      <InputBox
        icon={icon}
        focused={isFocused}
        invalid={!!error}
        disabled={disabled}
        trailing={trailing && <IconButton {...trailing} disabled={disabled} />}>
        {!!prefix && <Text tone="quiet">{prefix}</Text>}
        <Input
          aria-label={label}
          value={value ?? ''}
          onChangeText={onChange}
          onFocus={() => setFocused(true)}
          onBlur={leave}
          readOnly={disabled}
          style={rest.multiline && styles.multiline}
          {...rest}
        />
      </InputBox>
    </Field>
  );
}

const styles = StyleSheet.create({
  multiline: {
    minHeight: 92,
    maxHeight: 160,
    paddingTop: space.gap,
    paddingBottom: space.gap,
    verticalAlign: 'top',
  },
});
