import type {CatalogueList, CatalogueParams} from '../screens/catalogue/routes';
import type {HomeList} from '../screens/home/routes';
import type {PurchasingList, PurchasingParams} from '../screens/purchasing/routes';
import type {SettingsList} from '../screens/settings/routes';
import type {StockList, StockParams} from '../screens/stock/routes';

export type ListName = HomeList | CatalogueList | PurchasingList | StockList | SettingsList;

export type ScreenParams = CatalogueParams & PurchasingParams & StockParams;
