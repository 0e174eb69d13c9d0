import {weakMapMemoize} from '@reduxjs/toolkit';
import {fold} from './fold';

type Named = {name: string};

/** Numbers are padded, so that "Van 2" comes before "Van 10". */
function sortKeyOf({name}: Named): string {
  return fold(name).replace(/\d+/g, digits => digits.padStart(14, '0'));
}

/** It compares plain keys, because on Hermes each use of `Intl.Collator` calls into native code. */
function sortByName<Row extends Named>(rows: Record<string, Row>): Row[] {
  return Object.values(rows)
    .map(row => ({row, key: sortKeyOf(row)}))
    .sort((a, b) => (a.key < b.key ? -1 : a.key > b.key ? 1 : 0))
    .map(({row}) => row);
}

/** A table's rows in the order of their names. They are sorted once for all screens. */
export const sortedByName: typeof sortByName = weakMapMemoize(sortByName);
