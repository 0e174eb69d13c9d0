import {byProduct, filledOf, hasHistory, stockOf, sumOf} from '@draybook/domain';
import {useMemo, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {DateField, MoneyField, Row, TextField, useField} from '../../components';
import {useRecordForm} from '../../hooks/useRecordForm';
import {useSavedAndBack} from '../../hooks/useSavedAndBack';
import {useByName, useRow, useTable, useToday} from '../../hooks/workspace';
import {useFormat} from '../../i18n/FormatContext';
import type {RecordFormParams} from '../../params/recordForm';
import {FormPage} from '../shared/FormPage';
import {FixedWarehouseChoice} from '../shared/goods/FixedWarehouseChoice';
import {LineEditor} from '../shared/LineEditor';
import {useProductWords} from '../shared/useProductWords';
import {SupplierChoice} from './SupplierChoice';
import {useUsualParties} from './useUsualParties';

export function PurchaseOrderForm(params: RecordFormParams<'purchaseOrder'>): ReactElement {
  const {t} = useTranslation();
  const format = useFormat();
  const words = useProductWords();
  const stock = useTable('stock');
  const products = useByName('products');
  const orderable = useMemo(() => products.filter(product => !product.archived), [products]);
  const order = useRow('purchaseOrders', (params.refused ?? params.initial)?.id);
  const before = byProduct(order?.lines ?? []);
  const hasArrivals = order?.lines.some(hasHistory);

  const blank = {...useUsualParties(), expectedOn: useToday(), lines: []};
  const form = useRecordForm('purchaseOrder', params, blank, useSavedAndBack());
  const lines = useField(form.control, 'lines');
  const warehouse = useField(form.control, 'warehouseId');
  const totalCents = sumOf(lines.value, line => line.qtyOrdered * (line.costCents ?? 0));

  return (
    <FormPage
      scroll={false}
      title={t(order ? 'purchasing.editOrder' : 'purchasing.newPurchaseOrder')}
      subtitle={order?.number ?? undefined}
      form={form}
      saveLabel={t('purchasing.saveOrder')}
      summary={{
        label: t('counting.lines', {count: lines.value.length}),
        figure: format.money(totalCents),
      }}>
      <LineEditor
        {...lines}
        qtyKey="qtyOrdered"
        newLine={({id, costCents}, qtyOrdered) => ({productId: id, qtyOrdered, costCents})}
        products={orderable}
        productDetailOf={product =>
          t('stock.inStock', {count: stockOf(stock, warehouse.value, product.id)})
        }
        notOfferedText={({name}) => t('problems.productArchived', {name})}
        lookOf={(line, product, change) => {
          const known = before.get(product.id);
          const arrived = known ? filledOf(known) : 0;
          return {
            detail: words.cases(line.qtyOrdered, product),
            error:
              line.qtyOrdered < arrived
                ? t('purchasing.alreadyArrived', {count: arrived})
                : undefined,
            children: (
              <MoneyField
                label={t('purchasing.costEach')}
                value={line.costCents}
                onChange={costCents => change({costCents})}
              />
            ),
          };
        }}
        above={
          <>
            <SupplierChoice disabled={hasArrivals} {...useField(form.control, 'supplierId')} />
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
          </>
        }
        below={
          <TextField label={t('purchasing.noteForSupplier')} {...useField(form.control, 'note')} />
        }
      />
    </FormPage>
  );
}
