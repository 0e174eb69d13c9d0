import DateTimePicker from '@react-native-community/datetimepicker';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import type {DatePickerProps} from '../components';
import {Button, Sheet} from '../components';
import {useTheme} from '../theme';
import {dateOn, localDayOf} from './localDay';

/** The iOS calendar. It needs a Done button, since turning its month wheel also changes the day. */
export function DateSheet({
  day,
  language,
  isDark,
  onPick,
  onCancel,
}: DatePickerProps): ReactElement {
  const {t} = useTranslation();
  const {colors} = useTheme();
  const [date, setDate] = useState(dateOn(day));

  return (
    <Sheet
      title={t('kit.chooseDate')}
      onClose={onCancel}
      footer={<Button label={t('kit.done')} onPress={() => onPick(localDayOf(date))} />}>
      <DateTimePicker
        mode="date"
        display="inline"
        value={date}
        locale={language}
        themeVariant={isDark ? 'dark' : 'light'}
        accentColor={colors.accent}
        onValueChange={(_event, chosen) => setDate(chosen)}
        style={styles.calendar}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({calendar: {alignSelf: 'center'}});
