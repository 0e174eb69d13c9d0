import {sourceOf, targetOf, type VanLoad} from '@draybook/domain';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useGo} from '../../hooks/useGo';
import {CountingPage} from '../shared/counting/CountingPage';
import {useWayText} from '../shared/goods/useWayText';
import {WithRecord} from '../shared/WithRecord';
import {useLoadCount} from './useLoadCount';

function VanLoadCountPage({load}: {load: VanLoad}): ReactElement {
  const {t} = useTranslation();
  const go = useGo();
  return (
    <CountingPage
      {...useLoadCount(load)}
      title={load.number ?? t(`vans.directions.${load.direction}`)}
      subtitle={useWayText(sourceOf(load), targetOf(load))}
      unlisted="ask"
      fillLabel={t('vans.countsMatch')}
      next={{label: t('vans.compare'), onPress: go.back}}
    />
  );
}

export function VanLoadCountScreen({id}: {id: string}): ReactElement {
  return (
    <WithRecord table="vanLoads" id={id}>
      {load => <VanLoadCountPage load={load} />}
    </WithRecord>
  );
}
