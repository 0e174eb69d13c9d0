import {catalogueLists, catalogueScreens} from '../screens/catalogue/routes';
import {homeLists} from '../screens/home/routes';
import {purchasingLists, purchasingScreens} from '../screens/purchasing/routes';
import {settingsLists} from '../screens/settings/routes';
import {stockLists, stockScreens} from '../screens/stock/routes';
import type {ListEntry, ScreensOf} from './Area';
import type {ListName, ScreenParams} from './params';

/** In the drawer's order. */
export const lists: Record<ListName, ListEntry> = {
  ...homeLists,
  ...purchasingLists,
  ...catalogueLists,
  ...stockLists,
  ...settingsLists,
};

export const screens: ScreensOf<ScreenParams> = {
  ...catalogueScreens,
  ...purchasingScreens,
  ...stockScreens,
};
