import {
  byProduct,
  forSaleOf,
  isDamage,
  isEnded,
  levelOf,
  purchaseReturnPayload,
  returnableOf,
  returnSettlements,
  type PurchaseReturnPayload,
  type Receipt,
  type ReturnLine,
  type ReturnReason,
} from '@draybook/domain';
import {useMemo, useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Segmented, showProblem, useField} from '../../components';
import {useSavingForm} from '../../hooks/useCommandForm';
import {useGo} from '../../hooks/useGo';
import {useHeldProducts} from '../../hooks/useHeldProducts';
import {useRecord} from '../../hooks/useRecord';
import {useSend} from '../../hooks/useSend';
import {useByName, useTable} from '../../hooks/workspace';
import {FormPage} from '../shared/FormPage';
import {FixedWarehouseChoice} from '../shared/goods/FixedWarehouseChoice';
import {useGoodsSummary} from '../shared/goods/useGoodsSummary';
import type {LineLook} from '../shared/LineCard';
import {LineEditor} from '../shared/LineEditor';
import {ReturnReasonSelect} from '../shared/ReturnReasonSelect';
import {useProductWords} from '../shared/useProductWords';
import {ReceiptChoice} from './ReceiptChoice';
import {SupplierChoice} from './SupplierChoice';
import {useUsualParties} from './useUsualParties';

export function PurchaseReturnForm({
  initial,
}: {
  initial?: Partial<PurchaseReturnPayload>;
}): ReactElement {
  const {t} = useTranslation();
  const go = useGo();
  const send = useSend();
  const words = useProductWords();
  const stock = useTable('stock');
  const products = useByName('products');
  // Undefined until the user has named the receipt, or said that it isn't listed.
  const [receiptId, setReceiptId] = useState(initial?.receiptId);
  const receipt = useRecord('receipts', receiptId).row;
  const order = useRecord('purchaseOrders', receipt?.purchaseOrderId).row;
  const brought = useMemo(() => receipt && byProduct(receipt.lines), [receipt]);
  const onReceipt = useMemo(
    () => brought && products.filter(({id}) => brought.get(id)?.qty),
    [products, brought],
  );

  /** Broken goods are taken from the damaged ones first. */
  function damagedFor(line: Omit<ReturnLine, 'qty'>, warehouseId: string): number {
    return isDamage(line) ? levelOf(stock, warehouseId, line.productId).damaged : 0;
  }

  const form = useSavingForm<PurchaseReturnPayload>({
    schema: purchaseReturnPayload,
    initial: {...useUsualParties(), receiptId: null, settlement: 'credit', lines: [], ...initial},
    async send(typed, onProblem) {
      if (typed.settlement === 'replace' && receiptId === undefined) {
        showProblem(t('purchasing.chooseReceipt'));
        return false;
      }
      const sorted = typed.lines.map(line => ({
        ...line,
        qtyDamaged: Math.min(line.qty, damagedFor(line, typed.warehouseId)),
      }));
      return send(
        'purchaseReturn',
        {...typed, receiptId: receiptId ?? null, lines: sorted, handedOver: true},
        {onProblem},
      );
    },
    onSaved: ({id}) => go.instead('PurchaseReturn', {id}),
  });
  const lines = useField(form.control, 'lines');
  const warehouse = useField(form.control, 'warehouseId');
  const settlement = useField(form.control, 'settlement');
  const supplier = useField(form.control, 'supplierId');
  const isReplaced = settlement.value === 'replace';
  const lacksReceipt = isReplaced && receiptId === undefined;
  const outcome = t(order ? 'purchasing.dueAgain' : 'purchasing.nothingDueAgain');
  const held = useHeldProducts(stock[warehouse.value]);

  function chooseReceipt(chosen: Receipt | null): void {
    setReceiptId(chosen?.id ?? null);
    if (chosen) supplier.onChange(chosen.supplierId);
  }

  function capOf(productId: string, reason: ReturnReason = 'broken'): NonNullable<LineLook['cap']> {
    const inStock =
      forSaleOf(stock, warehouse.value, productId) +
      damagedFor({productId, reason}, warehouse.value);
    const line = brought?.get(productId);
    if (!line || inStock < returnableOf(line))
      return {qty: inStock, text: t('stock.inStock', {count: inStock})};
    return {
      qty: returnableOf(line),
      text: t('purchasing.leftOfReceipt', {count: returnableOf(line)}),
    };
  }

  return (
    <FormPage
      scroll={false}
      title={t('purchasing.return')}
      subtitle={receipt?.number ?? undefined}
      form={form}
      saveLabel={t('purchasing.postReturn')}
      summary={useGoodsSummary(lines.value)}>
      <LineEditor
        {...lines}
        qtyKey="qty"
        newLine={({id}, qty) => ({productId: id, qty, reason: lines.value[0]?.reason ?? 'broken'})}
        products={onReceipt ?? held}
        productDetailOf={({id}) => capOf(id).text}
        notOfferedText={({name}) =>
          t(receipt ? 'purchasing.notOnReceipt' : 'stock.noneHere', {name})
        }
        lookOf={(line, product, change) => ({
          detail: words.cases(line.qty, product),
          cap: capOf(product.id, line.reason),
          children: (
            <ReturnReasonSelect value={line.reason} onChange={reason => change({reason})} />
          ),
        })}
        above={
          <>
            <SupplierChoice disabled={!!receipt} {...supplier} />
            <FixedWarehouseChoice label={t('stock.warehouse')} {...warehouse} />
            <Segmented
              label={t('purchasing.settlement')}
              options={returnSettlements.map(value => ({
                value,
                label: t(`purchasing.settlements.${value}`),
              }))}
              hint={isReplaced && !lacksReceipt ? outcome : undefined}
              {...settlement}
              error={
                isReplaced && order && isEnded(order) ? t('purchasing.endedNoReplacement') : null
              }
            />
            {!initial?.receiptId && (isReplaced || receipt) && (
              <ReceiptChoice
                supplierId={supplier.value}
                value={receiptId}
                error={lacksReceipt && form.formState.isSubmitted ? 'required' : null}
                onChange={chooseReceipt}
              />
            )}
          </>
        }
      />
    </FormPage>
  );
}
