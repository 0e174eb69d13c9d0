import {randomUUID} from 'node:crypto';
import {expect, test} from 'vitest';
import {newDock} from '../../../tests/support/dock';

const jpeg = lastByte => Buffer.from([0xff, 0xd8, 0xff, lastByte]);

function upload(client, id, body) {
  const headers = {...client.headers, 'content-type': 'image/jpeg'};
  return fetch(`${client.serverUrl}/photos/${id}`, {method: 'PUT', headers, body});
}

function download(client, id) {
  return fetch(`${client.serverUrl}/photos/${id}`, {headers: client.headers});
}

async function withPhotoOnReceipt() {
  const company = await newDock();
  const {dock, keeper, lager} = company;
  const photoId = randomUUID();
  await upload(keeper, photoId, jpeg(1));
  const purchaseOrderId = await dock.orders({[lager]: 1});
  await keeper.send('receipt', {purchaseOrderId, photoId, lines: [{productId: lager, qty: 1}]});
  return {...company, photoId};
}

test("a manager sees the photo on a keeper's receipt", async () => {
  const {manager, photoId} = await withPhotoOnReceipt();

  expect((await download(manager, photoId)).status).toBe(200);
});

test('a rep does not see the photo on a receipt', async () => {
  const {rep, photoId} = await withPhotoOnReceipt();

  expect((await download(rep, photoId)).status).toBe(404);
});

test('a stored photo cannot be replaced', async () => {
  const {keeper, photoId} = await withPhotoOnReceipt();

  await upload(keeper, photoId, jpeg(2));

  expect(Buffer.from(await (await download(keeper, photoId)).arrayBuffer())).toEqual(jpeg(1));
});

test('a file that is not a JPEG is refused', async () => {
  const {keeper} = await newDock();

  expect((await upload(keeper, randomUUID(), '<svg/>')).status).toBe(400);
});

test('a colleague who uploads under the same id first does not take its place', async () => {
  const {dock, keeper, rep, manager, lager} = await newDock();
  const [photoId, purchaseOrderId] = [randomUUID(), await dock.orders({[lager]: 1})];
  await keeper.send('receipt', {purchaseOrderId, photoId, lines: [{productId: lager, qty: 1}]});

  await upload(rep, photoId, jpeg(2));
  await upload(keeper, photoId, jpeg(1));

  expect(Buffer.from(await (await download(manager, photoId)).arrayBuffer())).toEqual(jpeg(1));
});
