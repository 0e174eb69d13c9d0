import {approvables, type VanLoad, type VanLoadPayload} from '@draybook/domain';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Button, Footer, KeyValue, Notice, RowGroup, SectionTitle} from '../../components';
import {useGo} from '../../hooks/useGo';
import {useRole, useTable} from '../../hooks/workspace';
import {useFormat} from '../../i18n/FormatContext';
import {ComparedLines} from '../shared/counting/ComparedLines';
import {ComparedRow} from '../shared/counting/ComparedRow';
import {DecisionNotice} from '../shared/decisions/DecisionNotice';
import {useTypeName} from '../shared/useTypeName';
import {WithRecord} from '../shared/WithRecord';
import {VanLoadCheck} from './VanLoadCheck';
import {VanLoadFrame} from './VanLoadFrame';
import {VanUnloadCheck} from './VanUnloadCheck';

function RestNotice({load}: {load: VanLoad}): ReactElement | null {
  const {t} = useTranslation();
  const format = useFormat();
  const typeNameOf = useTypeName();
  const products = useTable('products');
  if (!load.rest) return null;
  const missing = [
    ...[...load.lines, ...load.damaged].map(line => ({
      ...line,
      name: products[line.productId]?.name,
    })),
    ...load.empties.map(line => ({...line, name: typeNameOf(line.typeId)})),
  ].filter(line => line.qtyMissing);
  return (
    <Notice
      tone={load.rest === 'missing' ? 'warning' : 'accent'}
      title={t(`vans.rests.${load.rest}Text`)}>
      {missing.map(({name = '', qtyMissing = 0}, index) => (
        <KeyValue key={index} label={name} value={format.number(qtyMissing)} />
      ))}
    </Notice>
  );
}

function ComparedGoods({
  title,
  lines,
}: {
  title: string;
  lines: VanLoad['lines'];
}): ReactElement | null {
  if (lines.length === 0) return null;
  return (
    <>
      <SectionTitle title={title} />
      <ComparedLines
        lines={lines.map(line => ({...line, qty: line.qtyScanned, qtyExpected: line.qtyRequested}))}
      />
    </>
  );
}

function VanLoadPage({load}: {load: VanLoad}): ReactElement {
  const {t} = useTranslation();
  const go = useGo();
  const nameOf = useTypeName();
  const {status, direction, vanId, warehouseId, lines, damaged, empties} = load;
  const initial: Partial<VanLoadPayload> = {direction, vanId, warehouseId, lines, damaged, empties};
  return (
    <VanLoadFrame
      load={load}
      footer={
        <Footer>
          {status === 'rejected' || status === 'withdrawn' ? (
            <Button
              icon="pencil"
              label={t('vans.correct')}
              onPress={() => go.instead('VanLoadForm', {initial})}
            />
          ) : (
            <Button label={t('kit.done')} onPress={go.back} />
          )}
        </Footer>
      }>
      {status === 'pending' && (
        <Notice icon="clock-outline" title={t('vans.waiting')} detail={t('vans.waitingText')} />
      )}
      <DecisionNotice decision={load} />
      <RestNotice load={load} />
      <ComparedGoods title={t('stock.goods')} lines={lines} />
      <ComparedGoods title={t('vans.cameOff.damaged')} lines={damaged} />
      {empties.length > 0 && <SectionTitle title={t('vans.empties')} />}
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

const checks = {load: VanLoadCheck, unload: VanUnloadCheck};

export function VanLoadScreen({id}: {id: string}): ReactElement {
  const {roles, isWaiting} = approvables.vanLoads;
  const mayDecide = roles.includes(useRole());
  return (
    <WithRecord table="vanLoads" id={id}>
      {load => {
        const LoadPage = mayDecide && isWaiting(load) ? checks[load.direction] : VanLoadPage;
        return <LoadPage load={load} />;
      }}
    </WithRecord>
  );
}
