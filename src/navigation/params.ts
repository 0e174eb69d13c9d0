import type {ApprovalList, ApprovalParams} from '../screens/approvals/routes';
import type {CatalogueList, CatalogueParams} from '../screens/catalogue/routes';
import type {CustomerList, CustomerParams} from '../screens/customers/routes';
import type {DeliveryList, DeliveryParams} from '../screens/deliveries/routes';
import type {HomeList} from '../screens/home/routes';
import type {PurchasingList, PurchasingParams} from '../screens/purchasing/routes';
import type {ReportList, ReportParams} from '../screens/reports/routes';
import type {MoneyList, MoneyParams} from '../screens/sales/money/routes';
import type {OrderList, OrderParams} from '../screens/sales/orders/routes';
import type {ReturnList, ReturnParams} from '../screens/sales/returns/routes';
import type {SettingsList} from '../screens/settings/routes';
import type {StockList, StockParams} from '../screens/stock/routes';
import type {VanList, VanParams} from '../screens/vans/routes';

export type ListName =
  | HomeList
  | CatalogueList
  | PurchasingList
  | StockList
  | CustomerList
  | OrderList
  | MoneyList
  | ReturnList
  | DeliveryList
  | VanList
  | ApprovalList
  | ReportList
  | SettingsList;

export type ScreenParams = CatalogueParams &
  PurchasingParams &
  CustomerParams &
  OrderParams &
  MoneyParams &
  ReturnParams &
  DeliveryParams &
  VanParams &
  ApprovalParams &
  ReportParams &
  StockParams;
