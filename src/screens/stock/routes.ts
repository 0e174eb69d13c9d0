import {
  managers,
  roles,
  stockRoles,
  warehouseRoles,
  type TransferPayload,
  type WarehousePayload,
} from '@draybook/domain';
import type {ListEntry, ScreensOf} from '../../navigation/Area';
import {StockCountingScreen} from './counts/StockCountingScreen';
import {StockCountReviewScreen} from './counts/StockCountReviewScreen';
import {StockCountScreen} from './counts/StockCountScreen';
import {StockCountsScreen} from './counts/StockCountsScreen';
import type {StockCountParams} from './counts/useStockCount';
import {MovementsScreen} from './MovementsScreen';
import {StockScreen} from './StockScreen';
import {TransferCountScreen} from './transfers/TransferCountScreen';
import {TransferForm} from './transfers/TransferForm';
import {TransferReviewScreen} from './transfers/TransferReviewScreen';
import {TransferScreen} from './transfers/TransferScreen';
import {TransfersScreen} from './transfers/TransfersScreen';
import type {TransferCountParams} from './transfers/useTransferCount';
import {WarehouseForm} from './WarehouseForm';
import {WarehousesScreen} from './WarehousesScreen';

export type StockList = 'Stock' | 'Transfers' | 'StockCounts' | 'Warehouses';

export type StockParams = {
  Movements: {productId: string};
  Transfer: {id: string; isJustSent?: boolean};
  TransferForm: {refused?: TransferPayload};
  TransferCount: TransferCountParams;
  TransferReview: TransferCountParams;
  StockCount: {id: string};
  StockCounting: StockCountParams;
  StockCountReview: StockCountParams;
  WarehouseForm: {initial?: Partial<WarehousePayload>};
};

export const stockLists: Record<StockList, ListEntry> = {
  Stock: {
    component: StockScreen,
    title: 'stock.stock',
    icon: 'warehouse',
    roles,
    tab: {keeper: 4},
    section: 'warehouse',
  },
  Transfers: {
    component: TransfersScreen,
    title: 'transfers.transfers',
    icon: 'swap-horizontal',
    roles: warehouseRoles,
    section: 'warehouse',
  },
  StockCounts: {
    component: StockCountsScreen,
    title: 'stock.counts.counts',
    icon: 'clipboard-list',
    roles: stockRoles,
    section: 'warehouse',
  },
  Warehouses: {
    component: WarehousesScreen,
    title: 'stock.warehouses',
    icon: 'home-group',
    roles: managers,
    section: 'catalogue',
  },
};

export const stockScreens: ScreensOf<StockParams> = {
  Movements: MovementsScreen,
  Transfer: TransferScreen,
  TransferForm,
  TransferCount: TransferCountScreen,
  TransferReview: TransferReviewScreen,
  StockCount: StockCountScreen,
  StockCounting: StockCountingScreen,
  StockCountReview: StockCountReviewScreen,
  WarehouseForm,
};
