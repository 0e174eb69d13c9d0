import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StatCard} from '../../components';
import {selectOutgoing, type DispatchStage} from '../../features/deliveries';
import {useGo} from '../../hooks/useGo';
import {useAppSelector} from '../../hooks/workspace';
import {useFormat} from '../../i18n/FormatContext';

export function DispatchStat(): ReactElement {
  const {t} = useTranslation();
  const go = useGo();
  const format = useFormat();
  const outgoing = useAppSelector(selectOutgoing);
  const countAt = (stage: DispatchStage): number =>
    outgoing.filter(each => each.stage === stage).length;
  return (
    <StatCard
      icon="dolly"
      label={t('home.toPick')}
      figure={format.number(countAt('toPick'))}
      footer={{
        label: t('home.onTheRoad', {count: countAt('onTheRoad')}),
        value:
          countAt('failed') > 0 ? t('home.failedCount', {count: countAt('failed')}) : undefined,
        tone: 'bad',
      }}
      onPress={() => go.toList('Dispatch', {stage: 'toPick'})}
    />
  );
}
