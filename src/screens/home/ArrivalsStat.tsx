import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StatCard} from '../../components';
import {selectAwaitedOrders} from '../../features/purchasing';
import {useGo} from '../../hooks/useGo';
import {useAppSelector, useToday} from '../../hooks/workspace';
import {useFormat} from '../../i18n/FormatContext';

export function ArrivalsStat(): ReactElement {
  const {t} = useTranslation();
  const go = useGo();
  const format = useFormat();
  const today = useToday();
  const awaited = useAppSelector(selectAwaitedOrders);
  const late = awaited.filter(order => order.expectedOn < today).length;
  return (
    <StatCard
      icon="truck-check"
      label={t('purchasing.toReceive')}
      figure={format.number(awaited.length)}
      footer={{
        label: t('home.todayCount', {
          count: awaited.filter(order => order.expectedOn === today).length,
        }),
        value: late > 0 ? t('home.lateCount', {count: late}) : undefined,
        tone: 'bad',
      }}
      onPress={() => go.toList('Arrivals')}
    />
  );
}
