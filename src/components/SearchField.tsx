import {startTransition, useOptimistic, useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {Action} from './Button';
import {IconButton} from './IconButton';
import {Input} from './Input';
import {InputBox} from './InputBox';

type Props = {
  value: string;
  onChange(value: string): void;
  /** What can be searched for. It is also the accessible name. */
  placeholder: string;
  /** Shown while the field is empty, such as a scan button. */
  trailing?: Required<Action>;
};

/** A key shows at once. The screen follows in a transition, which the next key interrupts. */
export function SearchField({value, onChange, placeholder, trailing}: Props): ReactElement {
  const {t} = useTranslation();
  const [isFocused, setFocused] = useState(false);
  const [typed, showTyped] = useOptimistic(value);

  function change(text: string): void {
    startTransition(() => {
      showTyped(text);
      onChange(text);
    });
  }

  const button = typed ? (
    <IconButton icon="close" tone="quiet" label={t('kit.clearSearch')} onPress={() => change('')} />
  ) : (
    trailing && <IconButton {...trailing} />
  );

  return (
    <InputBox icon="magnify" focused={isFocused} trailing={button}>
      <Input
        role="searchbox"
        aria-label={placeholder}
        placeholder={placeholder}
        value={typed}
        onChangeText={change}
        onFocus={() => setFocused(true)}
        onBlur={() => setFocused(false)}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
      />
    </InputBox>
  );
}
