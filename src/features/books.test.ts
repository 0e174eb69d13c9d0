import {emptyBooks} from '@draybook/domain';
import {randomUUID} from 'node:crypto';
import {selectBooks} from './books';

const [vale, hill, gold] = [randomUUID(), randomUUID(), randomUUID()];
const actor = {userId: 'ana', role: 'manager', at: '2030-01-01T09:00:00Z', timeZone: 'UTC'};
const supplier = {entity: 'supplier', payload: {id: vale, name: 'Vale'}, actor, lastError: null};
const capType = {entity: 'capType', payload: {id: gold, name: 'Gold'}, actor, lastError: null};

/** The books of one copy, as its outbox changes. */
function booksWith(...outboxes) {
  const copy = {books: emptyBooks()};
  return outboxes.map(items => selectBooks({copy, outbox: {items}}));
}

test('a new item leaves the tables that it does not touch as they are', () => {
  const [before, after] = booksWith([supplier], [supplier, capType]);

  expect(after.suppliers).toBe(before.suppliers);
});

test('a new item does not change the books from before it', () => {
  const [before] = booksWith(
    [supplier],
    [supplier, {...supplier, payload: {id: hill, name: 'Hill'}}],
  );

  expect(Object.keys(before.suppliers)).toEqual([vale]);
});

test('an item that leaves the outbox takes its effect along', () => {
  const [, after] = booksWith([supplier, capType], [capType]);

  expect([Object.keys(after.suppliers), Object.keys(after.capTypes)]).toEqual([[], [gold]]);
});

test('an item that its rule fails on leaves the other items their effect', () => {
  const [books] = booksWith([{...supplier, payload: null}, capType]);

  expect(Object.keys(books.capTypes)).toEqual([gold]);
});
