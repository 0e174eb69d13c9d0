import {managers, roles} from '@draybook/domain';
import type {StockList, StockParams} from '../../params/stock';
import type {ListEntry, ScreensOf} from '../shared/Area';
import {DamageNoteForm} from './DamageNoteForm';
import {DamageNoteScreen} from './DamageNoteScreen';
import {MovementsScreen} from './MovementsScreen';
import {StockScreen} from './StockScreen';
import {WarehouseForm} from './WarehouseForm';
import {WarehousesScreen} from './WarehousesScreen';

export const stockLists: Record<StockList, ListEntry> = {
  Stock: {
    component: StockScreen,
    title: 'stock.stock',
    icon: 'warehouse',
    roles,
    tab: {keeper: 4},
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
  DamageNote: DamageNoteScreen,
  DamageNoteForm,
  Movements: MovementsScreen,
  WarehouseForm,
};
