import {getsAnything, qtyByProduct, shareOut, type Order, type Share} from '@draybook/domain';
import {Fragment, useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Button, ListRow, RowGroup, SectionTitle, Sheet, Stepper, Text} from '../../components';
import {useName, useTable} from '../../hooks/workspace';
import type {Mismatch} from './MismatchSheet';

type RowProps = {share: Share; productId: string; onChange(qty: number): void};

function ShareRow({share: {order, picked}, productId, onChange}: RowProps): ReactElement {
  const {t} = useTranslation();
  const store = useName('customers', order.customerId);
  const ordered = qtyByProduct(order.lines).get(productId) ?? 0;
  return (
    <ListRow
      title={store}
      detail={[order.number, t('deliveries.picking.ordered', {count: ordered})]
        .filter(Boolean)
        .join(' · ')}
      trailing={
        <Stepper
          compact
          label={store}
          max={ordered}
          value={qtyByProduct(picked).get(productId) ?? 0}
          onChange={onChange}
        />
      }
    />
  );
}

type Props = {
  orders: Order[];
  /** Every line of the pick list. */
  picked: Mismatch[];
  onShared(shares: Share[]): void;
  onClose(): void;
};

/** Shows which stores go short, and lets the keeper share the goods out another way. */
export function ShareOutSheet({orders, picked, onShared, onClose}: Props): ReactElement {
  const {t} = useTranslation();
  const products = useTable('products');
  const [shares, setShares] = useState(() => shareOut(orders, picked));
  const short = picked.filter(line => line.qty < line.qtyExpected);
  const given = qtyByProduct(shares.flatMap(share => share.picked));
  const uneven = short.find(({productId, qty}) => given.get(productId) !== qty);
  const leaving = shares.filter(getsAnything);

  function give({order}: Share, productId: string, qty: number): void {
    const withQty = (share: Share): Share => ({
      order,
      picked: share.picked.map(line => (line.productId === productId ? {productId, qty} : line)),
    });
    setShares(before => before.map(share => (share.order === order ? withQty(share) : share)));
  }

  return (
    <Sheet
      title={t('deliveries.together.whoGoesShort')}
      onClose={onClose}
      footer={
        <>
          {uneven && (
            <Text variant="detailStrong" tone="bad" align="center">
              {t('deliveries.together.uneven', {
                product: products[uneven.productId]?.name,
                given: given.get(uneven.productId),
                qty: uneven.qty,
              })}
            </Text>
          )}
          {!uneven && leaving.length < shares.length && (
            <Text variant="detail" align="center">
              {t('deliveries.together.stay', {count: shares.length - leaving.length})}
            </Text>
          )}
          <Button
            label={t('deliveries.picking.sendShort')}
            disabled={!!uneven}
            onPress={() => onShared(leaving)}
          />
        </>
      }>
      <Text tone="quiet">{t('deliveries.together.shareText')}</Text>
      {short.map(({productId, qty, qtyExpected}) => (
        <Fragment key={productId}>
          <SectionTitle
            title={`${products[productId]?.name} · ${t('counting.short', {count: qtyExpected - qty})}`}
          />
          <RowGroup>
            {shares
              .filter(share => share.picked.some(line => line.productId === productId))
              .reverse()
              .map(share => (
                <ShareRow
                  key={share.order.id}
                  share={share}
                  productId={productId}
                  onChange={value => give(share, productId, value)}
                />
              ))}
          </RowGroup>
        </Fragment>
      ))}
    </Sheet>
  );
}
