import {byProduct, forSaleOf, pricesFor, worthOf, type Product} from '@draybook/domain';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Button, ConfirmSheet, Footer, Page} from '../../../components';
import {useGo} from '../../../hooks/useGo';
import {useRow, useTable} from '../../../hooks/workspace';
import {useFormat} from '../../../i18n/FormatContext';
import type {LineLook} from '../../shared/LineCard';
import {LineEditor} from '../../shared/LineEditor';
import {ScreenHeader} from '../../shared/ScreenHeader';
import {usePriceWords} from '../../shared/usePriceWords';
import {useProductWords} from '../../shared/useProductWords';
import {Checkout} from './Checkout';
import type {DraftLine} from './orderDraft';
import {useOffered} from './useOffered';
import {useSale, type SaleStart} from './useSale';

export function OrderEditor({title, start}: {title: string; start: SaleStart}): ReactElement {
  const {t} = useTranslation();
  const {money} = useFormat();
  const go = useGo();
  const sale = useSale(start);
  const {draft, from} = sale;
  const isVan = from.type === 'van';
  const customer = useRow('customers', draft.customerId);
  const words = usePriceWords();
  const {cases} = useProductWords();
  const stock = useTable('stock');
  const offered = useOffered(draft.customerId, from);
  const priced = byProduct(sale.order.lines);
  const [isDiscarding, setDiscarding] = useState(false);
  const hasLines = draft.lines.length > 0;

  function capOf(product: Product): {qty: number; text: string} {
    const count = forSaleOf(stock, from.id, product.id);
    return {qty: count, text: t(isVan ? 'orders.onVan' : 'stock.inStock', {count})};
  }

  function notOfferedText({name, archived}: Product): string {
    return t(archived ? 'problems.productArchived' : 'orders.notOnVan', {name});
  }

  function offerOf(product: Product): string {
    const prices = pricesFor(product, customer?.priceListId ?? null);
    const goods = cases(capOf(product).qty, product);
    return `${words.prices(prices)}\n${t(`orders.offered.${from.type}`, {goods})}`;
  }

  function lookOf({productId}: DraftLine, product: Product): LineLook {
    const line = priced.get(productId);
    return {
      detail: line ? words.prices(line) : '',
      total: line && money(worthOf(line)),
      caseSize: line?.caseSize,
      cap: product.archived ? {qty: 0, text: notOfferedText(product)} : capOf(product),
    };
  }

  function obstacle(): string | null {
    if (sale.hasBadLines) return t('orders.fixLines');
    return hasLines && sale.overCents > 0 ? t('orders.overLimit') : null;
  }

  async function submit(): Promise<void> {
    if (await sale.submit()) go.instead(isVan ? 'Delivery' : 'Order', {id: draft.id});
  }

  function discard(): void {
    setDiscarding(false);
    sale.discard();
    go.back();
  }

  const discardAction = {
    icon: 'trash-can-outline',
    label: t('orders.discardDraft'),
    onPress: (): void => setDiscarding(true),
  } as const;

  return (
    <Page
      scroll={false}
      header={
        <ScreenHeader
          title={title}
          subtitle={`${customer?.name} · ${from.name}`}
          actions={hasLines && !start.refused ? [discardAction] : []}
        />
      }
      footer={
        <Footer
          summary={{
            label: t(sale.payment ? 'orders.collectNow' : 'orders.total'),
            figure: money(sale.payment?.amountCents ?? sale.totalCents),
          }}
          reason={obstacle()}>
          <Button
            label={t(isVan ? 'orders.sell' : 'orders.submit')}
            disabled={!hasLines || obstacle() !== null}
            onPress={submit}
          />
        </Footer>
      }>
      <LineEditor
        value={draft.lines}
        onChange={lines => sale.change({lines})}
        qtyKey="qty"
        newLine={({id}, qty): DraftLine => ({productId: id, qty})}
        products={offered}
        productDetailOf={offerOf}
        notOfferedText={notOfferedText}
        lookOf={lookOf}
        below={<Checkout sale={sale} />}
      />
      {isDiscarding && (
        <ConfirmSheet
          danger
          title={t('orders.discardDraft')}
          text={t('orders.discardDraftText')}
          confirmLabel={t('kit.discard')}
          cancelLabel={t('kit.keepEditing')}
          onConfirm={discard}
          onClose={() => setDiscarding(false)}
        />
      )}
    </Page>
  );
}
