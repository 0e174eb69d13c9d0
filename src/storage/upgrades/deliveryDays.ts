import type {Step} from './Step';
import {withFields} from './withFields';

export const deliveryDays: Step = {
  books: books => withFields(books, {orders: () => ({deliverOn: null})}),
};
