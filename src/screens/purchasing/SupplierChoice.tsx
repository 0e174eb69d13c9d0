import type {ComponentProps, ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useChooseOnceMade} from '../../hooks/useChooseOnceMade';
import {useGo} from '../../hooks/useGo';
import {useInUse} from '../../hooks/useInUse';
import {NamedChoice} from '../shared/NamedChoice';

export function SupplierChoice(
  field: Omit<ComponentProps<typeof NamedChoice>, 'rows' | 'label'>,
): ReactElement {
  const {t} = useTranslation();
  const go = useGo();
  const suppliers = useInUse('suppliers', field.value);
  const idOfNew = useChooseOnceMade(suppliers, field.onChange);
  return (
    <NamedChoice
      label={t('purchasing.supplier')}
      icon="factory"
      rows={suppliers}
      emptyText={t('purchasing.noSuppliers')}
      create={{
        label: t('purchasing.newSupplier'),
        onPress: () => go.to('SupplierForm', {initial: {id: idOfNew()}}),
      }}
      {...field}
    />
  );
}
