import type {ImportPreview} from '@draybook/domain';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Card, KeyValue} from '../../components';
import {useFormat} from '../../i18n/FormatContext';

const tables = ['suppliers', 'packagingTypes', 'routes', 'priceLists'] as const;

/** What the import brings beside its rows, to check against the old books. */
export function Totals({
  preview: {alsoAdded, openingCents},
}: {
  preview: ImportPreview;
}): ReactElement | null {
  const {t} = useTranslation();
  const format = useFormat();
  const added = tables.filter(table => alsoAdded[table].length > 0);
  if (added.length === 0 && openingCents === 0) return null;
  return (
    <Card>
      {openingCents !== 0 && (
        <KeyValue label={t('imports.openingTotal')} value={format.money(openingCents)} />
      )}
      {added.map(table => (
        <KeyValue
          key={table}
          label={t(`imports.alsoAdded.${table}`)}
          value={format.number(alsoAdded[table].length)}
        />
      ))}
    </Card>
  );
}
