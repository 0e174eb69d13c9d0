import {useEffect, type ComponentProps, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useByName, useMyVan, useRole, useRow} from '../../../hooks/workspace';
import {warehouseIcons} from '../../shared/goods/warehouseIcons';
import {NamedChoice} from '../../shared/NamedChoice';

/** The warehouse or van that returned goods go into. A driver has only their own van. */
export function ReturnPlaceChoice(
  field: Omit<ComponentProps<typeof NamedChoice>, 'rows' | 'label'>,
): ReactElement {
  const {t} = useTranslation();
  const isDriver = useRole() === 'driver';
  const van = useMyVan();
  const {value, onChange} = field;
  const chosen = useRow('warehouses', value);

  // A sync can bring a change of van while the form is open.
  useEffect(() => {
    if (van && van.id !== value) onChange(van.id);
  }, [van, value, onChange]);

  return (
    <NamedChoice
      {...field}
      label={t('returns.goesInto')}
      icon={warehouseIcons[chosen?.type ?? 'fixed']}
      rows={useByName('warehouses')}
      emptyText={t('stock.managerAddsWarehouses')}
      disabled={isDriver}
      error={isDriver && !van ? t('returns.noVan') : field.error}
    />
  );
}
