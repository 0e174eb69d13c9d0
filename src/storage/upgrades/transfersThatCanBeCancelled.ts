import type {Step} from './Step';

export const transfersThatCanBeCancelled: Step = {
  books(books) {
    const transfers = Object.entries(books.transfers ?? {}).map(([id, transfer]) => [
      id,
      {...transfer, cancellation: null},
    ]);
    return {...books, transfers: Object.fromEntries(transfers)};
  },
};
