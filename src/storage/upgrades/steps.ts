import {countsWithLotsAndPallets} from './countsWithLotsAndPallets';
import {deliveryDays} from './deliveryDays';
import {editsOfChangedFields} from './editsOfChangedFields';
import {emptiesFields} from './emptiesFields';
import {moneyFields} from './moneyFields';
import {movingInFields} from './movingInFields';
import {priceListFields} from './priceListFields';
import {purchaseCosts} from './purchaseCosts';
import {receiptsThatCloseOrders} from './receiptsThatCloseOrders';
import type {Step} from './Step';
import {stockLevels} from './stockLevels';
import {stockWork} from './stockWork';
import {transfersThatCanBeCancelled} from './transfersThatCanBeCancelled';

/** By format, the steps that lead to it from the one before, in order. Released ones stay. */
export const stepsTo: Record<number, Step[]> = {
  2: [
    editsOfChangedFields,
    transfersThatCanBeCancelled,
    stockWork,
    stockLevels,
    movingInFields,
    priceListFields,
    moneyFields,
    receiptsThatCloseOrders,
    countsWithLotsAndPallets,
    deliveryDays,
    purchaseCosts,
    emptiesFields,
  ],
};
