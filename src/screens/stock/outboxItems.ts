import type {stockCommands} from '@draybook/domain';
import type {ItemWordings} from '../settings/ItemWording';

export const stockItems: ItemWordings<keyof typeof stockCommands> = {
  warehouse: {
    icon: 'warehouse',
    title: 'stock.warehouse',
    subjectOf: warehouse => warehouse.name,
    fix: (initial, go) => go.to('WarehouseForm', {initial}),
  },
};
