import {mustBeOwnOpenDelivery, mustFind} from '@draybook/domain';
import type {Caller} from '../accounts/caller';
import type {Database} from '../database/schema';
import {BookReader} from '../outbox/BookReader';
import type {Text} from '../services';
import {readDelivery} from './readers';

export const textLanguages = ['en', 'es'] as const;

export type CodeRequest = {deliveryId: string; language: (typeof textLanguages)[number]};

type Wording = (code: string, company: string, order: string | null) => string;

/** The code comes first, so that it shows in the notification of a locked phone. */
const wordings: Record<CodeRequest['language'], Wording> = {
  en: (code, company, order) =>
    `${code} is your code for ${company} order ${order}. Give it to the driver once you have your goods.`,
  es: (code, company, order) =>
    `${code} es su código para el pedido ${order} de ${company}. Déselo al repartidor al recibir la mercancía.`,
};

/** The text to the store. It refuses a delivery that the caller may not get signed. */
export async function codeText(
  db: Database,
  caller: Caller,
  {deliveryId, language}: CodeRequest,
  code: string,
): Promise<Text> {
  const read = new BookReader(db, caller.orgId);
  await readDelivery({deliveryId}, read);
  const {orderId, customerId} = mustBeOwnOpenDelivery(read.books, deliveryId, caller.userId);
  await read.one('customers', customerId);
  const company = await db
    .selectFrom('orgs')
    .select('name')
    .where('id', '=', caller.orgId)
    .executeTakeFirstOrThrow();
  return {
    to: mustFind(read.books, 'customers', customerId).phone,
    body: wordings[language](code, company.name, mustFind(read.books, 'orders', orderId).number),
  };
}
