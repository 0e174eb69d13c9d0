import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Chips} from '../../../components';
import {presets} from '../../../params/reports';
import {PeriodSheet} from './PeriodSheet';
import {type PeriodFilter} from './usePeriod';

export function PeriodChips({choice, period, choose}: PeriodFilter): ReactElement {
  const {t} = useTranslation();
  const [isPicking, setPicking] = useState(false);
  const options = [
    ...presets.map(value => ({value, label: t(`reports.period.${value}`)})),
    {value: 'range' as const, label: t('reports.period.pick')},
  ];
  return (
    <>
      <Chips
        label={t('reports.period.title')}
        options={options}
        value={typeof choice === 'string' ? choice : 'range'}
        onChange={value => (value === 'range' ? setPicking(true) : choose(value))}
      />
      {isPicking && (
        <PeriodSheet initial={period} onPick={choose} onClose={() => setPicking(false)} />
      )}
    </>
  );
}
