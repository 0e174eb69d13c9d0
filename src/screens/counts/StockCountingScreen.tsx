import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useGo} from '../../hooks/useGo';
import {useName} from '../../hooks/workspace';
import type {StockCountParams} from '../../params/stock';
import {CountingPage} from '../shared/counting/CountingPage';
import {DeliveriesApart} from '../shared/goods/DeliveriesApart';
import {useStockCount} from './useStockCount';

export function StockCountingScreen(params: StockCountParams): ReactElement {
  const {t} = useTranslation();
  const go = useGo();
  return (
    <CountingPage
      {...useStockCount(params)}
      title={t('stock.counts.count')}
      subtitle={useName('warehouses', params.warehouseId)}
      unlisted="add"
      mayBeEmpty
      notice={<DeliveriesApart placeId={params.warehouseId} />}
      next={{label: t('counting.review'), onPress: () => go.to('StockCountReview', params)}}
    />
  );
}
