import {warehouseRoles} from '@draybook/domain';
import {selectUsesTransfers} from '../../features/warehouses';
import type {TransferList, TransferParams} from '../../params/stock';
import type {ListEntry, ScreensOf} from '../shared/Area';
import {TransferCountScreen} from './TransferCountScreen';
import {TransferForm} from './TransferForm';
import {TransferReviewScreen} from './TransferReviewScreen';
import {TransferScreen} from './TransferScreen';
import {TransfersScreen} from './TransfersScreen';

export const transferLists: Record<TransferList, ListEntry> = {
  Transfers: {
    component: TransfersScreen,
    title: 'transfers.transfers',
    icon: 'swap-horizontal',
    roles: warehouseRoles,
    section: 'warehouse',
    selectIsUsed: selectUsesTransfers,
  },
};

export const transferScreens: ScreensOf<TransferParams> = {
  Transfer: TransferScreen,
  TransferForm,
  TransferCount: TransferCountScreen,
  TransferReview: TransferReviewScreen,
};
