import {useMemo, useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Chips, RowGroup, Toggle, type FieldBinding, type MenuAction} from '../../components';
import {useSend} from '../../hooks/useSend';

type Archivable = {id: string; archived: boolean};

/** Splits a list into what is in use and what is archived. The chips come with the first archived row. */
export function useArchiveFilter<Row extends Archivable>(
  rows: Row[],
): {shown: Row[]; chips: ReactElement | false} {
  const {t} = useTranslation();
  const [filter, setFilter] = useState<'inUse' | 'archived'>('inUse');
  const hasArchived = rows.some(row => row.archived);
  const showsArchived = hasArchived && filter === 'archived';
  const options = (['inUse', 'archived'] as const).map(value => ({
    value,
    label: t(`catalogue.archiving.${value}`),
  }));
  return {
    shown: useMemo(() => rows.filter(row => row.archived === showsArchived), [rows, showsArchived]),
    chips: hasArchived && <Chips options={options} value={filter} onChange={setFilter} />,
  };
}

/** For the menu of a record's own page. */
export function useArchiveAction(
  entity: 'customer' | 'supplier',
  {id, archived}: Archivable,
): MenuAction {
  const {t} = useTranslation();
  const send = useSend();
  return {
    icon: archived ? 'archive-arrow-up' : 'archive',
    label: t(archived ? 'catalogue.restore' : 'catalogue.archive'),
    detail: t(`catalogue.archiving.${archived ? 'restoreText' : entity}`),
    onPress: () => send(entity, {id, archived: !archived}),
  };
}

/** For a record that has only its form. */
export function ArchivedField(field: FieldBinding<boolean | undefined>): ReactElement {
  const {t} = useTranslation();
  return (
    <RowGroup>
      <Toggle
        icon="archive"
        label={t('catalogue.archive')}
        hint={t('catalogue.archiving.hint')}
        {...field}
      />
    </RowGroup>
  );
}
