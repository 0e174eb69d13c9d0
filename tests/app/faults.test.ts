import {DAY_MS, stockOf} from '@draybook/domain';
import {newDock} from '../support/dock';
import {openHeadlessPhone, withClockOff} from '../support/headlessPhone';

async function atTheDock() {
  const company = await newDock();
  const purchaseOrderId = await company.dock.orders({[company.lager]: 50});
  const phone = await openHeadlessPhone(company.keeper);
  return {
    ...company,
    phone,
    receive10: () =>
      phone.saves('receipt', {purchaseOrderId, lines: [{productId: company.lager, qty: 10}]}),
    stockOnPhone: () => stockOf(phone.books().stock, company.warehouse, company.lager),
  };
}

test.each([
  ['a lost request', 'loseRequest'],
  ['a lost reply', 'loseReply'],
  ["a hotspot's log-in page", {status: 200, body: '<html>Welcome</html>'}],
  ["a proxy's error page", {status: 502, body: '<html>Bad gateway</html>'}],
])('after %s, the item is kept and then applied once', async (_, fault) => {
  const {phone, receive10, lager, stockOf} = await atTheDock();
  await receive10();
  phone.line.faults.push({path: '/outbox', fault});

  const gotThrough = [await phone.sync(), await phone.sync()];

  expect(gotThrough).toEqual([false, true]);
  expect([await stockOf(lager), phone.items()]).toEqual([10, []]);
});

test('an item that is repeated after a restart is applied once', async () => {
  const {phone, receive10, lager, stockOf} = await atTheDock();
  await receive10();
  phone.line.faults.push({path: '/sync', fault: 'loseRequest'});
  await phone.sync();

  await phone.restart();
  await phone.sync();

  expect(phone.line.passed.filter(path => path === '/outbox')).toHaveLength(2);
  expect(await stockOf(lager)).toBe(10);
});

test.each([0, 1, 2, 3, 4])(
  'killed after %i of the four writes of a sync, the app shows the receipt once',
  async writes => {
    const {phone, receive10, stockOnPhone} = await atTheDock();
    await receive10();
    phone.disk.writes = writes;
    await phone.sync();

    await phone.restart();

    expect(stockOnPhone()).toBe(10);
  },
);

test('a failed read of the outbox keeps the app from opening without it', async () => {
  const {phone, receive10} = await atTheDock();
  await receive10();

  await expect(phone.restart({reads: 3})).rejects.toThrow('The storage failed');
});

test('a failed read of the copy leaves the stored copy as it was', async () => {
  const {phone, receive10, stockOnPhone} = await atTheDock();
  await receive10();
  phone.line.isCut = true;
  await phone.restart({reads: 7});
  await phone.sync();

  await phone.restart();

  expect(stockOnPhone()).toBe(10);
});

test('a sent receipt still shows after a restart, when the disk had no room for the copy', async () => {
  const {phone, receive10, stockOnPhone} = await atTheDock();
  await receive10();
  phone.disk.isFull = true;
  await phone.sync();

  await phone.restart();

  expect(stockOnPhone()).toBe(10);
});

test('a sent item leaves the disk once there is room for the copy again', async () => {
  const {phone, receive10} = await atTheDock();
  await receive10();
  phone.disk.isFull = true;
  await phone.sync();
  phone.disk.isFull = false;

  await phone.sync();

  await phone.restart();
  expect(phone.items()).toEqual([]);
});

test('on a full disk, an item is not called saved and does not show', async () => {
  const {phone, receive10, stockOnPhone} = await atTheDock();
  phone.disk.writes = 0;

  await expect(receive10()).rejects.toThrow();

  expect([stockOnPhone(), phone.items()]).toEqual([0, []]);
});

test("a phone whose clock is a year behind posts on the server's day", async () => {
  const {phone, keeper, receive10} = await atTheDock();

  const id = await withClockOff(-365 * DAY_MS, () => receive10().finally(phone.sync));

  const {createdAt, recordedAt} = await keeper.record('receipts', id);
  expect((Date.parse(recordedAt) - Date.parse(createdAt)) / DAY_MS).toBeCloseTo(0);
});

test('items keep their order when the clock is set back between them', async () => {
  const {phone, receive10} = await atTheDock();
  const ids = [await receive10(), await withClockOff(-DAY_MS, receive10)];

  await phone.restart();

  expect(phone.items().map(item => item.payload.id)).toEqual(ids);
});

test('an expired token is renewed without the user', async () => {
  const {phone, keeper, receive10, lager, stockOf} = await atTheDock();
  await receive10();
  await phone.tokenStore.save(
    await keeper.call('POST', `/dev/people/${keeper.userId}/expired-token`),
  );
  await phone.restart();

  await phone.sync();

  expect(await stockOf(lager)).toBe(10);
});

test('an item that the server fails on three times is set aside, and the next one goes', async () => {
  const {phone, receive10, lager, stockOf} = await atTheDock();
  const [bad] = [await receive10(), await receive10()];
  const failure = {path: '/outbox', fault: {status: 500, body: '{"code":"serverError"}'}};
  phone.line.faults.push(failure, failure, failure);

  for (let tries = 0; tries < 3; tries++) await phone.sync();

  expect(phone.setAside().map(item => item.payload.id)).toEqual([bad]);
  expect(await stockOf(lager)).toBe(10);
});

test('while the database is read-only, items wait and none is set aside', async () => {
  const {phone, receive10, lager, stockOf} = await atTheDock();
  await receive10();
  const readOnly = {path: '/outbox', fault: {status: 503, body: '{"code":"readOnly"}'}};
  phone.line.faults.push(...Array(5).fill(readOnly));

  for (let tries = 0; tries < 6; tries++) await phone.sync();

  expect([await stockOf(lager), phone.items()]).toEqual([10, []]);
});

test('a refused order holds back its receipt, and nothing else', async () => {
  const {phone, dock, manager, stout, receive10, lager, stockOf} = await atTheDock();
  const purchaseOrderId = await phone.saves('purchaseOrder', dock.orderPayload({[stout]: 5}));
  await phone.saves('receipt', {purchaseOrderId, lines: [{productId: stout, qty: 5}]});
  await receive10();
  await manager.send('product', {...(await manager.record('products', stout)), archived: true});

  await phone.sync();

  expect(phone.setAside().map(item => item.lastError?.code)).toEqual([
    'productArchived',
    undefined,
  ]);
  expect(await stockOf(lager)).toBe(10);
});

test('a phone drops finished documents after two weeks', async () => {
  const {phone, receive10} = await atTheDock();
  await receive10().finally(phone.sync);

  await withClockOff(15 * DAY_MS, () => phone.restart());

  expect([phone.books().receipts, Object.keys(phone.books().purchaseOrders).length]).toEqual([
    {},
    1,
  ]);
});
