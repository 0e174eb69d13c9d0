import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Text} from '../../../components';
import {useToday} from '../../../hooks/workspace';
import {useFormat} from '../../../i18n/FormatContext';

/** The day that an open order names. */
export function DeliveryDay({day}: {day: string}): ReactElement {
  const {t} = useTranslation();
  const format = useFormat();
  const isLate = day < useToday();
  return (
    <Text variant="detailStrong" tone={isLate ? 'bad' : 'accent'}>
      {t(isLate ? 'deliveries.day.late' : 'deliveries.day.named', {
        day: `${format.weekday(day)} ${format.day(day)}`,
      })}
    </Text>
  );
}
