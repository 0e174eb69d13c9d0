import {managers, warehouseRoles} from '../accounts/member';
import {command} from '../command';
import {keepingInvoices} from '../purchasing/keepingInvoices';
import {
  agreeStatement,
  countEmpties,
  emptiesCountPayload,
  supplierStatementPayload,
} from './emptiesCount';
import {correctPackaging, packagingCorrectionPayload} from './packagingCorrection';
import {typesStatedIn} from './receiptPackaging';
import {typeIdsOf} from './typeCounts';

export const emptiesCommands = {
  emptiesCount: command({
    schema: emptiesCountPayload,
    roles: warehouseRoles,
    rule: countEmpties,
    needs: ({warehouseId, lines}) => [warehouseId, ...typeIdsOf(lines)],
  }),
  supplierStatement: command({
    schema: supplierStatementPayload,
    roles: managers,
    rule: agreeStatement,
    needs: ({supplierId, lines}) => [supplierId, ...typeIdsOf(lines)],
  }),
  packagingCorrection: command({
    schema: packagingCorrectionPayload,
    roles: warehouseRoles,
    rule: keepingInvoices(correctPackaging),
    needs: correction => [correction.receiptId, ...typesStatedIn(correction)],
  }),
};
