import {canOwnRoute, customerIdsOf, stopsFor} from '@draybook/domain';
import {useMemo, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {TextField, useField} from '../../components';
import {useRecordForm} from '../../hooks/useRecordForm';
import {useSavedAndBack} from '../../hooks/useSavedAndBack';
import {useByName} from '../../hooks/workspace';
import type {RecordFormParams} from '../../params/recordForm';
import {ArchivedField} from '../shared/archiving';
import {FormPage} from '../shared/FormPage';
import {NamedChoice} from '../shared/NamedChoice';
import {StopsEditor} from './StopsEditor';
import {WeekdayField} from './WeekdayField';

export function RouteForm(params: RecordFormParams<'route'>): ReactElement {
  const {t} = useTranslation();
  const people = useByName('members').filter(canOwnRoute);
  const form = useRecordForm('route', params, {weekdays: [], stops: []}, useSavedAndBack());
  const {control, isNew} = form;
  const owner = useField(control, 'ownerId');
  const archived = useField(control, 'archived');
  const stops = useField(control, 'stops');
  const customerIds = useMemo(() => customerIdsOf({stops: stops.value}), [stops.value]);
  const hasOwnerLeft = !!owner.value && !people.some(({id}) => id === owner.value);

  return (
    <FormPage
      title={t(isNew ? 'customers.newRoute' : 'customers.editRoute')}
      form={form}
      scroll={false}>
      <StopsEditor
        customerIds={customerIds}
        onChange={ids => stops.onChange(stopsFor(ids))}
        error={stops.error}>
        <TextField label={t('shell.name')} autoCapitalize="words" {...useField(control, 'name')} />
        <NamedChoice
          label={t('customers.owner')}
          icon="account"
          rows={people}
          {...owner}
          error={hasOwnerLeft ? t('problems.notInTheField') : owner.error}
        />
        <WeekdayField {...useField(control, 'weekdays')} />
        {!isNew && <ArchivedField {...archived} />}
      </StopsEditor>
    </FormPage>
  );
}
