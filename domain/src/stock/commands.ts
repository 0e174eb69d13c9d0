import {managers, stockRoles, warehouseRoles} from '../accounts/member';
import {command} from '../command';
import {productIdsOf} from '../lists';
import {cancelTransfer, transferCancelPayload} from './cancelTransfer';
import {damageNotePayload, postDamageNote} from './damageNote';
import {postStockCount, stockCountPayload} from './stockCount';
import {receiveTransfer, sendTransfer, transferPayload, transferReceiptPayload} from './transfer';
import {saveWarehouse, warehousePayload} from './warehouse';

export const stockCommands = {
  warehouse: command({
    schema: warehousePayload,
    roles: managers,
    rule: saveWarehouse,
    needs: ({id}) => [id],
  }),
  transfer: command({
    schema: transferPayload,
    roles: warehouseRoles,
    rule: sendTransfer,
    needs: ({fromId, toId, lines}) => [fromId, toId, ...productIdsOf(lines)],
  }),
  transferReceipt: command({
    schema: transferReceiptPayload,
    roles: warehouseRoles,
    rule: receiveTransfer,
    needs: ({transferId}) => [transferId],
  }),
  transferCancel: command({
    schema: transferCancelPayload,
    roles: warehouseRoles,
    rule: cancelTransfer,
    needs: ({transferId}) => [transferId],
  }),
  damageNote: command({
    schema: damageNotePayload,
    roles: warehouseRoles,
    rule: postDamageNote,
    needs: ({warehouseId, lines}) => [warehouseId, ...productIdsOf(lines)],
  }),
  stockCount: command({
    schema: stockCountPayload,
    roles: stockRoles,
    rule: postStockCount,
    needs: ({warehouseId, lines}) => [warehouseId, ...productIdsOf(lines)],
  }),
};
