import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Button, ButtonRow, RowGroup, Sheet, Text, type Action} from '../../components';
import {useTable} from '../../hooks/workspace';
import {ComparedRow} from '../shared/counting/ComparedRow';

export type Mismatch = {productId: string; qty: number; qtyExpected: number};

type Props = {
  lines: Mismatch[];
  /** Null while nothing is picked. */
  onSendShort: (() => void) | null;
  /** What is offered in its place. */
  giveUp: Action;
  onClose(): void;
};

/** An order may leave short, but not with more than was ordered. */
export function MismatchSheet({lines, onSendShort, giveUp, onClose}: Props): ReactElement {
  const {t} = useTranslation();
  const products = useTable('products');
  const fault = lines.some(line => line.qty > line.qtyExpected) ? 'over' : 'short';
  return (
    <Sheet
      title={t(`deliveries.picking.${fault}`)}
      onClose={onClose}
      footer={
        <ButtonRow>
          <Button
            variant={fault === 'short' ? 'soft' : 'primary'}
            label={t('deliveries.picking.goOn')}
            onPress={onClose}
          />
          {fault === 'short' && (
            <Button
              label={onSendShort ? t('deliveries.picking.sendShort') : giveUp.label}
              onPress={onSendShort ?? giveUp.onPress}
            />
          )}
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
