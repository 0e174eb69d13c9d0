import {managers} from '../accounts/member';
import {command} from '../command';
import {saveWarehouse, warehousePayload} from './warehouse';

export const stockCommands = {
  warehouse: command(warehousePayload, managers, saveWarehouse),
};
