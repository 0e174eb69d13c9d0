import {qtyByProduct} from '@draybook/domain';
import type {Step, Stored} from './Step';
import {mapValues, withFields} from './withFields';

type Order = {warehouseId: string; status: string; lines: {productId: string; qty: number}[]};

function levelsOf(forSale: Stored, unpicked: Order[]): Stored {
  const promised = qtyByProduct(unpicked.flatMap(order => order.lines));
  const levels = Object.entries(forSale).map(([productId, qty]) => {
    const reserved = promised.get(productId) ?? 0;
    const level = {qty: Number(qty) + reserved, reserved, damaged: 0};
    return [productId, {...level, countedAt: null, movedAt: null}];
  });
  return Object.fromEntries(levels);
}

/** Format 1 kept one figure for each shelf, from which an order took its goods at once. */
export const stockLevels: Step = {
  books(books) {
    const orders = Object.values(books.orders ?? {}) as Order[];
    const unpickedIn = (id: string): Order[] =>
      orders.filter(order => order.status === 'submitted' && order.warehouseId === id);
    const stock = mapValues(books.stock, (held, id) => levelsOf(held, unpickedIn(id)));
    const tables = withFields(books, {
      warehouses: () => ({formerDriverIds: [], replacedDrivers: []}),
      vanLoads: () => ({damaged: []}),
      orders: () => ({takenOff: []}),
      deliveries: () => ({formerDriverIds: [], notTaken: [], photoBy: null, cameBack: null}),
    });
    return {...tables, stock};
  },
};
