import {expect, test} from 'vitest';
import {emptyCompany} from '../../../tests/support/company';
import {ownServer} from '../../../tests/support/ownServer';
import {inTurn} from './companyTurn';

/** Does something while a long write, such as an import, has 30 of its company's behind it. */
async function whileManyWait(act) {
  const {db, url: serverUrl} = await ownServer();
  const [busy, other] = [await emptyCompany({serverUrl}), await emptyCompany({serverUrl})];
  const waiting = [];
  const answer = await inTurn(db, busy.orgId, () => {
    while (waiting.length < 30) waiting.push(inTurn(db, busy.orgId, async () => {}));
    return act({busy, other});
  });
  await Promise.all(waiting);
  return answer;
}

test('writes that wait for their turn hold up no other company', async () => {
  const answer = await whileManyWait(({other}) => other.keeper.attempt('supplier', {name: 'Vale'}));

  expect(answer.status).toBe(200);
});

test('writes that wait for their turn hold up no sync', async () => {
  const answer = await whileManyWait(({busy}) => busy.keeper.request('GET', '/sync'));

  expect(answer.status).toBe(200);
});
