import {sourceOf, sumOf, targetOf, type VanLoad} from '@draybook/domain';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Text} from '../../components';
import {useGo} from '../../hooks/useGo';
import {GoodsCard} from '../shared/goods/GoodsCard';
import {directionIcons} from './directionIcons';

const tones = {pending: 'warning', approved: 'good', rejected: 'bad', withdrawn: 'quiet'} as const;

type Props = {
  load: VanLoad;
  /** At the top of the load's own screen, which tells the rest. */
  isHead?: boolean;
};

export function VanLoadCard({load, isHead = false}: Props): ReactElement {
  const {t} = useTranslation();
  const go = useGo();
  const {id, number, direction, status, rejectReason} = load;
  const empties = sumOf(load.empties, line => line.qtyScanned ?? line.qtyRequested);
  return (
    <GoodsCard
      icon={directionIcons[direction]}
      title={t(`vans.directions.${direction}`)}
      number={number}
      createdAt={load.createdAt}
      standing={t(`vans.statuses.${status}`)}
      tone={tones[status]}
      fromId={sourceOf(load)}
      toId={targetOf(load)}
      lines={load.lines.map(line => ({...line, qty: line.qtyScanned ?? line.qtyRequested}))}
      onPress={isHead ? undefined : (): void => go.to('VanLoad', {id})}>
      {!isHead && empties > 0 && (
        <Text variant="detail">{t('vans.withEmpties', {count: empties})}</Text>
      )}
      {!isHead && !!rejectReason && (
        <Text variant="detailStrong" tone="bad">
          {rejectReason}
        </Text>
      )}
    </GoodsCard>
  );
}
