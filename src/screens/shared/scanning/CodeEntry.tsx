import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {IconButton} from '../../../components';
import {Input} from '../../../components/Input';
import {InputBox} from '../../../components/InputBox';

type Props = {autoFocus: boolean; onEnter(text: string): void};

/** Takes a typed code. It keeps the focus, so a wedge scanner can send code after code. */
export function CodeEntry({autoFocus, onEnter}: Props): ReactElement {
  const {t} = useTranslation();
  const [typed, setTyped] = useState('');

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
        aria-label={t('scanning.typeCode')}
        placeholder={t('scanning.typeCode')}
        value={typed}
        onChangeText={setTyped}
        // A wedge sends Enter before React has seen its last digits, so the event's text counts.
        onSubmitEditing={event => enter(event.nativeEvent.text)}
        blurOnSubmit={false}
        autoFocus={autoFocus}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="go"
      />
    </InputBox>
  );
}
