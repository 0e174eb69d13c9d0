import {fieldRoles, warehouseRoles, type LedgerEntry, type StockMoveKind} from '@draybook/domain';
import {useGo} from '../../hooks/useGo';
import {useRecord} from '../../hooks/useRecord';
import {useMyVan, useRole, useWorkspace} from '../../hooks/workspace';

const screens = {
  receipt: 'Receipt',
  receiptReversal: 'Receipt',
  purchaseReturn: 'PurchaseReturn',
  transferOut: 'Transfer',
  transferIn: 'Transfer',
  stockCount: 'StockCount',
  order: 'Order',
  orderCancel: 'Order',
  salesReturn: 'SalesReturn',
  vanLoad: 'VanLoad',
  vanUnload: 'VanLoad',
  vanLoss: 'VanLoad',
} as const satisfies Record<StockMoveKind, string>;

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
  const isReversal = move.kind === 'receiptReversal';
  const reversal = useRecord('receiptReversals', isReversal && keepsStock ? move.documentId : null);
  const id = isReversal ? reversal.row?.receiptId : move.documentId;
  const screen = screens[move.kind];
  return id && mayOpen[screen] ? (): void => go.to(screen, {id}) : undefined;
}
