import {managers, warehouseRoles} from '../accounts/member';
import {command} from '../command';
import {
  cashHandInPayload,
  cashHandInVoidPayload,
  cashWriteOffPayload,
  countHandIn,
  voidHandIn,
  writeOffCash,
} from './handIn';

export const cashCommands = {
  cashHandIn: command({
    schema: cashHandInPayload,
    roles: warehouseRoles,
    rule: countHandIn,
    needs: () => [],
  }),
  cashHandInVoid: command({
    schema: cashHandInVoidPayload,
    roles: managers,
    rule: voidHandIn,
    needs: ({cashHandInId}) => [cashHandInId],
  }),
  cashWriteOff: command({
    schema: cashWriteOffPayload,
    roles: managers,
    rule: writeOffCash,
    needs: () => [],
  }),
};
