import {approvalLists, approvalScreens} from '../screens/approvals/routes';
import {catalogueLists, catalogueScreens} from '../screens/catalogue/routes';
import {customerLists, customerScreens} from '../screens/customers/routes';
import {deliveryLists, deliveryScreens} from '../screens/deliveries/routes';
import {homeLists} from '../screens/home/routes';
import {purchasingLists, purchasingScreens} from '../screens/purchasing/routes';
import {reportLists, reportScreens} from '../screens/reports/routes';
import {moneyLists, moneyScreens} from '../screens/sales/money/routes';
import {orderLists, orderScreens} from '../screens/sales/orders/routes';
import {returnLists, returnScreens} from '../screens/sales/returns/routes';
import {settingsLists} from '../screens/settings/routes';
import {stockLists, stockScreens} from '../screens/stock/routes';
import {vanLists, vanScreens} from '../screens/vans/routes';
import type {ListEntry, ScreensOf} from './Area';
import type {ListName, ScreenParams} from './params';

const {Deliveries, ...dispatchLists} = deliveryLists;
const {Van, ...vanLoadLists} = vanLists;

/** In the drawer's order. A driver's own two lists lead their sections. */
export const lists: Record<ListName, ListEntry> = {
  ...homeLists,
  ...approvalLists,
  ...reportLists,
  Deliveries,
  ...customerLists,
  ...orderLists,
  ...moneyLists,
  ...returnLists,
  ...purchasingLists,
  ...catalogueLists,
  Van,
  ...stockLists,
  ...dispatchLists,
  ...vanLoadLists,
  ...settingsLists,
};

export const screens: ScreensOf<ScreenParams> = {
  ...catalogueScreens,
  ...purchasingScreens,
  ...customerScreens,
  ...orderScreens,
  ...moneyScreens,
  ...returnScreens,
  ...deliveryScreens,
  ...vanScreens,
  ...approvalScreens,
  ...reportScreens,
  ...stockScreens,
};
