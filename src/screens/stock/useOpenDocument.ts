import {fieldRoles, moveDocuments, warehouseRoles, type LedgerEntry} from '@draybook/domain';
import {useGo} from '../../hooks/useGo';
import {useRecord} from '../../hooks/useRecord';
import {useMyVan, useRole, useWorkspace} from '../../hooks/workspace';

const screens = {
  receipts: 'Receipt',
  receiptReversals: 'Receipt',
  purchaseReturns: 'PurchaseReturn',
  transfers: 'Transfer',
  stockCounts: 'StockCount',
  orders: 'Order',
  salesReturns: 'SalesReturn',
  vanLoads: 'VanLoad',
} as const;

/** Opens the document behind a row of the ledger. Undefined where this person may not read it. */
export function useOpenDocument(move: LedgerEntry): (() => void) | undefined {
  const go = useGo();
  const role = useRole();
  const van = useMyVan();
  const {userId} = useWorkspace();
  const keepsStock = warehouseRoles.includes(role);
  const mayOpen = {
    Receipt: keepsStock,
    PurchaseReturn: keepsStock,
    Transfer: keepsStock,
    StockCount: keepsStock || (role === 'driver' && move.userId === userId),
    Order: true,
    SalesReturn: fieldRoles.includes(role),
    VanLoad: keepsStock || move.warehouseId === van?.id,
  };

  // A reversal has no screen of its own. It shows on the receipt that it reverses.
  const table = moveDocuments[move.kind];
  const isReversal = table === 'receiptReversals';
  const reversal = useRecord('receiptReversals', isReversal && keepsStock ? move.documentId : null);
  const id = isReversal ? reversal.row?.receiptId : move.documentId;
  const screen = screens[table];
  return id && mayOpen[screen] ? (): void => go.to(screen, {id}) : undefined;
}
