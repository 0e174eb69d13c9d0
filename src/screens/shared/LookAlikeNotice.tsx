import {lookAlikeFinder} from '@draybook/domain';
import {useMemo, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Notice} from '../../components';
import {useByName} from '../../hooks/workspace';

type Props = {
  table: 'customers' | 'suppliers' | 'warehouses';
  id: string;
  name: string | undefined;
  phone?: string;
};

/** Warns that a new record may be one that the company already has. It holds nothing back. */
export function LookAlikeNotice({table, id, name = '', phone}: Props): ReactElement | null {
  const {t} = useTranslation();
  const rows = useByName(table);
  const find = useMemo(() => lookAlikeFinder(rows, id), [rows, id]);
  const other: {name: string; phone?: string; address?: string; archived?: boolean} | undefined =
    find({name, phone});
  if (!other) return null;
  const facts = [other.archived && t('catalogue.archived'), other.phone, other.address];
  return (
    <Notice
      tone="warning"
      icon="content-duplicate"
      title={t('customers.lookAlike', {name: other.name})}
      detail={facts.filter(Boolean).join(' · ')}
    />
  );
}
