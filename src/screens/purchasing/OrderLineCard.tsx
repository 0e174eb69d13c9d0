import {dueOf, type PurchaseOrderLine} from '@draybook/domain';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Badge, Card, Column, ListRow, Row, Text} from '../../components';
import {useName} from '../../hooks/workspace';
import {useFormat} from '../../i18n/FormatContext';
import {useOrderTerms} from './useOrderTerms';

type Props = {line: PurchaseOrderLine; isAwaited: boolean};

export function OrderLineCard({line, isAwaited}: Props): ReactElement {
  const {t} = useTranslation();
  const format = useFormat();
  const termsOf = useOrderTerms();
  const figures = [
    {label: t('purchasing.ordered'), qty: line.qtyOrdered},
    {label: t('purchasing.received'), qty: line.qtyReceived},
    {label: t('purchasing.refused'), qty: line.qtyRefused},
    {label: t('purchasing.returned'), qty: line.qtyReturned},
  ];
  const hasHistory = line.qtyReceived + line.qtyRefused + line.qtyReturned > 0;

  function badge(): ReactElement {
    const count = dueOf(line);
    if (line.qtyOrdered === 0) return <Badge tone="quiet" label={t('purchasing.lineNotOrdered')} />;
    if (count === 0) return <Badge tone="good" label={t('counting.complete')} />;
    if (isAwaited) return <Badge tone="accent" label={t('purchasing.dueCount', {count})} />;
    return <Badge tone="warning" label={t('counting.short', {count})} />;
  }

  return (
    <Card>
      <ListRow
        title={useName('products', line.productId)}
        detail={termsOf(line)}
        trailing={badge()}
      />
      {hasHistory && (
        <Row justify="space-between" gap={4} wrap>
          {figures.map(({label, qty}) => (
            <Column key={label} gap={0}>
              <Text variant="strong" tone={qty > 0 ? 'text' : 'quiet'}>
                {format.number(qty)}
              </Text>
              <Text variant="detail">{label}</Text>
            </Column>
          ))}
        </Row>
      )}
    </Card>
  );
}
