import {limits, type RecoveryKind, type RecoveryPayload} from '@draybook/domain';
import {useEffect, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {FieldError, RowGroup, Stepper, Text, useField} from '../../../components';
import {useCommandForm} from '../../../hooks/useCommandForm';
import {useFixedWarehouses} from '../../../hooks/useFixedWarehouses';
import {useGo} from '../../../hooks/useGo';
import {useUses} from '../../../hooks/useUses';
import {useMyVan, useRow} from '../../../hooks/workspace';
import {useFormat} from '../../../i18n/FormatContext';
import {CustomerChoice} from '../../shared/CustomerChoice';
import {FormPage} from '../../shared/FormPage';
import {FixedWarehouseChoice} from '../../shared/goods/FixedWarehouseChoice';
import {EmptiesRow} from './EmptiesRow';
import {RecoveryKindChoice} from './RecoveryKindChoice';
import {useEmpties} from './useEmpties';

export function RecoveryForm({initial}: {initial?: Partial<RecoveryPayload>}): ReactElement {
  const {t} = useTranslation();
  const go = useGo();
  const format = useFormat();
  const [ownVan, firstVan] = [useMyVan(), useRow('warehouses', initial?.vanId)];
  const van = initial?.replacesId ? firstVan : ownVan;
  const vanId = van?.id ?? null;
  const warehouses = useFixedWarehouses();
  const [usesPackaging, usesCaps] = [useUses('packagingTypes'), useUses('capTypes')];
  const form = useCommandForm(
    'recovery',
    {
      kind: usesPackaging ? 'packaging' : 'cap',
      counts: [],
      ...initial,
      vanId,
      warehouseId: initial?.warehouseId ?? warehouses[0]?.id,
    },
    ({id}) => go.instead('Recovery', {id}),
  );
  const customer = useField(form.control, 'customerId');
  const warehouse = useField(form.control, 'warehouseId');
  const kind = useField(form.control, 'kind');
  const counts = useField(form.control, 'counts');
  const empties = useEmpties({customerId: customer.value, kind: kind.value, counts: counts.value});

  // A sync can bring a change of van while the form is open.
  const {setValue} = form;
  useEffect(() => setValue('vanId', vanId), [setValue, vanId]);

  function switchTo(other: RecoveryKind): void {
    kind.onChange(other);
    counts.onChange([]);
  }

  function setCount(typeId: string, qty: number): void {
    const others = counts.value.filter(count => count.typeId !== typeId);
    counts.onChange(qty > 0 ? [...others, {typeId, qty}] : others);
  }

  return (
    <FormPage
      title={t('returns.newRecovery')}
      subtitle={van && t('returns.ontoVan', {van: van.name})}
      form={form}
      saveLabel={t('returns.record')}
      summary={{
        title: t(`returns.${kind.value}.count`, {count: empties.qty}),
        detail:
          kind.value === 'packaging'
            ? t('catalogue.depositOf', {amount: format.money(empties.depositCents)})
            : undefined,
      }}>
      <CustomerChoice {...customer} />
      {!van && warehouses.length > 1 && (
        <FixedWarehouseChoice label={t('returns.goesInto')} {...warehouse} />
      )}
      {usesPackaging && usesCaps && (
        <RecoveryKindChoice value={kind.value} hasCounts={empties.qty > 0} onChange={switchTo} />
      )}
      {!!counts.error && <FieldError error={counts.error} />}
      <RowGroup tone={counts.error ? 'bad' : undefined}>
        {empties.lines.map(line => (
          <EmptiesRow
            key={line.typeId}
            kind={kind.value}
            line={line}
            trailing={
              <Stepper
                compact
                label={line.name}
                value={line.qty}
                onChange={qty => setCount(line.typeId, qty)}
                max={limits.qty}
              />
            }
          />
        ))}
      </RowGroup>
      <Text variant="detail" align="center">
        {t('returns.countsOnceConfirmed')}
      </Text>
    </FormPage>
  );
}
