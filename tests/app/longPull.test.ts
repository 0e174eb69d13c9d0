import {emptyBooks} from '@draybook/domain';
import {newCompany} from '../support/company';
import {openHeadlessPhone} from '../support/headlessPhone';

/** The line answers with pages of one supplier each, in place of the 5,000 rows of a real page. */
function page(id) {
  const noRows = Object.fromEntries(Object.keys(emptyBooks()).map(table => [table, []]));
  const body = {
    cursor: id,
    hasMore: id !== 'last',
    reset: id === 'first',
    now: new Date().toISOString(),
    changes: {...noRows, suppliers: [{id}]},
    removed: {},
  };
  return {path: '/sync', fault: {status: 200, body: JSON.stringify(body)}};
}

const after = (cursor, answer) => ({...answer, path: `/sync?since=${cursor}`});
const dropped = {fault: 'loseRequest'};

test('a page that is dropped is asked for again at once', async () => {
  const phone = await openHeadlessPhone((await newCompany()).keeper);
  phone.line.faults.push(page('first'), after('first', dropped), after('first', page('last')));

  await phone.sync();

  expect(Object.keys(phone.books().suppliers)).toEqual(['first', 'last']);
});

test('a pull that breaks off goes on from there in the next sync', async () => {
  const phone = await openHeadlessPhone((await newCompany()).keeper);
  phone.line.faults.push(page('first'), after('first', dropped), after('first', dropped));
  await phone.sync();
  phone.line.faults.push(after('first', page('last')));

  await phone.sync();

  expect(Object.keys(phone.books().suppliers)).toEqual(['first', 'last']);
});
