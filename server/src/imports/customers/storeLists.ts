import {nameKey, onPriceList, type Customer} from '@draybook/domain';
import {readName} from '../cells/plainCells';
import type {Line} from '../Line';
import type {PriceLists} from '../PriceLists';

function listIdOf(line: Line, lists: PriceLists): string | undefined {
  const name = line.optional('priceList', readName);
  if (!name || !nameKey(name)) return undefined;
  const isNew = !lists.find(name);
  const list = lists.findOrAdd(name);
  if (!list) return line.warn('priceList', {reason: 'tooManyPriceLists'});
  if (list.archived) return line.warn('priceList', {reason: 'isArchived', holder: list.name});
  if (isNew) line.warn('priceList', {reason: 'newPriceList'});
  return list.id;
}

/** The store on the price list that its row names. With an empty cell it stays where it is. */
export function onListOf(line: Line, store: Customer, lists: PriceLists, at: string): Customer {
  const id = listIdOf(line, lists);
  return id ? onPriceList(store, id, at) : store;
}
