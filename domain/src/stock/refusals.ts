import type {Shortfall} from './stock';

export type StockRefusal =
  | {code: 'stockShort'; lines: Shortfall[]}
  | {code: 'needsFixedWarehouse' | 'warehouseTypeIsSet' | 'notADriver' | 'notOwnVan'}
  | {code: 'transferReceived' | 'lossNeedsReason'}
  | {code: 'moreThanSent'; lines: {productId: string; qty: number; sent: number}[]}
  | {code: 'driverHasVan'; name: string};
