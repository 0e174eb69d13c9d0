import {LONGEST_PERIOD_DAYS, periodFaultOf, type Period} from '@draybook/domain';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Button, DateField, Sheet} from '../../../components';
import {useToday} from '../../../hooks/workspace';

type Props = {initial: Period; onPick(period: Period): void; onClose(): void};

export function PeriodSheet({initial, onPick, onClose}: Props): ReactElement {
  const {t} = useTranslation();
  const [period, setPeriod] = useState(initial);
  const today = useToday();
  const fault = period.to > today ? 'inFuture' : periodFaultOf(period);
  const longest = {days: LONGEST_PERIOD_DAYS};

  function show(): void {
    onPick(period);
    onClose();
  }

  return (
    <Sheet
      title={t('reports.period.title')}
      onClose={onClose}
      footer={<Button label={t('reports.period.show')} disabled={!!fault} onPress={show} />}>
      <DateField
        label={t('reports.period.from')}
        value={period.from}
        onChange={(from: string) => setPeriod({...period, from})}
      />
      <DateField
        label={t('reports.period.to')}
        value={period.to}
        onChange={(to: string) => setPeriod({...period, to})}
        hint={t('reports.period.longest', longest)}
        error={fault && t(`reports.period.${fault}`, longest)}
      />
    </Sheet>
  );
}
