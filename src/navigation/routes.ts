import type {ListName, ScreenParams} from '../params';
import {approvalLists, approvalScreens} from '../screens/approvals/routes';
import {cashLists, cashScreens} from '../screens/cash/routes';
import {catalogueLists, catalogueScreens} from '../screens/catalogue/routes';
import {countLists, countScreens} from '../screens/counts/routes';
import {customerLists, customerScreens} from '../screens/customers/routes';
import {deliveryLists, deliveryScreens} from '../screens/deliveries/routes';
import {dispatchLists, dispatchScreens} from '../screens/dispatch/routes';
import {emptiesLists, emptiesScreens} from '../screens/empties/routes';
import {homeLists} from '../screens/home/routes';
import {importScreens} from '../screens/imports/routes';
import {outboxLists} from '../screens/outbox/routes';
import {invoiceLists, invoiceScreens} from '../screens/purchasing/invoices/routes';
import {purchasingLists, purchasingScreens} from '../screens/purchasing/routes';
import {reportLists, reportScreens} from '../screens/reports/routes';
import {correctionScreens} from '../screens/sales/corrections/routes';
import {moneyLists, moneyScreens} from '../screens/sales/money/routes';
import {orderLists, orderScreens} from '../screens/sales/orders/routes';
import {returnLists, returnScreens} from '../screens/sales/returns/routes';
import {settingsLists} from '../screens/settings/routes';
import type {ListEntry, ScreensOf} from '../screens/shared/Area';
import {stockLists, stockScreens} from '../screens/stock/routes';
import {transferLists, transferScreens} from '../screens/transfers/routes';
import {vanLists, vanScreens} from '../screens/vans/routes';

const {Van, ...vanLoadLists} = vanLists;

/** In the drawer's order. A driver's own two lists lead their sections. */
export const lists: Record<ListName, ListEntry> = {
  ...homeLists,
  ...approvalLists,
  ...reportLists,
  ...deliveryLists,
  ...customerLists,
  ...orderLists,
  ...moneyLists,
  ...returnLists,
  ...purchasingLists,
  ...invoiceLists,
  ...catalogueLists,
  Van,
  ...stockLists,
  ...transferLists,
  ...countLists,
  ...dispatchLists,
  ...vanLoadLists,
  ...emptiesLists,
  ...cashLists,
  ...outboxLists,
  ...settingsLists,
};

export const screens: ScreensOf<ScreenParams> = {
  ...catalogueScreens,
  ...importScreens,
  ...purchasingScreens,
  ...invoiceScreens,
  ...customerScreens,
  ...orderScreens,
  ...moneyScreens,
  ...correctionScreens,
  ...cashScreens,
  ...returnScreens,
  ...deliveryScreens,
  ...vanScreens,
  ...emptiesScreens,
  ...approvalScreens,
  ...reportScreens,
  ...stockScreens,
  ...transferScreens,
  ...countScreens,
  ...dispatchScreens,
};
