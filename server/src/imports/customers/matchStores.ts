import {
  groupBy,
  lookAlikeFinder,
  nameKey,
  numberKey,
  phoneKey,
  type Customer,
} from '@draybook/domain';
import {fullerOf, NumberIndex} from '../NumberIndex';
import type {StoreLine} from './storeLines';

/** A row, and the store that it updates. */
export type StoreMatch = StoreLine & {before?: Customer};

/** Without a phone, the address tells the branches of a chain apart. */
export function nameAndPhone({name, phone = '', address = ''}: StoreLine['fields']): string {
  return `${nameKey(name)}\n${phoneKey(phone) || nameKey(address)}`;
}

function withoutRepeats(rows: StoreLine[]): StoreMatch[] {
  const same = groupBy(rows, ({fields}) =>
    numberKey(fields.customerNumber ?? nameAndPhone(fields)),
  );
  return [...same.values()].map(([first, ...repeats]) => {
    for (const {line} of repeats)
      line.skip('name', {reason: 'repeatedStore', firstRow: first.line.number});
    return {...first};
  });
}

/**
 * Finds each row's store: by its number, then by name and phone, and by name alone where one of the
 * two has no phone. Two different numbers are always two stores.
 */
export function matchStores(lines: StoreLine[], stores: Customer[]): StoreMatch[] {
  const byNumber = new NumberIndex(stores, store => store.customerNumber);
  const numbered = ({line, fields}: StoreLine): Customer[] =>
    [byNumber.find(fields.customerNumber ?? '', line, 'customerNumber') ?? []].flat();
  for (const row of lines) {
    const [store] = numbered(row);
    if (store)
      row.fields.customerNumber = fullerOf(store.customerNumber, row.fields.customerNumber ?? '');
  }

  const rows = withoutRepeats(lines);
  const byNameAndPhone = groupBy(stores, nameAndPhone);
  const byName = groupBy(stores, store => nameKey(store.name));
  const taken = new Set<Customer>();

  function matchAmong(
    candidatesFor: (row: StoreLine) => Customer[] | undefined,
    fits: (row: StoreLine, store: Customer) => boolean,
  ): void {
    for (const row of rows.filter(each => !each.before)) {
      row.before = candidatesFor(row)?.find(store => !taken.has(store) && fits(row, store));
      if (row.before) taken.add(row.before);
    }
  }

  const lacksNumber = ({fields}: StoreLine, store: Customer): boolean =>
    !fields.customerNumber || !store.customerNumber;
  matchAmong(numbered, () => true);
  matchAmong(({fields}) => byNameAndPhone.get(nameAndPhone(fields)), lacksNumber);
  matchAmong(
    ({fields}) => byName.get(nameKey(fields.name)),
    (row, store) => lacksNumber(row, store) && (!row.fields.phone || !store.phone),
  );

  const lookAlikeOf = lookAlikeFinder(
    stores.filter(store => !taken.has(store)),
    '',
  );
  for (const {line, fields} of rows.filter(row => !row.before)) {
    const other = lookAlikeOf(fields);
    if (other) line.warn('name', {reason: 'likelyDuplicate', holder: other.name});
  }
  return rows;
}
