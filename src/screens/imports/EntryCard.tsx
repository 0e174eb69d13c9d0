import type {ImportedCustomer, ImportedProduct, ImportedStock} from '@draybook/domain';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Badge, Card, Column, ListRow, Row, Text} from '../../components';
import {useTable} from '../../hooks/workspace';
import {useFormat} from '../../i18n/FormatContext';
import {space} from '../../theme';
import {fieldLabels} from './fieldLabels';

export type Entry = ImportedProduct | ImportedCustomer | ImportedStock;

/** `was` is the figure that it replaces. */
type Summary = {facts: (string | undefined)[]; figure: string; was?: string};

function useSummary(entry: Entry): Summary {
  const {money, number} = useFormat();
  const warehouses = useTable('warehouses');
  if ('priceCents' in entry) {
    const {barcode, itemNumber, category, priceCents, oldPriceCents = priceCents} = entry;
    return {
      facts: [barcode || itemNumber, category],
      figure: money(priceCents),
      was: money(oldPriceCents),
    };
  }
  if ('oldQty' in entry) {
    const {warehouseId, qty, oldQty} = entry;
    return {
      facts: [warehouses[warehouseId]?.name],
      figure: number(qty),
      was: number(oldQty || qty),
    };
  }
  const {customerNumber, phone, address, openingCents} = entry;
  return {
    facts: [customerNumber, address || phone],
    figure: openingCents ? money(openingCents) : '',
  };
}

/** One row as it will be imported. */
export function EntryCard({entry}: {entry: Entry}): ReactElement {
  const {t} = useTranslation();
  const {facts, figure, was = figure} = useSummary(entry);
  const otherChanges = entry.changed?.filter(field => field !== 'price') ?? [];
  return (
    <Card>
      <ListRow
        title={entry.name}
        detail={facts.filter(Boolean).join(' · ')}
        trailing={
          <Column gap={0}>
            <Text variant="strong" tone="accent" align="right">
              {figure}
            </Text>
            {was !== figure && (
              <Text variant="detail" align="right">
                {t('imports.was', {figure: was})}
              </Text>
            )}
          </Column>
        }
      />
      {otherChanges.length > 0 && (
        <Row gap={space.sm} wrap>
          {otherChanges.map(field => (
            <Badge key={field} label={t(fieldLabels[field])} />
          ))}
        </Row>
      )}
    </Card>
  );
}
