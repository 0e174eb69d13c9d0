import {managers, stockRoles, warehouseRoles} from '../accounts/member';
import {command} from '../command';
import {postStockCount, stockCountPayload} from './stockCount';
import {receiveTransfer, sendTransfer, transferPayload, transferReceiptPayload} from './transfer';
import {saveWarehouse, warehousePayload} from './warehouse';

export const stockCommands = {
  warehouse: command(warehousePayload, managers, saveWarehouse),
  transfer: command(transferPayload, warehouseRoles, sendTransfer),
  transferReceipt: command(transferReceiptPayload, warehouseRoles, receiveTransfer),
  stockCount: command(stockCountPayload, stockRoles, postStockCount),
};
