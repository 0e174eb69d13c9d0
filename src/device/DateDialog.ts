import {DateTimePickerAndroid} from '@react-native-community/datetimepicker';
import {useEffect, useRef} from 'react';
import type {DatePickerProps} from '../components';
import {dateOn, localDayOf} from './localDay';

/** Android's calendar. It follows the phone's own language and theme. */
export function DateDialog({day, onPick, onCancel}: DatePickerProps): null {
  // Opening the dialog again for new callbacks would undo the day that the user has tapped.
  const callbacks = useRef({onPick, onCancel});
  useEffect(() => {
    callbacks.current = {onPick, onCancel};
  });

  useEffect(() => {
    DateTimePickerAndroid.open({
      mode: 'date',
      value: dateOn(day),
      onValueChange: (_event, date) => callbacks.current.onPick(localDayOf(date)),
      onDismiss: () => callbacks.current.onCancel(),
    });
    return () => void DateTimePickerAndroid.dismiss('date');
  }, [day]);

  return null;
}
