import {warehouseRoles} from '@draybook/domain';
import type {PurchasingList, PurchasingParams} from '../../params/purchasing';
import type {ListEntry, ScreensOf} from '../shared/Area';
import {ArrivalCountScreen} from './ArrivalCountScreen';
import {ArrivalReviewScreen} from './ArrivalReviewScreen';
import {ArrivalsScreen} from './ArrivalsScreen';
import {NoOrderScreen} from './NoOrderScreen';
import {PurchaseOrderForm} from './PurchaseOrderForm';
import {PurchaseOrderScreen} from './PurchaseOrderScreen';
import {PurchaseReturnForm} from './PurchaseReturnForm';
import {PurchaseReturnScreen} from './PurchaseReturnScreen';
import {PurchaseReturnsScreen} from './PurchaseReturnsScreen';
import {ReceiptScreen} from './ReceiptScreen';
import {ReceiptsScreen} from './ReceiptsScreen';
import {SupplierForm} from './SupplierForm';
import {SupplierScreen} from './SupplierScreen';
import {SuppliersScreen} from './SuppliersScreen';

const buying = {roles: warehouseRoles, section: 'buying'} as const;

export const purchasingLists: Record<PurchasingList, ListEntry> = {
  Arrivals: {
    ...buying,
    component: ArrivalsScreen,
    title: 'purchasing.arrivals',
    icon: 'truck-check',
    tab: {manager: 2, keeper: 2},
  },
  Receipts: {
    ...buying,
    component: ReceiptsScreen,
    title: 'purchasing.receipts',
    icon: 'clipboard-check',
  },
  Suppliers: {
    ...buying,
    component: SuppliersScreen,
    title: 'purchasing.suppliers',
    icon: 'factory',
  },
  PurchaseReturns: {
    ...buying,
    component: PurchaseReturnsScreen,
    title: 'purchasing.returns',
    icon: 'keyboard-return',
  },
};

export const purchasingScreens: ScreensOf<PurchasingParams> = {
  ArrivalCount: ArrivalCountScreen,
  ArrivalReview: ArrivalReviewScreen,
  NoOrder: NoOrderScreen,
  Receipt: ReceiptScreen,
  PurchaseOrder: PurchaseOrderScreen,
  PurchaseOrderForm,
  PurchaseReturn: PurchaseReturnScreen,
  PurchaseReturnForm,
  Supplier: SupplierScreen,
  SupplierForm,
};
