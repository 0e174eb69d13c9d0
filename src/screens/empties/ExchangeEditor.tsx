import {plus, typeIdsOf, withStated, type Exchange, type TypeCount} from '@draybook/domain';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useByName} from '../../hooks/workspace';
import {TypeSteppers} from './TypeSteppers';
import {useBalance} from './useTypes';

type Props = {
  warehouseId: string;
  /** The packaging that the receipt's goods are in. */
  carried: TypeCount[];
  /** The figures that hold where the user states none. */
  before: Exchange;
  stated: Exchange;
  onChange(stated: Exchange): void;
};

/** The packaging that came off a supplier's truck, and the empties that went back onto it. */
export function ExchangeEditor({
  warehouseId,
  carried,
  before,
  stated,
  onChange,
}: Props): ReactElement {
  const {t} = useTranslation();
  const [byLines, held] = [plus({}, carried), useBalance(warehouseId)];
  const cameIn = withStated(before.packaging, stated.packaging);
  const handedBack = withStated(before.handedBack, stated.handedBack);
  const named = typeIdsOf([...cameIn, ...handedBack]);
  const packagingTypes = useByName('packagingTypes').filter(
    ({id, archived}) => !archived || held[id] || named.includes(id),
  );

  function state(side: keyof Exchange, count: TypeCount): void {
    onChange({...stated, [side]: withStated(stated[side], [count])});
  }

  return (
    <>
      <TypeSteppers
        title={t('empties.cameIn')}
        types={packagingTypes}
        counts={cameIn}
        detailOf={id => (byLines[id] ? t('empties.withGoods', {count: byLines[id]}) : null)}
        more={{icon: 'plus', label: t('empties.addPackaging')}}
        onChange={count => state('packaging', count)}
      />
      <TypeSteppers
        title={t('empties.handedBack')}
        types={[...packagingTypes, ...useByName('capTypes')]}
        counts={handedBack}
        detailOf={id => t('empties.here', {count: Math.max(0, held[id] ?? 0)})}
        more={{
          icon: 'recycle',
          label: t(handedBack.length > 0 ? 'empties.handBackOthers' : 'empties.handBack'),
        }}
        onChange={count => state('handedBack', count)}
      />
    </>
  );
}
