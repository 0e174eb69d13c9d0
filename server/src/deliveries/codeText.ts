import {
  fromCents,
  mustBeOwnOpenDelivery,
  mustFind,
  orderWithLess,
  type ReturnLine,
} from '@draybook/domain';
import type {Caller} from '../accounts/caller';
import {companyOf} from '../accounts/companies';
import type {Database} from '../database/schema';
import type {Language} from '../languages';
import {BookReader} from '../outbox/BookReader';
import type {Text} from '../services';
import {readDelivery} from './readers';
import {inSmsAlphabet, SEGMENT_LENGTH} from './smsAlphabet';

export type CodeRequest = {
  deliveryId: string;
  language: Language;
  notTaken: ReturnLine[];
};

type Wording = (code: string, company: string, order: string | null) => string;

/**
 * The code comes first, so that it shows in the notification of a locked phone. The Spanish says
 * "clave" because GSM's alphabet has no "ó".
 */
const wordings: Record<Language, Wording> = {
  en: (code, company, order) =>
    `${code} is your code for ${company} order ${order}. Give it to the driver once you have your goods.`,
  es: (code, company, order) =>
    `${code} es su clave para el pedido ${order} de ${company}. Désela al repartidor al recibirlo.`,
};

/** A company's name is cut short where it would make the text cost a second segment. */
function inOneSegment(company: string, word: (company: string) => string): string {
  const room = SEGMENT_LENGTH - inSmsAlphabet(word('')).length;
  return inSmsAlphabet(word([...inSmsAlphabet(company)].slice(0, room).join('').trim()));
}

/** The text to the store. It refuses a delivery that the caller may not get signed. */
export async function codeText(
  db: Database,
  caller: Caller,
  {deliveryId, language, notTaken}: CodeRequest,
  code: string,
): Promise<Text> {
  const read = new BookReader(db, caller.orgId);
  await readDelivery({deliveryId}, read);
  const {orderId, customerId} = mustBeOwnOpenDelivery(read.books, deliveryId, caller.userId);
  await read.one('customers', customerId);
  const company = await companyOf(db, caller.orgId);
  const {number, totalCents} = orderWithLess(mustFind(read.books, 'orders', orderId), notTaken);
  // The currency's code, since most of their signs would cost a second segment.
  const {currency, decimals} = caller;
  const total = `Total: ${fromCents(totalCents, decimals).toFixed(decimals)} ${currency}`;
  return {
    country: company.country,
    to: mustFind(read.books, 'customers', customerId).phone,
    body: inOneSegment(company.name, name => `${wordings[language](code, name, number)} ${total}`),
  };
}
