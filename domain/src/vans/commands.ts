import {stockRoles} from '../accounts/member';
import {command} from '../command';
import {requestVanLoad, vanLoadPayload} from './vanLoad';

export const vanCommands = {
  vanLoad: command(vanLoadPayload, stockRoles, requestVanLoad),
};
