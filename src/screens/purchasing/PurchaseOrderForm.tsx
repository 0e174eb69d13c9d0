import {
  byProduct,
  costOf,
  costsOfProduct,
  filledOf,
  hasHistory,
  orderedCostOf,
  stockOf,
  type OrderedLine,
  type Product,
  type Suggestions,
} from '@draybook/domain';
import {useEffect, useMemo, useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {DateField, Row, TextField, useField} from '../../components';
import {useGo} from '../../hooks/useGo';
import {useRecordForm} from '../../hooks/useRecordForm';
import {useSavedAndBack} from '../../hooks/useSavedAndBack';
import {useByName, useRow, useTable, useToday} from '../../hooks/workspace';
import {useFormat} from '../../i18n/FormatContext';
import type {RecordFormParams} from '../../params/recordForm';
import {FormPage} from '../shared/FormPage';
import {FixedWarehouseChoice} from '../shared/goods/FixedWarehouseChoice';
import {LineEditor} from '../shared/LineEditor';
import {useProductWords} from '../shared/useProductWords';
import {AddLowButton} from './AddLowButton';
import {OrderLineFields, type LowFigures} from './OrderLineFields';
import {SupplierChoice} from './SupplierChoice';
import {useUsualParties} from './useUsualParties';

function newLine(product: Product, qtyOrdered: number): OrderedLine {
  return {productId: product.id, qtyOrdered, ...costsOfProduct(product)};
}

/** The products that can be ordered, with the supplier's own first. */
function useOrderable(supplierId: string | undefined): Product[] {
  const products = useByName('products');
  return useMemo(() => {
    const inUse = products.filter(product => !product.archived);
    return [
      ...inUse.filter(product => product.supplierId === supplierId),
      ...inUse.filter(product => product.supplierId !== supplierId),
    ];
  }, [products, supplierId]);
}

export function PurchaseOrderForm(params: RecordFormParams<'purchaseOrder'>): ReactElement {
  const {t} = useTranslation();
  const go = useGo();
  const format = useFormat();
  const savedAndBack = useSavedAndBack();
  const words = useProductWords();
  const stock = useTable('stock');
  const products = useTable('products');
  const order = useRow('purchaseOrders', (params.refused ?? params.initial)?.id);
  const before = byProduct(order?.lines ?? []);
  const hasArrivals = order?.lines.some(hasHistory);

  const blank = {...useUsualParties(), expectedOn: useToday(), lines: []};
  const form = useRecordForm('purchaseOrder', params, blank, ({id}) =>
    order ? savedAndBack() : go.instead('PurchaseOrder', {id, isJustSaved: true}),
  );
  const lines = useField(form.control, 'lines');
  const warehouse = useField(form.control, 'warehouseId');
  const supplier = useField(form.control, 'supplierId');
  const orderable = useOrderable(supplier.value);
  const [figures, setFigures] = useState(new Map<string, LowFigures>());

  useEffect(() => setFigures(new Map()), [supplier.value, warehouse.value]);

  function addSuggested({lines: suggested, coverDays}: Suggestions): number {
    const onForm = byProduct(lines.value);
    const added = suggested.flatMap(({productId, qty}) => {
      const product = products[productId];
      return product && !onForm.has(productId) ? newLine(product, qty) : [];
    });
    setFigures(byProduct(suggested.map(line => ({...line, coverDays}))));
    if (added.length > 0) lines.onChange([...added, ...lines.value]);
    return added.length;
  }

  return (
    <FormPage
      scroll={false}
      title={t(order ? 'purchasing.editOrder' : 'purchasing.newPurchaseOrder')}
      subtitle={order?.number ?? undefined}
      form={form}
      saveLabel={t('purchasing.saveOrder')}
      summary={{
        label: t('counting.lines', {count: lines.value.length}),
        figure: format.money(orderedCostOf(lines.value)),
      }}>
      <LineEditor
        {...lines}
        qtyKey="qtyOrdered"
        newLine={newLine}
        products={orderable}
        productDetailOf={product =>
          t('stock.inStock', {count: stockOf(stock, warehouse.value, product.id)})
        }
        notOfferedText={({name}) => t('problems.productArchived', {name})}
        lookOf={(line, product, change) => {
          const known = before.get(product.id);
          const arrived = known ? filledOf(known) : 0;
          return {
            detail: `${words.units(line.qtyOrdered, product.unit)} · ${format.money(costOf(line.qtyOrdered, line))}`,
            caseSize: line.caseSize,
            error:
              line.qtyOrdered < arrived
                ? t('purchasing.alreadyArrived', {count: arrived})
                : undefined,
            children: (
              <OrderLineFields
                line={line}
                product={product}
                figures={figures.get(product.id)}
                onChange={change}
              />
            ),
          };
        }}
        above={
          <>
            <SupplierChoice disabled={hasArrivals} {...supplier} />
            <Row even align="flex-start">
              <FixedWarehouseChoice
                label={t('stock.warehouse')}
                icon={undefined}
                disabled={hasArrivals}
                {...warehouse}
              />
              <DateField
                label={t('purchasing.expectedOn')}
                {...useField(form.control, 'expectedOn')}
              />
            </Row>
            <AddLowButton
              supplierId={supplier.value}
              warehouseId={warehouse.value}
              onSuggested={addSuggested}
            />
          </>
        }
        below={
          <TextField label={t('purchasing.noteForSupplier')} {...useField(form.control, 'note')} />
        }
      />
    </FormPage>
  );
}
