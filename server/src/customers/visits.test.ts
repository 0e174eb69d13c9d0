import {expect, test} from 'vitest';
import {checkInAt, deli, withStores} from '../../../tests/support/stores';

const minutesAgo = minutes => new Date(Date.now() - minutes * 60_000).toISOString();

async function onAVisit(createdAt = minutesAgo(20)) {
  const company = await withStores('Bar');
  const [bar] = company.stores;
  const visitId = await company.rep.send('visit', checkInAt(bar), {createdAt});
  return {...company, bar, visitId, checkOut: {visitId, note: '', photoId: null}};
}

test("a check-in keeps the phone's place and time", async () => {
  const checkInAt = minutesAgo(90);

  const {rep, visitId} = await onAVisit(checkInAt);

  expect(await rep.record('visits', visitId)).toMatchObject({
    checkInAt,
    checkInLat: 38.9,
    checkInLng: -77.04,
  });
});

test('a pending customer cannot be visited', async () => {
  const {rep} = await withStores();
  const pending = await rep.send('customer', deli);

  const answer = await rep.attempt('visit', checkInAt(pending));

  expect(answer.body).toMatchObject({code: 'customerNotApproved', name: 'Bridge Deli'});
});

test('of two check-ins by one person at once, only one opens', async () => {
  const {rep, stores} = await withStores('Bar', 'Kiosk');

  const answers = await Promise.all(stores.map(id => rep.attempt('visit', checkInAt(id))));

  expect(answers.map(answer => answer.body.code).filter(Boolean)).toEqual(['visitOpen']);
});

test('checking out makes way for the next visit', async () => {
  const {rep, bar, checkOut} = await onAVisit();
  await rep.send('visitCheckOut', checkOut);

  const answer = await rep.attempt('visit', checkInAt(bar));

  expect(answer.status).toBe(200);
});

test('two people can be at one store at once', async () => {
  const {driver, bar} = await onAVisit();

  const answer = await driver.attempt('visit', checkInAt(bar));

  expect(answer.status).toBe(200);
});

test("nobody checks out of another person's visit", async () => {
  const {manager, checkOut} = await onAVisit();

  const answer = await manager.attempt('visitCheckOut', checkOut);

  expect(answer.body.code).toBe('forbidden');
});

test('a visit ends only once', async () => {
  const {rep, checkOut} = await onAVisit();
  await rep.send('visitCheckOut', checkOut);

  const answer = await rep.attempt('visitCheckOut', {...checkOut, note: 'Second thoughts'});

  expect(answer.body.code).toBe('visitEnded');
});

test('a visit never ends before it began', async () => {
  const checkInAt = minutesAgo(20);
  const {rep, visitId, checkOut} = await onAVisit(checkInAt);

  await rep.send('visitCheckOut', checkOut, {createdAt: minutesAgo(60)});

  expect((await rep.record('visits', visitId)).checkOutAt).toBe(checkInAt);
});

test("a manager reads a rep's visit with its note", async () => {
  const {manager, rep, checkOut} = await onAVisit();
  await rep.send('visitCheckOut', {...checkOut, note: 'Wants a fridge'});

  const {rows} = await manager.call('GET', `/history/visits?userId=${rep.userId}`);

  expect(rows).toMatchObject([{note: 'Wants a fridge'}]);
});

test("a driver cannot read a rep's visits", async () => {
  const {driver} = await onAVisit();

  const {rows} = await driver.call('GET', '/history/visits');

  expect(rows).toEqual([]);
});

test("a rep's visits never reach a driver's phone", async () => {
  const {driver} = await onAVisit();

  expect((await driver.books()).visits).toEqual({});
});

const A_DAY_AND_AN_HOUR = 25 * 60;

test("yesterday's forgotten visit doesn't stand in the way of today's", async () => {
  const {rep, bar} = await onAVisit(minutesAgo(A_DAY_AND_AN_HOUR));

  const answer = await rep.attempt('visit', checkInAt(bar));

  expect(answer.status).toBe(200);
});

test.each([
  ['a forgotten visit ends with its day', 'T17:00', 'T08:00', 'T00:00'],
  ['a late call may run past midnight', 'T23:40', 'T00:20', 'T00:20'],
])('%s', async (_, checkedIn, checkedOut, ends) => {
  const [day, next] = [3, 2].map(days => minutesAgo(days * 24 * 60).slice(0, 10));
  const {rep, visitId, checkOut} = await onAVisit(`${day}${checkedIn}:00.000Z`);

  await rep.send('visitCheckOut', checkOut, {createdAt: `${next}${checkedOut}:00.000Z`});

  expect((await rep.record('visits', visitId)).checkOutAt).toBe(`${next}${ends}:00.000Z`);
});
