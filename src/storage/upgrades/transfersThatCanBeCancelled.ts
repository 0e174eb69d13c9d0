import type {Step} from './Step';
import {withFields} from './withFields';

export const transfersThatCanBeCancelled: Step = {
  books: books => withFields(books, {transfers: () => ({cancellation: null})}),
};
