import {commands, roles} from '@draybook/domain';
import {waitFor} from '@testing-library/react-native';
import {openHeadlessPhone} from '../../support/headlessPhone';
import {openPhone} from '../../support/phone';
import {updatedInACellar, upgradedFrom} from '../../support/release';

const stoutCase = '19521000000022';

const namesIn = (stored, folder) =>
  Object.keys(stored)
    .flatMap(key => key.split(`/${folder}/`)[1] ?? [])
    .filter(name => !name.includes('#') && !name.startsWith('report/'))
    .sort();

test('a keeper finishes a count from 1.0 with no signal, and both receipts are posted once', async () => {
  const {keeper, storage, ids} = await upgradedFrom('1.0');
  const phone = await openPhone(keeper, updatedInACellar(storage.keeper));
  const truck = {
    purchaseOrderId: ids.orderBeingCounted,
    supplierId: ids.supplier,
    warehouseId: ids.warehouse,
  };

  await phone.open('ArrivalCount', truck);
  await phone.scan(stoutCase);
  await phone.scan(stoutCase);
  await phone.tap('Review');
  await phone.tap(/^Post /);
  await phone.sees('Saved on this phone');
  phone.line.faults.push({path: '/outbox', fault: 'loseReply'});
  await phone.goOnline();
  await phone.restart();

  await waitFor(() =>
    expect(phone.outbox().map(item => item.payload.id)).toEqual([ids.refusedTransfer]),
  );
  const received = async id => (await keeper.record('purchaseOrders', id)).lines[0].qtyReceived;
  expect([await received(ids.partialOrder), await received(ids.orderBeingCounted)]).toEqual([
    48 + 24,
    48,
  ]);
});

describe.each(roles)("a %s's phone from 1.0", role => {
  test('opens with every item and draft', async () => {
    const {storage, [role]: client} = await upgradedFrom('1.0');

    const phone = await openHeadlessPhone(client, storage[role]);

    expect(
      phone
        .items()
        .map(item => item.id)
        .sort(),
    ).toEqual(namesIn(storage[role], 'outbox'));
    expect(Object.keys(phone.state().drafts).sort()).toEqual(namesIn(storage[role], 'draft'));
  });

  test('is left with no field that its commands would ignore', async () => {
    const {storage, [role]: client} = await upgradedFrom('1.0');

    const phone = await openHeadlessPhone(client, storage[role]);

    const items = [...phone.entries]
      .filter(([key]) => key.includes('/outbox/'))
      .map(([, text]) => JSON.parse(text));
    expect(items.map(item => commands[item.entity].schema.parse(item.payload))).toEqual(
      items.map(item => item.payload),
    );
  });

  test('has rows of the same shape as the upgraded server sends', async () => {
    const {storage, [role]: client} = await upgradedFrom('1.0');
    const fresh = await client.books();

    const phone = await openHeadlessPhone(client, storage[role]);

    const {stock: _stock, ...tables} = phone.state().copy.books;
    for (const [table, rows] of Object.entries(tables)) {
      for (const id of Object.keys(rows).filter(each => fresh[table][each]))
        expect([table, Object.keys(rows[id]).sort()]).toEqual([
          table,
          Object.keys(fresh[table][id]).sort(),
        ]);
    }
  });

  test('gets every waiting item through', async () => {
    const {storage, [role]: client} = await upgradedFrom('1.0');
    const phone = await openHeadlessPhone(client, storage[role]);
    const refusedBefore = phone.setAside();

    await phone.sync();

    expect(phone.items()).toEqual(refusedBefore);
    expect(phone.books()).toEqual(await client.books());
  });
});

test.each([
  ['photo', 'rep', /^\/photos\//],
  ['ping', 'driver', /^\/outbox/],
])('a waiting %s from 1.0 is sent', async (folder, role, path) => {
  const {storage, [role]: client} = await upgradedFrom('1.0');
  const stored = Object.entries(storage[role]).filter(([key]) => key.includes(`/${folder}/`));
  const phone = await openHeadlessPhone(client, Object.fromEntries(stored));

  await phone.sync();

  await waitFor(() => expect(phone.line.passed).toContainEqual(expect.stringMatching(path)));
});

test('an upgrade that is cut short changes nothing, and the next start does it', async () => {
  const {keeper, storage} = await upgradedFrom('1.0');
  const phone = await openHeadlessPhone(keeper, storage.keeper);
  const items = phone.items();
  phone.entries.clear();
  for (const [key, text] of Object.entries(storage.keeper)) phone.entries.set(key, text);

  await expect(phone.restart({isFull: true})).rejects.toThrow('The storage failed');
  await phone.restart();

  expect(phone.items().map(item => item.id)).toEqual(items.map(item => item.id));
});

test('a whole product that 1.0 queued changes only the field that was edited', async () => {
  const {manager, storage, ids} = await upgradedFrom('1.0');
  const phone = await openHeadlessPhone(manager, storage.manager);
  await manager.send('product', {id: ids.lager, priceCents: 495});

  await phone.sync();

  expect(await manager.record('products', ids.lager)).toMatchObject({
    priceCents: 495,
    lowStockQty: 48,
  });
});

test('an item that the upgrade cannot read is kept as it was', async () => {
  const {keeper, storage, ids} = await upgradedFrom('1.0');
  const damaged = {[`${ids.keeper}/${ids.orgId}/outbox/1`]: '{"entity":"rece'};

  const phone = await openHeadlessPhone(keeper, {...storage.keeper, ...damaged});

  expect(phone.state().unreadable).toMatchObject([{text: '{"entity":"rece'}]);
});
