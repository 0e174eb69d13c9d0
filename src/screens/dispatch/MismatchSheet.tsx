import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Button, ButtonRow, RowGroup, Sheet, Text} from '../../components';
import {useTable} from '../../hooks/workspace';
import {ComparedRow} from '../shared/counting/ComparedRow';

export type Mismatch = {productId: string; qty: number; qtyExpected: number};

type Props = {lines: Mismatch[]; onCancelOrder(): void; onClose(): void};

/** An order leaves only as it was ordered, since the store signs for all of it. */
export function MismatchSheet({lines, onCancelOrder, onClose}: Props): ReactElement {
  const {t} = useTranslation();
  const products = useTable('products');
  const fault = lines.some(line => line.qty < line.qtyExpected) ? 'short' : 'over';
  return (
    <Sheet
      title={t(`deliveries.picking.${fault}`)}
      onClose={onClose}
      footer={
        <ButtonRow>
          {fault === 'short' && (
            <Button variant="soft" label={t('deliveries.cancelOrder')} onPress={onCancelOrder} />
          )}
          <Button label={t('deliveries.picking.goOn')} onPress={onClose} />
        </ButtonRow>
      }>
      <Text tone="quiet">{t(`deliveries.picking.${fault}Text`)}</Text>
      <RowGroup>
        {lines.map(({productId, ...line}) => (
          <ComparedRow key={productId} name={products[productId]?.name ?? ''} {...line} />
        ))}
      </RowGroup>
    </Sheet>
  );
}
