import {sumOf, type CustomerAccount} from '@draybook/domain';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {KeyValue, ListRow, RowGroup, SectionTitle} from '../../components';
import {useByName} from '../../hooks/workspace';
import {useFormat} from '../../i18n/FormatContext';

export function PackagingOwed({account}: {account: CustomerAccount}): ReactElement {
  const {t} = useTranslation();
  const format = useFormat();
  const held = useByName('packagingTypes').flatMap(({id, name, depositCents}) => {
    const qty = account.packaging[id];
    return qty ? [{id, name, qty, cents: qty * depositCents}] : [];
  });
  const caps = sumOf(Object.values(account.caps), qty => qty);
  const capsRow = caps > 0 && (
    <KeyValue label={t('customers.capsHandedIn')} value={format.number(caps)} />
  );
  if (held.length === 0) return <RowGroup>{capsRow}</RowGroup>;

  return (
    <>
      <SectionTitle title={t('customers.packagingOwed')} />
      <RowGroup>
        {held.map(({id, name, qty, cents}) => (
          <ListRow
            key={id}
            icon="package-variant"
            tone={qty < 0 ? 'good' : 'accent'}
            title={name}
            detail={t(qty < 0 ? 'customers.piecesInCredit' : 'customers.pieces', {
              count: Math.abs(qty),
            })}
            trailing={format.money(cents)}
          />
        ))}
        {held.length > 1 && (
          <KeyValue
            label={t('returns.depositValue')}
            value={format.money(sumOf(held, type => type.cents))}
          />
        )}
        {capsRow}
      </RowGroup>
    </>
  );
}
