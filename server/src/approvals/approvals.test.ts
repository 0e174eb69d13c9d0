import {randomUUID} from 'node:crypto';
import {describe, expect, test} from 'vitest';
import {newTrade} from '../../../tests/support/trade';

/** One waiting record of each kind. Each returns its id. */
const asks = {
  customers: ({rep, trade}) => rep.send('customer', {...trade.storeFields, name: 'Bridge Deli'}),
  ious: ({trade}) => trade.appliesForIou(15_000),
  recoveries: ({rep, store, crate}) =>
    rep.send('recovery', {
      customerId: store,
      kind: 'packaging',
      counts: [{typeId: crate, qty: 24}],
      vanId: null,
    }),
  vanLoads: ({trade}) => trade.requestsLoad(50),
  async deliveries({driver, trade}) {
    const deliveryId = await trade.dispatches(await trade.orders(10));
    await driver.send('deliveryPhoto', {deliveryId, photoId: randomUUID()});
    return deliveryId;
  },
};

async function waitingFor(kind) {
  const company = await newTrade();
  const id = await asks[kind](company);
  return {...company, id, record: () => company.manager.record(kind, id)};
}

describe.each([
  ['customers', 'approved', 'rejected'],
  ['ious', 'approved', 'rejected'],
  ['recoveries', 'confirmed', 'rejected'],
  ['vanLoads', 'approved', 'rejected'],
  ['deliveries', 'signed', 'assigned'],
])('%s', (kind, approved, rejected) => {
  test(`an approval makes it ${approved}, and says by whom`, async () => {
    const {trade, manager, id, record} = await waitingFor(kind);

    await trade.approves(id);

    expect(await record()).toMatchObject({
      status: approved,
      approverId: manager.userId,
      decidedAt: expect.any(String),
    });
  });

  test(`a rejection makes it ${rejected}, and keeps the reason`, async () => {
    const {trade, id, record} = await waitingFor(kind);

    await trade.rejects(id, 'Not as agreed');

    expect(await record()).toMatchObject({status: rejected, rejectReason: 'Not as agreed'});
  });

  test('the first decision wins, and the second approver is told whose it was', async () => {
    const {trade, manager, hire, id, record} = await waitingFor(kind);
    const {name} = await manager.record('members', manager.userId);
    await trade.rejects(id);

    const second = await trade.approves(id, {}, await hire('manager'));

    expect(second).toMatchObject({status: 409, body: {code: 'alreadyDecided', name}});
    expect(await record()).toMatchObject({status: rejected, approverId: manager.userId});
  });

  test('neither a rep nor a driver decides', async () => {
    const {trade, rep, driver, id} = await waitingFor(kind);

    const answers = [await trade.approves(id, {}, rep), await trade.rejects(id, 'No', driver)];

    expect(answers).toMatchObject([{status: 403}, {status: 403}]);
  });
});

test('a keeper decides on a van load', async () => {
  const {trade, keeper, id, record} = await waitingFor('vanLoads');

  await trade.approves(id, {}, keeper);

  expect(await record()).toMatchObject({status: 'approved', approverId: keeper.userId});
});

test.each(['customers', 'ious', 'recoveries', 'deliveries'])(
  'a keeper does not decide on %s',
  async kind => {
    const {trade, keeper, id} = await waitingFor(kind);

    expect(await trade.approves(id, {}, keeper)).toMatchObject({status: 403});
  },
);

test.each([{}, {reason: '   '}])('a rejection needs a reason, and %j gives none', async body => {
  const {manager, id, record} = await waitingFor('ious');

  const answer = await manager.request('POST', `/approvals/${id}/reject`, body);

  expect(answer).toMatchObject({status: 400, body: {fields: [{path: '/reason'}]}});
  expect(await record()).toMatchObject({status: 'submitted'});
});

test('an approval that carries a reason is still an approval', async () => {
  const {trade, id, record} = await waitingFor('ious');

  await trade.approves(id, {reason: 'A good customer'});

  expect(await record()).toMatchObject({status: 'approved', rejectReason: null});
});

test('of two confirmations at the same moment, one counts', async () => {
  const {trade, hire, crate, id} = await waitingFor('recoveries');
  const other = await hire('manager');

  const answers = await Promise.all([trade.approves(id), trade.approves(id, {}, other)]);

  expect(answers.map(answer => answer.status).sort()).toEqual([200, 409]);
  expect((await trade.account()).packaging).toEqual({[crate]: -24});
});

test('the reason for a rejection reaches the phone of its sender', async () => {
  const {trade, rep, id} = await waitingFor('recoveries');

  await trade.rejects(id, 'Only 20 came in');

  expect((await rep.books()).recoveries[id]).toMatchObject({rejectReason: 'Only 20 came in'});
});

test('a customer gets the limit that the manager grants, not the one asked for', async () => {
  const {trade, id, record} = await waitingFor('customers');

  await trade.approves(id, {creditLimitCents: 0});

  expect(await record()).toMatchObject({creditLimitCents: 0});
});

test('a delivery without a photo waits for no decision', async () => {
  const {trade} = await newTrade();
  const delivery = await trade.dispatches(await trade.orders(10));

  expect(await trade.approves(delivery)).toMatchObject({status: 409, body: {code: 'notWaiting'}});
});

test('a record is not found under another kind', async () => {
  const {trade, id} = await waitingFor('ious');

  expect(await trade.approves(id, {kind: 'customers'})).toMatchObject({status: 404});
});

test('the manager of another company does not find the record', async () => {
  const {id} = await waitingFor('ious');
  const {trade: elsewhere} = await newTrade();

  expect(await elsewhere.approves(id)).toMatchObject({status: 404});
});
