import {stockRoles} from '../accounts/member';
import {command} from '../command';
import {productIdsOf} from '../lists';
import {requestVanLoad, vanLoadPayload} from './vanLoad';

export const vanCommands = {
  vanLoad: command({
    schema: vanLoadPayload,
    roles: stockRoles,
    rule: requestVanLoad,
    needs: ({vanId, warehouseId, lines}) => [vanId, warehouseId, ...productIdsOf(lines)],
  }),
};
