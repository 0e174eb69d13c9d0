import {drivers, warehouseRoles} from '../accounts/member';
import {command} from '../command';
import {deliveryFailurePayload, dispatchOrder, dispatchPayload, reportFailure} from './delivery';
import {deliveryPhotoPayload, signOffByPhoto} from './signOff';

export const deliveryCommands = {
  dispatch: command(dispatchPayload, warehouseRoles, dispatchOrder),
  deliveryFailure: command(deliveryFailurePayload, drivers, reportFailure),
  deliveryPhoto: command(deliveryPhotoPayload, drivers, signOffByPhoto),
};
