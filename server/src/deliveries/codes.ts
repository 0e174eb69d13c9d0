import {addMs, recordCodeSent, signOffCode, tryCode, type Verification} from '@draybook/domain';
import type {FastifyBaseLogger} from 'fastify';
import {createHmac, randomInt} from 'node:crypto';
import {actorOf, type Caller} from '../accounts/caller';
import {HttpProblem} from '../http/problems';
import {BookReader} from '../outbox/BookReader';
import {inTurn} from '../outbox/companyTurn';
import {saveChanges} from '../outbox/saveChanges';
import {readOrderInFull} from '../sales/readers';
import type {Services} from '../services';
import {codeText, type CodeRequest} from './codeText';
import {readDelivery} from './readers';
import {sendWithinCaps} from './texts';

/** Keyed with the server's secret, because a plain hash of six digits is guessed in a second. */
function hashOfCode({policy}: Services, deliveryId: string, code: string): string {
  return createHmac('sha256', policy.secret).update(`sign-off ${deliveryId} ${code}`).digest('hex');
}

/** Starts the wait before the text goes out, so that two taps at once send one text. */
async function startWait(
  {db, clock}: Services,
  key: {orgId: string; deliveryId: string},
): Promise<void> {
  const nextSendAt = addMs(clock(), signOffCode.resendAfterMs);
  await db
    .insertInto('deliveryCodes')
    .values({...key, nextSendAt})
    .onConflict(conflict =>
      conflict
        .columns(['orgId', 'deliveryId'])
        .doUpdateSet({nextSendAt})
        .where('deliveryCodes.nextSendAt', '<=', clock().toISOString()),
    )
    .returning('nextSendAt')
    .executeTakeFirstOrThrow(
      () => new HttpProblem(429, 'codeTooSoon', 'A code can be sent once a minute.'),
    );
}

/** The gateway is called outside the company's turn, so a slow one holds up nobody else. */
export async function sendCode(
  services: Services,
  caller: Caller,
  request: CodeRequest,
  log: FastifyBaseLogger,
): Promise<void> {
  const {db, clock} = services;
  const {deliveryId} = request;
  const code = String(randomInt(10 ** signOffCode.digits)).padStart(signOffCode.digits, '0');
  const text = await codeText(db, caller, request, code);

  const key = {orgId: caller.orgId, deliveryId};
  await startWait(services, key);
  try {
    await sendWithinCaps(services, caller.orgId, text, log);
  } catch (error) {
    await db
      .updateTable('deliveryCodes')
      .set({nextSendAt: clock().toISOString()})
      .where(eb => eb.and(key))
      .execute();
    throw error;
  }

  await inTurn(db, caller.orgId, async turn => {
    const [read, actor] = [new BookReader(turn.db, turn.orgId), actorOf(caller, clock())];
    await readDelivery({deliveryId}, read);
    await saveChanges(turn, read.books, recordCodeSent(request, read.books, actor), actor);
    const codeHash = hashOfCode(services, deliveryId, code);
    await turn.db
      .updateTable('deliveryCodes')
      .set({codeHash})
      .where(eb => eb.and(key))
      .execute();
  });
}

/** Guesses take the company's turn, so those sent at once are still counted one by one. */
export function verifyCode(
  services: Services,
  caller: Caller,
  deliveryId: string,
  code: string,
): Promise<Verification> {
  return inTurn(services.db, caller.orgId, async turn => {
    const [read, actor] = [new BookReader(turn.db, turn.orgId), actorOf(caller, services.clock())];
    await readOrderInFull(read, deliveryId);
    const stored = await turn.db
      .selectFrom('deliveryCodes')
      .select('codeHash')
      .where(eb => eb.and({orgId: turn.orgId, deliveryId}))
      .executeTakeFirst();
    const isRight = stored?.codeHash === hashOfCode(services, deliveryId, code);
    const {verification, changes} = tryCode(deliveryId, isRight, read.books, actor);
    await saveChanges(turn, read.books, changes, actor);
    return verification;
  });
}
