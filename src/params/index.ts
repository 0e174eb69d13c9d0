import type {ApprovalList, ApprovalParams} from './approvals';
import type {CashList, CashParams} from './cash';
import type {CatalogueList, CatalogueParams} from './catalogue';
import type {CustomerList, CustomerParams} from './customers';
import type {DeliveryList, DeliveryParams, DispatchList, DispatchParams} from './deliveries';
import type {EmptiesList, EmptiesParams} from './empties';
import type {ImportParams} from './imports';
import type {InvoiceList, InvoiceParams, PurchasingList, PurchasingParams} from './purchasing';
import type {ReportList, ReportParams} from './reports';
import type {
  CorrectionParams,
  MoneyList,
  MoneyParams,
  OrderList,
  OrderParams,
  ReturnList,
  ReturnParams,
} from './sales';
import type {
  CountList,
  CountParams,
  StockList,
  StockParams,
  TransferList,
  TransferParams,
} from './stock';
import type {VanList, VanParams} from './vans';

/** The screens that keep the tab bar. */
export type ListName =
  | 'Home'
  | 'Outbox'
  | 'Settings'
  | ApprovalList
  | CatalogueList
  | CustomerList
  | DeliveryList
  | DispatchList
  | EmptiesList
  | PurchasingList
  | InvoiceList
  | ReportList
  | MoneyList
  | CashList
  | OrderList
  | ReturnList
  | StockList
  | TransferList
  | CountList
  | VanList;

/** The screens that open above the tabs, and what each is given. */
export type ScreenParams = ApprovalParams &
  CatalogueParams &
  CustomerParams &
  DeliveryParams &
  DispatchParams &
  EmptiesParams &
  ImportParams &
  PurchasingParams &
  InvoiceParams &
  ReportParams &
  MoneyParams &
  CorrectionParams &
  CashParams &
  OrderParams &
  ReturnParams &
  StockParams &
  TransferParams &
  CountParams &
  VanParams;
