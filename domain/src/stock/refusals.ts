import type {Shortfall} from './stock';

export type StockRefusal =
  | {code: 'stockShort'; lines: Shortfall[]}
  | {code: 'needsFixedWarehouse' | 'warehouseTypeIsSet' | 'notADriver'}
  | {code: 'driverHasVan'; name: string};
