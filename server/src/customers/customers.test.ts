import {expect, test} from 'vitest';
import {emptyCompany} from '../../../tests/support/company';
import {deli, withStores} from '../../../tests/support/stores';

async function withPendingDeli() {
  const company = await emptyCompany();
  return {...company, id: await company.rep.send('customer', deli)};
}

async function withApprovedDeli() {
  const company = await withStores('Bridge Deli');
  return {...company, id: company.stores[0]};
}

test('a new customer is pending, even when it is sent as approved', async () => {
  const {rep} = await emptyCompany();

  const id = await rep.send('customer', {...deli, status: 'approved'});

  expect(await rep.record('customers', id)).toMatchObject({status: 'pending'});
});

test('a keeper cannot sign up a customer', async () => {
  const {keeper} = await emptyCompany();

  const answer = await keeper.attempt('customer', deli);

  expect(answer.status).toBe(403);
});

test.each([
  ['no name', {name: ' '}],
  ['no phone', {phone: ''}],
  ['a limit below 0', {creditLimitCents: -1}],
  ['a latitude off the globe', {lat: 91, lng: 0}],
])('a customer with %s is refused', async (_fault, fields) => {
  const {rep} = await emptyCompany();

  const answer = await rep.attempt('customer', {...deli, ...fields});

  expect(answer.status).toBe(400);
});

test('the manager can approve with another limit than the one asked for', async () => {
  const {manager, id} = await withPendingDeli();

  await manager.call('POST', `/approvals/${id}/approve`, {creditLimitCents: 20_000});

  expect(await manager.record('customers', id)).toMatchObject({
    status: 'approved',
    creditLimitCents: 20_000,
  });
});

test('a rejected customer that is corrected waits for approval again', async () => {
  const {manager, rep, id} = await withPendingDeli();
  await manager.call('POST', `/approvals/${id}/reject`, {reason: 'Wrong number'});

  await rep.send('customer', {...deli, id, phone: '+1 202 555 0199'});

  expect(await rep.record('customers', id)).toMatchObject({status: 'pending', rejectReason: null});
});

test.each([
  ['phone', {phone: '+1 202 555 0199'}],
  ['credit limit', {creditLimitCents: 900_000}],
])('a rep cannot change the %s of an approved customer', async (_term, change) => {
  const {rep, id} = await withApprovedDeli();

  const answer = await rep.attempt('customer', {...deli, id, ...change});

  expect(answer.body.code).toBe('managerChangesTerms');
});

test('a manager changes the phone and the limit of an approved customer', async () => {
  const {manager, id} = await withApprovedDeli();
  const terms = {phone: '+1 202 555 0199', creditLimitCents: 900_000};

  await manager.send('customer', {...deli, id, ...terms});

  expect(await manager.record('customers', id)).toMatchObject(terms);
});

test('a customer stays approved when a rep changes its contact', async () => {
  const {rep, id} = await withApprovedDeli();

  await rep.send('customer', {...deli, id, contact: 'The cook'});

  expect(await rep.record('customers', id)).toMatchObject({
    status: 'approved',
    contact: 'The cook',
  });
});

test('a manager can have their own new store approved at once', async () => {
  const {manager} = await withStores();

  const id = await manager.send('customer', {...deli, approve: true});

  expect(await manager.record('customers', id)).toMatchObject({
    status: 'approved',
    approverId: manager.userId,
  });
});

test('a rep cannot approve their own new store', async () => {
  const {rep} = await withStores();

  expect((await rep.attempt('customer', {...deli, approve: true})).status).toBe(403);
});

test('a customer number belongs to one store, in any letter case', async () => {
  const {rep} = await withStores();
  await rep.send('customer', {...deli, customerNumber: 'C-17'});

  const {body} = await rep.attempt('customer', {...deli, name: 'Other', customerNumber: 'c-17'});

  expect(body).toMatchObject({code: 'numberTaken', name: 'Bridge Deli'});
});
