import {fieldRoles, moveDocuments, warehouseRoles, type LedgerEntry} from '@draybook/domain';
import {useGo} from '../../hooks/useGo';
import {useShownRecordId} from '../../hooks/useShownRecordId';
import {useMyVan, useRole, useWorkspace} from '../../hooks/workspace';
import {documentScreens} from '../shared/documentScreens';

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
    DamageNote: keepsStock,
    StockCount: keepsStock || (role === 'driver' && move.userId === userId),
    Order: true,
    SalesReturn: fieldRoles.includes(role),
    VanLoad: keepsStock || move.warehouseId === van?.id,
  };

  const table = moveDocuments[move.kind];
  const id = useShownRecordId(table, mayOpen[documentScreens[table]] ? move.documentId : null);
  return id ? (): void => go.to(documentScreens[table], {id}) : undefined;
}
