import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Figures, ProgressBar} from '../../components';
import {useGo} from '../../hooks/useGo';
import type {TodaysRoute} from '../../hooks/useTodaysRoute';
import {useFormat} from '../../i18n/FormatContext';

export function RouteTotals({totals}: Pick<TodaysRoute, 'totals'>): ReactElement {
  const {t} = useTranslation();
  const go = useGo();
  const {number, wholeMoney} = useFormat();
  const {visited, planned, orderedCents, collectedCents} = totals;
  return (
    <Figures
      figures={[
        {
          label: t('customers.visited'),
          value: planned > 0 ? t('customers.visitedOf', {visited, planned}) : number(visited),
          onPress: () => go.toList('Visits'),
        },
        {
          label: t('customers.ordered'),
          value: wholeMoney(orderedCents),
          tone: 'accent',
          onPress: () => go.toList('Orders'),
        },
        {
          label: t('customers.collected'),
          value: wholeMoney(collectedCents),
          tone: 'good',
          onPress: () => go.toList('Payments'),
        },
      ]}>
      <ProgressBar total={planned} segments={[{value: visited, tone: 'good'}]} />
    </Figures>
  );
}
