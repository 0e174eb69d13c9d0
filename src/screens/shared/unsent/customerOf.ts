import type {Books} from '@draybook/domain';

/** The name of the customer that a record is about. */
export function customerOf(
  record: {customerId: string} | undefined,
  books: Books,
): string | undefined {
  return record && books.customers[record.customerId]?.name;
}
