import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Chips} from '../../../components';
import {PeriodSheet} from './PeriodSheet';
import {presets, type PeriodFilter} from './usePeriod';
import {usePeriodText} from './usePeriodText';

export function PeriodChips({choice, period, choose}: PeriodFilter): ReactElement {
  const {t} = useTranslation();
  const periodText = usePeriodText();
  const [isPicking, setPicking] = useState(false);
  const isPreset = typeof choice === 'string';
  const options = [
    ...presets.map(value => ({value, label: t(`reports.period.${value}`)})),
    {value: 'range' as const, label: isPreset ? t('reports.period.pick') : periodText(period)},
  ];
  return (
    <>
      <Chips
        label={t('reports.period.title')}
        options={options}
        value={isPreset ? choice : 'range'}
        onChange={value => (value === 'range' ? setPicking(true) : choose(value))}
      />
      {isPicking && (
        <PeriodSheet initial={period} onPick={choose} onClose={() => setPicking(false)} />
      )}
    </>
  );
}
