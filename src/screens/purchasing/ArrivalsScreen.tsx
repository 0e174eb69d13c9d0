import {dueOf, type PurchaseOrder, type Scan} from '@draybook/domain';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Chips, useSearch} from '../../components';
import {selectAwaitedOrders} from '../../features/purchasing';
import {useGo} from '../../hooks/useGo';
import {useHistory} from '../../hooks/useHistory';
import {useAppSelector, useTable, useToday} from '../../hooks/workspace';
import {ListHeader} from '../shared/ListHeader';
import {ListPage} from '../shared/ListPage';
import {ScanSheet} from '../shared/scanning/ScanSheet';
import {useMissText} from '../shared/scanning/useMissText';
import {PurchaseOrderCard} from './PurchaseOrderCard';
import {UnlistedCounts} from './UnlistedCounts';
import {useOpenCount} from './useOpenCount';
import {usePurchaseText} from './usePurchaseText';

type Filter = 'awaited' | 'partial' | 'received' | 'all';

const isPartial = (order: PurchaseOrder): boolean => order.status === 'partial';

function renderOrder(order: PurchaseOrder): ReactElement {
  return <PurchaseOrderCard order={order} opens="count" />;
}

export function ArrivalsScreen(): ReactElement {
  const {t} = useTranslation();
  const go = useGo();
  const openCount = useOpenCount();
  const today = useToday();
  const missText = useMissText();
  const textOf = usePurchaseText();
  const products = useTable('products');
  const awaited = useAppSelector(selectAwaitedOrders);
  const [query, setQuery] = useState('');
  const [filter, setFilter] = useState<Filter>('awaited');
  const [isScanning, setScanning] = useState(false);

  const showsAwaited = filter === 'awaited' || filter === 'partial';
  const found = useSearch(awaited, query, textOf).filter(
    order => filter !== 'partial' || isPartial(order),
  );
  const history = useHistory('purchaseOrders', {
    where: filter === 'received' ? {status: 'received'} : {},
    search: {query, textOf},
    onlyThisPhone: showsAwaited,
  });

  function sectionOf({expectedOn}: PurchaseOrder): string {
    if (expectedOn === today) return t('shell.today');
    return t(expectedOn < today ? 'purchasing.late' : 'purchasing.later');
  }

  /** Opens the order that expects a case or, if several do, lists them. */
  function openExpecting(scan: Scan): string | undefined {
    if (scan.kind !== 'known') return missText(scan);
    const name = products[scan.productId]?.name ?? '';
    const [first, second] = awaited.filter(({lines}) =>
      lines.some(line => line.productId === scan.productId && dueOf(line) > 0),
    );
    if (!first) return t('purchasing.noOrderExpects', {name});
    setFilter('awaited');
    if (second) setQuery(name);
    else openCount(first);
    return undefined;
  }

  return (
    <>
      <ListPage
        header={
          <ListHeader
            title={t('purchasing.arrivals')}
            actions={[
              {
                icon: 'truck-alert',
                label: t('purchasing.deliveryWithoutOrder'),
                onPress: () => go.to('NoOrder', {}),
              },
            ]}
          />
        }
        search={{
          value: query,
          onChange: setQuery,
          placeholder: t('purchasing.search'),
          trailing: {
            icon: 'barcode-scan',
            label: t('purchasing.scanToFind'),
            onPress: () => setScanning(true),
          },
        }}
        above={
          <>
            <Chips<Filter>
              options={[
                {value: 'awaited', label: t('purchasing.toReceive'), count: awaited.length},
                {
                  value: 'partial',
                  label: t('purchasing.standings.partial'),
                  count: awaited.filter(isPartial).length,
                },
                {value: 'received', label: t('purchasing.standings.received')},
                {value: 'all', label: t('shell.all')},
              ]}
              value={filter}
              onChange={setFilter}
            />
            <UnlistedCounts />
          </>
        }
        data={showsAwaited ? found : history.rows}
        paging={history.paging}
        sectionOf={showsAwaited ? sectionOf : undefined}
        renderItem={renderOrder}
        empty={{
          icon: 'truck-check',
          title: t(`purchasing.noOrders.${filter}`),
          text: t('purchasing.noOrdersText'),
        }}
        create={{label: t('purchasing.newOrder'), onPress: () => go.to('PurchaseOrderForm', {})}}
      />
      {isScanning && (
        <ScanSheet
          title={t('purchasing.scanToFind')}
          onScan={openExpecting}
          onClose={() => setScanning(false)}
        />
      )}
    </>
  );
}
