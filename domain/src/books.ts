import type {Member} from './accounts/member';
import type {CashBag} from './cash/bag';
import type {CashHandIn} from './cash/handIn';
import type {CapType, PackagingType} from './catalogue/packaging';
import type {PriceList} from './catalogue/priceList';
import type {Product} from './catalogue/product';
import type {Customer} from './customers/customer';
import type {Route} from './customers/route';
import type {Visit} from './customers/visit';
import type {Delivery} from './deliveries/delivery';
import type {Document} from './documents';
import type {EmptiesBalance, EmptiesCount} from './empties/balances';
import type {ManagerNotice} from './notices/notice';
import type {PurchaseOrder} from './purchasing/purchaseOrder';
import type {PurchaseReturn} from './purchasing/purchaseReturn';
import type {Receipt} from './purchasing/receipt';
import type {ReceiptCorrection} from './purchasing/receiptCorrection';
import type {ReceiptReversal} from './purchasing/receiptReversal';
import type {ReceivingSettings} from './purchasing/receivingSettings';
import type {Supplier} from './purchasing/supplier';
import type {SupplierInvoice} from './purchasing/supplierInvoice';
import {Refused} from './refusal';
import type {CustomerAccount} from './sales/account';
import type {Adjustment} from './sales/adjustment';
import type {Iou} from './sales/iou';
import type {Order} from './sales/order';
import type {Payment} from './sales/payment';
import type {CustomerPurchases} from './sales/purchases';
import type {Recovery} from './sales/recovery';
import type {Refund} from './sales/refund';
import type {SalesReturn} from './sales/salesReturn';
import type {DamageNote} from './stock/damageNote';
import type {CountTakenBack, ShelfCount, ShelfQty, StockMove} from './stock/moves';
import type {StockLevels} from './stock/stock';
import type {StockCount} from './stock/stockCount';
import type {Transfer} from './stock/transfer';
import type {Warehouse} from './stock/warehouse';
import type {VanHolding} from './vans/holdings';
import type {VanLoad} from './vans/vanLoad';

/** The kind of row that each table holds. */
export type Rows = {
  members: Member;
  products: Product;
  priceLists: PriceList;
  packagingTypes: PackagingType;
  capTypes: CapType;
  warehouses: Warehouse;
  suppliers: Supplier;
  purchaseOrders: PurchaseOrder;
  receipts: Receipt;
  receiptReversals: ReceiptReversal;
  receiptCorrections: ReceiptCorrection;
  receivingSettings: ReceivingSettings;
  purchaseReturns: PurchaseReturn;
  supplierInvoices: SupplierInvoice;
  transfers: Transfer;
  stockCounts: StockCount;
  damageNotes: DamageNote;
  routes: Route;
  customers: Customer;
  visits: Visit;
  customerAccounts: CustomerAccount;
  customerPurchases: CustomerPurchases;
  orders: Order;
  ious: Iou;
  payments: Payment;
  salesReturns: SalesReturn;
  recoveries: Recovery;
  refunds: Refund;
  adjustments: Adjustment;
  cashBags: CashBag;
  cashHandIns: CashHandIn;
  deliveries: Delivery;
  vanHoldings: VanHolding;
  vanLoads: VanLoad;
  emptiesBalances: EmptiesBalance;
  emptiesCounts: EmptiesCount;
  notices: ManagerNotice;
};

export type TableName = keyof Rows;

/** The tables whose rows have this shape. */
export type TableOf<Shape> = {
  [Table in TableName]: Rows[Table] extends Shape ? Table : never;
}[TableName];

/** The tables whose rows the server numbers. */
export type DocumentTable = TableOf<Document>;

export type Tables = {[Table in TableName]: Record<string, Rows[Table]>};

/**
 * A company's rows by id, as a rule reads them. The phone passes its whole copy. The server
 * passes only the rows that the command's reader asked for, and looking up any other throws.
 */
export type Books = Tables & {stock: StockLevels};

export type RowLists = {[Table in TableName]: Rows[Table][]};

/** What a rule decides: the rows to write, whole, and the goods that move. */
export type Changes = Partial<RowLists> & {
  stockMoves?: StockMove[];
  /** Goods that have to be there, though they don't move yet. */
  stockNeeded?: ShelfQty[];
  /** Goods promised to an order. A negative quantity frees them. */
  reservations?: ShelfQty[];
  shelfCounts?: ShelfCount[];
  /** The latest first. */
  countsTakenBack?: CountTakenBack[];
};

function emptyTables(): Tables {
  return {
    members: {},
    packagingTypes: {},
    capTypes: {},
    priceLists: {},
    products: {},
    warehouses: {},
    suppliers: {},
    purchaseOrders: {},
    receipts: {},
    receiptReversals: {},
    receiptCorrections: {},
    receivingSettings: {},
    purchaseReturns: {},
    supplierInvoices: {},
    transfers: {},
    stockCounts: {},
    damageNotes: {},
    routes: {},
    customers: {},
    visits: {},
    customerAccounts: {},
    customerPurchases: {},
    orders: {},
    ious: {},
    payments: {},
    salesReturns: {},
    recoveries: {},
    refunds: {},
    adjustments: {},
    cashBags: {},
    cashHandIns: {},
    deliveries: {},
    vanHoldings: {},
    vanLoads: {},
    emptiesBalances: {},
    emptiesCounts: {},
    notices: {},
  };
}

export const tableNames = Object.keys(emptyTables()) as TableName[];

export function emptyBooks(): Books {
  return {...emptyTables(), stock: {}};
}

export function mustFind<Table extends TableName>(
  books: Tables,
  table: Table,
  id: string,
): Rows[Table] {
  const rows: Record<string, Rows[Table]> = books[table];
  const row = rows[id];
  if (!row) throw new Refused(`This company has no such row in ${table}.`, {code: 'notFound'});
  return row;
}

/** A posted document is never edited, so its id can be used only once. */
export function mustBeNew(books: Tables, table: TableName, id: string): void {
  if (books[table][id]) {
    throw new Refused('A document with this id is already posted.', {code: 'alreadyPosted'});
  }
}
