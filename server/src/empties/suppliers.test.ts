import {expect, test} from 'vitest';
import {newCrateTrade} from '../../../tests/support/crates';
import {moment} from '../../../tests/support/moment';

test('10 crates of 20 are owed to the supplier as 200 bottles and 10 crates', async () => {
  const {yard} = await newCrateTrade();

  await yard.receives(200);

  expect(await yard.owed()).toEqual({bottles: 200, crates: 10});
  expect(await yard.held()).toEqual({});
});

test('crates are owed also where only a case barcode gives the size of the case', async () => {
  const {yard, manager, pils} = await newCrateTrade();
  const caseBarcodes = [{barcode: 'PILS-CASE', units: 20}];
  await manager.send('product', {id: pils, caseSize: null, caseBarcodes});

  await yard.receives(200);

  expect(await yard.owed()).toEqual({bottles: 200, crates: 10});
});

test('a figure that the keeper types replaces the worked-out one, for that type alone', async () => {
  const {yard} = await newCrateTrade();

  await yard.receives(200, {packaging: {crates: 0}});

  expect(await yard.owed()).toEqual({bottles: 200});
});

test('a pallet that came in is owed, and is in the warehouse to hand back', async () => {
  const {yard} = await newCrateTrade();

  await yard.receives(200, {packaging: {pallets: 1}});

  expect(await yard.owed()).toMatchObject({pallets: 1});
  expect(await yard.held()).toEqual({pallets: 1});
});

test('what is handed back leaves the warehouse, and is no longer owed', async () => {
  const {yard} = await newCrateTrade();
  await yard.counts({crates: 12, caps: 50});

  await yard.receives(200, {handedBack: {crates: 8, caps: 50}});

  expect(await yard.owed()).toMatchObject({crates: 2});
  expect(await yard.held()).toEqual({crates: 4});
});

test('handing back more than the books hold is not refused', async () => {
  const {yard} = await newCrateTrade();

  await yard.receives(200, {handedBack: {crates: 25}});

  expect(await yard.owed()).toMatchObject({crates: -15});
});

test('a reversal undoes what came in and what was handed back', async () => {
  const {yard, dock} = await newCrateTrade();
  await yard.counts({crates: 12});

  await dock.reverses(await yard.receives(200, {packaging: {pallets: 1}, handedBack: {crates: 8}}));

  expect(await yard.owed()).toEqual({});
  expect(await yard.held()).toEqual({crates: 12});
});

test('packaging follows a corrected line, as the product was packed when it came', async () => {
  const {yard, manager, pils} = await newCrateTrade();
  const receipt = await yard.receives(200, {packaging: {pallets: 1}});
  await manager.send('product', {id: pils, caseSize: 10});

  await yard.corrects(receipt, 160);

  expect(await yard.owed()).toEqual({bottles: 160, crates: 8, pallets: 1});
});

test('a line that was booked as not delivered brings its packaging when it is corrected', async () => {
  const {yard, dock, brewery, pils, stout} = await newCrateTrade();
  const order = await dock.orders({[pils]: 40, [stout]: 6}, {supplierId: brewery});

  await yard.corrects(await dock.receives(order, stout, 6), 40);

  expect(await yard.owed()).toEqual({bottles: 40, crates: 2});
});

test('two people who correct one hand-back do not correct it twice', async () => {
  const {yard, keeper, manager, counts} = await newCrateTrade();
  await yard.counts({crates: 12});
  const receiptId = await yard.receives(200, {handedBack: {crates: 80}});
  const correction = {receiptId, handedBack: counts({crates: 8}), reason: 'A slip'};

  await keeper.send('packagingCorrection', correction);
  await manager.send('packagingCorrection', correction);

  expect(await yard.owed()).toEqual({bottles: 200, crates: 2});
  expect(await yard.held()).toEqual({crates: 4});
});

test('a return takes back its bottles, and a crate for each whole case', async () => {
  const {yard} = await newCrateTrade();

  await yard.sendsBack(45, await yard.receives(200));

  expect(await yard.owed()).toEqual({bottles: 155, crates: 8});
});

test('a statement that syncs late keeps the receipts and returns that followed it', async () => {
  const {yard} = await newCrateTrade();
  const agreedAt = await moment();
  await yard.receives(200);
  await yard.sendsBack(20);

  await yard.agrees({crates: 300}, agreedAt);

  expect(await yard.owed()).toEqual({bottles: 180, crates: 309});
});
