import type {Shortfall} from './Posting';

export type StockRefusal =
  | {code: 'stockShort' | 'stockReserved' | 'damagedShort'; lines: Shortfall[]}
  | {
      code:
        | 'needsFixedWarehouse'
        | 'warehouseTypeIsSet'
        | 'warehouseNotEmpty'
        | 'notADriver'
        | 'notOwnVan';
    }
  | {code: 'transferReceived' | 'transferCancelled' | 'lossNeedsReason'}
  | {code: 'moreThanSent'; lines: {productId: string; qty: number; sent: number}[]}
  | {code: 'driverHasVan'; name: string};
