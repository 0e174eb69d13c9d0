import {approvables, type VanLoad} from '@draybook/domain';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Button, Footer, Notice, RowGroup, SectionTitle} from '../../components';
import {useGo} from '../../hooks/useGo';
import {useRole} from '../../hooks/workspace';
import {ComparedLines} from '../shared/counting/ComparedLines';
import {ComparedRow} from '../shared/counting/ComparedRow';
import {DecisionNotice} from '../shared/decisions/DecisionNotice';
import {WithRecord} from '../shared/WithRecord';
import {useTypeName} from './useTypeName';
import {VanLoadCheck} from './VanLoadCheck';
import {VanLoadFrame} from './VanLoadFrame';

function VanLoadPage({load}: {load: VanLoad}): ReactElement {
  const {t} = useTranslation();
  const go = useGo();
  const nameOf = useTypeName();
  const {lines, empties, rest} = load;
  return (
    <VanLoadFrame
      load={load}
      footer={
        <Footer>
          <Button label={t('kit.done')} onPress={go.back} />
        </Footer>
      }>
      {load.status === 'pending' && (
        <Notice icon="clock-outline" title={t('vans.waiting')} detail={t('vans.waitingText')} />
      )}
      <DecisionNotice decision={load} />
      {rest && (
        <Notice
          tone={rest === 'missing' ? 'warning' : 'accent'}
          title={t(`vans.rests.${rest}`)}
          detail={t(`vans.rests.${rest}Text`)}
        />
      )}
      {lines.length > 0 && <SectionTitle title={t('stock.goods')} />}
      <ComparedLines
        lines={lines.map(line => ({...line, qty: line.qtyScanned, qtyExpected: line.qtyRequested}))}
      />
      {empties.length > 0 && <SectionTitle title={t('vans.emptiesAndCaps')} />}
      <RowGroup>
        {empties.map(({typeId, qtyScanned, qtyRequested}) => (
          <ComparedRow
            key={typeId}
            name={nameOf(typeId)}
            qty={qtyScanned}
            qtyExpected={qtyRequested}
          />
        ))}
      </RowGroup>
    </VanLoadFrame>
  );
}

export function VanLoadScreen({id}: {id: string}): ReactElement {
  const {roles, isWaiting} = approvables.vanLoads;
  const mayDecide = roles.includes(useRole());
  return (
    <WithRecord table="vanLoads" id={id}>
      {load =>
        mayDecide && isWaiting(load) ? <VanLoadCheck load={load} /> : <VanLoadPage load={load} />
      }
    </WithRecord>
  );
}
