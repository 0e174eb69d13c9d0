import type {ImportedProduct} from '@draybook/domain';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Badge, Card, Column, ListRow, Row, Text} from '../../../components';
import {useFormat} from '../../../i18n/FormatContext';
import {space} from '../../../theme';
import {fieldLabels} from './fieldLabels';

export function ImportedProductCard({product}: {product: ImportedProduct}): ReactElement {
  const {t} = useTranslation();
  const format = useFormat();
  const {name, barcode, category, priceCents, oldPriceCents = priceCents} = product;
  const otherChanges = product.changed?.filter(field => field !== 'price') ?? [];
  return (
    <Card>
      <ListRow
        title={name}
        detail={[barcode, category].filter(Boolean).join(' · ')}
        trailing={
          <Column gap={0}>
            <Text variant="strong" tone="accent" align="right">
              {format.money(priceCents)}
            </Text>
            {oldPriceCents !== priceCents && (
              <Text variant="detail" align="right">
                {t('imports.was', {price: format.money(oldPriceCents)})}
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
