import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Picker} from '@react-native-picker/picker';
import {fonts, useTheme} from '../theme';
import {Button} from './Button';
import type {Option} from './Field';
import {Sheet} from './Sheet';

type Props<Value extends string> = {
  title: string;
  options: readonly Option<Value>[];
  value: Value | undefined;
  onPick(value: Value): void;
  onClose(): void;
};

/** Holds the picker on iOS, where it is a wheel too tall to stand in a form. */
export function WheelSheet<Value extends string>({
  title,
  options,
  value,
  onPick,
  onClose,
}: Props<Value>): ReactElement {
  const {t} = useTranslation();
  const {colors} = useTheme();
  const [turnedTo, setTurnedTo] = useState(value ?? options[0]?.value);

  function finish(): void {
    if (turnedTo !== undefined) onPick(turnedTo);
    onClose();
  }

  return (
    <Sheet
      title={title}
      onClose={onClose}
      footer={<Button label={t('kit.done')} onPress={finish} />}>
      <Picker
        accessibilityLabel={title}
        selectedValue={turnedTo}
        onValueChange={next => setTurnedTo(next)}
        itemStyle={{color: colors.text, fontFamily: fonts.regular}}>
        {options.map(option => (
          <Picker.Item key={option.value} value={option.value} label={option.label} />
        ))}
      </Picker>
    </Sheet>
  );
}
