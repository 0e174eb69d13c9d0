import {warehouseTypes} from '@draybook/domain';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Segmented, TextField, useField} from '../../components';
import {useDrivers} from '../../hooks/useDrivers';
import {useProblemText} from '../../hooks/useProblemText';
import {useRecordForm} from '../../hooks/useRecordForm';
import {useSavedAndBack} from '../../hooks/useSavedAndBack';
import type {RecordFormParams} from '../../params/recordForm';
import {ArchivedField} from '../shared/archiving';
import {FormPage} from '../shared/FormPage';
import {LookAlikeNotice} from '../shared/LookAlikeNotice';
import {NamedChoice} from '../shared/NamedChoice';

export function WarehouseForm(params: RecordFormParams<'warehouse'>): ReactElement {
  const {t} = useTranslation();
  const textOf = useProblemText();
  const drivers = useDrivers();
  const form = useRecordForm('warehouse', params, {type: 'fixed'}, useSavedAndBack());
  const {control, problem, isNew} = form;
  const name = useField(control, 'name');
  const archived = useField(control, 'archived');
  const type = useField(control, 'type');
  const newTitle = type.value === 'van' ? 'vans.newVan' : 'stock.newWarehouse';
  const driver = useField(control, 'driverId');

  return (
    <FormPage title={t(isNew ? newTitle : `stock.types.${type.value}`)} form={form}>
      <TextField label={t('shell.name')} {...name} />
      {isNew && <LookAlikeNotice table="warehouses" id={form.getValues('id')} name={name.value} />}
      {isNew && (
        <Segmented
          label={t('stock.type')}
          options={warehouseTypes.map(value => ({value, label: t(`stock.types.${value}`)}))}
          {...type}
        />
      )}
      {type.value === 'van' && (
        <NamedChoice
          label={t('accounts.roles.driver')}
          icon="account"
          rows={[...drivers, {id: '', name: t('stock.noDriver')}]}
          value={drivers.find(({id}) => id === driver.value)?.id ?? ''}
          onChange={id => driver.onChange(id || null)}
          hint={t(drivers.length > 0 ? 'stock.driverHint' : 'stock.noDriversYet')}
          error={problem?.code === 'driverHasVan' ? textOf(problem).title : null}
        />
      )}
      {!isNew && (
        <ArchivedField
          {...archived}
          error={problem?.code === 'warehouseNotEmpty' ? textOf(problem).title : undefined}
        />
      )}
    </FormPage>
  );
}
