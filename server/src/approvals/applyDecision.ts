import {
  approvalKinds,
  decide,
  mustHaveRole,
  productIdsOf,
  warehouseRoles,
  type Approval,
  type ApprovalKind,
  type Rejection,
  type Rows,
} from '@draybook/domain';
import {actorOf, type Caller} from '../accounts/caller';
import {readDeliveriesOn} from '../deliveries/readers';
import {readEmpties} from '../empties/readers';
import {HttpProblem} from '../http/problems';
import {BookReader} from '../outbox/BookReader';
import {inTurn} from '../outbox/companyTurn';
import {saveChanges} from '../outbox/saveChanges';
import {readOrderInFull, readRecoveryInFull} from '../sales/readers';
import type {Services} from '../services';

type Reader<Row> = (row: Row, read: BookReader, approval: Approval) => Promise<void>;

async function readNothing(): Promise<void> {}

const readers: {[Kind in ApprovalKind]: Reader<Rows[Kind]>} = {
  customers: readNothing,
  ious: readNothing,
  recoveries: (recovery, read) => readRecoveryInFull(read, recovery),
  async vanLoads({vanId, warehouseId, createdAt}, read, {lines = []}) {
    await Promise.all([
      read.one('vanHoldings', vanId),
      read.one('warehouses', vanId),
      read.many('products', productIdsOf(lines)),
      read.stockIn(vanId),
      readEmpties(read, [warehouseId], createdAt),
      readDeliveriesOn(read, vanId),
    ]);
  },
  deliveries: ({orderId}, read) => readOrderInFull(read, orderId),
};

/** Reads the record and what deciding on it touches. False when it isn't of this kind. */
async function readAs<Kind extends ApprovalKind>(
  kind: Kind,
  id: string,
  read: BookReader,
  approval: Approval,
): Promise<boolean> {
  const row = await read.one(kind, id);
  if (!row) return false;
  await read.one('members', row.approverId);
  await readers[kind](row, read, approval);
  return true;
}

export function applyDecision(
  {db, clock}: Services,
  caller: Caller,
  id: string,
  verdict: Approval | Rejection,
): Promise<{id: string}> {
  mustHaveRole(caller.role, warehouseRoles);
  return inTurn(db, caller.orgId, async turn => {
    const [read, actor] = [new BookReader(turn.db, turn.orgId), actorOf(caller, clock())];
    for (const kind of verdict.kind ? [verdict.kind] : approvalKinds) {
      if (await readAs(kind, id, read, verdict)) {
        await saveChanges(turn, read.books, decide({kind, id}, verdict, read.books, actor), actor);
        return {id};
      }
    }
    throw new HttpProblem(404, 'notFound', 'There is no such record.');
  });
}
