import {
  creditReturn,
  groupBy,
  sumOf,
  uncreditedOf,
  type CreditedLine,
  type Product,
  type ReturnLine,
  type SalesReturnPayload,
} from '@draybook/domain';
import {useMemo, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Badge, Notice, Row, useField, type FooterSummary} from '../../../components';
import {useCommandForm} from '../../../hooks/useCommandForm';
import {useFixedWarehouses} from '../../../hooks/useFixedWarehouses';
import {useGo} from '../../../hooks/useGo';
import {useRecord} from '../../../hooks/useRecord';
import {useByName, useMyVan, useRole, useTable} from '../../../hooks/workspace';
import {useFormat} from '../../../i18n/FormatContext';
import {CustomerChoice} from '../../shared/CustomerChoice';
import {FormPage} from '../../shared/FormPage';
import type {LineLook} from '../../shared/LineCard';
import {LineEditor} from '../../shared/LineEditor';
import {usePriceWords} from '../../shared/usePriceWords';
import {useProductWords} from '../../shared/useProductWords';
import {ReturnPlaceChoice} from './ReturnPlaceChoice';
import {ReturnReasons} from './ReturnReasons';
import {UnknownCreditNotice} from './UnknownCreditNotice';

export function SalesReturnForm({initial}: {initial?: Partial<SalesReturnPayload>}): ReactElement {
  const {t} = useTranslation();
  const go = useGo();
  const format = useFormat();
  const words = useProductWords();
  const priceWords = usePriceWords();
  const catalogue = useTable('products');
  const van = useMyVan();
  const [usual] = useFixedWarehouses();
  const warehouseId = useRole() === 'driver' ? van?.id : (initial?.warehouseId ?? usual?.id);

  const form = useCommandForm('salesReturn', {lines: [], ...initial, warehouseId}, ({id}) =>
    go.instead('SalesReturn', {id}),
  );
  const {isSubmitted} = form.formState;
  const customer = useField(form.control, 'customerId');
  const lines = useField(form.control, 'lines');

  const purchases = useRecord('customerPurchases', customer.value);
  const bought = purchases.row?.products;
  const credit = bought && creditReturn(lines.value, bought);
  const credited = groupBy(credit?.lines ?? [], line => line.productId);
  const perProduct = groupBy(lines.value, line => line.productId);
  const uncredited = (credit?.lines ?? []).map(line => ({...line, qty: uncreditedOf(line)}));
  const noCredit =
    uncredited.some(line => line.qty > 0) &&
    t('returns.getNoCredit', {goods: words.total(uncredited, catalogue)});

  const products = useByName('products');
  const boughtFirst = useMemo(() => {
    const wasBought = ({id}: Product): boolean => !!bought?.[id]?.qty;
    return [...products.filter(wasBought), ...products.filter(each => !wasBought(each))];
  }, [products, bought]);

  function boughtText(product: Product): string {
    if (!bought) return words.packing(product);
    const count = bought[product.id]?.qty;
    return count ? t('returns.creditFor', {count}) : t('returns.nothingToCredit');
  }

  /** The editor has a card for each product's first line, and the card holds the others. */
  function setFirstLines(firsts: ReturnLine[]): void {
    lines.onChange(
      firsts.flatMap(first => [first, ...(perProduct.get(first.productId)?.slice(1) ?? [])]),
    );
  }

  function replace(line: ReturnLine, by?: ReturnLine): void {
    lines.onChange(lines.value.flatMap(each => (each === line ? (by ?? []) : each)));
  }

  function lookOf(first: ReturnLine, product: Product): LineLook {
    const own = perProduct.get(product.id) ?? [first];
    const sales: CreditedLine[] = credited.get(product.id) ?? [];
    const count = sumOf(sales, uncreditedOf);
    const credits = sales.flatMap(sale => sale.credits);
    const lacksQty = isSubmitted && own.some(line => line.qty === 0);
    return {
      detail: priceWords.sum(credits, product) || boughtText(product),
      error: lacksQty ? t('returns.howMany') : undefined,
      children: (
        <>
          {count > 0 && (
            <Row wrap>
              <Badge tone="warning" label={t('returns.noCredit', {count})} />
            </Row>
          )}
          <ReturnReasons
            product={product}
            lines={own}
            onReplace={replace}
            onAdd={line => lines.onChange([...lines.value, line])}
          />
        </>
      ),
    };
  }

  function summary(): FooterSummary {
    if (!credit) {
      return {title: words.total(lines.value, catalogue), detail: t('returns.creditToFollow')};
    }
    const amount = format.money(credit.creditCents);
    return noCredit
      ? {title: t('returns.creditOf', {amount}), detail: noCredit}
      : {label: t('returns.credit'), figure: amount};
  }

  return (
    <FormPage
      scroll={false}
      title={t('returns.newReturn')}
      form={form}
      saveLabel={t('returns.postReturn')}
      summary={summary()}>
      <LineEditor
        startsEmpty
        value={[...perProduct.values()].map(([first]) => first)}
        onChange={setFirstLines}
        error={lines.error}
        qtyKey="qty"
        newLine={({id}, qty) => ({productId: id, qty, reason: lines.value[0]?.reason ?? 'unsold'})}
        products={boughtFirst}
        productDetailOf={boughtText}
        notOfferedText={boughtText}
        lookOf={lookOf}
        above={
          <>
            <CustomerChoice {...customer} />
            <ReturnPlaceChoice {...useField(form.control, 'warehouseId')} />
            {!bought && purchases.problem && <UnknownCreditNotice />}
          </>
        }
        below={
          noCredit && (
            <Notice tone="warning" title={noCredit} detail={t('returns.getNoCreditText')} />
          )
        }
      />
    </FormPage>
  );
}
