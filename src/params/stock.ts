import type {
  DamageNotePayload,
  StockCountPayload,
  TransferPayload,
  TransferReceiptPayload,
} from '@draybook/domain';
import type {RecordFormParams} from './recordForm';

export type StockList = 'Stock' | 'Warehouses';

export type StockParams = {
  DamageNote: {id: string};
  DamageNoteForm: {initial?: Partial<DamageNotePayload>};
  Movements: {productId: string};
  WarehouseForm: RecordFormParams<'warehouse'>;
};

export type TransferList = 'Transfers';

export type TransferCountParams = {transferId: string; refused?: TransferReceiptPayload};

export type TransferParams = {
  Transfer: {id: string; isJustSent?: boolean};
  TransferForm: {refused?: TransferPayload};
  TransferCount: TransferCountParams;
  TransferReview: TransferCountParams;
};

export type CountList = 'StockCounts';

export type StockCountParams = {warehouseId: string; refused?: StockCountPayload};

export type CountParams = {
  StockCount: {id: string};
  StockCounting: StockCountParams;
  StockCountReview: StockCountParams;
};
