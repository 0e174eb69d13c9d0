import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useFormat} from '../i18n/FormatContext';
import {size, useTheme} from '../theme';
import {useDatePicker} from './DatePickerContext';
import {Field, type FieldProps} from './Field';
import {FieldButton} from './FieldButton';
import {IconButton} from './IconButton';
import {useHasLargeText} from './useHasLargeText';

type Props = FieldProps & {
  /** `YYYY-MM-DD`. */
  value: string | null | undefined;
} & (
    | {clearable?: false; onChange(day: string): void}
    | {clearable: true; onChange(day: string | null): void}
  );

export function DateField(props: Props): ReactElement {
  const {label, error, hint, value} = props;
  const {t, i18n} = useTranslation();
  const DatePicker = useDatePicker();
  const {isDark} = useTheme();
  const format = useFormat();
  const hasLargeText = useHasLargeText();
  const [isOpen, setOpen] = useState(false);
  const canClear = props.clearable && !!value;

  function pick(day: string): void {
    setOpen(false);
    props.onChange(day);
  }

  return (
    <Field label={label} error={error} hint={hint}>
      <View>
        <FieldButton
          label={label}
          text={value ? format.dayWithYear(value) : undefined}
          placeholder={t('kit.chooseDate')}
          icon={canClear || hasLargeText ? undefined : 'calendar'}
          invalid={!!error}
          onPress={() => setOpen(true)}
          style={canClear && styles.besideClear}
        />
        {canClear && (
          <View style={styles.clear}>
            <IconButton
              icon="close"
              tone="quiet"
              label={t('kit.clear', {label})}
              onPress={() => props.onChange(null)}
            />
          </View>
        )}
      </View>
      {isOpen && (
        <DatePicker
          day={value || format.dayOf(new Date().toISOString())}
          language={i18n.language}
          isDark={isDark}
          onPick={pick}
          onCancel={() => setOpen(false)}
        />
      )}
    </Field>
  );
}

const styles = StyleSheet.create({
  besideClear: {paddingRight: size.touch},
  clear: {position: 'absolute', top: 0, right: 0, bottom: 0, justifyContent: 'center'},
});
