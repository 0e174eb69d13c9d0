import {useEffect, useRef, useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {TextInput} from 'react-native';
import {IconButton} from '../../../components';
import {Input} from '../../../components/Input';
import {InputBox} from '../../../components/InputBox';

type Props = {wantsFocus: boolean; onEnter(text: string): void};

/** Takes a typed code. It keeps the focus, so a wedge scanner can send code after code. */
export function CodeEntry({wantsFocus, onEnter}: Props): ReactElement {
  const {t} = useTranslation();
  const [typed, setTyped] = useState('');
  const input = useRef<TextInput>(null);

  // A sheet or another screen takes the focus, and a handheld would then scan into nothing.
  useEffect(() => {
    if (wantsFocus) input.current?.focus();
  }, [wantsFocus]);

  function enter(text: string): void {
    setTyped('');
    if (text.trim()) onEnter(text);
  }

  return (
    <InputBox
      icon="barcode"
      trailing={
        <IconButton
          icon="keyboard-return"
          label={t('scanning.enter')}
          onPress={() => enter(typed)}
        />
      }>
      <Input
        ref={input}
        aria-label={t('scanning.typeCode')}
        placeholder={t('scanning.typeCode')}
        value={typed}
        onChangeText={setTyped}
        // A wedge sends Enter before React has seen its last digits, so the event's text counts.
        onSubmitEditing={event => enter(event.nativeEvent.text)}
        blurOnSubmit={false}
        autoFocus={wantsFocus}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="go"
      />
    </InputBox>
  );
}
