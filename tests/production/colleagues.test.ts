import {expect, test} from 'vitest';
import {tradingInstallation} from './installation';

async function photoBy({serverUrl, headers}) {
  const id = crypto.randomUUID();
  await fetch(`${serverUrl}/photos/${id}`, {
    method: 'PUT',
    headers: {...headers, 'content-type': 'image/jpeg'},
    body: Buffer.from([0xff, 0xd8, 0xff]),
  });
  return id;
}

const download = async ({serverUrl, headers}, id) =>
  (await fetch(`${serverUrl}/photos/${id}`, {headers})).status;

const idsIn = async (client, path) => (await client.call('GET', path)).rows.map(row => row.id);

test("naming someone else's photo on a visit does not show it", async () => {
  const {keeper, rep, store} = await tradingInstallation();
  const photoId = await photoBy(keeper);

  const visitId = await rep.send('visit', {customerId: store, checkInLat: null, checkInLng: null});
  await rep.send('visitCheckOut', {visitId, note: '', photoId});

  expect([await download(rep, photoId), await download(keeper, photoId)]).toEqual([404, 200]);
});

test("naming someone else's photo on a delivery does not show it", async () => {
  const {trade, rep, driver} = await tradingInstallation();
  const photoId = await photoBy(rep);

  await driver.send('deliveryPhoto', {
    deliveryId: await trade.dispatches(await trade.orders(1)),
    photoId,
  });

  expect(await download(driver, photoId)).toBe(404);
});

test("a driver lists their own payments or one store's, and not a colleague's", async () => {
  const {trade, rep, driver, store} = await tradingInstallation();
  const reps = await trade.collects(500);
  const own = await driver.send('payment', {
    customerId: store,
    amountCents: 100,
    method: 'cash',
    orderIds: [],
  });

  expect(await idsIn(driver, `/history/payments?createdBy=${rep.userId}`)).toEqual([]);
  expect(await idsIn(driver, '/history/payments')).toEqual([own]);
  expect(await idsIn(driver, `/history/payments?customerId=${store}`)).toEqual([own, reps]);
});

test("of a rep's orders, a driver lists those that they deliver", async () => {
  const {trade, driver} = await tradingInstallation();
  await trade.orders(1);
  const delivered = await trade.dispatches(await trade.orders(2));

  expect(await idsIn(driver, '/history/orders')).toEqual([delivered]);
});
