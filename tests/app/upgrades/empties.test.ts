import {openHeadlessPhone} from '../../support/headlessPhone';
import {upgradedFrom} from '../../support/release';

test('a 1.0 company starts with no empties held or owed, also after a correction', async () => {
  const {keeper, ids} = await upgradedFrom('1.0');
  const {lines} = await keeper.record('receipts', ids.firstReceipt);
  const {productId, qty} = lines.find(line => line.productId === ids.lager);

  await keeper.send('receiptCorrection', {
    receiptId: ids.firstReceipt,
    productId,
    qty: qty - 1,
    reason: 'Miscounted',
  });

  expect((await keeper.books()).emptiesBalances).toEqual({});
});

test('a phone from 1.0 counts empties and hands some back before its first sync', async () => {
  const {keeper, storage, ids} = await upgradedFrom('1.0');
  const phone = await openHeadlessPhone(keeper, storage.keeper);
  const {warehouse: warehouseId, supplier: supplierId, crate: typeId} = ids;

  await phone.saves('emptiesCount', {warehouseId, lines: [{typeId, qty: 50}]});
  await phone.saves('receipt', {
    supplierId,
    warehouseId,
    lines: [{productId: ids.lager, qty: 6, confirmedExcess: 6}],
    handedBack: [{typeId, qty: 20}],
  });

  expect(phone.books().emptiesBalances[warehouseId].counts).toEqual({[typeId]: 30});
  await phone.sync();
  expect((await keeper.record('emptiesBalances', warehouseId)).counts).toEqual({[typeId]: 30});
});
