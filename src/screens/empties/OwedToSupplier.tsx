import {sumOf} from '@draybook/domain';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {KeyValue, ListRow, RowGroup, SectionTitle, Text} from '../../components';
import {useGo} from '../../hooks/useGo';
import {useHistory} from '../../hooks/useHistory';
import {useByName, useMay} from '../../hooks/workspace';
import {useFormat} from '../../i18n/FormatContext';
import {EmptiesCountRow} from './EmptiesCountRow';
import {useBalance} from './useTypes';

export function OwedToSupplier({supplierId}: {supplierId: string}): ReactElement | null {
  const {t} = useTranslation();
  const go = useGo();
  const format = useFormat();
  const balance = useBalance(supplierId);
  const owed = useByName('packagingTypes').flatMap(({id, name, depositCents}) => {
    const qty = balance[id];
    return qty ? [{id, name, qty, cents: qty * depositCents}] : [];
  });
  const caps = -sumOf(useByName('capTypes'), ({id}) => balance[id] ?? 0);
  const [statement] = useHistory('emptiesCounts', {where: {supplierId}}).rows;
  const enter = {
    label: t('empties.enterStatement'),
    onPress: (): void => go.to('SupplierStatementForm', {initial: {supplierId}}),
  };
  const mayEnter = useMay('supplierStatement');
  if (owed.length === 0 && caps <= 0 && !statement && !mayEnter) return null;

  return (
    <>
      <SectionTitle title={t('empties.owed')} action={mayEnter ? enter : undefined} />
      <RowGroup>
        {owed.map(({id, name, qty, cents}) => (
          <ListRow
            key={id}
            icon="package-variant"
            tone={qty < 0 ? 'good' : 'accent'}
            title={name}
            detail={t(qty < 0 ? 'empties.inOurFavour' : 'customers.pieces', {count: Math.abs(qty)})}
            trailing={format.money(cents)}
          />
        ))}
        {owed.length === 0 && <Text tone="quiet">{t('empties.noneOwed')}</Text>}
        {owed.length > 1 && (
          <KeyValue
            label={t('returns.depositValue')}
            value={format.money(sumOf(owed, type => type.cents))}
          />
        )}
        {caps > 0 && <KeyValue label={t('empties.capsHandedBack')} value={format.number(caps)} />}
        {statement && <EmptiesCountRow count={statement} title={t('empties.lastStatement')} />}
      </RowGroup>
    </>
  );
}
