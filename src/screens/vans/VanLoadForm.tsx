import {sourceOf, sumOf, type VanLoad, type VanLoadPayload} from '@draybook/domain';
import {useEffect, useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Button, Notice, Page, SectionTitle, useField} from '../../components';
import {useCommandForm, type CommandForm} from '../../hooks/useCommandForm';
import {useFixedWarehouses} from '../../hooks/useFixedWarehouses';
import {useGo} from '../../hooks/useGo';
import {useHistory} from '../../hooks/useHistory';
import {useVans} from '../../hooks/useVans';
import {useMyVan, useName, useRow} from '../../hooks/workspace';
import {ComparedLines} from '../shared/counting/ComparedLines';
import {FormPage} from '../shared/FormPage';
import {FixedWarehouseChoice} from '../shared/goods/FixedWarehouseChoice';
import {StockLineEditor} from '../shared/goods/StockLineEditor';
import {useGoodsSummary} from '../shared/goods/useGoodsSummary';
import {ScreenHeader} from '../shared/ScreenHeader';
import {EmptiesSteppers} from './EmptiesSteppers';
import {NoVan} from './NoVan';
import {useLacksVan} from './useLacksVan';
import {useWholeCargo} from './useWholeCargo';
import {VanChoice} from './VanChoice';

type Props = {initial?: Partial<VanLoadPayload>};

function useFirstValues({initial}: Props): Partial<VanLoadPayload> {
  const wholeCargoOf = useWholeCargo();
  const vans = useVans();
  const usualVan = useMyVan() ?? (vans.length === 1 ? vans[0] : undefined);
  const warehouseId = useFixedWarehouses()[0]?.id;
  const {direction = 'load', vanId = usualVan?.id ?? ''} = initial ?? {};
  const [cargo] = useState(() =>
    direction === 'unload' ? wholeCargoOf(vanId) : {lines: [], empties: []},
  );
  return {warehouseId, ...cargo, ...initial, direction, vanId};
}

/** An unload goes to where the van was last loaded, until the user chooses otherwise. */
function useWhereLoaded(
  {getFieldState, resetField}: CommandForm<'vanLoad'>,
  loads: VanLoad[],
): void {
  const last = loads.find(load => load.direction === 'load' && load.status === 'approved');
  const defaultValue = last?.warehouseId;
  useEffect(() => {
    if (defaultValue && !getFieldState('warehouseId').isDirty)
      resetField('warehouseId', {defaultValue});
  }, [defaultValue, getFieldState, resetField]);
}

function RequestForm(props: Props): ReactElement {
  const {t} = useTranslation();
  const go = useGo();
  const myVan = useMyVan();
  const wholeCargoOf = useWholeCargo();
  const form = useCommandForm('vanLoad', useFirstValues(props), ({id}) =>
    go.instead('VanLoad', {id}),
  );
  const direction = form.getValues('direction');
  const van = useField(form.control, 'vanId');
  const warehouse = useField(form.control, 'warehouseId');
  const lines = useField(form.control, 'lines');
  const empties = useField(form.control, 'empties');
  const damaged = useField(form.control, 'damaged');
  const vanId = van.value;

  const {rows} = useHistory('vanLoads', {where: {vanId}, onlyThisPhone: !vanId});
  const earlier = rows.filter(load => load.direction === direction);
  useWhereLoaded(form, direction === 'unload' && !props.initial?.warehouseId ? rows : []);
  const waiting = earlier.find(load => load.status === 'pending');
  const last = earlier.find(load => load.status === 'approved');
  const goods = lines.value.map(({productId, qtyRequested}) => ({productId, qty: qtyRequested}));
  const summary = useGoodsSummary(goods);
  const pieces = sumOf(empties.value, line => line.qtyRequested);
  const requested = new Map(empties.value.map(line => [line.typeId, line.qtyRequested]));
  const held = useRow('vanHoldings', direction === 'unload' ? vanId : null)?.counts ?? {};
  const typeIds = [...new Set([...Object.keys(held), ...requested.keys()])];

  function chooseVan(id: string): void {
    van.onChange(id);
    if (direction === 'load' || id === vanId) return;
    const cargo = wholeCargoOf(id);
    lines.onChange(cargo.lines);
    damaged.onChange(cargo.damaged);
    empties.onChange(cargo.empties);
  }

  function setEmpties(typeId: string, qtyRequested: number): void {
    const others = empties.value.filter(line => line.typeId !== typeId);
    empties.onChange(qtyRequested > 0 ? [...others, {typeId, qtyRequested}] : others);
  }

  return (
    <FormPage
      scroll={false}
      title={t(`vans.forms.${direction}`)}
      subtitle={useName('warehouses', vanId)}
      form={form}
      saveLabel={t('vans.submit')}
      summary={pieces > 0 ? {...summary, detail: t('vans.withEmpties', {count: pieces})} : summary}>
      <StockLineEditor
        warehouseId={sourceOf({direction, vanId, warehouseId: warehouse.value})}
        value={goods}
        onChange={next =>
          lines.onChange(next.map(({productId, qty}) => ({productId, qtyRequested: qty})))
        }
        error={lines.error}
        above={
          <>
            {waiting && (
              <Notice
                tone="warning"
                title={t(`vans.alreadyWaiting.${direction}`)}
                onPress={() => go.to('VanLoad', {id: waiting.id})}
              />
            )}
            {!myVan && <VanChoice {...van} onChange={chooseVan} />}
            <FixedWarehouseChoice label={t(`vans.warehouseAs.${direction}`)} {...warehouse} />
          </>
        }
        below={
          <>
            {direction === 'load' && last && goods.length === 0 && (
              <Button
                variant="soft"
                icon="history"
                label={t('vans.repeatLast')}
                onPress={() => lines.onChange(last.lines.filter(line => line.qtyRequested > 0))}
              />
            )}
            {!!damaged.value?.length && (
              <>
                <SectionTitle title={t('stock.damage.title')} />
                <ComparedLines
                  lines={damaged.value.map(line => ({
                    ...line,
                    qty: null,
                    qtyExpected: line.qtyRequested,
                  }))}
                />
              </>
            )}
            <EmptiesSteppers
              vanId={vanId}
              lines={typeIds.map(typeId => ({typeId, qty: requested.get(typeId) ?? 0}))}
              onChange={setEmpties}
            />
          </>
        }
      />
    </FormPage>
  );
}

export function VanLoadForm(props: Props): ReactElement {
  const {t} = useTranslation();
  if (!useLacksVan()) return <RequestForm {...props} />;
  return (
    <Page header={<ScreenHeader title={t('vans.van')} />}>
      <NoVan />
    </Page>
  );
}
