import type {Step, Stored} from './Step';

function levelsOf(held: Stored): Stored {
  const unknown = {reserved: 0, damaged: 0, countedAt: null, movedAt: null};
  return Object.fromEntries(Object.entries(held).map(([id, qty]) => [id, {...unknown, qty}]));
}

/** Format 1 kept one figure for each shelf. */
export const stockLevels: Step = {
  books: ({stock = {}, ...tables}) => ({
    ...tables,
    stock: Object.fromEntries(Object.entries(stock).map(([id, held]) => [id, levelsOf(held)])),
  }),
};
