import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Platform, StyleSheet, View} from 'react-native';
import {Picker} from '@react-native-picker/picker';
import {Field, type FieldProps, type Option} from './Field';
import {FieldButton} from './FieldButton';
import {FieldFace} from './FieldFace';
import {WheelSheet} from './WheelSheet';

type Props<Value extends string> = FieldProps & {
  options: readonly Option<Value>[];
  value: Value | null | undefined;
  onChange(value: NoInfer<Value>): void;
};

/** The platform's picker, for a short fixed list. Records are picked with a ChoiceField. */
export function Select<Value extends string>({
  label,
  error,
  hint,
  options,
  value,
  onChange,
}: Props<Value>): ReactElement {
  const {t} = useTranslation();
  const [isWheelOpen, setWheelOpen] = useState(false);
  const chosen = options.find(option => option.value === value);
  const face = {
    text: chosen?.label,
    placeholder: t('kit.choose'),
    chevron: true,
    invalid: !!error,
  };

  if (Platform.OS === 'ios') {
    return (
      <Field label={label} error={error} hint={hint}>
        <FieldButton {...face} label={label} onPress={() => setWheelOpen(true)} />
        {isWheelOpen && (
          <WheelSheet
            title={label}
            options={options}
            value={chosen?.value}
            onPick={onChange}
            onClose={() => setWheelOpen(false)}
          />
        )}
      </Field>
    );
  }

  return (
    <Field label={label} error={error} hint={hint}>
      <View>
        <View aria-hidden>
          <FieldFace {...face} />
        </View>
        <View style={styles.cover}>
          <Picker<Value | ''>
            accessibilityLabel={label}
            prompt={label}
            selectedValue={chosen?.value ?? ''}
            onValueChange={next => {
              const picked = options.find(option => option.value === next);
              if (picked) onChange(picked.value);
            }}
            style={styles.picker}>
            {!chosen && <Picker.Item value="" label={face.placeholder} enabled={false} />}
            {options.map(option => (
              <Picker.Item key={option.value} value={option.value} label={option.label} />
            ))}
          </Picker>
        </View>
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  // The closed picker can't take our font or height, so it lies unseen over the field and takes
  // the tap. TalkBack skips a view whose opacity is 0.
  cover: {position: 'absolute', inset: 0, overflow: 'hidden', opacity: 0.004},
  picker: {flex: 1},
});
