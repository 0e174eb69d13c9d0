import {drivers, warehouseRoles} from '../accounts/member';
import {command} from '../command';
import {deliveryFailurePayload, reportFailure} from './delivery';
import {dispatchOrder, dispatchPayload} from './dispatch';
import {deliveryPhotoPayload, signOffByPhoto} from './signOff';

export const deliveryCommands = {
  dispatch: command({
    schema: dispatchPayload,
    roles: warehouseRoles,
    rule: dispatchOrder,
    needs: ({orderId}) => [orderId],
  }),
  deliveryFailure: command({
    schema: deliveryFailurePayload,
    roles: drivers,
    rule: reportFailure,
    needs: ({deliveryId}) => [deliveryId],
  }),
  deliveryPhoto: command({
    schema: deliveryPhotoPayload,
    roles: drivers,
    rule: signOffByPhoto,
    needs: ({deliveryId}) => [deliveryId],
  }),
};
