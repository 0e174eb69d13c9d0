import {sumOf} from '@draybook/domain';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {KeyValue, ListRow, RowGroup, Text} from '../../components';
import {useFormat} from '../../i18n/FormatContext';
import {useBalance, usePackagingAndCaps} from './useTypes';

export function HeldEmpties({warehouseId}: {warehouseId: string}): ReactElement {
  const {t} = useTranslation();
  const format = useFormat();
  const balance = useBalance(warehouseId);
  const held = usePackagingAndCaps()
    .map(type => ({...type, qty: balance[type.id] ?? 0}))
    .filter(({qty}) => qty !== 0);
  const cents = sumOf(held, ({qty, depositCents = 0}) => Math.max(0, qty) * depositCents);

  return (
    <RowGroup>
      {held.map(({id, name, qty, depositCents}) => (
        <ListRow
          key={id}
          icon={depositCents === undefined ? 'circle-slice-8' : 'package-variant'}
          tone={qty < 0 ? 'warning' : 'accent'}
          title={name}
          detail={qty < 0 ? t('empties.beyondBooks', {count: -qty}) : null}
          trailing={format.number(Math.max(0, qty))}
        />
      ))}
      {held.length === 0 && <Text tone="quiet">{t('empties.noneHeld')}</Text>}
      {cents > 0 && <KeyValue label={t('returns.depositValue')} value={format.money(cents)} />}
    </RowGroup>
  );
}
