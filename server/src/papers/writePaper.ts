import {mustFind, mustHaveRole, type PaperTable, type Rows} from '@draybook/domain';
import {sql} from 'kysely';
import type {Caller} from '../accounts/caller';
import {HttpProblem} from '../http/problems';
import {BookReader} from '../outbox/BookReader';
import type {Scope} from '../reports/scope';
import {sharing, visibleTo} from '../sync/access';
import {deliveryNote} from './deliveryNote';
import type {Desk} from './Desk';
import type {Paper} from './Paper';
import {paymentReceipt} from './paymentReceipt';
import {purchaseOrder} from './purchaseOrder';
import {receivedNote} from './receivedNote';
import {statement} from './statement';
import type {Wording} from './wording';

const papers: {[Table in PaperTable]: (row: Rows[Table], desk: Desk) => Promise<Paper>} = {
  purchaseOrders: purchaseOrder,
  receipts: receivedNote,
  orders: deliveryNote,
  async deliveries({orderId}, desk) {
    await desk.read.one('orders', orderId);
    return deliveryNote(mustFind(desk.read.books, 'orders', orderId), desk);
  },
  payments: paymentReceipt,
  customers: statement,
};

/** The paper of a record that the caller may read. */
export async function writePaper<Table extends PaperTable>(
  scope: Scope,
  caller: Caller,
  {table, id}: {table: Table; id: string},
  wording: Wording,
): Promise<Paper> {
  // A keeper may read a store, but not the payments that its statement lists.
  mustHaveRole(caller.role, sharing[table === 'customers' ? 'payments' : table].roles);
  const read = new BookReader(scope.db, scope.orgId);
  const [row] = await read.where(table, sql`id = ${id} and ${visibleTo(caller, table)}`);
  if (!row) throw new HttpProblem(404, 'notFound', 'There is no such record.');
  return papers[table](row, {...wording, read, scope});
}
