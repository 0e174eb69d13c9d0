import {stockRoles} from '../accounts/member';
import {command} from '../command';
import {productIdsOf} from '../lists';
import {requestVanLoad, vanLoadPayload} from './vanLoad';
import {vanLoadWithdrawalPayload, withdrawVanLoad} from './withdrawVanLoad';

export const vanCommands = {
  vanLoad: command({
    schema: vanLoadPayload,
    roles: stockRoles,
    rule: requestVanLoad,
    needs: ({vanId, warehouseId, lines}) => [vanId, warehouseId, ...productIdsOf(lines)],
  }),
  vanLoadWithdrawal: command({
    schema: vanLoadWithdrawalPayload,
    roles: stockRoles,
    rule: withdrawVanLoad,
    needs: ({vanLoadId}) => [vanLoadId],
  }),
};
