import type {FillRate, PurchaseOrder, PurchaseReturn, Receipt, Supplier} from '@draybook/domain';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Card, Chips, Figures, IconButton, ListRow, RowGroup} from '../../components';
import {selectAwaitedOrders} from '../../features/purchasing';
import {useCall} from '../../hooks/useCall';
import {useGo} from '../../hooks/useGo';
import {useHistory} from '../../hooks/useHistory';
import {useUses} from '../../hooks/useUses';
import {useAppSelector, useToday} from '../../hooks/workspace';
import {useFormat} from '../../i18n/FormatContext';
import {onlineApi, readsFrom} from '../../services/onlineApi';
import {OwedToSupplier} from '../empties/OwedToSupplier';
import {useArchiveAction} from '../shared/archiving';
import {ListPage} from '../shared/ListPage';
import {ScreenHeader} from '../shared/ScreenHeader';
import {WithRecord} from '../shared/WithRecord';
import {PurchaseOrderCard} from './PurchaseOrderCard';
import {PurchaseReturnRow} from './PurchaseReturnRow';
import {ReceiptRow} from './ReceiptRow';

const {useFillRateQuery} = onlineApi.injectEndpoints({
  endpoints: build => ({
    fillRate: build.query<FillRate, string>({
      query: supplierId => ({url: `/suppliers/${supplierId}/fill-rate`}),
      providesTags: readsFrom('purchaseOrders'),
    }),
  }),
});

const tables = ['purchaseOrders', 'receipts', 'purchaseReturns'] as const;

function renderDocument(row: PurchaseOrder | Receipt | PurchaseReturn): ReactElement {
  if ('status' in row) return <PurchaseOrderCard order={row} opens="order" />;
  return (
    <RowGroup>
      {'settlement' in row ? (
        <PurchaseReturnRow purchaseReturn={row} />
      ) : (
        <ReceiptRow receipt={row} />
      )}
    </RowGroup>
  );
}

function SupplierPage({supplier}: {supplier: Supplier}): ReactElement {
  const {t} = useTranslation();
  const go = useGo();
  const call = useCall();
  const format = useFormat();
  const archive = useArchiveAction('supplier', supplier);
  const usesPackaging = useUses('packagingTypes');
  const today = useToday();
  const {id: supplierId, name, phone} = supplier;
  const [table, setTable] = useState<(typeof tables)[number]>('purchaseOrders');
  const {rows, paging} = useHistory(table, {where: {supplierId}});
  const open = useAppSelector(selectAwaitedOrders).filter(order => order.supplierId === supplierId);
  const {data: rate} = useFillRateQuery(supplierId);
  const finished = rows.filter(row => row.finishedAt);
  const form = table === 'purchaseReturns' ? 'PurchaseReturnForm' : 'PurchaseOrderForm';

  return (
    <ListPage
      header={
        <ScreenHeader
          title={t('purchasing.supplier')}
          subtitle={supplier.archived ? t('catalogue.archived') : undefined}
          menu={[archive]}
          actions={[
            {
              icon: 'pencil',
              label: t('shell.edit'),
              onPress: () => go.to('SupplierForm', {initial: {id: supplier.id}}),
            },
          ]}
        />
      }
      above={
        <>
          <Card>
            <ListRow
              icon="factory"
              title={name}
              detail={phone}
              trailing={
                !!phone && (
                  <IconButton
                    variant="soft"
                    icon="phone"
                    label={t('shell.call')}
                    onPress={() => call(phone)}
                  />
                )
              }
            />
          </Card>
          <Figures
            figures={[
              {label: t('purchasing.toReceive'), value: format.number(open.length), tone: 'accent'},
              {
                label: t('purchasing.late'),
                value: format.number(open.filter(order => order.expectedOn < today).length),
              },
              {
                label: t('purchasing.fillRate'),
                value: rate?.ordered ? format.percent(rate.filled / rate.ordered) : '–',
                tone: rate?.ordered ? 'good' : 'quiet',
              },
            ]}
          />
          {usesPackaging && <OwedToSupplier supplierId={supplierId} />}
          <Chips
            options={tables.map(value => ({value, label: t(`purchasing.supplierTabs.${value}`)}))}
            value={table}
            onChange={setTable}
          />
        </>
      }
      data={table === 'purchaseOrders' ? [...open, ...finished] : rows}
      paging={paging}
      renderItem={renderDocument}
      empty={{
        icon: 'file-document-outline',
        title: t('purchasing.nothingYet'),
        text: t('purchasing.nothingYetText'),
      }}
      create={{
        label: t(table === 'purchaseReturns' ? 'purchasing.newReturn' : 'purchasing.newOrder'),
        onPress: () => go.to(form, {initial: {supplierId}}),
      }}
    />
  );
}

export function SupplierScreen({id}: {id: string}): ReactElement {
  return (
    <WithRecord table="suppliers" id={id}>
      {supplier => <SupplierPage supplier={supplier} />}
    </WithRecord>
  );
}
