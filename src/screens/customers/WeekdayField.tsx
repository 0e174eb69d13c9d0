import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Field, Row, Text, Touchable, type FieldBinding} from '../../components';
import {useFormat} from '../../i18n/FormatContext';
import {makeStyles, radius} from '../../theme';
import {dayOnWeekday, weekdays} from './weekdays';

export function WeekdayField({value, onChange, error}: FieldBinding<number[]>): ReactElement {
  const {t} = useTranslation();
  const styles = useStyles();
  const format = useFormat();

  function renderWeekday(weekday: number): ReactElement {
    const day = dayOnWeekday(weekday);
    const isChosen = value.includes(weekday);
    return (
      <Touchable
        key={weekday}
        role="checkbox"
        label={format.weekday(day)}
        aria-checked={isChosen}
        onPress={() =>
          onChange(isChosen ? value.filter(each => each !== weekday) : [...value, weekday])
        }
        style={[styles.day, isChosen && styles.chosen]}>
        <Text variant="detailStrong" tone={isChosen ? 'onFill' : 'text'} style={styles.name}>
          {format.shortWeekday(day)}
        </Text>
      </Touchable>
    );
  }

  return (
    <Field label={t('customers.weekdays')} error={error && t('customers.chooseWeekday')}>
      <Row gap={3} wrap>
        {weekdays.map(renderWeekday)}
      </Row>
    </Field>
  );
}

const useStyles = makeStyles(({colors}) => ({
  day: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.input,
    backgroundColor: colors.track,
  },
  chosen: {backgroundColor: colors.fill},
  name: {textTransform: 'capitalize'},
}));
