import {orderWithLess, sumOf, type Order, type OrderLine, type ReturnLine} from '@draybook/domain';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Button, Card, Column, KeyValue, ListRow, Sheet, Text} from '../../../components';
import {useTable} from '../../../hooks/workspace';
import {useFormat} from '../../../i18n/FormatContext';
import {CasesAndLoose} from '../../shared/CasesAndLoose';
import {ReturnReasonSelect} from '../../shared/ReturnReasonSelect';
import {useProductWords} from '../../shared/useProductWords';
import {useNotTaken} from './useNotTaken';

export function NotTakenSheet({order, onClose}: {order: Order; onClose(): void}): ReactElement {
  const {t} = useTranslation();
  const format = useFormat();
  const words = useProductWords();
  const products = useTable('products');
  const {draft, notTaken} = useNotTaken(order.id);
  const takesAny = sumOf(notTaken, line => line.qty) < sumOf(order.lines, line => line.qty);

  function change(line: ReturnLine): void {
    const others = notTaken.filter(each => each.productId !== line.productId);
    draft.update(() => ({lines: line.qty > 0 ? [...others, line] : others}));
  }

  function close(): void {
    if (!takesAny) draft.discard();
    onClose();
  }

  function renderLine({productId, qty, caseSize}: OrderLine): ReactElement | null {
    const product = products[productId];
    if (!product) return null;
    const {name} = product;
    const none: ReturnLine = {productId, qty: 0, reason: 'unsold'};
    const left = notTaken.find(line => line.productId === productId) ?? none;
    return (
      <Card key={productId}>
        <ListRow
          title={name}
          detail={t('deliveries.less.brought', {goods: words.cases(qty, product, caseSize)})}
        />
        <CasesAndLoose
          product={product}
          caseSize={caseSize}
          subject={name}
          value={qty - left.qty}
          max={qty}
          onChange={taken => change({...left, qty: qty - taken})}
        />
        {left.qty > 0 && (
          <ReturnReasonSelect
            unsoldLabel={t('deliveries.less.notWanted')}
            value={left.reason}
            onChange={reason => change({...left, reason})}
          />
        )}
      </Card>
    );
  }

  return (
    <Sheet
      title={t('deliveries.less.title')}
      onClose={close}
      footer={
        <Column>
          {takesAny ? (
            <KeyValue
              label={t('orders.total')}
              value={format.money(orderWithLess(order, notTaken).totalCents)}
            />
          ) : (
            <Text role="alert" variant="detail" tone="bad">
              {t('deliveries.less.nothing')}
            </Text>
          )}
          <Button label={t('kit.done')} disabled={!takesAny} onPress={close} />
        </Column>
      }>
      {order.lines.map(renderLine)}
    </Sheet>
  );
}
